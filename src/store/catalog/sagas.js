import { buffers } from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  cancel,
  fork,
  put,
  select,
  take,
} from 'redux-saga/effects';

import { getServices } from '../effects';
import { openWarehouse } from '../preferences/slice';
import { endSession, startSession } from '../session/slice';
import { setWarehouses } from '../warehouses/slice';
import { watchBinStock } from './binStockSagas';
import { CatalogCache } from './CatalogCache';
import { watchDownloads } from './downloadSagas';
import { evictOldCatalogs, persistUpdates } from './persistenceSagas';
import { selectCatalogKey } from './selectors';
import { resetCatalog, restoreCatalog, updateCatalog } from './slice';

function* maintainCatalog(catalogKey) {
  yield put(resetCatalog());
  if (catalogKey === null) {
    return;
  }
  const { storage } = yield getServices();
  const cache = new CatalogCache(storage.cache, catalogKey);
  const updates = yield actionChannel(updateCatalog, buffers.expanding());
  try {
    yield put(restoreCatalog(yield call([cache, 'loadCatalog'])));
    yield all([
      call(persistUpdates, cache, updates),
      call(evictOldCatalogs, catalogKey),
      call(watchBinStock),
      call(watchDownloads),
    ]);
  } finally {
    updates.close();
  }
}

export function* watchCatalog() {
  while (true) {
    const catalogKey = yield select(selectCatalogKey);
    const task = yield fork(maintainCatalog, catalogKey);
    while (catalogKey === (yield select(selectCatalogKey))) {
      yield take([openWarehouse, setWarehouses, startSession, endSession]);
    }
    yield cancel(task);
  }
}
