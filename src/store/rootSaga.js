import { all, call, delay, fork, put, take } from 'redux-saga/effects';

import { SECOND_MS } from '../domain/duration';
import { watchBinStatus } from './binStatus/sagas';
import { watchCatalog } from './catalog/sagas';
import { watchCountProgress } from './countProgress/sagas';
import { restoreCounts } from './counts/persistence';
import { watchCounts } from './counts/sagas';
import { watchNetwork } from './device/sagas';
import { watchFeedback } from './feedback/sagas';
import { watchItemSearch } from './itemSearch/sagas';
import { watchMessages } from './messages/sagas';
import { restoreBookings } from './outbox/persistence';
import { watchOutbox } from './outbox/sagas';
import { restorePreferences, watchPreferences } from './preferences/sagas';
import { watchPush } from './push/sagas';
import { restoreSession, watchSession } from './session/sagas';
import { migrateStorage } from './startup/migrateStorage';
import { failStartup, finishStartup, retryStartup } from './startup/slice';
import { restoreWarehouses, watchWarehouses } from './warehouses/sagas';

// Each step can depend on the state that the earlier steps restored.
const STARTUP_STEPS = [
  migrateStorage,
  restorePreferences,
  restoreSession,
  restoreWarehouses,
  restoreBookings,
  restoreCounts,
];

const WATCHERS = [
  watchNetwork,
  watchFeedback,
  watchPreferences,
  watchSession,
  watchWarehouses,
  watchCatalog,
  watchCounts,
  watchOutbox,
  watchItemSearch,
  watchPush,
  watchMessages,
  watchBinStatus,
  watchCountProgress,
];

// The app does not start on partial data, because it would overwrite what it could not read.
function* restoreState() {
  while (true) {
    try {
      for (const step of STARTUP_STEPS) {
        yield call(step);
      }
      return;
    } catch (error) {
      yield put(
        failStartup({ code: 'storage_read_failed', message: error.message }),
      );
      yield take(retryStartup);
    }
  }
}

// An uncaught error would otherwise end every saga, the outbox included.
function* restartOnError(watcher) {
  while (true) {
    try {
      return yield call(watcher);
    } catch (error) {
      console.error(`The saga ${watcher.name} failed and restarts.`, error);
      yield delay(SECOND_MS);
    }
  }
}

export function* runRootSaga() {
  yield call(restoreState);
  yield all(WATCHERS.map(watcher => fork(restartOnError, watcher)));
  yield put(finishStartup());
}
