import { call, put, select, takeEvery, takeLatest } from 'redux-saga/effects';

import { serializeError } from '../../api/ApiError';
import { fetchWarehouses } from '../../api/warehouses';
import { readCachedValue, writeCachedValue } from '../cache';
import { callApi } from '../effects';
import { selectCanCallServer, selectOwnerKey } from '../session/selectors';
import { startSession } from '../session/slice';
import { finishStartup } from '../startup/slice';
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
  const ownerKey = yield select(selectOwnerKey);
  try {
    const warehouses = yield call(callApi, fetchWarehouses);
    if (ownerKey === (yield select(selectOwnerKey))) {
      yield put(setWarehouses(warehouses));
    }
  } catch (error) {
    yield put(failWarehouseRefresh(serializeError(error)));
  }
}

function* refreshAfterStartup() {
  if (yield select(selectCanCallServer)) {
    yield put(refreshWarehouses());
  }
}

export function* watchWarehouses() {
  yield takeLatest(refreshWarehouses, loadWarehouses);
  yield takeEvery([startSession, setWarehouses], saveWarehouses);
  yield takeEvery(finishStartup, refreshAfterStartup);
}
