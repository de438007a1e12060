import { call, fork, put, race, select, take } from 'redux-saga/effects';

import { fetchBookingResult } from '../../api/bookings';
import { saveLine } from '../counts/persistence';
import { selectAllLines } from '../counts/selectors';
import { callApi, waitForState } from '../effects';
import { showToast } from '../feedback/slice';
import { selectSession } from '../session/selectors';
import { endSession } from '../session/slice';
import { cancelDiscard, confirmDiscard } from './actions';
import { deleteBookings, runWithOutboxLock, saveOutcomes } from './persistence';
import { selectDiscardPrompt } from './selectors';
import { applyResult, refreshChangedBins } from './sending';
import { setDiscardPrompt } from './slice';

const selectBookingsToDiscard = state =>
  selectDiscardPrompt(state)?.bookings ?? [];

// While the prompt is open, the outbox does not send its bookings.
function* openPrompt(localIds) {
  yield put(setDiscardPrompt({ localIds, isChecking: true }));
}

/** Asks the server about the bookings that were sent without a response. */
function* resolveUnknownOutcomes() {
  const { tenantHost } = yield select(selectSession);
  const bookings = yield select(selectBookingsToDiscard);

  for (const booking of bookings.filter(
    entry => entry.mayBeBooked && entry.tenantHost === tenantHost,
  )) {
    try {
      const result = yield call(callApi, fetchBookingResult, booking.localId);
      yield call(runWithOutboxLock, saveOutcomes, [
        applyResult(booking, result),
      ]);
      yield call(refreshChangedBins, [booking]);
    } catch (error) {
      // The outcome stays unknown. After a 404 too, because the request can still arrive.
      if (error.status === null) {
        return;
      }
    }
  }
}

function* waitForConfirmation(localIds) {
  yield call(runWithOutboxLock, openPrompt, localIds);
  const requestedCount = (yield select(selectBookingsToDiscard)).length;
  yield call(waitForState, state =>
    selectBookingsToDiscard(state).every(
      booking => booking.state !== 'sending',
    ),
  );
  yield call(resolveUnknownOutcomes);

  const remainingCount = (yield select(selectBookingsToDiscard)).length;
  if (remainingCount < requestedCount) {
    const values = { count: requestedCount - remainingCount };
    yield put(
      showToast({ tone: 'success', textKey: 'outbox.alreadyBooked', values }),
    );
  }
  if (remainingCount === 0) {
    return false;
  }
  yield put(setDiscardPrompt({ localIds, isChecking: false }));
  yield take(confirmDiscard);
  return true;
}

// A correction of an unsent count edits only the booking, and a discard shows the line again.
function* copyQuantitiesToLines(bookings) {
  const quantitiesByCountId = new Map(
    bookings
      .filter(({ type }) => type === 'count')
      .map(({ countId, quantity }) => [countId, quantity]),
  );
  for (const line of yield select(selectAllLines)) {
    const countedQty = quantitiesByCountId.get(line.countId) ?? line.countedQty;
    if (countedQty !== line.countedQty) {
      yield fork(saveLine, { ...line, countedQty });
    }
  }
}

function* deleteConfirmedBookings() {
  const bookings = yield select(selectBookingsToDiscard);
  yield call(copyQuantitiesToLines, bookings);
  yield call(deleteBookings, bookings);
}

export function* handleDiscardRequest({ payload: localIds }) {
  const [isConfirmed] = yield race([
    call(waitForConfirmation, localIds),
    take([cancelDiscard, endSession]),
  ]);
  if (isConfirmed) {
    yield call(runWithOutboxLock, deleteConfirmedBookings);
  }
  yield put(setDiscardPrompt(null));
}
