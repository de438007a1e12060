import { buffers } from 'redux-saga';
import { actionChannel, all, call, put } from 'redux-saga/effects';

import { getServices } from '../effects';
import { watchSelector } from '../watchers';
import { watchBinStock } from './binStockSagas';
import { CatalogCache } from './CatalogCache';
import { watchDownloads } from './downloadSagas';
import { evictOldCatalogs, persistUpdates } from './persistenceSagas';
import { selectCatalogKey } from './selectors';
import { resetCatalog, restoreCatalog, updateCatalog } from './slice';

function* maintainCatalog(catalogKey) {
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
  yield call(watchSelector, selectCatalogKey, maintainCatalog, resetCatalog());
}
