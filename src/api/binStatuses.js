import { createFieldCheck } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BinStatuses']>} */
export function fetchBinStatuses(client, warehouseId, since) {
  return client.sendRequest({
    url: `/warehouses/${encodeURIComponent(warehouseId)}/bin-statuses`,
    params: { since },
    isExpectedBody: createFieldCheck('summaries'),
  });
}

export function postEmptyBinConfirmation(client, { binId, asOf }) {
  return client.sendRequest({
    method: 'POST',
    url: `/bins/${encodeURIComponent(binId)}/empty-confirmations`,
    data: { asOf },
  });
}

export function putPresence(client, binId) {
  return client.sendRequest({
    method: 'PUT',
    url: '/presence',
    data: { binId },
  });
}

export function deletePresence(client) {
  return client.sendRequest({ method: 'DELETE', url: '/presence' });
}
