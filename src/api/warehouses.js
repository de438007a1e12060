/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Warehouse'][]>} */
export function fetchWarehouses(client) {
  return client.sendRequest({
    url: '/warehouses',
    isExpectedBody: Array.isArray,
  });
}
