import uuid from 'react-native-uuid';
import { call, put, select } from 'redux-saga/effects';

import { isRejected, UNSENT_STATUS } from '../../domain/booking';
import { selectStockAsOf } from '../catalog/selectors';
import { saveBookings } from './persistence';
import { selectOutboxEntries } from './selectors';
import { endRetryWait } from './slice';

function copyWithNewLocalId(booking) {
  return { ...booking, ...UNSENT_STATUS, localId: uuid.v4() };
}

function prepareRetry(booking) {
  return isRejected(booking)
    ? copyWithNewLocalId(booking)
    : { ...booking, state: 'pending', attempts: 0 };
}

export function* handleRetry({ payload: localIds }) {
  const requestedIds = new Set(localIds);
  const entries = yield select(selectOutboxEntries);
  const bookings = entries
    .filter(
      ({ booking, canRetry }) => canRetry && requestedIds.has(booking.localId),
    )
    .map(({ booking }) => prepareRetry(booking));

  yield call(saveBookings, bookings);
  yield put(endRetryWait({ localIds }));
}

export function* handleBookAnyway({ payload: localId }) {
  const entries = yield select(selectOutboxEntries);
  const entry = entries.find(({ booking }) => booking.localId === localId);
  if (!entry?.canBookAnyway) {
    return;
  }
  const { binId, error } = entry.booking;
  // The user has accepted the reported movement, even if the bin's stock was last read before it.
  const timeAfterMovement = Date.parse(error.movement.occurredAt) + 1;
  const stockReadTime = new Date(
    yield select(selectStockAsOf, binId),
  ).getTime();
  const stockAsOf = new Date(
    Math.max(timeAfterMovement, stockReadTime),
  ).toISOString();

  yield call(saveBookings, [
    { ...copyWithNewLocalId(entry.booking), stockAsOf },
  ]);
}
