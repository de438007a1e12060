import { call } from 'redux-saga/effects';

import { getServices } from './effects';

/** Returns the cached value of `key`, or null if it is missing or damaged. */
export function* readCachedValue(key) {
  const { storage } = yield getServices();
  try {
    return JSON.parse(yield call([storage.cache, 'getItem'], key));
  } catch {
    return null;
  }
}

export function* writeCachedValue(key, value) {
  const { storage } = yield getServices();
  try {
    yield call([storage.cache, 'setItem'], key, JSON.stringify(value));
  } catch {
    // The value stays in the store, and the server has it for the next start.
  }
}
