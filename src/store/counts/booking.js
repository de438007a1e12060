import { call, put, select } from 'redux-saga/effects';

import { MAX_BATCH_SIZE } from '../../domain/batching';
import { splitIntoChunks } from '../../domain/chunks';
import { selectBinStock, selectIsCatalogComplete } from '../catalog/selectors';
import { reportError, showToast } from '../feedback/slice';
import { queueBookings } from '../outbox/queueing';
import { openBin } from '../preferences/slice';
import { selectCurrentBinId } from '../warehouses/selectors';
import { selectLineViews } from './binSelectors';
import { buildCountDraft } from './drafts';
import { toLineEntry } from './persistence';
import {
  selectCurrentBinKey,
  selectLineView,
  selectStoredLine,
} from './selectors';
import { clearChanges, setBulkBooking } from './slice';

const selectIsStockPending = state =>
  selectBinStock(state, selectCurrentBinId(state)) === null &&
  !selectIsCatalogComplete(state);

/** Queues counted lines of the current bin, one transaction per batch. Returns whether all were. */
function* queueCounts(itemIds) {
  const state = yield select();
  // Without the system quantities, a large difference would be booked with no confirmation.
  if (selectIsStockPending(state)) {
    yield put(reportError('stockTake.stockUnknown'));
    return false;
  }

  for (const batchItemIds of splitIntoChunks(itemIds, MAX_BATCH_SIZE)) {
    const lines = batchItemIds.map(itemId => selectStoredLine(state, itemId));
    const drafts = lines.map(line => buildCountDraft(state, line));
    // The lines are written again in case an earlier write failed. Otherwise a restart would show
    // an older count as unbooked.
    if (!(yield call(queueBookings, drafts, lines.map(toLineEntry)))) {
      return false;
    }
    yield put(clearChanges(batchItemIds));
  }
  return true;
}

export function* handleBookLine(itemId) {
  if ((yield select(selectLineView, itemId)).state === 'counted') {
    yield call(queueCounts, [itemId]);
  }
}

/** `binKey` identifies the user and the bin at the time of the command. */
export function* handleBookBin({ nextBinId } = {}, binKey) {
  const views = yield select(selectLineViews);
  const itemIds = views
    .filter(view => view.state === 'counted')
    .map(({ itemId }) => itemId);
  const skippedCount = views.filter(view => view.state === 'uncounted').length;
  if (itemIds.length === 0 || !(yield call(queueCounts, itemIds))) {
    return;
  }

  if (binKey === (yield select(selectCurrentBinKey))) {
    yield put(
      nextBinId
        ? openBin({ binId: nextBinId })
        : setBulkBooking({ lineCount: itemIds.length, skippedCount }),
    );
  }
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
