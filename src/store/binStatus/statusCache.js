import { call, put, select } from 'redux-saga/effects';

import { readCachedValue, writeCachedValue } from '../cache';
import { selectBinStatusState } from './selectors';
import { setStatuses } from './slice';

// Without their field names, 10,000 summaries take a third of the 2 MB that Android can read.
const SUMMARY_FIELDS = [
  'binId',
  'countedLineCount',
  'remainingLineCount',
  'differenceCount',
  'countedAt',
];

const getCacheKey = catalogKey => `binStatuses/${catalogKey}`;

export function* restoreStatuses(catalogKey) {
  const cachedValue = yield call(readCachedValue, getCacheKey(catalogKey));
  if (Array.isArray(cachedValue?.summaryRows)) {
    const { summaryRows, ...fields } = cachedValue;
    const summaries = summaryRows.map(row =>
      Object.fromEntries(SUMMARY_FIELDS.map((key, index) => [key, row[index]])),
    );
    yield put(setStatuses({ ...fields, summaries }));
  }
}

/** Presences are left out, because their age would be unknown after a restart. */
export function* cacheStatuses(catalogKey) {
  const { asOf, countStartedAt, recounts, summariesByBinId } =
    yield select(selectBinStatusState);
  const summaryRows = Array.from(summariesByBinId.values(), summary =>
    SUMMARY_FIELDS.map(key => summary[key]),
  );
  yield call(writeCachedValue, getCacheKey(catalogKey), {
    asOf,
    countStartedAt,
    recounts,
    summaryRows,
  });
}
