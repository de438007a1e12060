import uuid from 'react-native-uuid';
import { call, put, select } from 'redux-saga/effects';

import { selectItemsById } from '../catalog/selectors';
import { showToast } from '../feedback/slice';
import { queueBookings } from '../outbox/queueing';
import { setSaveResult } from '../outbox/slice';
import { openBin } from '../preferences/slice';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { selectLineViews } from './binSelectors';
import { deleteLines, writeLines } from './persistence';
import { selectLineView, selectStoredLine } from './selectors';
import { clearChanges, setBulkBooking } from './slice';
import { selectSystemQty } from './stockSelectors';
import { selectBinCode, selectTransferTarget } from './transferSelectors';

function buildBaseDraft(state, { binId, itemId, item }) {
  const { number, description, unit } =
    selectItemsById(state).get(itemId) ?? item;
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

/** Returns the transfer and the count of its target bin, if any, in the order of booking. */
function buildTransferDrafts(state, transfer) {
  const { precedingCountQty, followingCountQty } = selectTransferTarget(
    state,
    transfer,
  );
  const line = selectStoredLine(state, transfer.itemId, transfer.targetBinId);
  // With its own `countId`, the booking leaves the line's count unchanged until the line is deleted.
  const buildTargetDraft = countedQty =>
    countedQty !== null &&
    buildCountDraft(state, { ...line, countId: uuid.v4(), countedQty });

  return [
    buildTargetDraft(precedingCountQty),
    buildTransferDraft(state, transfer),
    buildTargetDraft(followingCountQty),
  ].filter(Boolean);
}

const selectStoredLines = (state, itemId, binIds) =>
  binIds.flatMap(binId => selectStoredLine(state, itemId, binId) ?? []);

// In this order, an interruption after any step neither loses a count nor leaves a line whose
// count from before the transfer could be continued.
function* queueTransfer(transfer) {
  const { itemId, binId, targetBinId, isCountedInTarget } = transfer;
  const earlierLines = yield select(
    selectStoredLines,
    itemId,
    isCountedInTarget ? [binId] : [binId, targetBinId],
  );
  const isQueued =
    (yield call(queueCounts, earlierLines)) &&
    (yield call(deleteLines, earlierLines)) &&
    (yield call(queueBookings, yield select(buildTransferDrafts, transfer)));

  if (isQueued) {
    yield call(
      deleteLines,
      yield select(selectStoredLines, itemId, [targetBinId]),
    );
  }
  return isQueued;
}

export function* handleTransfer({ requestId, ...transfer }) {
  const isSaved = yield call(queueTransfer, transfer);
  yield put(setSaveResult({ requestId, isSaved }));
}
