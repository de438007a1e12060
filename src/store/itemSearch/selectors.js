import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { buildSearchIndex, searchItems } from '../../domain/itemSearch';
import {
  selectBinStock,
  selectItemsById,
  selectScanIndex,
} from '../catalog/selectors';
import { selectCurrentBinId } from '../warehouses/selectors';

export const selectServerSearch = state => state.itemSearch;

const selectSearchIndex = createSelector(
  [selectItemsById, selectScanIndex],
  (itemsById, scanIndex) =>
    buildSearchIndex({ items: [...itemsById.values()], scanIndex }),
);

/**
 * Returns `{results: [{item, systemQty}], hasMore}` for a `query`.
 * `systemQty` is the stock in the current bin, or null if the device does not know that bin's stock.
 */
export const selectSearchResults = createSelector(
  [
    selectSearchIndex,
    state => selectBinStock(state, selectCurrentBinId(state)),
    (_state, query) => query,
  ],
  (searchIndex, binStock, query) => {
    const binItemIds = binStock ? [...binStock.quantities.keys()] : [];
    const { items, hasMore } = searchItems(searchIndex, query, binItemIds);
    const results = items.map(item => ({
      item,
      systemQty: binStock && (binStock.quantities.get(item.id) ?? 0),
    }));
    return { results, hasMore };
  },
  // The default would keep the results of every query.
  { memoize: lruMemoize },
);
