import { createSelector } from '@reduxjs/toolkit';

import { isBooked, isQueued } from '../../domain/booking';
import { selectSortedBins, selectTables } from '../catalog/selectors';
import { isEarlier } from '../catalog/tables';
import { selectAllBookings } from '../outbox/selectors';
import { selectSession } from '../session/selectors';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { groupByBinId, isCounted } from './tables';

const NO_ENTRIES = [];

export const selectBinStatusState = state => state.binStatus;

export const selectServerSummaries = state => state.binStatus.summariesByBinId;

export const selectPresences = state => state.binStatus.presences;

export const selectUnsentConfirmations = state =>
  state.binStatus.unsentConfirmations;

export const selectHasUnsentConfirmation = (state, binId) =>
  selectUnsentConfirmations(state).some(entry => entry.binId === binId);

const selectDeviceCountsByBinId = createSelector(
  [selectAllBookings, selectSession, selectCurrentWarehouseId],
  (bookings, session, warehouseId) =>
    groupByBinId(
      bookings.filter(
        booking =>
          booking.type === 'count' &&
          booking.warehouseId === warehouseId &&
          booking.tenantHost === session.tenantHost,
      ),
    ),
);

/** Returns whether the server records `count` after `serverTime`, now or once it is sent. */
function isCountedSince(count, serverTime) {
  return (
    isQueued(count) ||
    (isBooked(count) && isEarlier(serverTime, count.stockAsOf))
  );
}

export const selectQueuedLineCount = (state, binId) =>
  selectDeviceCountsByBinId(state).get(binId)?.filter(isQueued).length ?? 0;

function summarizeDeviceCounts(binId, counts, { stockByBinId, itemsById }) {
  const countedItemIds = new Set(counts.map(({ itemId }) => itemId));
  const stockedItemIds = [...stockByBinId.get(binId).stock.quantities.keys()];
  return {
    countedLineCount: countedItemIds.size,
    remainingLineCount: stockedItemIds.filter(
      itemId =>
        !countedItemIds.has(itemId) && !itemsById.get(itemId)?.isTracked,
    ).length,
    countedAt: counts[counts.length - 1].createdAt,
  };
}

const selectDeviceSummariesByBinId = createSelector(
  [
    selectDeviceCountsByBinId,
    state => state.binStatus.countStartedAt,
    selectTables,
  ],
  (countsByBinId, countStartedAt, tables) => {
    const summaries = new Map();
    for (const [binId, allCounts] of countsByBinId) {
      const counts = allCounts.filter(count =>
        isCountedSince(count, countStartedAt),
      );
      if (counts.length > 0 && tables.stockByBinId.has(binId)) {
        summaries.set(binId, summarizeDeviceCounts(binId, counts, tables));
      }
    }
    return summaries;
  },
);

// The device knows only its own counts, and the server only the sent ones. The further one wins.
const selectSummaryGetter = createSelector(
  [
    selectServerSummaries,
    selectDeviceSummariesByBinId,
    selectUnsentConfirmations,
  ],
  (serverSummaries, deviceSummaries, confirmations) => {
    const newerSummaries = new Map();
    for (const { binId, asOf } of confirmations) {
      const lineCounts = { countedLineCount: 0, remainingLineCount: 0 };
      newerSummaries.set(binId, { ...lineCounts, countedAt: asOf });
    }
    for (const [binId, summary] of deviceSummaries) {
      const sentLineCount = serverSummaries.get(binId)?.countedLineCount ?? 0;
      if (summary.countedLineCount > sentLineCount) {
        newerSummaries.set(binId, summary);
      }
    }
    return binId => newerSummaries.get(binId) ?? serverSummaries.get(binId);
  },
);

/** Returns `{countedLineCount, remainingLineCount, countedAt}`, or undefined for an uncounted bin. */
export const selectCountSummary = (state, binId) =>
  selectSummaryGetter(state)(binId);

export const selectRecountsByBinId = createSelector(
  [state => state.binStatus.recounts, selectDeviceCountsByBinId],
  (recounts, countsByBinId) => {
    const isRecounted = ({ binId, itemId, requestedAt }) =>
      countsByBinId
        .get(binId)
        ?.some(
          count =>
            count.itemId === itemId && isCountedSince(count, requestedAt),
        );
    return groupByBinId(recounts.filter(recount => !isRecounted(recount)));
  },
);

/** Returns the open recount requests of a bin, oldest first. */
export const selectRecounts = (state, binId) =>
  selectRecountsByBinId(state).get(binId) ?? NO_ENTRIES;

const selectColleaguesByBinId = createSelector(
  [selectPresences, selectSession],
  (presences, session) =>
    groupByBinId(presences.filter(({ userId }) => userId !== session?.userId)),
);

/** Returns the names of the other users who have a bin open. Compare it with `shallowEqual`. */
export function selectColleagueNames(state, binId) {
  const presences = selectColleaguesByBinId(state).get(binId) ?? NO_ENTRIES;
  return [...new Set(presences.map(({ displayName }) => displayName))];
}

/** Includes the partly counted bins. */
export const selectUncountedBins = createSelector(
  [selectSortedBins, selectSummaryGetter],
  (bins, getSummary) => bins.filter(({ id }) => !isCounted(getSummary(id))),
);

export const selectFlaggedBins = createSelector(
  [selectSortedBins, selectRecountsByBinId],
  (bins, recountsByBinId) => bins.filter(({ id }) => recountsByBinId.has(id)),
);
