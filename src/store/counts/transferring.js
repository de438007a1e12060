import uuid from 'react-native-uuid';
import { call, put, select } from 'redux-saga/effects';

import { selectItemsById } from '../catalog/selectors';
import { reportError } from '../feedback/slice';
import { queueBookings } from '../outbox/queueing';
import { setSaveResult } from '../outbox/slice';
import { selectCurrentBinId } from '../warehouses/selectors';
import { UNCOUNTED_FIELDS } from './binCounts';
import { buildCountDraft, buildTransferDraft } from './drafts';
import { deleteLines, toLineEntry } from './persistence';
import { selectStoredLine } from './selectors';
import { clearChanges, setLines } from './slice';
import {
  selectTransferSource,
  selectTransferTarget,
} from './transferSelectors';

/**
 * Returns the `countId` of the target's line if the transfer books a part of that count, or null.
 * The line is kept: it shows as uncounted, and has its count again if the transfer is discarded.
 */
function selectReducedCountId(state, transfer) {
  const { binId, precedingCountQty } = selectTransferTarget(state, transfer);
  return transfer.isCountedInTarget && precedingCountQty !== null
    ? selectStoredLine(state, transfer.itemId, binId).countId
    : null;
}

/** Returns the transfer and the counts of its two bins, in the order of booking. */
function buildDrafts(state, transfer, reducedCountId) {
  const source = selectTransferSource(state, transfer);
  const target = selectTransferTarget(state, transfer);
  const buildCount = (binId, countedQty) =>
    countedQty !== null &&
    buildCountDraft(state, {
      ...selectStoredLine(state, transfer.itemId, binId),
      countId: uuid.v4(),
      countedQty,
    });
  return [
    buildCount(source.binId, source.precedingCountQty),
    buildCount(target.binId, target.precedingCountQty),
    { ...buildTransferDraft(state, transfer), countId: reducedCountId },
    buildCount(target.binId, target.followingCountQty),
  ].filter(Boolean);
}

function* queueTransfer(transfer) {
  const { itemId, binId, targetBinId } = transfer;
  const state = yield select();
  if (!selectItemsById(state).has(itemId)) {
    yield put(reportError('errors.unknown_item'));
    return false;
  }

  // Booking a count from before the transfer would erase the transfer. So the lines are reset in
  // the transaction that stores it, which cannot delete them.
  const binIds = [binId, targetBinId];
  const reducedCountId = selectReducedCountId(state, transfer);
  const lines = binIds
    .flatMap(id => selectStoredLine(state, itemId, id) ?? [])
    .map(line =>
      line.countId === reducedCountId ? line : { ...line, ...UNCOUNTED_FIELDS },
    );
  const drafts = buildDrafts(state, transfer, reducedCountId);
  if (!(yield call(queueBookings, drafts, lines.map(toLineEntry)))) {
    return false;
  }

  yield put(setLines(lines));
  if (binIds.includes(selectCurrentBinId(state))) {
    yield put(clearChanges([itemId]));
  }
  yield call(
    deleteLines,
    lines.filter(({ countId }) => countId === null),
  );
  return true;
}

export function* handleTransfer({ requestId, ...transfer }) {
  const isSaved = yield call(queueTransfer, transfer);
  yield put(setSaveResult({ requestId, isSaved }));
}
