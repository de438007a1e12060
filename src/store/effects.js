import { call, getContext, select, take } from 'redux-saga/effects';

/** Calls a function of `src/api` with the store's API client. */
export function* callApi(apiFunction, ...parameters) {
  const apiClient = yield getContext('apiClient');
  return yield call(apiFunction, apiClient, ...parameters);
}

export function* waitForState(isReached) {
  while (!(yield select(isReached))) {
    yield take('*');
  }
}

/** The effect's result is `import('../services/types').Services`. */
export function getServices() {
  return getContext('services');
}
