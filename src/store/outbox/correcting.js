import { call, put, select } from 'redux-saga/effects';

import { isUnsent } from '../../domain/booking';
import { reportError } from '../feedback/slice';
import { selectCountHistoryEntry } from './correctionSelectors';
import { saveBookings } from './persistence';
import { appendBookings } from './queueing';
import { setSaveResult } from './slice';

/** Returns whether the count's stored quantity is now `quantity`. */
function* saveCorrection({ countId, quantity, reason, note = '' }) {
  const entry = yield select(selectCountHistoryEntry, countId);
  if (entry === null || entry.isSuperseded) {
    yield put(reportError('outbox.notCorrectable'));
    return false;
  }
  const { latest } = entry;
  if (quantity === latest.quantity) {
    return true;
  }

  const corrected = { ...latest, quantity, reason, note: note.trim() || null };
  if (isUnsent(latest)) {
    return yield call(saveBookings, [corrected]);
  }
  return yield call(appendBookings, [
    {
      ...corrected,
      type: 'correction',
      previousQty: latest.quantity,
      countedAt: new Date().toISOString(),
    },
  ]);
}

export function* handleCorrection({ payload: { requestId, ...correction } }) {
  const isSaved = yield call(saveCorrection, correction);
  yield put(setSaveResult({ requestId, isSaved }));
}
