import { createSelector } from '@reduxjs/toolkit';

import { selectUncountedBins } from '../../store/binStatus/selectors';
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

/** Returns the first bin after the current one that is still to count, or null. */
export const selectNextBin = createSelector(
  [selectSortedBins, selectUncountedBins, selectCurrentBinId],
  (bins, uncountedBins, binId) => {
    const laterBins = new Set(
      bins.slice(bins.findIndex(({ id }) => id === binId) + 1),
    );
    return uncountedBins.find(bin => laterBins.has(bin)) ?? null;
  },
);
