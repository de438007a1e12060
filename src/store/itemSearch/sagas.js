import { call, delay, put, select, takeLatest } from 'redux-saga/effects';

import { serializeError } from '../../api/ApiError';
import { fetchItems } from '../../api/items';
import {
  selectCatalogKey,
  selectNeedsServerSearch,
} from '../catalog/selectors';
import { addItems } from '../catalog/slice';
import { callApi } from '../effects';
import { selectCurrentBinId } from '../warehouses/selectors';
import { watchSelector } from '../watchers';
import { failServerSearch, finishServerSearch, searchServer } from './slice';

const DEBOUNCE_MS = 250;

// The items join the offline copy, so that one search ranks them and a line can refer to them.
function* addMatchingItems(query) {
  const binId = yield select(selectCurrentBinId);
  yield delay(DEBOUNCE_MS);
  const items = yield call(callApi, fetchItems, { query, binId });
  yield put(addItems(items));
}

function* handleServerSearch({ payload: query }) {
  try {
    if (yield select(selectNeedsServerSearch)) {
      yield call(addMatchingItems, query);
    }
    yield put(finishServerSearch());
  } catch (error) {
    yield put(failServerSearch(serializeError(error)));
  }
}

function* watchSearches() {
  yield takeLatest(searchServer, handleServerSearch);
}

export function* watchItemSearch() {
  yield call(
    watchSelector,
    selectCatalogKey,
    watchSearches,
    finishServerSearch(),
  );
}
