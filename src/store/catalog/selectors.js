import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { buildBinIndex, searchBins } from '../../domain/binSearch';
import { applyBooking, listBinIds } from '../../domain/booking';
import { sortNaturally } from '../../domain/naturalOrder';
import { buildScanIndex, matchScan } from '../../domain/scanMatching';
import { selectQueuedBookings } from '../outbox/selectors';
import { selectCanCallServer, selectSession } from '../session/selectors';
import {
  selectCurrentBinId,
  selectCurrentWarehouseId,
} from '../warehouses/selectors';
import { isEarlier } from './tables';

const IDLE_REFRESH = { isLoading: false, error: null };
const RUNNING_REFRESH = { isLoading: true, error: null };

/** Identifies the open warehouse across tenants. Returns null if none is open. */
export function selectCatalogKey(state) {
  const warehouseId = selectCurrentWarehouseId(state);
  return warehouseId === null
    ? null
    : `${selectSession(state).tenantHost}/${encodeURIComponent(warehouseId)}`;
}

export const selectIsCatalogRestored = state => state.catalog.isRestored;

export const selectTables = state => state.catalog.tables;

export const selectCheckpoint = state => state.catalog.checkpoint;

export const selectItemsById = state => selectTables(state).itemsById;

export const selectBinsById = state => selectTables(state).binsById;

const selectStockByBinId = state => selectTables(state).stockByBinId;

export const selectCatalogUpdatedAt = state =>
  selectCheckpoint(state).stockAsOf;

export const selectIsCatalogComplete = state =>
  selectCatalogUpdatedAt(state) !== null;

export const selectSortedBins = createSelector(selectBinsById, binsById =>
  sortNaturally([...binsById.values()], bin => bin.code),
);

const selectBinIndex = createSelector(selectSortedBins, buildBinIndex);

export const selectBinSearchResults = createSelector(
  [selectBinIndex, (_state, query) => query],
  searchBins,
  // The default would keep the results of every query.
  { memoize: lruMemoize },
);

const selectBinScanIndex = createSelector(selectSortedBins, bins =>
  buildScanIndex({ items: [], bins }),
);

/** Returns the id of the bin whose code or label is `code`, or null. */
export const selectScannedBinId = (state, code) =>
  matchScan(selectBinScanIndex(state), code).binId ?? null;

export const selectCurrentBin = state =>
  selectBinsById(state).get(selectCurrentBinId(state)) ?? null;

/** Returns `{quantities: Map<itemId, number>}`, or null if the bin's stock is unknown. */
export const selectBinStock = (state, binId) =>
  selectStockByBinId(state).get(binId)?.stock ?? null;

/** Returns the latest server time at which the device's stock of the bin was current, or null. */
export function selectStockAsOf(state, binId) {
  const entry = selectStockByBinId(state).get(binId);
  if (!entry) {
    return null;
  }
  const updatedAt = selectCatalogUpdatedAt(state);
  return updatedAt !== null && isEarlier(entry.stockAsOf, updatedAt)
    ? updatedAt
    : entry.stockAsOf;
}

export const selectScanIndex = createSelector(
  [selectItemsById, selectBinsById],
  (itemsById, binsById) =>
    buildScanIndex({
      items: [...itemsById.values()],
      bins: [...binsById.values()],
    }),
);

/** Returns `[{bin, systemQty}]` for the bins that hold the item after the queued bookings. */
export const selectItemLocations = createSelector(
  [
    selectSortedBins,
    selectStockByBinId,
    selectQueuedBookings,
    (_state, itemId) => itemId,
  ],
  (bins, stockByBinId, queuedBookings, itemId) => {
    const changedQuantities = new Map();
    const getQuantity = binId =>
      changedQuantities.get(binId) ??
      stockByBinId.get(binId)?.stock.quantities.get(itemId) ??
      0;
    for (const booking of queuedBookings.filter(
      entry => entry.itemId === itemId,
    )) {
      for (const id of listBinIds(booking)) {
        changedQuantities.set(id, applyBooking(getQuantity(id), id, booking));
      }
    }
    return bins
      .filter(({ id }) => getQuantity(id) !== 0)
      .map(bin => ({ bin, systemQty: getQuantity(bin.id) }));
  },
);

function selectDownloadProgress(state) {
  const { remainingCount } = state.catalog;
  if (selectIsCatalogComplete(state)) {
    return 1;
  }
  if (!remainingCount) {
    return 0;
  }
  const { binsById, itemsById, stockByBinId } = selectTables(state);
  const receivedCount = binsById.size + itemsById.size + stockByBinId.size;
  return receivedCount / (receivedCount + remainingCount);
}

/** Returns `{isComplete, isRunning, progress, error}`. `progress` goes from 0 to 1. */
export const selectCatalogDownload = createSelector(
  [
    state => state.catalog.download,
    selectIsCatalogComplete,
    selectDownloadProgress,
  ],
  (download, isComplete, progress) => ({ ...download, isComplete, progress }),
);

export const selectIsLoadingBins = state =>
  !selectIsCatalogRestored(state) ||
  (state.catalog.download.isRunning && selectBinsById(state).size === 0);

export const selectNeedsServerSearch = state =>
  selectCanCallServer(state) && !selectIsCatalogComplete(state);

/** Returns `{isLoading, error}` of a bin's running or failed stock request, or null. */
export const selectStockRequest = (state, binId) =>
  state.catalog.binRefreshes.get(binId) ?? null;

/** Returns `{isLoading, error}` for the stock of the current bin. */
export function selectBinRefresh(state) {
  if (!selectIsCatalogRestored(state)) {
    return RUNNING_REFRESH;
  }
  return selectStockRequest(state, selectCurrentBinId(state)) ?? IDLE_REFRESH;
}
