import { act, fireEvent, screen } from '@testing-library/react-native';

import { WAREHOUSES } from '../../dev/testing/fixtures';
import {
  advanceTime,
  openMenuEntry,
  renderApp,
  setAppState,
} from '../../dev/testing/renderApp';
import { publishMessage } from '../../dev/testing/routes/messaging';
import { startDevice } from '../../dev/testing/TestDevice';

let device;
let notifications;

async function receiveMessage(fields) {
  await act(async () => publishMessage(device.server, fields));
  await advanceTime(0);
}

beforeEach(async () => {
  device = await startDevice();
  notifications = device.services.notifications;
  jest.spyOn(notifications, 'requestPermission');
  jest.spyOn(notifications, 'startForegroundService');
  await renderApp(device);
});

test('the permission is requested once, not on each return to the app', async () => {
  await setAppState('background');
  await setAppState('active');

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('in the foreground a message is a toast instead of a notification', async () => {
  await receiveMessage();

  expect(screen.getByText('Message from T. Reyes')).toBeOnTheScreen();
  expect(notifications.shownNotifications).toEqual([]);
});

test('a tap on the toast opens Notifications', async () => {
  await receiveMessage();

  fireEvent.press(screen.getByText('Message from T. Reyes'));
  await advanceTime(0);

  expect(
    screen.getByRole('heading', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

test('in the background each message is one notification', async () => {
  await setAppState('background');

  await receiveMessage({ text: 'First' });
  await receiveMessage({ text: 'Second' });

  expect(notifications.shownNotifications).toMatchObject([
    { title: 'T. Reyes', body: 'First' },
    { title: 'T. Reyes', body: 'Second' },
  ]);
});

test('a message stays unread while Notifications is open in the background', async () => {
  await openMenuEntry(/Notifications/);
  await setAppState('background');

  await receiveMessage();

  expect(
    screen.getByRole('button', { name: 'Notifications, 1' }),
  ).toBeOnTheScreen();
});

test('a tap on a notification opens Notifications', async () => {
  act(() => notifications.pressNotification());
  await advanceTime(0);

  expect(
    screen.getByRole('heading', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

test('the foreground service continues in the background without a new start', async () => {
  await setAppState('background');

  expect(notifications.foregroundService.title).toBe('Signed in at W01');
  expect(notifications.startForegroundService).toHaveBeenCalledTimes(1);
});

test('the foreground service stops when the session ends', async () => {
  act(() =>
    device.services.push.deliverEvent(WAREHOUSES[0].id, {
      type: 'sessionExpired',
    }),
  );
  await advanceTime(0);

  expect(notifications.foregroundService).toBeNull();
});
