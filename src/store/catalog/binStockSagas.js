import { call, put, select, takeEvery } from 'redux-saga/effects';

import { serializeError } from '../../api/ApiError';
import { fetchBinStock } from '../../api/bins';
import { isResumeAction } from '../device/slice';
import { callApi } from '../effects';
import { openBin } from '../preferences/slice';
import { matchPushEvent } from '../push/actions';
import { selectCanCallServer } from '../session/selectors';
import { startSession } from '../session/slice';
import { selectCurrentBinId } from '../warehouses/selectors';
import { selectBinStock, selectItemsById, selectStockAsOf } from './selectors';
import {
  patchBinStock,
  refreshBinStock,
  setBinRefresh,
  updateCatalog,
} from './slice';
import { isChangedRow, isEarlier, toItem } from './tables';

function* loadBinStock(binId) {
  yield put(setBinRefresh({ binId, isLoading: true, error: null }));
  try {
    const { stockAsOf, lines } = yield call(callApi, fetchBinStock, binId);
    const itemsById = yield select(selectItemsById);
    const items = lines
      .map(line => toItem({ ...line, id: line.itemId }))
      .filter(item => isChangedRow(itemsById, item));
    const stockRow = {
      binId,
      stockAsOf,
      itemIds: lines.map(line => line.itemId),
      quantities: lines.map(line => line.systemQty),
    };
    yield put(updateCatalog({ changes: { items, stock: [stockRow] } }));
    yield put(setBinRefresh({ binId, isLoading: false, error: null }));
  } catch (error) {
    yield put(
      setBinRefresh({ binId, isLoading: false, error: serializeError(error) }),
    );
  }
}

// A running request may have read the ERP too early, so the refreshes during it cause one more.
function* handleRefresh({ staleBinIds, loadingBinIds }, { payload: binId }) {
  staleBinIds.add(binId);
  if (loadingBinIds.has(binId)) {
    return;
  }
  loadingBinIds.add(binId);
  while (staleBinIds.delete(binId) && (yield select(selectCanCallServer))) {
    yield call(loadBinStock, binId);
  }
  loadingBinIds.delete(binId);
}

function* refreshCurrentBin() {
  const binId = yield select(selectCurrentBinId);
  if (binId !== null) {
    yield put(refreshBinStock(binId));
  }
}

function selectApplicablePatches(state, patches) {
  return patches.filter(patch => {
    const stockAsOf = selectStockAsOf(state, patch.binId);
    return stockAsOf !== null && !isEarlier(patch.stockAsOf, stockAsOf);
  });
}

// The device's own booking is also pushed, usually after the device has read the bin again.
function selectIsCurrentBinChanged(state, patches) {
  const currentBinId = selectCurrentBinId(state);
  const quantities = selectBinStock(state, currentBinId)?.quantities;
  return patches
    .filter(({ binId }) => binId === currentBinId)
    .flatMap(({ lines }) => lines)
    .some(
      ({ itemId, systemQty }) => systemQty !== (quantities?.get(itemId) ?? 0),
    );
}

function* handleBinsChanged({ payload: { stock: patches } }) {
  const isCurrentBinChanged = yield select(selectIsCurrentBinChanged, patches);
  yield put(patchBinStock(yield select(selectApplicablePatches, patches)));
  if (isCurrentBinChanged) {
    yield call(refreshCurrentBin);
  }
}

export function* watchBinStock() {
  yield takeEvery(refreshBinStock, handleRefresh, {
    staleBinIds: new Set(),
    loadingBinIds: new Set(),
  });
  yield takeEvery(
    [openBin, startSession, isResumeAction, matchPushEvent('connected')],
    refreshCurrentBin,
  );
  yield takeEvery(matchPushEvent('binsChanged'), handleBinsChanged);
  yield call(refreshCurrentBin);
}
