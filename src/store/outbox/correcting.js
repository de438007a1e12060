import { call, select } from 'redux-saga/effects';

import { isUnsent } from '../../domain/booking';
import { reportError } from '../feedback/sagas';
import { selectCountHistoryEntry } from './correctionSelectors';
import { saveBookings } from './persistence';
import { appendBookings } from './queueing';

export function* handleCorrection({
  payload: { countId, quantity, reason, note = '' },
}) {
  const entry = yield select(selectCountHistoryEntry, countId);
  if (entry === null || entry.isSuperseded) {
    yield call(reportError, 'outbox.notCorrectable');
    return;
  }
  const { latest } = entry;
  if (quantity === latest.quantity) {
    return;
  }

  const corrected = { ...latest, quantity, reason, note: note.trim() || null };
  if (isUnsent(latest)) {
    yield call(saveBookings, [corrected]);
  } else {
    const countedAt = new Date().toISOString();
    yield call(appendBookings, [
      {
        ...corrected,
        type: 'correction',
        previousQty: latest.quantity,
        countedAt,
      },
    ]);
  }
}
