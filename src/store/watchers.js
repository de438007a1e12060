import { buffers, eventChannel } from 'redux-saga';
import {
  actionChannel,
  call,
  cancel,
  delay,
  fork,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';

import { waitForState } from './effects';

/**
 * Runs `saga(value)` while `selector` returns a value other than null, and cancels it when the
 * value changes. Each new value, null included, first dispatches `resetAction` if it is given.
 * A `selector` that builds an object must be memoized.
 */
export function* watchSelector(selector, saga, resetAction) {
  while (true) {
    const value = yield select(selector);
    if (resetAction) {
      yield put(resetAction);
    }
    const task = value === null ? null : yield fork(saga, value);
    yield call(waitForState, state => selector(state) !== value);
    if (task !== null) {
      yield cancel(task);
    }
  }
}

/**
 * Runs `saga` now, and again after the milliseconds that it returns or on an action that matches
 * `pattern`. Any number of actions during a run cause one more run.
 */
export function* runPeriodically(saga, pattern) {
  const triggers = yield actionChannel(pattern, buffers.sliding(1));
  try {
    while (true) {
      const delayMs = yield call(saga);
      yield race([take(triggers), delay(delayMs)]);
    }
  } finally {
    triggers.close();
  }
}

/** Runs `saga(event)` for each event of a service, in order. `subscribe` returns its unsubscribe function. */
export function* watchEvents(subscribe, saga) {
  const events = eventChannel(subscribe, buffers.expanding());
  try {
    while (true) {
      yield call(saga, yield take(events));
    }
  } finally {
    events.close();
  }
}
