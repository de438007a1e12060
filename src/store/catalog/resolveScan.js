import { call, put, select, take } from 'redux-saga/effects';

import { fetchItems } from '../../api/items';
import { matchScan } from '../../domain/scanMatching';
import { callApi } from '../effects';
import {
  selectIsCatalogRestored,
  selectNeedsServerSearch,
  selectScanIndex,
} from './selectors';
import { addItems, resetCatalog, restoreCatalog } from './slice';

const selectMatch = (state, code) => matchScan(selectScanIndex(state), code);

function* addMatchingItems(code) {
  try {
    yield put(addItems(yield call(callApi, fetchItems, { query: code })));
  } catch {
    // The code stays unknown, as it would offline.
  }
}

/** Returns the result of `matchScan`. It waits only if the device's copy may lack the item. */
export function* resolveScan(code) {
  if (!(yield select(selectIsCatalogRestored))) {
    yield take([restoreCatalog, resetCatalog]);
  }
  const match = yield select(selectMatch, code);
  if (match.type !== 'unknown' || !(yield select(selectNeedsServerSearch))) {
    return match;
  }
  yield call(addMatchingItems, code);
  return yield select(selectMatch, code);
}
