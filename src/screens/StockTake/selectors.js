import { createSelector } from '@reduxjs/toolkit';

import {
  selectBinRefresh,
  selectBinStock,
  selectCurrentBin,
  selectIsCatalogComplete,
  selectSortedBins,
} from '../../store/catalog/selectors';
import { selectRowItemsById } from '../../store/counts/binSelectors';
import { selectActiveItemId } from '../../store/counts/selectors';
import { selectCurrentBinId } from '../../store/warehouses/selectors';

export const selectActiveItem = state =>
  selectRowItemsById(state).get(selectActiveItemId(state)) ?? null;

export const selectIsStockKnown = state =>
  selectBinStock(state, selectCurrentBinId(state)) !== null;

export function selectIsBinDeleted(state) {
  const { isLoading, error } = selectBinRefresh(state);
  const isMissingFromCatalog =
    selectIsCatalogComplete(state) &&
    selectCurrentBin(state) === null &&
    !selectIsStockKnown(state);
  return error?.code === 'unknown_bin' || (isMissingFromCatalog && !isLoading);
}

/** Returns the bin after the current one in natural order, or null after the last. */
export const selectNextBin = createSelector(
  [selectSortedBins, selectCurrentBinId],
  (bins, binId) => bins[bins.findIndex(({ id }) => id === binId) + 1] ?? null,
);
