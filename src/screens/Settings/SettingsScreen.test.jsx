import { act, screen } from '@testing-library/react-native';

import { bookItem, countItem } from '../../../dev/testing/counting';
import { BIN_B08, BOLT } from '../../../dev/testing/fixtures';
import {
  openMenuEntry,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { queryWedgeInput } from '../../../dev/testing/scanner';
import { startDevice } from '../../../dev/testing/TestDevice';
import { openBin } from '../../store/preferences/slice';

async function openSettings(device) {
  await renderApp(device);
  await openMenuEntry('Settings');
  return device;
}

test.each([
  ['operator', 'Operator · erp.example.com'],
  ['lead', 'Shift lead · erp.example.com'],
])('the profile of %s reads "%s"', async (username, expected) => {
  await openSettings(await startDevice({ username }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows the version', async () => {
  await openSettings(await startDevice());

  expect(screen.getByText('Tallybin 1.0.0')).toBeOnTheScreen();
});

test('the mode "Camera" turns the hardware scanner off', async () => {
  await openSettings(await startDevice());

  await pressControl('radio', 'Camera');

  expect(queryWedgeInput()).toBeNull();
});

test.each(['Beep on scan', 'Vibrate on scan'])(
  '"%s" can be turned off',
  async name => {
    await openSettings(await startDevice());

    await pressControl('switch', name);

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  },
);

test('shows the chosen language', async () => {
  await openSettings(await startDevice());
  await pressButton(/Language/);

  await pressControl('radio', 'Deutsch');

  expect(screen.getByRole('button', { name: /Deutsch/ })).toBeOnTheScreen();
});

describe('offline data', () => {
  test('a refresh updates its age', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 9, 30));
    await openSettings(await startDevice());
    jest.setSystemTime(new Date(2027, 0, 8, 9, 45));

    await pressButton('Refresh offline data');

    expect(screen.getByText('6 items · 09:45')).toBeOnTheScreen();
  });

  test('a failed refresh is shown', async () => {
    const { server } = await openSettings(await startDevice());
    server.setError('GET /warehouses/:id/catalog', 503, 'erp_unavailable');

    await pressButton('Refresh offline data');

    expect(screen.getByText('The ERP is not responding.')).toBeOnTheScreen();
  });

  test('it cannot be refreshed offline', async () => {
    const device = await openSettings(await startDevice());

    await act(() => device.setIsOnline(false));

    expect(screen.getByLabelText('Refresh offline data')).toBeDisabled();
  });

  test('without a warehouse, the row says what to do', async () => {
    await openSettings(await startDevice({ warehouseId: null }));

    expect(screen.getByText(/^Choose a warehouse to/)).toBeOnTheScreen();
  });
});

test('a confirmed sign-out returns to Sign-in', async () => {
  await openSettings(await startDevice());
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('sign-out mentions unbooked counts', async () => {
  const device = await startDevice();
  await countItem(device, BOLT, 118);
  await openSettings(device);

  await pressButton('Sign out');

  expect(screen.getByText(/unbooked counts in 1 bin/)).toBeOnTheScreen();
});

describe('sign-out with a booking queued offline', () => {
  beforeEach(async () => {
    const device = await startDevice();
    await device.setIsOnline(false);
    await bookItem(device, BOLT, 118);
    await device.dispatch(openBin({ binId: BIN_B08.id }));
    await openSettings(device);
    await pressButton('Sign out');
  });

  test('warns about the booking', () => {
    expect(
      screen.getByText('1 booking is not in the ERP yet'),
    ).toBeOnTheScreen();
  });

  test('warns that signing in needs a connection', () => {
    expect(screen.getByText(/Nobody can sign in until/)).toBeOnTheScreen();
  });

  test('offers the outbox', async () => {
    await pressButton('Open outbox');

    expect(screen.getByRole('heading', { name: 'Outbox' })).toBeOnTheScreen();
  });

  test('can be confirmed', async () => {
    await pressButton('Sign out anyway');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});
