import { channel } from 'redux-saga';
import { call, take } from 'redux-saga/effects';

/** Creates a mutex: a channel that holds one token while nobody holds the lock. */
export function createLock() {
  const lock = channel();
  lock.put('token');
  return lock;
}

export function* runWithLock(lock, saga, ...parameters) {
  const token = yield take(lock);
  try {
    return yield call(saga, ...parameters);
  } finally {
    lock.put(token);
  }
}
