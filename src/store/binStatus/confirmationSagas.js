import {
  call,
  delay,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';

import { postEmptyBinConfirmation } from '../../api/binStatuses';
import { SECOND_MS } from '../../domain/duration';
import { selectStockAsOf } from '../catalog/selectors';
import { isEarlier } from '../catalog/tables';
import { isResumeAction } from '../device/slice';
import { callApi, waitForState } from '../effects';
import { playFeedback } from '../feedback/slice';
import { deleteRecords, readRecords, writeRecords } from '../records';
import { selectCanCallServer } from '../session/selectors';
import { selectBinStatusState, selectUnsentConfirmations } from './selectors';
import {
  confirmEmptyBin,
  refreshBinStatuses,
  setStatuses,
  setUnsentConfirmations,
} from './slice';

const RETRY_DELAY_MS = 30 * SECOND_MS;
const REFRESH_TIMEOUT_MS = 5 * SECOND_MS;

const getKeyPrefix = ownerKey => `emptyBins/${ownerKey}/`;

const getKey = ({ ownerKey, binId, asOf }) =>
  `${getKeyPrefix(ownerKey)}${binId}/${asOf}`;

const selectCanSend = state =>
  selectCanCallServer(state) && selectUnsentConfirmations(state).length > 0;

// The server compares this with the start of the count, so it must not come from the device's clock.
function selectLatestServerTime(state, binId) {
  const stockAsOf = selectStockAsOf(state, binId);
  const { asOf } = selectBinStatusState(state);
  return asOf !== null && isEarlier(stockAsOf, asOf) ? asOf : stockAsOf;
}

function* storeConfirmation(ownerKey, { payload: binId }) {
  const asOf = yield select(selectLatestServerTime, binId);
  const confirmation = { ownerKey, binId, asOf };
  if (yield call(writeRecords, [[getKey(confirmation), confirmation]])) {
    const confirmations = yield select(selectUnsentConfirmations);
    yield put(setUnsentConfirmations([...confirmations, confirmation]));
    yield put(playFeedback('success'));
  }
}

/** Returns the confirmations that need no further request. */
function* sendConfirmations(confirmations) {
  const finishedConfirmations = [];
  for (const confirmation of confirmations) {
    try {
      yield call(callApi, postEmptyBinConfirmation, confirmation);
      finishedConfirmations.push(confirmation);
    } catch (error) {
      if (error.code === 'unknown_bin') {
        finishedConfirmations.push(confirmation);
      }
    }
  }
  return finishedConfirmations;
}

function* removeConfirmations(confirmations) {
  // Their bins would show as uncounted until the server's statuses arrive.
  yield put(refreshBinStatuses());
  yield race([take(setStatuses), delay(REFRESH_TIMEOUT_MS)]);
  yield call(deleteRecords, confirmations.map(getKey));
  const remainingConfirmations = (yield select(
    selectUnsentConfirmations,
  )).filter(entry => !confirmations.includes(entry));
  yield put(setUnsentConfirmations(remainingConfirmations));
}

/** Stores and sends one user's confirmations. After a sign-out they wait for that user. */
export function* syncConfirmations(ownerKey) {
  yield put(
    setUnsentConfirmations(yield call(readRecords, getKeyPrefix(ownerKey))),
  );
  yield takeEvery(confirmEmptyBin, storeConfirmation, ownerKey);
  while (true) {
    yield call(waitForState, selectCanSend);
    const confirmations = yield select(selectUnsentConfirmations);
    const finishedConfirmations = yield call(sendConfirmations, confirmations);
    if (finishedConfirmations.length > 0) {
      yield call(removeConfirmations, finishedConfirmations);
    } else {
      yield race([
        delay(RETRY_DELAY_MS),
        take([isResumeAction, setUnsentConfirmations]),
      ]);
    }
  }
}
