import uuid from 'react-native-uuid';
import { call, put, select } from 'redux-saga/effects';

import {
  addQuantities,
  calculateDifference,
  findQuantityError,
} from '../../domain/quantity';
import { QUANTITY_ERROR_KEYS } from '../../i18n/textKeys';
import {
  selectCurrentBin,
  selectItemsById,
  selectStockAsOf,
} from '../catalog/selectors';
import { playFeedback, reportError } from '../feedback/slice';
import { selectOwnerKey, selectSession } from '../session/selectors';
import { selectCurrentBinId } from '../warehouses/selectors';
import { UNCOUNTED_FIELDS } from './binCounts';
import { deleteLines, saveLine, writeLine } from './persistence';
import {
  selectLineChanges,
  selectLineView,
  selectStoredLine,
} from './selectors';
import { activateLine, changeLine, clearChanges, removeChange } from './slice';

function selectLineOrNewLine(state, itemId) {
  return (
    selectStoredLine(state, itemId) ?? {
      ownerKey: selectOwnerKey(state),
      binId: selectCurrentBinId(state),
      itemId,
      item: selectItemsById(state).get(itemId),
      bin: selectCurrentBin(state),
      addedAt: selectLineView(state, itemId).isRemovable ? Date.now() : null,
      ...UNCOUNTED_FIELDS,
    }
  );
}

// Before the bin's stock has arrived, the sign-in is the latest server time that the device knows.
function selectCurrentStockAsOf(state) {
  return (
    selectStockAsOf(state, selectCurrentBinId(state)) ??
    selectSession(state).signedInAt
  );
}

function findErrorKey(item, countedQty) {
  // A catalog refresh can delete the item while its keypad is open.
  if (item === undefined) {
    return 'errors.unknown_item';
  }
  if (item.isTracked) {
    return 'errors.tracked_item';
  }
  const quantityError = findQuantityError(countedQty, item.unit);
  return quantityError && QUANTITY_ERROR_KEYS[quantityError];
}

/** `source` is 'scan' or 'edit'. A `countedQty` of null clears the count. */
function* changeCount(view, countedQty, { source, editId }) {
  const { itemId } = view;
  const item = (yield select(selectItemsById)).get(itemId);
  const errorKey = countedQty !== null && findErrorKey(item, countedQty);
  if (errorKey) {
    yield put(reportError(errorKey));
    return;
  }

  const previousLine = yield select(selectStoredLine, itemId);
  const time = new Date().toISOString();
  const stockAsOf = view.stockAsOf ?? (yield select(selectCurrentStockAsOf));
  const fields =
    countedQty === null
      ? UNCOUNTED_FIELDS
      : { countedQty, countId: uuid.v4(), stockAsOf, updatedAt: time };
  const line = { ...(yield select(selectLineOrNewLine, itemId)), ...fields };
  const difference = calculateDifference(view.countedQty ?? 0, countedQty ?? 0);

  if (source === 'scan') {
    yield put(playFeedback('success'));
  }
  yield put(
    changeLine({
      line,
      change: { itemId, previousLine, difference, source, editId, time },
    }),
  );
  yield call(writeLine, line);
}

export function* countMatch({ itemId, quantity }) {
  const view = yield select(selectLineView, itemId);
  yield call(changeCount, view, addQuantities(view.countedQty ?? 0, quantity), {
    source: 'scan',
  });
}

export function* handleSetCount({ itemId, countedQty, editId }) {
  const view = yield select(selectLineView, itemId);
  if (countedQty !== view.countedQty) {
    yield call(changeCount, view, countedQty, { source: 'edit', editId });
  }
}

export function* handleStepCount({ itemId, change }) {
  const view = yield select(selectLineView, itemId);
  const countedQty = Math.max(0, addQuantities(view.countedQty ?? 0, change));
  yield call(handleSetCount, { itemId, countedQty });
}

export function* handleClearCount(itemId) {
  yield call(handleSetCount, { itemId, countedQty: null });
}

export function* handleAddLine(itemId) {
  if ((yield select(selectLineView, itemId)).isRemovable) {
    yield call(saveLine, yield select(selectLineOrNewLine, itemId));
  }
  yield put(activateLine(itemId));
}

export function* handleRemoveLine(itemId) {
  const line = yield select(selectStoredLine, itemId);
  if (line !== null && (yield call(deleteLines, [line]))) {
    yield put(clearChanges([itemId]));
  }
}

export function* handleUndo(itemId) {
  const [change] = yield select(selectLineChanges, itemId);
  if (change === undefined) {
    return;
  }
  if (change.previousLine === null) {
    yield call(handleRemoveLine, itemId);
  } else {
    yield put(removeChange(change));
    yield call(saveLine, change.previousLine);
  }
}
