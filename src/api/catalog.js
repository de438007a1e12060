import { createFieldCheck } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Fetches the changes after `cursor`, or the first page if `cursor` is null.
 * @returns {Promise<Schemas['CatalogPage']>}
 */
export function fetchCatalogPage(client, { warehouseId, cursor }) {
  return client.sendRequest({
    url: `/warehouses/${encodeURIComponent(warehouseId)}/catalog`,
    params: { cursor },
    isExpectedBody: createFieldCheck('deletedItemIds'),
  });
}
