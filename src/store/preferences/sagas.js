import { call, put, select, takeEvery } from 'redux-saga/effects';

import { getServices } from '../effects';
import { reportError } from '../feedback/slice';
import { startSession } from '../session/slice';
import { parseJsonOrNull } from '../startup/parseJsonOrNull';
import { selectPreferences } from './selectors';
import { openBin, openWarehouse, updatePreferences } from './slice';

const STORAGE_KEY = 'preferences';

export function* restorePreferences() {
  const { storage } = yield getServices();
  const json = yield call([storage.records, 'getItem'], STORAGE_KEY);
  yield put(updatePreferences(parseJsonOrNull(json)));
}

function* savePreferences() {
  const { storage } = yield getServices();
  const json = JSON.stringify(yield select(selectPreferences));
  try {
    yield call([storage.records, 'setItem'], STORAGE_KEY, json);
  } catch {
    yield put(reportError('errors.storage_write_failed'));
  }
}

export function* watchPreferences() {
  yield takeEvery(
    [updatePreferences, openWarehouse, openBin, startSession],
    savePreferences,
  );
}
