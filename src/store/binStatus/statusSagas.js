import { call, put, select, takeEvery, throttle } from 'redux-saga/effects';

import { fetchBinStatuses } from '../../api/binStatuses';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { isEarlier } from '../catalog/tables';
import { isResumeAction, setIsForeground, setIsOnline } from '../device/slice';
import { callApi } from '../effects';
import { createLock, runWithLock } from '../lock';
import { matchPushEvent } from '../push/actions';
import { selectCanCallServer } from '../session/selectors';
import { startSession } from '../session/slice';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { runPeriodically } from '../watchers';
import { selectBinStatusState } from './selectors';
import { patchStatuses, refreshBinStatuses, setStatuses } from './slice';
import { cacheStatuses, restoreStatuses } from './statusCache';

// No event reports that the ERP changed a bin's stock, or that a count is now over 7 days old.
const POLL_INTERVAL_MS = 3 * MINUTE_MS;
const RETRY_DELAY_MS = 30 * SECOND_MS;
const CACHE_INTERVAL_MS = 30 * SECOND_MS;

const REFRESH_ACTIONS = [
  refreshBinStatuses,
  startSession,
  isResumeAction,
  matchPushEvent('connected'),
  matchPushEvent('countStarted'),
];

const isStatusEvent = action =>
  matchPushEvent('binsChanged')(action) && 'statuses' in action.payload;

/** Returns the time until the next request. */
function* loadStatuses() {
  if (!(yield select(selectCanCallServer))) {
    return POLL_INTERVAL_MS;
  }
  const warehouseId = yield select(selectCurrentWarehouseId);
  const { asOf } = yield select(selectBinStatusState);
  try {
    const statuses = yield call(callApi, fetchBinStatuses, warehouseId, asOf);
    yield put(setStatuses(statuses));
    return POLL_INTERVAL_MS;
  } catch {
    return RETRY_DELAY_MS;
  }
}

function* applyStatusEvent({ payload: { statuses } }) {
  const { asOf } = yield select(selectBinStatusState);
  if (asOf === null || !isEarlier(statuses.asOf, asOf)) {
    yield put(patchStatuses(statuses));
  }
}

/** Keeps the statuses of the warehouse that `catalogKey` identifies. */
export function* syncStatuses(catalogKey) {
  // An event waits for a running request, whose older response would otherwise overwrite it.
  const lock = createLock();
  yield call(restoreStatuses, catalogKey);
  yield throttle(
    CACHE_INTERVAL_MS,
    [setStatuses, patchStatuses],
    cacheStatuses,
    catalogKey,
  );
  yield takeEvery([setIsOnline, setIsForeground], cacheStatuses, catalogKey);
  yield takeEvery(isStatusEvent, runWithLock, lock, applyStatusEvent);
  yield call(
    runPeriodically,
    () => runWithLock(lock, loadStatuses),
    REFRESH_ACTIONS,
  );
}
