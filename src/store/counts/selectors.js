import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { selectLatestBookingsByCountId } from '../outbox/selectors';
import { selectOwnerKey } from '../session/selectors';
import { selectCurrentBinId } from '../warehouses/selectors';
import { EMPTY_BIN_COUNTS, findLine, getBinKey, listLines } from './binCounts';
import { buildLineView } from './lineView';
import { selectSystemQuantities } from './stockSelectors';

export const selectCountsByBinKey = state => state.counts.bins;

export const selectCountPrompt = state => state.counts.prompt;

export const selectBulkBooking = state => state.counts.bulkBooking;

export const selectLastScan = state => state.counts.lastScan;

export function selectKeypadEdit(state, itemId) {
  const { keypadEdit } = state.counts;
  return keypadEdit?.itemId === itemId ? keypadEdit : null;
}

/** Returns the changes of an item's line that can be undone, newest first. */
export const selectLineChanges = createSelector(
  [state => state.counts.changes, (_state, itemId) => itemId],
  (changes, itemId) =>
    changes.filter(change => change.itemId === itemId).reverse(),
);

export const selectCurrentBinKey = state =>
  getBinKey({
    ownerKey: selectOwnerKey(state),
    binId: selectCurrentBinId(state),
  });

export function selectBinCounts(state, binId = selectCurrentBinId(state)) {
  const binKey = getBinKey({ ownerKey: selectOwnerKey(state), binId });
  return selectCountsByBinKey(state)[binKey] ?? EMPTY_BIN_COUNTS;
}

export function selectStoredLine(state, itemId, binId) {
  return findLine(selectBinCounts(state, binId), itemId);
}

/** Returns a new `LineView` on each call, so compare it with `shallowEqual`. */
export function selectLineView(
  state,
  itemId,
  binId = selectCurrentBinId(state),
) {
  return buildLineView(
    itemId,
    selectStoredLine(state, itemId, binId),
    selectSystemQuantities(state, binId),
    selectLatestBookingsByCountId(state),
  );
}

/** Returns the item of the active line, or null if there is none or its row is gone. */
export function selectActiveItemId(state) {
  const itemId = state.counts.activeItemId;
  const hasRow =
    itemId !== null &&
    (selectSystemQuantities(state, selectCurrentBinId(state)).has(itemId) ||
      selectStoredLine(state, itemId) !== null);
  return hasRow ? itemId : null;
}

export const selectAllLines = createSelector(
  selectCountsByBinKey,
  countsByBinKey => Object.values(countsByBinKey).flatMap(listLines),
);

/** Returns the queued and booked lines of every user and bin, as `{line, booking}`. */
export const selectFinishedLines = createSelector(
  selectAllLines,
  selectLatestBookingsByCountId,
  (lines, bookings) =>
    lines
      .map(line => ({ line, booking: bookings.get(line.countId) }))
      .filter(({ booking }) => booking && booking.state !== 'failed'),
);

// Bins and partitions are memoized, so after a scan only one partition is counted again.
const selectUnbookedLineCounter = createSelector(
  selectLatestBookingsByCountId,
  bookings => {
    const countInPartition = weakMapMemoize(
      lines =>
        lines.filter(
          ({ countId }) => countId !== null && !bookings.has(countId),
        ).length,
    );
    return weakMapMemoize(({ partitions }) =>
      partitions.reduce((total, lines) => total + countInPartition(lines), 0),
    );
  },
);

/** Maps the id of each bin in which the user has unbooked counts to their number. */
export const selectUnbookedCountsByBinId = createSelector(
  [selectCountsByBinKey, selectUnbookedLineCounter, selectOwnerKey],
  (countsByBinKey, countUnbookedLines, currentOwnerKey) => {
    const lineCounts = new Map();
    for (const binCounts of Object.values(countsByBinKey)) {
      const lineCount = countUnbookedLines(binCounts);
      if (lineCount > 0) {
        const [{ ownerKey, binId }] = binCounts.partitions.find(
          lines => lines.length > 0,
        );
        if (ownerKey === currentOwnerKey) {
          lineCounts.set(binId, lineCount);
        }
      }
    }
    return lineCounts;
  },
);
