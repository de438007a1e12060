import { createFieldCheck } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Message'][]>} */
export function fetchMessages(client, warehouseId) {
  return client.sendRequest({
    url: '/messages',
    params: { warehouseId },
    isExpectedBody: Array.isArray,
  });
}

/**
 * @param {Schemas['NewMessageRequest']} message
 * @returns {Promise<Schemas['Message']>}
 */
export function postMessage(client, message) {
  return client.sendRequest({
    method: 'POST',
    url: '/messages',
    data: message,
    isExpectedBody: createFieldCheck('recipientCount'),
  });
}
