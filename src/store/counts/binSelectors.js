import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { sortNaturally } from '../../domain/naturalOrder';
import { selectItemsById } from '../catalog/selectors';
import { selectLatestBookingsByCountId } from '../outbox/selectors';
import { selectCurrentBinId } from '../warehouses/selectors';
import { findLine, getPartitionIndex } from './binCounts';
import { buildLineView, hasDifference } from './lineView';
import { selectActiveItemId, selectBinCounts } from './selectors';
import { selectSystemQuantities } from './stockSelectors';

const selectCurrentCounts = state => selectBinCounts(state);

const selectCurrentQuantities = state =>
  selectSystemQuantities(state, selectCurrentBinId(state));

function summarizePartition(lines, quantities, bookings, itemsById) {
  const summary = {
    stateCounts: { uncounted: 0, counted: 0, queued: 0, booked: 0, failed: 0 },
    countedItemIds: new Set(),
    differingItemIds: new Set(),
    depletedItemIds: [],
    missingItems: [],
  };
  for (const line of lines) {
    const view = buildLineView(line.itemId, line, quantities, bookings);
    summary.stateCounts[view.state] += 1;
    if (view.state !== 'uncounted') {
      summary.countedItemIds.add(line.itemId);
    }
    if (hasDifference(view)) {
      summary.differingItemIds.add(line.itemId);
    }
    if (line.addedAt === null && !quantities.has(line.itemId)) {
      summary.depletedItemIds.push(line.itemId);
    }
    if (view.state !== 'uncounted' && !itemsById.has(line.itemId)) {
      summary.missingItems.push(line.item);
    }
  }
  return summary;
}

const selectPartitionSummarizer = createSelector(
  selectCurrentQuantities,
  selectLatestBookingsByCountId,
  selectItemsById,
  (quantities, bookings, itemsById) =>
    weakMapMemoize(lines =>
      summarizePartition(lines, quantities, bookings, itemsById),
    ),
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

const STABLE_LIST_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: haveSameEntries },
};

// Items that were expected when their count began, and whose stock has since gone to 0.
const selectDepletedItemIds = createSelector(
  selectPartitionSummaries,
  summaries => summaries.flatMap(summary => summary.depletedItemIds),
  STABLE_LIST_OPTIONS,
);

const selectMissingItems = createSelector(
  selectPartitionSummaries,
  summaries => summaries.flatMap(summary => summary.missingItems),
  STABLE_LIST_OPTIONS,
);

/** Like `selectItemsById`, plus the items that have a count here but have left the catalog. */
export const selectRowItemsById = createSelector(
  selectItemsById,
  selectMissingItems,
  (itemsById, missingItems) =>
    missingItems.length === 0
      ? itemsById
      : new Map([...itemsById, ...missingItems.map(item => [item.id, item])]),
);

const selectExpectedItemIds = createSelector(
  [selectCurrentQuantities, selectDepletedItemIds, selectRowItemsById],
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
    selectRowItemsById,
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
    const sumCounts = getCount =>
      summaries.reduce((total, summary) => total + getCount(summary), 0);
    return {
      lineCount: itemIds.length,
      countedCount: sumCounts(summary => summary.countedItemIds.size),
      differenceCount: sumCounts(summary => summary.differingItemIds.size),
      unbookedCount: sumCounts(summary => summary.stateCounts.counted),
      queuedCount: sumCounts(summary => summary.stateCounts.queued),
      failedCount: sumCounts(summary => summary.stateCounts.failed),
    };
  },
);

const ROW_PREDICATES = {
  uncounted: (summary, itemId) => !summary.countedItemIds.has(itemId),
  differences: (summary, itemId) => summary.differingItemIds.has(itemId),
};

const selectRowPartitionIndexes = createSelector(selectRowItemIds, itemIds =>
  itemIds.map(getPartitionIndex),
);

const selectMatchingItemIds = createSelector(
  [
    selectRowItemIds,
    selectRowPartitionIndexes,
    selectPartitionSummaries,
    selectActiveItemId,
    (_state, filter) => ROW_PREDICATES[filter],
  ],
  (itemIds, partitionIndexes, summaries, activeItemId, isMatch) =>
    itemIds.filter(
      (itemId, rowIndex) =>
        itemId === activeItemId ||
        isMatch(summaries[partitionIndexes[rowIndex]], itemId),
    ),
  STABLE_LIST_OPTIONS,
);

/** `filter` is 'all', 'uncounted' or 'differences'. The active line passes every filter. */
export function selectFilteredItemIds(state, filter) {
  return filter === 'all'
    ? selectRowItemIds(state)
    : selectMatchingItemIds(state, filter);
}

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
