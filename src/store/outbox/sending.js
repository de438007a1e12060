import { call, delay, put, select } from 'redux-saga/effects';

import { postBookings } from '../../api/bookings';
import { listBinIds } from '../../domain/booking';
import { SECOND_MS } from '../../domain/duration';
import { planRetry } from '../../domain/retrySchedule';
import { refreshBinStock } from '../catalog/slice';
import { selectIsOnline } from '../device/selectors';
import { callApi, getServices, waitForState } from '../effects';
import { playFeedback } from '../feedback/slice';
import { selectToken } from '../session/selectors';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { runWithOutboxLock, saveBookings, saveOutcomes } from './persistence';
import { selectNextBatch } from './selectors';
import { endRetryWait, startRetryWait } from './slice';

const STORAGE_RETRY_DELAY_MS = 30 * SECOND_MS;

export function applyResult(booking, { erpRef, error }) {
  return {
    ...booking,
    state: error ? 'failed' : 'booked',
    mayBeBooked: false,
    erpRef,
    error,
  };
}

// A timer ends the wait, so changing the device's clock does not affect it.
export function* endRetryWaitAfterDelay({ payload: wait }) {
  yield delay(wait.delayMs);
  yield put(endRetryWait(wait));
}

function* scheduleRetry(bookings, delayMs) {
  const localIds = bookings.map(({ localId }) => localId);
  yield put(
    startRetryWait({ localIds, delayMs, retryTime: Date.now() + delayMs }),
  );
}

/** Persists the next batch as `sending`. Returns null if there is none or storage fails. */
function* claimNextBatch() {
  const batch = yield select(selectNextBatch);
  // The batch is sent with the session that selected it, even if the user changes meanwhile.
  const token = yield select(selectToken);
  const sendingBatch = batch.map(booking => ({
    ...booking,
    state: 'sending',
    attempts: booking.attempts + 1,
    mayBeBooked: true,
  }));

  if (batch.length === 0) {
    return null;
  }
  if (!(yield call(saveBookings, sendingBatch))) {
    yield call(scheduleRetry, batch, STORAGE_RETRY_DELAY_MS);
    return null;
  }
  return { batch, sendingBatch, token };
}

function* handleRequestError({ batch }, error) {
  const isOnline = yield select(selectIsOnline);
  const plans = batch.map(booking => planRetry(booking, error, isOnline));
  const delaysMs = new Set(
    plans.map(plan => plan.retryDelayMs).filter(Boolean),
  );
  for (const delayMs of delaysMs) {
    const waitingPlans = plans.filter(plan => plan.retryDelayMs === delayMs);
    yield call(
      scheduleRetry,
      waitingPlans.map(plan => plan.booking),
      delayMs,
    );
  }
  return plans.map(plan => plan.booking);
}

export function* refreshChangedBins(bookings) {
  if (bookings[0].warehouseId === (yield select(selectCurrentWarehouseId))) {
    for (const binId of new Set(bookings.flatMap(listBinIds))) {
      yield put(refreshBinStock(binId));
    }
  }
}

/** Returns the claimed bookings as they are after the request. */
function* sendBatch(claim) {
  const { device } = yield getServices();
  const { sendingBatch: bookings, token } = claim;
  try {
    const results = yield call(callApi, postBookings, {
      bookings,
      deviceId: device.id,
      token,
    });
    yield call(refreshChangedBins, bookings);
    return bookings.map(booking =>
      applyResult(booking, results.get(booking.localId)),
    );
  } catch (error) {
    return yield call(handleRequestError, claim, error);
  }
}

/** The only saga that sends bookings, one request at a time. */
export function* drainOutbox() {
  while (true) {
    yield call(waitForState, state => selectNextBatch(state).length > 0);
    const claim = yield call(runWithOutboxLock, claimNextBatch);
    if (claim !== null) {
      const bookings = yield call(sendBatch, claim);
      yield call(runWithOutboxLock, saveOutcomes, bookings);
      if (bookings.some(({ state }) => state === 'failed')) {
        yield put(playFeedback('error'));
      }
    }
  }
}
