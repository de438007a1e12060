import { call, select } from 'redux-saga/effects';

import { isBooked, listLineKeys } from '../../domain/booking';
import { DAY_MS } from '../../domain/duration';
import { deleteBookings, runWithOutboxLock } from './persistence';
import { selectAllBookings, selectOutbox } from './selectors';

const HISTORY_RETENTION_MS = 7 * DAY_MS;

function* deleteExpiredBookings() {
  // A line's history stays while it has a booking in the outbox, which it may mark as outdated.
  const openLineKeys = new Set(
    (yield select(selectOutbox)).flatMap(listLineKeys),
  );
  const oldestCreatedAt = new Date(
    Date.now() - HISTORY_RETENTION_MS,
  ).toISOString();
  const expiredBookings = (yield select(selectAllBookings)).filter(
    booking =>
      booking.createdAt < oldestCreatedAt &&
      isBooked(booking) &&
      !listLineKeys(booking).some(key => openLineKeys.has(key)),
  );
  if (expiredBookings.length > 0) {
    yield call(deleteBookings, expiredBookings);
  }
}

export function* pruneHistory() {
  yield call(runWithOutboxLock, deleteExpiredBookings);
}
