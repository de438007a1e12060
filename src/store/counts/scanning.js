import { call, put, select } from 'redux-saga/effects';

import { resolveScan } from '../catalog/resolveScan';
import { playFeedback, reportError, showToast } from '../feedback/slice';
import { openBin } from '../preferences/slice';
import { selectCurrentBinId } from '../warehouses/selectors';
import { selectRowItemIds } from './binSelectors';
import { countMatch } from './editing';
import { selectCountPrompt, selectCurrentBinKey } from './selectors';
import { closePrompt, showPrompt } from './slice';

// The error tone makes the operator look at the screen, because the scan has not counted.
function* askOperator(prompt) {
  yield put(playFeedback('error'));
  yield put(showPrompt(prompt));
}

function* askWhichItem({ matches }) {
  const rowItemIds = yield select(selectRowItemIds);
  const isInBin = ({ itemId }) => rowItemIds.includes(itemId);
  const sortedMatches = [
    ...matches.filter(isInBin),
    ...matches.filter(match => !isInBin(match)),
  ];
  yield call(askOperator, { type: 'sharedBarcode', matches: sortedMatches });
}

function* handleBinMatch({ binId }) {
  if (binId === (yield select(selectCurrentBinId))) {
    yield put(playFeedback('success'));
    yield put(showToast({ tone: 'info', textKey: 'stockTake.alreadyInBin' }));
  } else {
    yield call(askOperator, { type: 'switchBin', binId });
  }
}

function* handleScanDuringPrompt(prompt, match) {
  if (
    prompt.type === 'switchBin' &&
    match.type === 'bin' &&
    match.binId === prompt.binId
  ) {
    yield put(playFeedback('success'));
    yield put(openBin({ binId: match.binId }));
  } else {
    yield put(reportError('scanner.notCountedInPrompt'));
  }
}

/** `binKey` identifies the user and the bin at the time of the scan. */
export function* handleScan(code, binKey) {
  const match = yield call(resolveScan, code);
  const prompt = yield select(selectCountPrompt);

  if (binKey !== (yield select(selectCurrentBinKey))) {
    yield put(reportError('stockTake.binChanged'));
  } else if (prompt !== null && prompt.type !== 'unknownCode') {
    yield call(handleScanDuringPrompt, prompt, match);
  } else if (match.type === 'item') {
    yield call(countMatch, match);
  } else if (match.type === 'bin') {
    yield call(handleBinMatch, match);
  } else if (match.type === 'ambiguous') {
    yield call(askWhichItem, match);
  } else {
    yield call(askOperator, { type: 'unknownCode', code });
  }
}

export function* handleChosenMatch(match) {
  // The check makes a double tap count once.
  if ((yield select(selectCountPrompt))?.type === 'sharedBarcode') {
    yield put(closePrompt());
    yield call(countMatch, match);
  }
}
