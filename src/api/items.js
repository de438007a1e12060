/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ItemSearchResult'][]>} */
export function fetchItems(client, { query, binId }) {
  return client.sendRequest({
    url: '/items',
    params: { q: query, binId },
    isExpectedBody: Array.isArray,
  });
}
