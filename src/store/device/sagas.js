import { buffers, eventChannel } from 'redux-saga';
import { put, select, take } from 'redux-saga/effects';

import { getServices } from '../effects';
import { selectIsOnline } from './selectors';
import { setIsOnline } from './slice';

export function* watchNetwork() {
  const { network } = yield getServices();
  const statuses = eventChannel(
    emit => network.subscribe(emit),
    buffers.expanding(),
  );
  try {
    while (true) {
      const isOnline = yield take(statuses);
      if (isOnline !== (yield select(selectIsOnline))) {
        yield put(setIsOnline(isOnline));
      }
    }
  } finally {
    statuses.close();
  }
}
