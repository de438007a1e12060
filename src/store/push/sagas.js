import { call, delay, fork, put, take, takeEvery } from 'redux-saga/effects';

import { putDevice } from '../../api/devices';
import { SECOND_MS } from '../../domain/duration';
import { selectIsOnline } from '../device/selectors';
import { setIsForeground } from '../device/slice';
import { callApi, getServices } from '../effects';
import { expireSession } from '../session/slice';
import { refreshWarehouses } from '../warehouses/slice';
import { watchEvents, watchSelector } from '../watchers';
import { matchPushEvent, receivePushEvent } from './actions';
import { selectSubscription } from './selectors';

const REGISTRATION_RETRY_DELAY_MS = 30 * SECOND_MS;

const selectOnlineSubscription = state =>
  selectIsOnline(state) ? selectSubscription(state) : null;

const isReturnToForeground = action =>
  setIsForeground.match(action) && action.payload;

// The server removes the registration when the session ends.
function* registerDevice(warehouseId) {
  const { device } = yield getServices();
  while (true) {
    try {
      yield call(callApi, putDevice, { warehouseId, pushToken: device.id });
      return;
    } catch {
      yield delay(REGISTRATION_RETRY_DELAY_MS);
    }
  }
}

function* maintainSubscription({ token, warehouseId }) {
  const { push } = yield getServices();
  yield fork(registerDevice, warehouseId);
  try {
    while (true) {
      yield call([push, 'register'], token, warehouseId);
      // iOS drops the connections of a suspended app without a close event.
      yield take(isReturnToForeground);
    }
  } finally {
    push.unregister();
  }
}

function* dispatchPushEvent(event) {
  yield put(receivePushEvent(event));
}

function* handleSessionExpired() {
  yield put(expireSession());
}

function* handlePermissionDenied() {
  yield put(refreshWarehouses());
}

export function* watchPush() {
  const { push } = yield getServices();
  yield takeEvery(matchPushEvent('sessionExpired'), handleSessionExpired);
  yield takeEvery(matchPushEvent('permissionDenied'), handlePermissionDenied);
  yield fork(watchEvents, emit => push.onMessage(emit), dispatchPushEvent);
  yield fork(watchSelector, selectOnlineSubscription, maintainSubscription);
}
