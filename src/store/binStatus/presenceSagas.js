import {
  all,
  call,
  delay,
  put,
  race,
  select,
  takeEvery,
} from 'redux-saga/effects';

import { deletePresence, putPresence } from '../../api/binStatuses';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { selectIsForeground } from '../device/selectors';
import { callApi, waitForState } from '../effects';
import { selectCanCallServer } from '../session/selectors';
import { selectCurrentBinId } from '../warehouses/selectors';
import { selectBinStatusState, selectPresences } from './selectors';
import { expirePresence, patchStatuses, setStatuses } from './slice';

const RENEWAL_INTERVAL_MS = MINUTE_MS;

// A screen that switches off during a count does not end the presence, but lets it expire.
const selectCanReport = state =>
  selectCanCallServer(state) && selectIsForeground(state);

const selectPresenceBinId = state =>
  selectBinStatusState(state).isCounting ? selectCurrentBinId(state) : null;

function* sendPresence(binId) {
  try {
    yield call(callApi, binId === null ? deletePresence : putPresence, binId);
  } catch {
    // The next renewal repeats a lost start, and the expiry replaces a lost end.
  }
}

// One loop sends every request, so they reach the server in order.
function* reportPresence() {
  let reportedBinId = null;
  const hasChanged = state => selectPresenceBinId(state) !== reportedBinId;
  while (true) {
    yield race([call(waitForState, hasChanged), delay(RENEWAL_INTERVAL_MS)]);
    yield call(waitForState, selectCanReport);
    const binId = yield select(selectPresenceBinId);
    if (binId !== null || reportedBinId !== null) {
      yield call(sendPresence, binId);
    }
    reportedBinId = binId;
  }
}

// A timer, unlike a comparison of times, does not depend on the device's clock.
function* expireUnlessRenewed(presence) {
  yield delay(presence.expiresInSeconds * SECOND_MS);
  if ((yield select(selectPresences)).includes(presence)) {
    yield put(expirePresence(presence));
  }
}

function* startExpiryTimers({ payload: { presences = [] } }) {
  yield all(presences.map(presence => call(expireUnlessRenewed, presence)));
}

export function* watchPresence() {
  yield takeEvery([setStatuses, patchStatuses], startExpiryTimers);
  yield call(reportPresence);
}
