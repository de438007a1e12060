import { createAction } from '@reduxjs/toolkit';

import {
  createEmptyTables,
  mergeChanges,
  mergeStockPatches,
  toChanges,
  toItem,
} from './tables';

export const refreshCatalog = createAction('catalog/refreshCatalog');

/** The payload is a bin id. */
export const refreshBinStock = createAction('catalog/refreshBinStock');

/** The payload is `{changes, checkpoint?, remainingCount?}`. */
export const updateCatalog = createAction('catalog/updateCatalog');

/** Adds items that the server returned outside the catalog download. */
export function addItems(items) {
  return updateCatalog({ changes: { items: items.map(toItem) } });
}

export const resetCatalog = createAction('catalog/resetCatalog');

/** The payload is `{tables, checkpoint}`. */
export const restoreCatalog = createAction('catalog/restoreCatalog');

/** The payload is `[{binId, lines}]`. */
export const patchBinStock = createAction('catalog/patchBinStock');

/** The payload is `{isRunning, error}`. */
export const setDownloadStatus = createAction('catalog/setDownloadStatus');

/** The payload is `{binId, isLoading, error}`. */
export const setBinRefresh = createAction('catalog/setBinRefresh');

// `stockAsOf` holds for every bin, and is null until the first download has finished.
export const INITIAL_CHECKPOINT = { cursor: null, stockAsOf: null };

const initialState = {
  isRestored: false,
  tables: createEmptyTables(),
  checkpoint: INITIAL_CHECKPOINT,
  remainingCount: null,
  download: { isRunning: false, error: null },
  binRefreshes: new Map(),
};

function updateBinRefreshes(binRefreshes, { binId, isLoading, error }) {
  const updatedRefreshes = new Map(binRefreshes);
  if (isLoading || error) {
    updatedRefreshes.set(binId, { isLoading, error });
  } else {
    updatedRefreshes.delete(binId);
  }
  return updatedRefreshes;
}

// createSlice would pass the state through immer, which traverses and freezes every row.
export function catalogReducer(state = initialState, { type, payload }) {
  switch (type) {
    case resetCatalog.type:
      return initialState;
    case restoreCatalog.type:
      return {
        ...state,
        isRestored: true,
        // Keeps the items that were added while the cache was loading.
        tables: mergeChanges(payload.tables, [toChanges(state.tables)]),
        checkpoint: payload.checkpoint,
      };
    case updateCatalog.type: {
      const { changes, ...downloadPosition } = payload;
      const tables = mergeChanges(state.tables, [changes]);
      return { ...state, ...downloadPosition, tables };
    }
    case patchBinStock.type:
      return { ...state, tables: mergeStockPatches(state.tables, payload) };
    case setDownloadStatus.type:
      return { ...state, download: payload };
    case setBinRefresh.type:
      return {
        ...state,
        binRefreshes: updateBinRefreshes(state.binRefreshes, payload),
      };
    default:
      return state;
  }
}
