import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import logins from '../../../dev/seed/logins.json';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  setWindowSize,
  typeText,
  WINDOW_SIZES,
} from '../../../dev/testing/renderApp';
import { startDevice, TENANT_HOST } from '../../../dev/testing/TestDevice';
import { signOut } from '../../store/session/slice';

const LOGIN_ROUTE = 'POST /auth/login';

async function renderSignIn() {
  const device = await startDevice({ username: null });
  await renderApp(device);
  return device;
}

async function fillForm({
  tenantHost = TENANT_HOST,
  password = logins.password,
} = {}) {
  await typeText('ERP address', tenantHost);
  await typeText('Username', 'operator');
  await typeText('Password', password);
}

async function submitForm(values) {
  await fillForm(values);
  await pressButton('Sign in');
}

test("the keyboard's Go key signs in and opens the warehouse picker", async () => {
  await renderSignIn();
  await fillForm();

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(0);

  expect(screen.getByText('Choose a warehouse')).toBeOnTheScreen();
});

test.each([
  [401, 'invalid_credentials', 'Wrong username or password'],
  [403, 'permission_denied', 'Account lacks warehouse permission'],
  [400, 'unknown_tenant', /^Unknown ERP address/],
  [429, 'too_many_attempts', /^Too many attempts/],
  [503, 'erp_unavailable', 'The ERP is not responding.'],
])('%i %s shows "%s"', async (status, code, expected) => {
  const { server } = await renderSignIn();
  server.setError(LOGIN_ROUTE, status, code);

  await submitForm();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a failed sign-in keeps what was typed', async () => {
  await renderSignIn();

  await submitForm({ password: 'wrong' });

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('operator');
});

test('an http:// address is refused without a request', async () => {
  const { server } = await renderSignIn();

  await submitForm({ tenantHost: `http://${TENANT_HOST}` });

  expect(screen.getByText(/http:\/\/ is not allowed/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('an empty field shows its error until it is edited', async () => {
  await renderSignIn();
  await pressButton('Sign in');

  await typeText('Username', 'o');

  expect(
    screen.getAllByRole('alert').map(alert => alert.props.children),
  ).toEqual(['Enter your ERP address.', 'Enter your password.']);
});

test('"Show password" reveals the password', async () => {
  await renderSignIn();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test("the address starts as the build's default", async () => {
  const device = await startDevice({ username: null });
  device.config.defaultTenantHost = 'default.example.com';

  await renderApp(device);

  expect(screen.getByDisplayValue('default.example.com')).toBeOnTheScreen();
});

test('the address of the last sign-in replaces the default', async () => {
  const device = await startDevice();
  device.config.defaultTenantHost = 'default.example.com';
  await device.dispatch(signOut());

  await renderApp(device);

  expect(screen.getByDisplayValue(TENANT_HOST)).toBeOnTheScreen();
});

test('the language can be chosen before signing in', async () => {
  await renderSignIn();
  await pressButton('Language: English');

  await pressControl('radio', 'Polski');

  expect(screen.getByRole('button', { name: /Polski/ })).toBeOnTheScreen();
});

test('the open keyboard collapses the hero', async () => {
  await renderSignIn();
  expect(screen.getByText('Scan, count and book stock.')).toBeOnTheScreen();

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 300 },
    }),
  );

  expect(screen.queryByText('Scan, count and book stock.')).toBeNull();
});

test('a change of the layout keeps what was typed', async () => {
  await renderSignIn();
  await fillForm();

  setWindowSize(WINDOW_SIZES.tablet);

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('operator');
});

describe('while the server does not respond', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderSignIn());
    server.setHandler(LOGIN_ROUTE, () => new Promise(() => {}));
    await submitForm();
  });

  test('a second press sends no second request', async () => {
    await pressButton('Signing in…');

    expect(server.listRequests(LOGIN_ROUTE)).toHaveLength(1);
  });

  test('the server is reported as unreachable after 15 s', async () => {
    await advanceTime(15000);

    expect(
      screen.getByText('Server unreachable – check network'),
    ).toBeOnTheScreen();
  });
});

describe('with two-factor sign-in', () => {
  let device;

  beforeEach(async () => {
    device = await renderSignIn();
    const restoreHandler = device.server.setError(
      LOGIN_ROUTE,
      401,
      'one_time_code_required',
    );
    await submitForm();
    restoreHandler();
    await typeText('One-time code', '123456');
  });

  test('the code is sent together with the password', async () => {
    await pressButton('Sign in');

    expect(device.server.listRequests(LOGIN_ROUTE).at(-1).body).toMatchObject({
      password: logins.password,
      oneTimeCode: '123456',
    });
  });

  test('a wrong code can be entered again', async () => {
    device.server.setError(LOGIN_ROUTE, 401, 'invalid_one_time_code');

    await pressButton('Sign in');

    expect(screen.getByText(/^Wrong code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('One-time code')).toBeOnTheScreen();
  });

  test('"Back" discards the code', async () => {
    await pressButton('Back');

    await submitForm();

    expect(device.server.listRequests(LOGIN_ROUTE)[1].body).not.toHaveProperty(
      'oneTimeCode',
    );
  });

  test("Android's back button returns to the credentials", async () => {
    act(() => device.services.device.pressBackButton());

    expect(screen.getByLabelText('Username')).toHaveDisplayValue('operator');
  });
});
