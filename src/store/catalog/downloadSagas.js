import { call, delay, put, select } from 'redux-saga/effects';

import { serializeError } from '../../api/ApiError';
import { fetchCatalogPage } from '../../api/catalog';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { isResumeAction } from '../device/slice';
import { callApi } from '../effects';
import { matchPushEvent } from '../push/actions';
import { selectCanCallServer } from '../session/selectors';
import { startSession } from '../session/slice';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { runPeriodically } from '../watchers';
import {
  selectCatalogUpdatedAt,
  selectCheckpoint,
  selectIsCatalogComplete,
  selectTables,
} from './selectors';
import { refreshCatalog, setDownloadStatus, updateCatalog } from './slice';

const REFRESH_INTERVAL_MS = 3 * MINUTE_MS;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;
const POLL_INTERVAL_STEP_MS = 250;

function* applyPage(page, cursor) {
  const { bins, items, stock, deletedBinIds, deletedItemIds } = page;
  const stockAsOf = page.hasMore
    ? yield select(selectCatalogUpdatedAt)
    : page.stockAsOf;
  yield put(
    updateCatalog({
      changes: { bins, items, stock, deletedBinIds, deletedItemIds },
      checkpoint: { cursor, stockAsOf },
      remainingCount: page.remainingCount,
    }),
  );
}

function* fetchPages(firstCursor, handlePage) {
  const warehouseId = yield select(selectCurrentWarehouseId);
  let cursor = firstCursor;
  let pollIntervalMs = 0;
  while (true) {
    const page = yield call(callApi, fetchCatalogPage, { warehouseId, cursor });
    yield call(handlePage, page);
    if (!page.hasMore) {
      return;
    }
    // The cursor stays the same while the server waits for its first import from the ERP.
    if (page.cursor === cursor) {
      pollIntervalMs += POLL_INTERVAL_STEP_MS;
      yield delay(Math.min(pollIntervalMs, RETRY_INTERVAL_MS));
    }
    cursor = page.cursor;
  }
}

// The old rows stay usable until the last page deletes those that the server did not send.
// Keeping `invalidCursor` until then makes an interrupted download start again.
function* replaceCatalog(invalidCursor) {
  const { binsById, itemsById } = yield select(selectTables);
  const obsoleteBinIds = new Set(binsById.keys());
  const obsoleteItemIds = new Set(itemsById.keys());

  yield call(fetchPages, null, page => {
    page.bins.forEach(({ id }) => obsoleteBinIds.delete(id));
    page.items.forEach(({ id }) => obsoleteItemIds.delete(id));
    if (page.hasMore) {
      return applyPage(page, invalidCursor);
    }
    const deletedBinIds = [...page.deletedBinIds, ...obsoleteBinIds];
    const deletedItemIds = [...page.deletedItemIds, ...obsoleteItemIds];
    return applyPage({ ...page, deletedBinIds, deletedItemIds }, page.cursor);
  });
}

function* downloadChanges() {
  const { cursor } = yield select(selectCheckpoint);
  try {
    yield call(fetchPages, cursor, page => applyPage(page, page.cursor));
  } catch (error) {
    if (error.code !== 'invalid_cursor') {
      throw error;
    }
    yield call(replaceCatalog, cursor);
  }
}

function* runDownload() {
  yield put(setDownloadStatus({ isRunning: true, error: null }));
  try {
    yield call(downloadChanges);
    yield put(setDownloadStatus({ isRunning: false, error: null }));
  } catch (error) {
    yield put(
      setDownloadStatus({ isRunning: false, error: serializeError(error) }),
    );
  }
}

/** Returns the time until the next download. */
function* pollCatalog() {
  if (yield select(selectCanCallServer)) {
    yield call(runDownload);
  }
  const isComplete = yield select(selectIsCatalogComplete);
  return isComplete ? REFRESH_INTERVAL_MS : RETRY_INTERVAL_MS;
}

export function* watchDownloads() {
  yield call(runPeriodically, pollCatalog, [
    refreshCatalog,
    startSession,
    isResumeAction,
    matchPushEvent('connected'),
  ]);
}
