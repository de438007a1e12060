import { WAREHOUSES } from '../fixtures';
import { findRequestUser } from './accounts';

/**
 * Stores a message, by default the lead's for W01, and delivers it to the registered
 * `FakePushService` instances in `server.pushServices`.
 */
export function publishMessage(server, fields) {
  const message = {
    id: `message-${server.messages.length + 1}`,
    warehouseId: WAREHOUSES[0].id,
    senderId: 'lead',
    senderName: 'T. Reyes',
    text: 'Recount aisle C before 14:00',
    sentAt: new Date().toISOString(),
    recipientCount: 1,
    binId: null,
    binCode: null,
    ...fields,
  };
  server.messages.unshift(message);
  server.pushServices.forEach(push =>
    push.deliverEvent(message.warehouseId, { type: 'message', message }),
  );
  return message;
}

export function addMessagingRoutes(server) {
  const warehouseIdsByUsername = new Map();
  server.messages = [];
  server.pushServices = [];

  function countRecipients(warehouseId, senderUsername) {
    return [...warehouseIdsByUsername].filter(
      ([username, id]) => id === warehouseId && username !== senderUsername,
    ).length;
  }

  server.setHandler('PUT /devices', request => {
    const { username } = findRequestUser(request);
    warehouseIdsByUsername.set(username, request.body.warehouseId);
    return { status: 204 };
  });
  server.setHandler('GET /messages', ({ query }) => ({
    body: server.messages.filter(
      ({ warehouseId }) => warehouseId === query.warehouseId,
    ),
  }));
  server.setHandler('POST /messages', request => {
    const { username, displayName } = findRequestUser(request);
    const message =
      server.messages.find(({ id }) => id === request.body.id) ??
      publishMessage(server, {
        ...request.body,
        senderId: username,
        senderName: displayName,
        recipientCount: countRecipients(request.body.warehouseId, username),
      });
    return { status: 201, body: message };
  });
}
