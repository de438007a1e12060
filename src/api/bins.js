import { createFieldCheck } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BinStock']>} */
export function fetchBinStock(client, binId) {
  return client.sendRequest({
    url: `/bins/${encodeURIComponent(binId)}/stock`,
    isExpectedBody: createFieldCheck('lines'),
  });
}
