import { WAREHOUSES } from '../../../dev/testing/fixtures';
import { startDevice } from '../../../dev/testing/TestDevice';
import { expireSession, signOut } from '../session/slice';
import { editDraft, sendDraft } from './draftSlice';
import { selectDraft } from './selectors';

const TEXT = 'Dock 2 is closed';

async function startDeviceWithDraft() {
  const device = await startDevice({ username: 'lead' });
  await device.dispatch(editDraft({ text: TEXT }));
  return device;
}

async function sendWithDroppedResponse(device) {
  const restoreRoute = device.server.setHandler(
    'POST /messages',
    (request, handleRequest) => {
      handleRequest(request);
      throw new Error('The response is dropped.');
    },
  );
  await device.dispatch(sendDraft());
  restoreRoute();
}

test('a resend after a dropped response posts once', async () => {
  const device = await startDeviceWithDraft();
  await sendWithDroppedResponse(device);

  await device.dispatch(sendDraft());

  expect(device.server.messages).toHaveLength(1);
});

test.each([{ text: 'Dock 3 is closed' }, { warehouseId: WAREHOUSES[1].id }])(
  'the change %j after a dropped response is a new message',
  async changes => {
    const device = await startDeviceWithDraft();
    await sendWithDroppedResponse(device);
    await device.dispatch(editDraft(changes));

    await device.dispatch(sendDraft());

    expect(device.server.messages).toHaveLength(2);
  },
);

test('the same text after a successful send is a new message', async () => {
  const device = await startDeviceWithDraft();
  await device.dispatch(sendDraft());
  await device.dispatch(editDraft({ text: TEXT }));

  await device.dispatch(sendDraft());

  expect(device.server.messages).toHaveLength(2);
});

test('a double tap sends one request', async () => {
  const device = await startDeviceWithDraft();

  device.store.dispatch(sendDraft());
  await device.dispatch(sendDraft());

  expect(device.server.listRequests('POST /messages')).toHaveLength(1);
});

test('the draft survives an expired session', async () => {
  const device = await startDeviceWithDraft();
  await device.dispatch(expireSession());

  await device.signIn('lead');

  expect(device.select(selectDraft).text).toBe(TEXT);
});

test('another user does not see the draft', async () => {
  const device = await startDeviceWithDraft();
  await device.dispatch(signOut());

  await device.signIn('operator');

  expect(device.select(selectDraft).text).toBe('');
});
