import {
  call,
  fork,
  put,
  select,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';

import { serializeError } from '../../api/ApiError';
import { fetchWarehouses } from '../../api/warehouses';
import { readCachedValue, writeCachedValue } from '../cache';
import { callApi } from '../effects';
import { selectCanCallServer, selectOwnerKey } from '../session/selectors';
import { startSession } from '../session/slice';
import { finishStartup } from '../startup/slice';
import { watchSelector } from '../watchers';
import { selectWarehouses } from './selectors';
import {
  failWarehouseRefresh,
  refreshWarehouses,
  setWarehouses,
} from './slice';

const selectCacheKey = state => `warehouses/${selectOwnerKey(state)}`;

export function* restoreWarehouses() {
  const warehouses = yield call(readCachedValue, yield select(selectCacheKey));
  if (Array.isArray(warehouses)) {
    yield put(setWarehouses(warehouses));
  }
}

function* saveWarehouses() {
  yield call(
    writeCachedValue,
    yield select(selectCacheKey),
    yield select(selectWarehouses),
  );
}

function* loadWarehouses() {
  try {
    yield put(setWarehouses(yield call(callApi, fetchWarehouses)));
  } catch (error) {
    yield put(failWarehouseRefresh(serializeError(error)));
  }
}

function* refreshAfterStartup() {
  if (yield select(selectCanCallServer)) {
    yield put(refreshWarehouses());
  }
}

function* watchRefreshes() {
  yield takeLatest(refreshWarehouses, loadWarehouses);
}

export function* watchWarehouses() {
  yield fork(watchSelector, selectOwnerKey, watchRefreshes);
  yield takeEvery([startSession, setWarehouses], saveWarehouses);
  yield takeEvery(finishStartup, refreshAfterStartup);
}
