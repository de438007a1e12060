import { act, fireEvent, screen } from '@testing-library/react-native';

import logins from '../../../dev/seed/logins.json';
import { bookItem } from '../../../dev/testing/counting';
import { BIN_B08, BOLT, BOLT_BARCODE } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { scanCode } from '../../../dev/testing/scanner';
import { startDevice } from '../../../dev/testing/TestDevice';
import { MINUTE_MS } from '../../domain/duration';
import { openBin } from '../../store/preferences/slice';

let device;

const queryPrompt = () => screen.queryByText('Session expired');

async function submitPassword(password = logins.password) {
  await typeText('Password', password);
  await pressButton('Sign in');
}

// A booking is queued offline, and its request finds the session expired.
beforeEach(async () => {
  device = await startDevice();
  await device.setIsOnline(false);
  await bookItem(device, BOLT, 118);
  await device.dispatch(openBin({ binId: BIN_B08.id }));
  await renderApp(device);
  const restoreHandler = device.server.setError(
    'POST /bookings',
    401,
    'session_expired',
  );
  await act(() => device.setIsOnline(true));
  restoreHandler();
});

test('the prompt says how many bookings are kept', () => {
  expect(
    screen.getByText('1 booking is kept on this device.'),
  ).toBeOnTheScreen();
});

test('the password alone closes the prompt', async () => {
  await submitPassword();

  expect(queryPrompt()).toBeNull();
});

test('the kept booking is sent after signing in', async () => {
  await submitPassword();

  const [refusedRequest, request] =
    device.server.listRequests('POST /bookings');
  expect(request.body.lines).toEqual(refusedRequest.body.lines);
});

test('a wrong password is shown in the prompt', async () => {
  await submitPassword('wrong');

  expect(screen.getByText('Wrong username or password')).toBeOnTheScreen();
});

test('a scan is refused', async () => {
  await scanCode(BOLT_BARCODE);

  expect(screen.getByText(/^Scan not counted/)).toBeOnTheScreen();
});

test("Android's back button does not close the prompt", () => {
  act(() => device.services.device.pressBackButton());

  expect(queryPrompt()).toBeOnTheScreen();
});

test('offline, counting continues', async () => {
  await act(() => device.setIsOnline(false));

  await scanCode(BOLT_BARCODE);

  expect(device.services.sound.playedTones.at(-1)).toBe('success');
});

test('the prompt returns with the connection', async () => {
  await act(() => device.setIsOnline(false));
  expect(queryPrompt()).toBeNull();

  await act(() => device.setIsOnline(true));

  expect(queryPrompt()).toBeOnTheScreen();
});

test('during an outage, signing in can be postponed by five minutes', async () => {
  device.server.setError('POST /auth/login', 503, 'erp_unavailable');
  await submitPassword();
  await pressButton('Keep counting, sign in later');
  expect(queryPrompt()).toBeNull();

  await advanceTime(5 * MINUTE_MS);

  expect(queryPrompt()).toBeOnTheScreen();
});

test('"Sign in as someone else" opens an empty sign-in form', async () => {
  await pressButton('Sign in as someone else');

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('');
});

describe('a burst and Enter in the password field', () => {
  async function sendBurst(text) {
    await typeText('Password', text);
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime(0);
  }

  test.each([BOLT_BARCODE, 'B-08', '5901234123457'])(
    'is refused as a scan if it is the label %s',
    async code => {
      await sendBurst(code);

      expect(screen.getByText(/^Scan not counted/)).toBeOnTheScreen();
      expect(screen.queryByText('Wrong username or password')).toBeNull();
      expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
    },
  );

  test('signs in if it is the password', async () => {
    await sendBurst(logins.password);

    expect(queryPrompt()).toBeNull();
  });
});
