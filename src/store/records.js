import { call, put } from 'redux-saga/effects';

import { getServices } from './effects';
import { reportError } from './feedback/slice';
import { parseJsonOrNull } from './startup/parseJsonOrNull';
import { splitKeys } from './storageLimits';

const DAMAGED_KEY_PREFIX = 'damaged/';

/**
 * Returns the values of all keys of `storage.records` that start with `keyPrefix`.
 * If some are not JSON, it renames their keys and throws, so that the next call returns the rest.
 */
export function* readRecords(keyPrefix) {
  const { storage } = yield getServices();
  const allKeys = yield call([storage.records, 'getAllKeys']);
  const entries = [];
  for (const keys of splitKeys(
    allKeys.filter(key => key.startsWith(keyPrefix)),
  )) {
    const jsonByKey = yield call([storage.records, 'getMany'], keys);
    entries.push(...Object.entries(jsonByKey));
  }
  const records = entries.map(([, json]) => parseJsonOrNull(json));
  const damagedEntries = entries.filter((_entry, index) => !records[index]);
  if (damagedEntries.length === 0) {
    return records;
  }

  for (const [key, json] of damagedEntries) {
    yield call([storage.records, 'setItem'], DAMAGED_KEY_PREFIX + key, json);
    yield call([storage.records, 'removeItem'], key);
  }
  throw new Error(
    `${damagedEntries.length} values of ${keyPrefix} are not JSON.`,
  );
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
