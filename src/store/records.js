import { call } from 'redux-saga/effects';

import { getServices } from './effects';
import { reportError } from './feedback/sagas';

// Each key is one SQL parameter, and SQLite allows 999 up to Android 11.
const MAX_KEYS_PER_QUERY = 900;

function splitKeys(keys) {
  return Array.from(
    { length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY) },
    (_value, index) =>
      keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );
}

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

/** Writes `records` in one transaction. On failure it tells the user and returns false. */
export function* writeRecords(records, getKey) {
  const { storage } = yield getServices();
  const entries = records.map(record => [
    getKey(record),
    JSON.stringify(record),
  ]);
  try {
    yield call([storage.records, 'setMany'], Object.fromEntries(entries));
    return true;
  } catch {
    yield call(reportError, 'errors.storage_write_failed');
    return false;
  }
}

/** Deletes `records`. On failure it tells the user and returns false. */
export function* deleteRecords(records, getKey) {
  const { storage } = yield getServices();
  try {
    for (const keys of splitKeys(records.map(getKey))) {
      yield call([storage.records, 'removeMany'], keys);
    }
    return true;
  } catch {
    yield call(reportError, 'errors.storage_write_failed');
    return false;
  }
}
