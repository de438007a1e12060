import { call, put, select } from 'redux-saga/effects';

import { selectBinsById, selectItemsById } from '../catalog/selectors';
import { showToast } from '../feedback/slice';
import { queueBookings } from '../outbox/queueing';
import { openBin } from '../preferences/slice';
import {
  selectCurrentBinId,
  selectCurrentWarehouseId,
} from '../warehouses/selectors';
import { selectLineViews } from './binSelectors';
import { deleteLines, writeLines } from './persistence';
import { selectLineView, selectStoredLine } from './selectors';
import { clearChanges, setBulkBooking } from './slice';
import { selectSystemQty } from './stockSelectors';

// A bin that the ERP has just archived is no longer in the catalog. The server rejects its booking.
const selectBinCode = (state, binId) =>
  selectBinsById(state).get(binId)?.code ?? binId;

function buildBaseDraft(state, { binId, itemId }) {
  const { number, description, unit } = selectItemsById(state).get(itemId);
  return {
    warehouseId: selectCurrentWarehouseId(state),
    binId,
    binCode: selectBinCode(state, binId),
    itemId,
    item: { number, description, unit },
    systemQty: selectSystemQty(state, binId, itemId),
  };
}

function buildCountDraft(state, line) {
  const { countId, countedQty, stockAsOf, updatedAt } = line;
  return {
    ...buildBaseDraft(state, line),
    type: 'count',
    countId,
    quantity: countedQty,
    stockAsOf,
    countedAt: updatedAt,
  };
}

function buildTransferDraft(state, transfer) {
  const { quantity, targetBinId } = transfer;
  return {
    ...buildBaseDraft(state, transfer),
    type: 'transfer',
    quantity,
    targetBinId,
    targetBinCode: selectBinCode(state, targetBinId),
    countedAt: new Date().toISOString(),
  };
}

/** Queues those of `lines` that are in the state `counted`. Returns whether it succeeded. */
function* queueCounts(lines) {
  const state = yield select();
  const countedLines = lines.filter(
    ({ itemId, binId }) =>
      selectLineView(state, itemId, binId).state === 'counted',
  );
  const drafts = countedLines.map(line => buildCountDraft(state, line));

  // The lines are written again in case an earlier write failed. Otherwise a restart would show
  // an older count as unbooked.
  const isQueued =
    (yield call(writeLines, countedLines)) &&
    (yield call(queueBookings, drafts));
  if (isQueued) {
    yield put(clearChanges(lines.map(({ itemId }) => itemId)));
  }
  return isQueued;
}

export function* handleBookLine(itemId) {
  const line = yield select(selectStoredLine, itemId);
  if (line !== null) {
    yield call(queueCounts, [line]);
  }
}

export function* handleBookBin({ nextBinId } = {}) {
  const state = yield select();
  const views = selectLineViews(state);
  const lines = views
    .filter(view => view.state === 'counted')
    .map(({ itemId }) => selectStoredLine(state, itemId));
  const skippedCount = views.filter(view => view.state === 'uncounted').length;

  if (lines.length === 0 || !(yield call(queueCounts, lines))) {
    return;
  }
  yield put(
    nextBinId
      ? openBin({ binId: nextBinId })
      : setBulkBooking({ lineCount: lines.length, skippedCount }),
  );
  if (skippedCount > 0) {
    yield put(
      showToast({
        tone: 'info',
        textKey: 'stockTake.linesSkipped',
        values: { count: skippedCount },
      }),
    );
  }
}

function* queueAndDeleteLines(lines) {
  return (yield call(queueCounts, lines)) && (yield call(deleteLines, lines));
}

/** Returns the unbooked line of an item that was found in the open bin and is now moved there. */
function selectFoundLine(state, { itemId, targetBinId }) {
  const isFound =
    targetBinId === selectCurrentBinId(state) &&
    selectLineView(state, itemId).isRemovable;
  return isFound ? selectStoredLine(state, itemId) : null;
}

// A found line counts the very goods that the transfer moves, so booking it first would double
// them. It is booked afterwards, and only if the transfer does not cover it.
function* settleFoundLine(line, transfer) {
  const isCovered = (line.countedQty ?? 0) <= transfer.quantity;
  yield call(isCovered ? deleteLines : queueAndDeleteLines, [line]);
  yield put(clearChanges([line.itemId]));
}

// In this order, an interruption after any step neither loses a count nor leaves a line whose
// count from before the transfer could be continued.
export function* handleTransfer(transfer) {
  const { itemId, binId, targetBinId } = transfer;
  const state = yield select();
  const foundLine = selectFoundLine(state, transfer);
  const lines = [binId, targetBinId]
    .map(id => selectStoredLine(state, itemId, id))
    .filter(line => line !== null && line !== foundLine);

  if (!(yield call(queueAndDeleteLines, lines))) {
    return;
  }
  const draft = yield select(buildTransferDraft, transfer);
  if (!(yield call(queueBookings, [draft]))) {
    return;
  }
  yield put(
    showToast({
      tone: 'success',
      textKey: 'moveStock.queued',
      values: { bin: draft.targetBinCode },
      detail: draft.item.description,
    }),
  );
  if (foundLine !== null) {
    yield call(settleFoundLine, foundLine, transfer);
  }
}
