import { call, delay, fork, put, select, takeEvery } from 'redux-saga/effects';

import { MINUTE_MS } from '../../domain/duration';
import { isResumeAction } from '../device/slice';
import { reportError } from '../feedback/slice';
import { createLock, runWithLock } from '../lock';
import { openBin } from '../preferences/slice';
import { selectOwnerKey } from '../session/selectors';
import { watchSelector } from '../watchers';
import * as actions from './actions';
import { handleBookBin, handleBookLine } from './booking';
import {
  handleAddLine,
  handleClearCount,
  handleRemoveLine,
  handleSetCount,
  handleStepCount,
  handleUndo,
} from './editing';
import { handleKeypadKey } from './keypad';
import {
  deleteExpiredData,
  handleOpenBin,
  handleRecount,
  handleResetFinishedLines,
  handleResumeBin,
} from './resetting';
import { handleChosenMatch, handleScan } from './scanning';
import { selectCurrentBinKey } from './selectors';
import { handleTransfer } from './transferring';

const EXPIRY_INTERVAL_MS = 5 * MINUTE_MS;

const CURRENT_BIN_HANDLERS = [
  [actions.scanCode, handleScan],
  [actions.chooseMatch, handleChosenMatch],
  [actions.stepCount, handleStepCount],
  [actions.setCount, handleSetCount],
  [actions.pressKeypadKey, handleKeypadKey],
  [actions.addLine, handleAddLine],
  [actions.undoChange, handleUndo],
  [actions.clearCount, handleClearCount],
  [actions.removeLine, handleRemoveLine],
  [actions.bookLine, handleBookLine],
  [actions.bookBin, handleBookBin],
  [actions.transferStock, handleTransfer],
  [actions.resetFinishedLines, handleResetFinishedLines],
];

const OTHER_HANDLERS = [
  [actions.recountBooking, handleRecount],
  [openBin, handleOpenBin],
  [isResumeAction, deleteExpiredData],
];

// A command can wait for the lock while the user changes the bin. It must not apply to the new one.
function* runInSameBin(binKey, handler, payload) {
  if (binKey === (yield select(selectCurrentBinKey))) {
    yield call(handler, payload, binKey);
  } else {
    yield put(reportError('stockTake.binChanged'));
  }
}

/** The lock runs the handlers one at a time, in the order of dispatch. */
export function* watchCounts() {
  const lock = createLock();

  for (const [pattern, handler] of CURRENT_BIN_HANDLERS) {
    yield takeEvery(pattern, function* runBinHandler({ payload }) {
      yield call(
        runWithLock,
        lock,
        runInSameBin,
        yield select(selectCurrentBinKey),
        handler,
        payload,
      );
    });
  }
  for (const [pattern, handler] of OTHER_HANDLERS) {
    yield takeEvery(pattern, ({ payload }) =>
      runWithLock(lock, handler, payload),
    );
  }
  // A sign-in after an expired session keeps the owner, and so the bin stays open.
  yield fork(watchSelector, selectOwnerKey, () =>
    runWithLock(lock, handleResumeBin),
  );
  while (true) {
    yield delay(EXPIRY_INTERVAL_MS);
    yield call(runWithLock, lock, deleteExpiredData);
  }
}
