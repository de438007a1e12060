import { createSelector } from '@reduxjs/toolkit';

import { findNextBatch } from '../../domain/batching';
import {
  isBooked,
  isQueued,
  isRejected,
  listLineKeys,
} from '../../domain/booking';
import { getOwnerKey } from '../../domain/owner';
import {
  selectCanCallServer,
  selectOwnerKey,
  selectSession,
} from '../session/selectors';

const RECOUNT_ERROR_CODES = ['stock_moved', 'superseded'];

export const selectAllBookings = state => state.outbox.bookings;

const selectRetryTimes = state => state.outbox.retryTimes;

const selectDiscardRequest = state => state.outbox.discardPrompt;

export const selectArePreviousBookingsReleased = state =>
  state.outbox.arePreviousBookingsReleased;

/** Returns whether the request's bookings were stored, or null until that is known. */
export function selectIsRequestSaved(state, requestId) {
  const { saveResult } = state.outbox;
  return saveResult?.requestId === requestId ? saveResult.isSaved : null;
}

/** Returns every booking that is not booked, oldest first. */
export const selectOutbox = createSelector(selectAllBookings, bookings =>
  bookings.filter(booking => !isBooked(booking)),
);

export const selectQueuedBookings = createSelector(selectOutbox, outbox =>
  outbox.filter(isQueued),
);

export const selectOutboxCount = state => selectOutbox(state).length;

export const selectQueuedCount = state => selectQueuedBookings(state).length;

export const selectFailedCount = state =>
  selectOutboxCount(state) - selectQueuedCount(state);

export const selectHasPreviousBookings = createSelector(
  selectOutbox,
  selectOwnerKey,
  (outbox, ownerKey) =>
    outbox.some(booking => getOwnerKey(booking) !== ownerKey),
);

/** Maps each `countId` to its count booking, or to that count's latest correction. */
export const selectLatestBookingsByCountId = createSelector(
  selectAllBookings,
  bookings =>
    new Map(
      bookings
        .filter(({ countId }) => countId !== null)
        .map(booking => [booking.countId, booking]),
    ),
);

// The rejected bookings whose bin and item have a newer booking. A rejected transfer does not
// outdate a count: it neither replaces the count nor has changed the stock.
const selectOutdatedBookings = createSelector(selectAllBookings, bookings => {
  const rejectionsByLineKey = new Map();
  const outdatedBookings = new Set();
  for (const booking of bookings) {
    const keepsCounts = booking.type === 'transfer' && isRejected(booking);
    for (const key of listLineKeys(booking)) {
      const rejections = rejectionsByLineKey.get(key) ?? [];
      rejections
        .filter(({ type }) => type === 'transfer' || !keepsCounts)
        .forEach(rejection => outdatedBookings.add(rejection));
      if (isRejected(booking)) {
        rejectionsByLineKey.set(key, [...rejections, booking]);
      }
    }
  }
  return outdatedBookings;
});

// The bookings that wait for an earlier booking of their bin and item.
const selectBlockedBookings = createSelector(selectOutbox, outbox => {
  const earlierLineKeys = new Set();
  const blockedBookings = new Set();
  for (const booking of outbox.filter(entry => !isRejected(entry))) {
    for (const key of listLineKeys(booking)) {
      if (earlierLineKeys.has(key)) {
        blockedBookings.add(booking);
      }
      earlierLineKeys.add(key);
    }
  }
  return blockedBookings;
});

/** Returns the outbox, oldest first, with the actions that each booking allows. */
export const selectOutboxEntries = createSelector(
  selectOutbox,
  selectOutdatedBookings,
  selectRetryTimes,
  selectBlockedBookings,
  (outbox, outdatedBookings, retryTimes, blockedBookings) =>
    outbox.map(booking => {
      const isSending = booking.state === 'sending';
      const isOutdated = outdatedBookings.has(booking);
      const needsRecount = RECOUNT_ERROR_CODES.includes(booking.error?.code);
      return {
        booking,
        retryTime: retryTimes[booking.localId] ?? null,
        isBlocked: blockedBookings.has(booking),
        isOutdated,
        canRetry: !isSending && !isOutdated && !needsRecount,
        canRecount: needsRecount && !isOutdated,
        canBookAnyway: booking.error?.code === 'stock_moved' && !isOutdated,
        canDiscard: !isSending,
      };
    }),
);

/** Returns the entries of `selectOutboxEntries` as `{all, failed, pending}`, the failed ones first. */
export const selectOutboxEntriesByFilter = createSelector(
  selectOutboxEntries,
  entries => {
    const failed = entries.filter(({ booking }) => !isQueued(booking));
    const pending = entries.filter(({ booking }) => isQueued(booking));
    return { all: [...failed, ...pending], failed, pending };
  },
);

/** Returns `{bookings, isChecking, mayBeBooked}`, or null if no discard is requested. */
export const selectDiscardPrompt = createSelector(
  selectOutbox,
  selectDiscardRequest,
  (outbox, request) => {
    if (request === null) {
      return null;
    }
    const localIds = new Set(request.localIds);
    const bookings = outbox.filter(({ localId }) => localIds.has(localId));
    return {
      bookings,
      isChecking: request.isChecking,
      mayBeBooked: bookings.some(booking => booking.mayBeBooked),
    };
  },
);

/** Returns the bookings that the next request sends. It is empty if nothing can be sent now. */
export const selectNextBatch = createSelector(
  [
    selectOutbox,
    selectCanCallServer,
    selectSession,
    selectRetryTimes,
    selectDiscardRequest,
    selectArePreviousBookingsReleased,
  ],
  (
    outbox,
    canCallServer,
    session,
    retryTimes,
    discardRequest,
    arePreviousBookingsReleased,
  ) => {
    if (!canCallServer) {
      return [];
    }
    const localIdsToDiscard = new Set(discardRequest?.localIds);
    return findNextBatch(
      outbox,
      ({ state, localId, tenantHost, userId }) =>
        state === 'pending' &&
        tenantHost === session.tenantHost &&
        (userId === session.userId || arePreviousBookingsReleased) &&
        !(localId in retryTimes) &&
        !localIdsToDiscard.has(localId),
    );
  },
);
