import { call, put, select } from 'redux-saga/effects';

import { getServices } from '../effects';
import { watchEvents } from '../watchers';
import { selectIsOnline } from './selectors';
import { setIsOnline } from './slice';

function* handleNetworkStatus(isOnline) {
  if (isOnline !== (yield select(selectIsOnline))) {
    yield put(setIsOnline(isOnline));
  }
}

export function* watchNetwork() {
  const { network } = yield getServices();
  yield call(watchEvents, emit => network.subscribe(emit), handleNetworkStatus);
}
