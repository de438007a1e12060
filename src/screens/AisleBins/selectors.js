import { createSelector } from '@reduxjs/toolkit';

import { selectServerSummaries } from '../../store/binStatus/selectors';
import { isCounted } from '../../store/binStatus/tables';
import { selectSortedBins } from '../../store/catalog/selectors';

export const selectAisleBins = createSelector(
  [selectSortedBins, (_state, aisle) => aisle],
  (bins, aisle) => bins.filter(bin => bin.aisle === aisle),
);

export const selectAisleTotals = createSelector(
  [selectAisleBins, selectServerSummaries],
  (bins, summariesByBinId) => {
    const summaries = bins.flatMap(({ id }) => summariesByBinId.get(id) ?? []);
    const sumField = field =>
      summaries.reduce((total, summary) => total + summary[field], 0);
    return {
      binCount: bins.length,
      countedBinCount: summaries.filter(isCounted).length,
      countedLineCount: sumField('countedLineCount'),
      differenceCount: sumField('differenceCount'),
    };
  },
);

export const selectDifferenceCount = (state, binId) =>
  selectServerSummaries(state).get(binId)?.differenceCount ?? 0;
