import { call, fork } from 'redux-saga/effects';

import { selectCatalogKey } from '../catalog/selectors';
import { selectIsForeground } from '../device/selectors';
import { selectCanCallServer } from '../session/selectors';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { watchSelector } from '../watchers';
import { watchCommands } from './commandSagas';
import { syncProgress } from './loadSagas';
import { selectIsProgressOpen } from './selectors';
import { clearProgress } from './slice';

function selectWatchedWarehouseId(state) {
  const isWatched =
    selectIsProgressOpen(state) &&
    selectIsForeground(state) &&
    selectCanCallServer(state);
  return isWatched ? selectCurrentWarehouseId(state) : null;
}

function* watchWarehouseProgress() {
  yield fork(watchCommands);
  yield fork(watchSelector, selectWatchedWarehouseId, syncProgress);
}

export function* watchCountProgress() {
  yield call(
    watchSelector,
    selectCatalogKey,
    watchWarehouseProgress,
    clearProgress(),
  );
}
