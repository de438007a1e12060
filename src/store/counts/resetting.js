import { call, put, select } from 'redux-saga/effects';

import { HOUR_MS } from '../../domain/duration';
import { selectRecounts } from '../binStatus/selectors';
import { pruneHistory } from '../outbox/history';
import { deleteBookings, runWithOutboxLock } from '../outbox/persistence';
import { selectOutboxEntries } from '../outbox/selectors';
import { openBin, openWarehouse } from '../preferences/slice';
import { selectCurrentBinId } from '../warehouses/selectors';
import { getBinKey } from './binCounts';
import { deleteLines } from './persistence';
import {
  selectCurrentBinKey,
  selectFinishedLines,
  selectLineView,
  selectStoredLine,
} from './selectors';
import { activateLine, closePrompt, showPrompt } from './slice';

const FINISHED_LINE_LIFETIME_MS = 12 * HOUR_MS;

function selectFinishedLinesOfCurrentBin(state) {
  const binKey = selectCurrentBinKey(state);
  return selectFinishedLines(state)
    .filter(({ booking }) => booking.type !== 'transfer')
    .map(({ line }) => line)
    .filter(line => getBinKey(line) === binKey);
}

export function* deleteExpiredData() {
  const expiredLines = (yield select(selectFinishedLines))
    .filter(
      ({ booking }) =>
        Date.now() - Date.parse(booking.createdAt) > FINISHED_LINE_LIFETIME_MS,
    )
    .map(({ line }) => line);

  // The lines go first, because a line without its booking would be unbooked again.
  if (yield call(deleteLines, expiredLines)) {
    yield call(pruneHistory);
  }
}

export function* handleResetFinishedLines() {
  if (yield call(deleteLines, yield select(selectFinishedLinesOfCurrentBin))) {
    yield put(closePrompt());
  }
}

export function* handleResumeBin() {
  yield call(deleteExpiredData);
  if ((yield select(selectFinishedLinesOfCurrentBin)).length > 0) {
    yield put(showPrompt({ type: 'continueOrRecount' }));
  }
}

export function* handleOpenBin({ binId, isRecount }) {
  const isFlagged = (yield select(selectRecounts, binId)).length > 0;
  if (binId === (yield select(selectCurrentBinId))) {
    yield call(
      isRecount || isFlagged ? handleResetFinishedLines : handleResumeBin,
    );
  }
}

function* replaceBookingWithRecount(localId) {
  const entries = yield select(selectOutboxEntries);
  const entry = entries.find(({ booking }) => booking.localId === localId);
  if (!entry?.canRecount) {
    return;
  }
  const { warehouseId, binId, itemId, stockAsOf } = entry.booking;
  // A count that began after the rejected one has a later `stockAsOf`, and is kept.
  const isSameCount =
    (yield select(selectLineView, itemId, binId)).stockAsOf === stockAsOf;
  const lines = isSameCount
    ? [yield select(selectStoredLine, itemId, binId)]
    : [];

  yield put(openWarehouse(warehouseId));
  yield put(openBin({ binId, isRecount: true }));
  yield put(activateLine(itemId));
  if (yield call(deleteLines, lines)) {
    yield call(deleteBookings, [entry.booking]);
  }
}

export function* handleRecount(localId) {
  yield call(runWithOutboxLock, replaceBookingWithRecount, localId);
}
