import { call, put, select, takeEvery } from 'redux-saga/effects';

import { postCount, postRecount, postReport } from '../../api/countProgress';
import { refreshBinStatuses } from '../binStatus/slice';
import { callApi } from '../effects';
import { reportError, showToast } from '../feedback/slice';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { selectIsCommandRunning } from './selectors';
import {
  finishCommand,
  markRecountRequested,
  refreshProgress,
  requestRecount,
  requestReport,
  startCommand,
  startNewCount,
} from './slice';

// Each of these three returns the toast that reports its success.

function* sendNewCount(warehouseId) {
  yield call(callApi, postCount, warehouseId);
  yield put(refreshProgress());
  yield put(refreshBinStatuses());
  return { textKey: 'countProgress.newCountStarted' };
}

function* sendRecount(warehouseId, { countId, text }) {
  yield call(callApi, postRecount, { warehouseId, countId, text });
  yield put(markRecountRequested(countId));
  return { textKey: 'countProgress.recountSent' };
}

function* sendReport(warehouseId, reportFormat) {
  const values = yield call(callApi, postReport, warehouseId, reportFormat);
  return { textKey: 'countProgress.reportSent', values };
}

/** Runs `sendCommand` unless the command `key` is already running. */
function* runCommand(key, sendCommand, { payload }) {
  if (yield select(selectIsCommandRunning, key)) {
    return;
  }
  yield put(startCommand(key));
  try {
    const warehouseId = yield select(selectCurrentWarehouseId);
    const toast = yield call(sendCommand, warehouseId, payload);
    yield put(showToast({ tone: 'success', ...toast }));
  } catch ({ code, message }) {
    yield put(reportError(`errors.${code}`, { defaultValue: message }));
  }
  yield put(finishCommand(key));
}

export function* watchCommands() {
  yield takeEvery(startNewCount, runCommand, 'newCount', sendNewCount);
  yield takeEvery(requestReport, runCommand, 'report', sendReport);
  yield takeEvery(requestRecount, action =>
    runCommand(action.payload.countId, sendRecount, action),
  );
}
