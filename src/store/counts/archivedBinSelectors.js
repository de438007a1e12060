import { createSelector } from '@reduxjs/toolkit';

import {
  selectBinsById,
  selectBinSearchResults,
  selectSortedBins,
} from '../catalog/selectors';
import { selectOwnerKey } from '../session/selectors';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { getBinKey, listLines } from './binCounts';
import {
  selectBinCounts,
  selectCountsByBinKey,
  selectUnbookedCountsByBinId,
} from './selectors';

// A bin that the ERP has archived leaves the catalog, and only its lines have a copy of it.
function findBinCopy(binCounts) {
  return listLines(binCounts).find(({ bin }) => bin)?.bin;
}

export function selectBinCode(state, binId) {
  const bin =
    selectBinsById(state).get(binId) ??
    findBinCopy(selectBinCounts(state, binId));
  return bin?.code ?? binId;
}

const selectBinsWithArchived = createSelector(
  [
    selectSortedBins,
    selectBinsById,
    selectUnbookedCountsByBinId,
    selectCountsByBinKey,
    selectOwnerKey,
    selectCurrentWarehouseId,
  ],
  (bins, binsById, unbookedCounts, countsByBinKey, ownerKey, warehouseId) => {
    const archivedBins = [...unbookedCounts.keys()]
      .filter(binId => !binsById.has(binId))
      .map(binId => findBinCopy(countsByBinKey[getBinKey({ ownerKey, binId })]))
      .filter(bin => bin?.warehouseId === warehouseId);
    return archivedBins.length === 0 ? bins : [...archivedBins, ...bins];
  },
);

/** A blank `query` lists every bin, including the archived ones that have unbooked counts. */
export const selectMatchingBins = (state, query) =>
  query.trim() === ''
    ? selectBinsWithArchived(state)
    : selectBinSearchResults(state, query);
