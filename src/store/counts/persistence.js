import { call, put } from 'redux-saga/effects';

import { deleteRecords, readRecords, writeRecords } from '../records';
import { getBinKey } from './binCounts';
import { removeLines, setLines } from './slice';

const KEY_PREFIX = 'count/';

const getStorageKey = line => `${KEY_PREFIX}${getBinKey(line)}/${line.itemId}`;

export const toLineEntry = line => [getStorageKey(line), line];

export function* restoreCounts() {
  const lines = yield call(readRecords, KEY_PREFIX);
  yield put(
    setLines(lines.sort((first, second) => first.addedAt - second.addedAt)),
  );
}

export function* writeLine(line) {
  yield call(writeRecords, [toLineEntry(line)]);
}

/** Shows `line` at once, then persists it. If storage fails, the line stays in the store. */
export function* saveLine(line) {
  yield put(setLines([line]));
  yield call(writeLine, line);
}

/** Returns whether `lines` were deleted. */
export function* deleteLines(lines) {
  if (lines.length === 0) {
    return true;
  }
  const isDeleted = yield call(deleteRecords, lines.map(getStorageKey));
  if (isDeleted) {
    yield put(removeLines(lines));
  }
  return isDeleted;
}
