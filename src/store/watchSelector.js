import { cancel, fork, select, take } from 'redux-saga/effects';

/**
 * Runs `saga(value)` while `selector` returns a value other than null, and cancels it when the
 * value changes. A `selector` that builds an object must be memoized.
 */
export function* watchSelector(selector, saga) {
  while (true) {
    const value = yield select(selector);
    const task = value === null ? null : yield fork(saga, value);
    while ((yield select(selector)) === value) {
      yield take('*');
    }
    if (task !== null) {
      yield cancel(task);
    }
  }
}
