import { call, put, select, takeEvery } from 'redux-saga/effects';

import { getServices } from '../effects';
import { selectPreferences } from '../preferences/selectors';
import { playFeedback, reportError, showToast } from './slice';

function* playOutcome({ payload: outcome }) {
  const { sound, haptics } = yield getServices();
  const { beep, vibrate } = yield select(selectPreferences);
  if (beep) {
    yield call([sound, 'playTone'], outcome);
  }
  if (vibrate) {
    yield call([haptics, 'playVibration'], outcome);
  }
}

function* presentError({ payload: { textKey, values } }) {
  yield put(playFeedback('error'));
  yield put(showToast({ tone: 'error', textKey, values }));
}

export function* watchFeedback() {
  yield takeEvery(playFeedback, playOutcome);
  yield takeEvery(reportError, presentError);
}
