import { call, put } from 'redux-saga/effects';

import { deleteRecords, readRecords, writeRecords } from '../records';
import { getBinKey } from './binCounts';
import { removeLines, setLines } from './slice';

const KEY_PREFIX = 'count/';

const getStorageKey = line => `${KEY_PREFIX}${getBinKey(line)}/${line.itemId}`;

export function* restoreCounts() {
  const lines = yield call(readRecords, KEY_PREFIX);
  yield put(
    setLines(lines.sort((first, second) => first.addedAt - second.addedAt)),
  );
}

/** Returns whether `lines` were persisted. */
export function* writeLines(lines) {
  return yield call(writeRecords, lines, getStorageKey);
}

/** Shows `line` at once, then persists it. If storage fails, the line stays in the store. */
export function* saveLine(line) {
  yield put(setLines([line]));
  yield call(writeLines, [line]);
}

/** Returns whether `lines` were deleted. */
export function* deleteLines(lines) {
  if (lines.length === 0) {
    return true;
  }
  const isDeleted = yield call(deleteRecords, lines, getStorageKey);
  if (isDeleted) {
    yield put(removeLines(lines));
  }
  return isDeleted;
}
