import { call, put, takeEvery, takeLeading } from 'redux-saga/effects';

import {
  bookAnyway,
  correctCount,
  requestDiscard,
  retryBookings,
} from './actions';
import { handleCorrection } from './correcting';
import { handleDiscardRequest } from './discarding';
import { runWithOutboxLock } from './persistence';
import { handleBookAnyway, handleRetry } from './retrying';
import { drainOutbox, endRetryWaitAfterDelay } from './sending';
import { resetRunningTasks, startRetryWait } from './slice';

export function* watchOutbox() {
  // A restart of the app or of this saga has ended all earlier tasks.
  yield put(resetRunningTasks());
  yield takeEvery(retryBookings, runWithOutboxLock, handleRetry);
  yield takeEvery(bookAnyway, runWithOutboxLock, handleBookAnyway);
  yield takeEvery(correctCount, runWithOutboxLock, handleCorrection);
  yield takeLeading(requestDiscard, handleDiscardRequest);
  yield takeEvery(startRetryWait, endRetryWaitAfterDelay);
  yield call(drainOutbox);
}
