import { screen } from '@testing-library/react-native';

import { BIN_LOCKED_ERROR, bookItem } from '../../../dev/testing/counting';
import { BOLT, GLOVES } from '../../../dev/testing/fixtures';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startDevice } from '../../../dev/testing/TestDevice';
import { signOut } from '../../store/session/slice';

let device;

beforeEach(async () => {
  device = await startDevice();
  await device.setIsOnline(false);
  await bookItem(device, BOLT, 118);
  await bookItem(device, GLOVES, 39);
  await device.dispatch(signOut());
  await device.setIsOnline(true);
});

async function signInOtherUser(tenantHost) {
  await device.signIn('operator2', tenantHost);
  await renderApp(device);
}

const queryButton = name => screen.queryByRole('button', { name });

test('the screen names the owner of the bookings', async () => {
  await signInOtherUser();

  expect(
    screen.getByText('M. Lind left 2 bookings on this device'),
  ).toBeVisible();
});

test('the screen has no menu', async () => {
  await signInOtherUser();

  expect(queryButton(/^Menu/)).toBeNull();
});

test('sending books them and leaves the screen', async () => {
  await signInOtherUser();

  await pressButton('Send 2 bookings');

  expect(device.server.movements).toHaveLength(2);
  expect(queryButton(/^Change bin: B-07/)).toBeVisible();
});

test('discarding books nothing and leaves the screen', async () => {
  await signInOtherUser();
  await pressButton('Discard all');

  await pressButton('Discard');

  expect(device.server.movements).toEqual([]);
  expect(queryButton(/^Change bin: B-07/)).toBeVisible();
});

test('the button is busy while they are being sent', async () => {
  device.server.setHandler('POST /bookings', () => new Promise(() => {}));
  await signInOtherUser();

  await pressButton('Send 2 bookings');

  expect(queryButton('Sending…')).toBeBusy();
});

describe('a booking that the ERP rejects', () => {
  beforeEach(async () => {
    device.server.bookingErrors[BOLT.id] = BIN_LOCKED_ERROR;
    await signInOtherUser();
    await pressButton('Send 2 bookings');
  });

  test("stays with the ERP's message", () => {
    expect(screen.getByText(BIN_LOCKED_ERROR.message)).toBeVisible();
  });

  test('can be sent again', async () => {
    device.server.bookingErrors = {};

    await pressButton('Send 1 booking');

    expect(device.server.movements).toHaveLength(2);
  });
});

test('sending needs a connection', async () => {
  await device.signIn('operator2');
  await device.setIsOnline(false);

  await renderApp(device);

  expect(screen.getByText(/^Connect to the network/)).toBeVisible();
  expect(queryButton('Send 2 bookings')).toBeDisabled();
});

test("another tenant's bookings cannot be sent", async () => {
  await signInOtherUser('other.example.com');

  expect(screen.getByText(/another ERP \(erp.example.com\)/)).toBeVisible();
  expect(queryButton(/^Send/)).toBeNull();
});

test('signing out keeps the bookings for their owner', async () => {
  await signInOtherUser();

  await pressButton('Let M. Lind sign in');
  screen.unmount();
  await device.startApp();
  await device.signIn('operator');

  expect(device.server.movements).toHaveLength(2);
});
