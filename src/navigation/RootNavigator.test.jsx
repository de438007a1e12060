import { screen } from '@testing-library/react-native';

import logins from '../../dev/seed/logins.json';
import { pressButton, renderApp, typeText } from '../../dev/testing/renderApp';
import { startDevice } from '../../dev/testing/TestDevice';
import { signOut } from '../store/session/slice';

async function signInOnUsedDevice(username) {
  const device = await startDevice();
  await device.dispatch(signOut());
  await renderApp(device);
  await typeText('Username', username);
  await typeText('Password', logins.password);
  await pressButton('Sign in');
}

test("sign-in resumes the device's last bin", async () => {
  await signInOnUsedDevice('operator2');

  expect(
    screen.getByRole('button', { name: /^Change bin: B-07/ }),
  ).toBeOnTheScreen();
});

test('sign-in does not resume a bin that the user may not book into', async () => {
  await signInOnUsedDevice('unassigned');

  expect(
    screen.getByText('No warehouses assigned to your account'),
  ).toBeOnTheScreen();
});

test('losing the warehouse returns to the warehouse picker', async () => {
  const device = await startDevice();
  device.server.setHandler('GET /warehouses', () => ({ body: [] }));

  await renderApp(device);

  expect(screen.getByText('Choose a warehouse')).toBeOnTheScreen();
});
