import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/testing/FakeServer';
import { EMPTY_BIN } from '../../../dev/testing/fixtures';
import {
  openMenuEntry,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import { publishMessage } from '../../../dev/testing/routes/messaging';
import { startDevice } from '../../../dev/testing/TestDevice';
import { DAY_MS } from '../../domain/duration';

let server;

async function openNotifications(device) {
  await renderApp(device);
  await openMenuEntry(/Notifications/);
}

beforeEach(() => {
  jest.setSystemTime(new Date(2026, 2, 2, 9, 35));
  server = new FakeServer();
});

test('an empty inbox says "No messages this shift"', async () => {
  await openNotifications(await startDevice({ server }));

  expect(screen.getByText('No messages this shift')).toBeOnTheScreen();
});

test('without a warehouse the screen asks for one', async () => {
  await openNotifications(await startDevice({ server, warehouseId: null }));

  expect(
    screen.getByText('Choose a warehouse to see its messages.'),
  ).toBeOnTheScreen();
});

test('skeleton rows show until the first response', async () => {
  server.setHandler('GET /messages', () => new Promise(() => {}));

  await openNotifications(await startDevice({ server }));

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('messages are grouped by day', async () => {
  publishMessage(server, {
    sentAt: new Date(Date.now() - DAY_MS).toISOString(),
  });
  publishMessage(server);
  publishMessage(server);

  await openNotifications(await startDevice({ server }));

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('an unread message is marked "New"', async () => {
  publishMessage(server);

  await openNotifications(await startDevice({ server }));

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('a message is no longer "New" on the next visit', async () => {
  publishMessage(server);
  await openNotifications(await startDevice({ server }));
  await pressButton('Back');

  await pressButton('Notifications');

  expect(screen.queryByText('New')).toBeNull();
});

test('a recount request opens its bin', async () => {
  publishMessage(server, { binId: EMPTY_BIN.id, binCode: EMPTY_BIN.code });
  await openNotifications(await startDevice({ server }));

  await pressButton('Open C-02');

  expect(server.listRequests('GET /bins/:id/stock').at(-1).id).toBe(
    EMPTY_BIN.id,
  );
});

test('with notifications denied, opening the screen fetches the messages', async () => {
  const device = await startDevice({ server });
  device.services.notifications.isPermitted = false;
  await renderApp(device);
  server.pushServices = [];
  const { text } = publishMessage(server);

  await pressButton('Notifications');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("with notifications denied, a banner opens the system's settings", async () => {
  const device = await startDevice({ server });
  device.services.notifications.isPermitted = false;
  await openNotifications(device);

  await pressButton(/Notifications are off/);

  expect(device.services.notifications.settingsOpenCount).toBe(1);
});

test('"Try again" loads the messages after an error', async () => {
  const { text } = publishMessage(server);
  const restoreRoute = server.setError('GET /messages', 500, 'server_error');
  await openNotifications(await startDevice({ server }));
  restoreRoute();

  await pressButton('Try again');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a failed refresh shows a banner above the stored messages', async () => {
  const { text } = publishMessage(server);
  const device = await startDevice({ server });
  server.setError('GET /messages', 500, 'server_error');

  await openNotifications(device);

  expect(
    screen.getByText(/Could not check for new messages/),
  ).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
});
