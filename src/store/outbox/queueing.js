import uuid from 'react-native-uuid';
import { call, select } from 'redux-saga/effects';

import { UNSENT_STATUS } from '../../domain/booking';
import { runWithOutboxLock, saveBookings } from './persistence';
import { selectAllBookings } from './selectors';

const OPTIONAL_FIELDS = {
  countId: null,
  targetBinId: null,
  targetBinCode: null,
  previousQty: null,
  reason: null,
  note: null,
  stockAsOf: null,
};

/** Completes the `drafts` of one batch to bookings. The caller holds the outbox lock. */
export function* appendBookings(drafts, otherEntries) {
  const lastSequence = (yield select(selectAllBookings)).at(-1)?.sequence ?? 0;
  const createdAt = new Date().toISOString();
  const batchId = uuid.v4();
  const bookings = drafts.map((draft, index) => ({
    ...OPTIONAL_FIELDS,
    ...draft,
    ...UNSENT_STATUS,
    sequence: lastSequence + 1 + index,
    localId: uuid.v4(),
    batchId,
    createdAt,
  }));
  return yield call(saveBookings, bookings, otherEntries);
}

/** Stores all of `drafts` and `otherEntries`, or none. Returns whether it succeeded. */
export function* queueBookings(drafts, otherEntries) {
  return yield call(runWithOutboxLock, appendBookings, drafts, otherEntries);
}
