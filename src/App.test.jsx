import { act, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../dev/testing/renderApp';
import { startDevice } from '../dev/testing/TestDevice';

test('unreadable storage shows an error instead of an empty app', async () => {
  const device = await startDevice();
  device.services.storage.records.isFailing = true;

  await renderApp(device);

  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

test('"Try again" starts the app once the storage is readable', async () => {
  const device = await startDevice();
  device.services.storage.records.isFailing = true;
  await renderApp(device);
  device.services.storage.records.isFailing = false;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

test.each([
  ['lead', 1],
  ['operator', 0],
])('the menu of %s has %i "Send message" entry', async (username, expected) => {
  await renderApp(await startDevice({ username }));

  await pressButton('Menu');

  expect(
    screen.queryAllByRole('menuitem', { name: 'Send message' }),
  ).toHaveLength(expected);
});

test("Android's back button closes the menu", async () => {
  const device = await startDevice();
  await renderApp(device);
  await pressButton('Menu');

  act(() => device.services.device.pressBackButton());

  expect(screen.queryByRole('menuitem')).toBeNull();
});
