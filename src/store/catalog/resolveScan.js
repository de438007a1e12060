import { call, put, select } from 'redux-saga/effects';

import { fetchItems } from '../../api/items';
import { matchScan } from '../../domain/scanMatching';
import { callApi, waitForState } from '../effects';
import {
  selectCatalogKey,
  selectIsCatalogRestored,
  selectNeedsServerSearch,
  selectScanIndex,
} from './selectors';
import { addItems } from './slice';

const selectMatch = (state, code) => matchScan(selectScanIndex(state), code);

const selectIsCacheIdle = state =>
  selectIsCatalogRestored(state) || selectCatalogKey(state) === null;

function* addMatchingItems(code) {
  const catalogKey = yield select(selectCatalogKey);
  try {
    const items = yield call(callApi, fetchItems, { query: code });
    if (catalogKey === (yield select(selectCatalogKey))) {
      yield put(addItems(items));
    }
  } catch {
    // The code stays unknown, as it would offline.
  }
}

/** Returns the result of `matchScan`. It waits only if the device's copy may lack the item. */
export function* resolveScan(code) {
  yield call(waitForState, selectIsCacheIdle);
  const match = yield select(selectMatch, code);
  if (match.type !== 'unknown' || !(yield select(selectNeedsServerSearch))) {
    return match;
  }
  yield call(addMatchingItems, code);
  return yield select(selectMatch, code);
}
