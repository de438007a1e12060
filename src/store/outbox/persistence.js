import { call, getContext, put } from 'redux-saga/effects';

import { runWithLock } from '../lock';
import { deleteRecords, readRecords, writeRecords } from '../records';
import { removeBookings, setBookings } from './slice';

const KEY_PREFIX = 'booking/';

// A copy with a new `localId` keeps the sequence, so one write replaces the original.
const getStorageKey = ({ sequence }) => `${KEY_PREFIX}${sequence}`;

const toBookingEntry = booking => [getStorageKey(booking), booking];

/** Runs `saga` while no other saga is between reading bookings and storing its change. */
export function* runWithOutboxLock(saga, ...parameters) {
  const lock = yield getContext('outboxLock');
  return yield call(runWithLock, lock, saga, ...parameters);
}

export function* restoreBookings() {
  const bookings = yield call(readRecords, KEY_PREFIX);
  yield put(
    setBookings(
      bookings.sort((first, second) => first.sequence - second.sequence),
    ),
  );
}

/**
 * Persists `bookings` in one transaction with `otherEntries`, and only then shows them.
 * Returns whether it succeeded.
 */
export function* saveBookings(bookings, otherEntries = []) {
  const isSaved = yield call(writeRecords, [
    ...bookings.map(toBookingEntry),
    ...otherEntries,
  ]);
  if (isSaved) {
    yield put(setBookings(bookings));
  }
  return isSaved;
}

/** Shows the outcome of a request even if it cannot be persisted: a resend returns it again. */
export function* saveOutcomes(bookings) {
  yield call(writeRecords, bookings.map(toBookingEntry));
  yield put(setBookings(bookings));
}

export function* deleteBookings(bookings) {
  if (yield call(deleteRecords, bookings.map(getStorageKey))) {
    yield put(removeBookings(bookings));
  }
}
