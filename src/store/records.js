import { call, put } from 'redux-saga/effects';

import { getServices } from './effects';
import { reportError } from './feedback/slice';
import { splitKeys } from './storageLimits';

/** Returns the values of all keys of `storage.records` that start with `keyPrefix`. */
export function* readRecords(keyPrefix) {
  const { storage } = yield getServices();
  const allKeys = yield call([storage.records, 'getAllKeys']);
  const records = [];
  for (const keys of splitKeys(
    allKeys.filter(key => key.startsWith(keyPrefix)),
  )) {
    const jsonByKey = yield call([storage.records, 'getMany'], keys);
    records.push(...Object.values(jsonByKey).map(json => JSON.parse(json)));
  }
  return records;
}

/**
 * Writes up to 999 `[key, record]` entries in one transaction.
 * On failure it tells the user and returns false.
 */
export function* writeRecords(entries) {
  const { storage } = yield getServices();
  const jsonByKey = Object.fromEntries(
    entries.map(([key, record]) => [key, JSON.stringify(record)]),
  );
  try {
    yield call([storage.records, 'setMany'], jsonByKey);
    return true;
  } catch {
    yield put(reportError('errors.storage_write_failed'));
    return false;
  }
}

/** Deletes the records of `keys`. On failure it tells the user and returns false. */
export function* deleteRecords(keys) {
  const { storage } = yield getServices();
  try {
    for (const chunk of splitKeys(keys)) {
      yield call([storage.records, 'removeMany'], chunk);
    }
    return true;
  } catch {
    yield put(reportError('errors.storage_write_failed'));
    return false;
  }
}
