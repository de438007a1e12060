import { FakeServer } from '../../../dev/testing/FakeServer';
import { WAREHOUSES } from '../../../dev/testing/fixtures';
import { publishMessage } from '../../../dev/testing/routes/messaging';
import { startDevice } from '../../../dev/testing/TestDevice';
import { openWarehouse } from '../preferences/slice';
import { receivePushEvent } from '../push/actions';
import { expireSession, signOut } from '../session/slice';
import {
  markMessagesAnnounced,
  markMessagesRead,
  refreshMessages,
} from './inboxSlice';
import {
  selectMessages,
  selectUnannouncedMessages,
  selectUnreadCount,
} from './selectors';

async function receiveMessage(device, fields) {
  const message = publishMessage(device.server, fields);
  await device.advanceTime(0);
  return message;
}

test('a pushed message is unread and waits for its announcement', async () => {
  const device = await startDevice();

  const message = await receiveMessage(device);

  expect(device.select(selectMessages)).toEqual([
    { ...message, read: false, isAnnounced: false },
  ]);
});

test("the user's own message is neither unread nor announced", async () => {
  const device = await startDevice({ username: 'lead' });

  await receiveMessage(device);

  expect(device.select(selectMessages)).toMatchObject([
    { read: true, isAnnounced: true },
  ]);
});

test('history at sign-in is unread but not announced', async () => {
  const server = new FakeServer();
  publishMessage(server);

  const device = await startDevice({ server });

  expect(device.select(selectMessages)).toMatchObject([
    { read: false, isAnnounced: true },
  ]);
});

test('history is not announced after an expired session either', async () => {
  const device = await startDevice();
  await device.dispatch(expireSession());
  publishMessage(device.server);

  await device.signIn('operator');

  expect(device.select(selectMessages)).toMatchObject([{ isAnnounced: true }]);
});

test('a message missed offline is announced after reconnecting', async () => {
  const device = await startDevice();
  await device.setIsOnline(false);
  const { id } = publishMessage(device.server);
  await device.setIsOnline(true);

  await device.dispatch(receivePushEvent({ type: 'connected' }));

  expect(device.select(selectUnannouncedMessages)).toMatchObject([{ id }]);
});

test('a restart announces only what arrived while the app was closed', async () => {
  const device = await startDevice();
  const announcedMessage = await receiveMessage(device);
  await device.dispatch(markMessagesAnnounced([announcedMessage.id]));
  device.store.stopSagas();
  const { id } = publishMessage(device.server);

  await device.startApp();

  expect(device.select(selectUnannouncedMessages)).toMatchObject([{ id }]);
});

test('a message that is pushed and also fetched is listed once', async () => {
  const device = await startDevice();
  await receiveMessage(device);

  await device.dispatch(refreshMessages());

  expect(device.select(selectMessages)).toHaveLength(1);
});

test('messages are listed newest first, whatever their order of arrival', async () => {
  const device = await startDevice();

  await receiveMessage(device, {
    id: 'newer',
    sentAt: '2026-03-02T09:00:00.500Z',
  });
  await receiveMessage(device, { id: 'older', sentAt: '2026-03-02T09:00:00Z' });

  expect(device.select(selectMessages)).toMatchObject([
    { id: 'newer' },
    { id: 'older' },
  ]);
});

test('a refresh removes a message that the server no longer lists', async () => {
  const device = await startDevice();
  await receiveMessage(device);
  device.server.messages = [];

  await device.dispatch(refreshMessages());

  expect(device.select(selectMessages)).toEqual([]);
});

test('a refresh keeps a message that is pushed during its request', async () => {
  const device = await startDevice();
  device.server.setHandler('GET /messages', () => {
    publishMessage(device.server);
    return { body: [] };
  });

  await device.dispatch(refreshMessages());

  expect(device.select(selectMessages)).toHaveLength(1);
});

test('the read state survives an offline restart', async () => {
  const device = await startDevice();
  await receiveMessage(device, { id: 'first' });
  await receiveMessage(device, { id: 'second' });
  await device.dispatch(markMessagesRead(['first']));
  await device.setIsOnline(false);

  await device.startApp();

  expect(device.select(selectMessages)).toMatchObject([
    { id: 'second', read: false },
    { id: 'first', read: true },
  ]);
});

test.each([
  ['operator', 0],
  ['operator2', 1],
])(
  'after operator has read a message, %s signs in to %i unread',
  async (username, expected) => {
    const device = await startDevice();
    const { id } = await receiveMessage(device);
    await device.dispatch(markMessagesRead([id]));
    await device.dispatch(signOut());

    await device.signIn(username);

    expect(device.select(selectUnreadCount)).toBe(expected);
  },
);

test("another warehouse does not list the previous one's messages", async () => {
  const device = await startDevice({ username: 'lead' });
  await receiveMessage(device);
  await device.setIsOnline(false);

  await device.dispatch(openWarehouse(WAREHOUSES[1].id));

  expect(device.select(selectMessages)).toEqual([]);
});

test('a message is listed even if the storage fails', async () => {
  const device = await startDevice();
  device.services.storage.records.isFailing = true;

  await receiveMessage(device);

  expect(device.select(selectMessages)).toHaveLength(1);
});
