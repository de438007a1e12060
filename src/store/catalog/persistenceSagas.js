import { call, flush, select, take } from 'redux-saga/effects';

import { readCachedValue, writeCachedValue } from '../cache';
import { getServices } from '../effects';
import { removeOtherCatalogs } from './CatalogCache';
import { selectCheckpoint, selectTables } from './selectors';

const RECENT_CATALOGS_KEY = 'recentCatalogs';
const MAX_CACHED_CATALOGS = 3;

/** Keeps only the catalogs of the warehouses that were opened last. */
export function* evictOldCatalogs(catalogKey) {
  const { storage } = yield getServices();
  const storedKeys = yield call(readCachedValue, RECENT_CATALOGS_KEY);
  const recentKeys = [
    ...new Set([catalogKey, ...(Array.isArray(storedKeys) ? storedKeys : [])]),
  ].slice(0, MAX_CACHED_CATALOGS);
  yield call(writeCachedValue, RECENT_CATALOGS_KEY, recentKeys);
  try {
    yield call(removeOtherCatalogs, storage.cache, recentKeys);
  } catch {
    // The next start removes them.
  }
}

function* rewriteCache(cache, updates) {
  // The store already contains the queued updates.
  yield flush(updates);
  yield call(
    [cache, 'rewriteLog'],
    yield select(selectTables),
    yield select(selectCheckpoint),
  );
}

/** Writes the `updateCatalog` actions of the channel `updates` to `cache`, in order. */
export function* persistUpdates(cache, updates) {
  // Appending after a failed write would store a cursor that is ahead of the stored rows.
  let hasMissedUpdate = false;
  while (true) {
    const { changes, checkpoint } = (yield take(updates)).payload;
    try {
      if (!hasMissedUpdate) {
        yield call([cache, 'appendChanges'], changes, checkpoint);
      }
      if (checkpoint && (hasMissedUpdate || cache.isLogOversized())) {
        yield call(rewriteCache, cache, updates);
        hasMissedUpdate = false;
      }
    } catch {
      hasMissedUpdate = true;
    }
  }
}
