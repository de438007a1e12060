import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { sortNaturally } from '../../domain/naturalOrder';
import { selectItemsById } from '../catalog/selectors';
import { selectLatestBookingsByCountId } from '../outbox/selectors';
import { selectCurrentBinId } from '../warehouses/selectors';
import { findLine } from './binCounts';
import { buildLineView, hasDifference } from './lineView';
import { selectBinCounts } from './selectors';
import { selectSystemQuantities } from './stockSelectors';

const selectCurrentCounts = state => selectBinCounts(state);

const selectCurrentQuantities = state =>
  selectSystemQuantities(state, selectCurrentBinId(state));

function summarizePartition(lines, quantities, bookings) {
  const summary = {
    countedCount: 0,
    unbookedCount: 0,
    differenceCount: 0,
    depletedItemIds: [],
  };
  for (const line of lines) {
    const view = buildLineView(line.itemId, line, quantities, bookings);
    summary.countedCount += view.state === 'uncounted' ? 0 : 1;
    summary.unbookedCount += view.state === 'counted' ? 1 : 0;
    summary.differenceCount += hasDifference(view) ? 1 : 0;
    if (line.addedAt === null && !quantities.has(line.itemId)) {
      summary.depletedItemIds.push(line.itemId);
    }
  }
  return summary;
}

const selectPartitionSummarizer = createSelector(
  selectCurrentQuantities,
  selectLatestBookingsByCountId,
  (quantities, bookings) =>
    weakMapMemoize(lines => summarizePartition(lines, quantities, bookings)),
);

const selectPartitionSummaries = createSelector(
  selectCurrentCounts,
  selectPartitionSummarizer,
  ({ partitions }, summarizeLines) =>
    partitions.map(lines => summarizeLines(lines)),
);

function haveSameEntries(firstList, secondList) {
  return (
    firstList.length === secondList.length &&
    firstList.every((entry, index) => entry === secondList[index])
  );
}

// Items that were expected when their count began, and whose stock has since gone to 0.
const selectDepletedItemIds = createSelector(
  selectPartitionSummaries,
  summaries => summaries.flatMap(summary => summary.depletedItemIds),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: haveSameEntries },
  },
);

const selectExpectedItemIds = createSelector(
  [selectCurrentQuantities, selectDepletedItemIds, selectItemsById],
  (quantities, depletedItemIds, itemsById) =>
    sortNaturally(
      [...quantities.keys(), ...depletedItemIds],
      itemId => itemsById.get(itemId)?.number ?? '',
    ),
);

/** Returns the current bin's rows: expected items by number, then added items in their order. */
export const selectRowItemIds = createSelector(
  [
    selectExpectedItemIds,
    state => selectCurrentCounts(state).addedItemIds,
    selectItemsById,
  ],
  (expectedItemIds, addedItemIds, itemsById) => {
    const addedIdSet = new Set(addedItemIds);
    return [
      ...expectedItemIds.filter(itemId => !addedIdSet.has(itemId)),
      ...addedItemIds,
    ].filter(itemId => itemsById.has(itemId));
  },
);

/** `countedCount` includes queued, booked and failed lines; `unbookedCount` does not. */
export const selectBinSummary = createSelector(
  selectRowItemIds,
  selectPartitionSummaries,
  (itemIds, summaries) => {
    const sumField = field =>
      summaries.reduce((total, summary) => total + summary[field], 0);
    return {
      lineCount: itemIds.length,
      countedCount: sumField('countedCount'),
      unbookedCount: sumField('unbookedCount'),
      differenceCount: sumField('differenceCount'),
    };
  },
);

/** Returns the `LineView` of every row. Unlike the selectors above, it visits all rows after a scan. */
export const selectLineViews = createSelector(
  [
    selectRowItemIds,
    selectCurrentCounts,
    selectCurrentQuantities,
    selectLatestBookingsByCountId,
  ],
  (itemIds, binCounts, quantities, bookings) =>
    itemIds.map(itemId =>
      buildLineView(itemId, findLine(binCounts, itemId), quantities, bookings),
    ),
);
