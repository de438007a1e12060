import { configureStore, Tuple } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import { createApiClient } from '../api/client';
import { createLock } from './lock';
import { rootReducer } from './rootReducer';
import { runRootSaga } from './rootSaga';
import { selectToken } from './session/selectors';
import { expireSession } from './session/slice';

/** Creates the store of one device and starts its sagas. `stopSagas()` ends them. */
export function createStore({ services, config }) {
  const apiClient = createApiClient({
    serverUrl: config.serverUrl,
    httpAdapter: services.network.httpAdapter,
    getToken: () => selectToken(store.getState()),
    onTokenRejected: () => store.dispatch(expireSession()),
  });
  const sagaMiddleware = createSagaMiddleware({
    context: { apiClient, services, outboxLock: createLock() },
  });
  const store = configureStore({
    reducer: rootReducer,
    // The default development checks would traverse the whole catalog on each action.
    middleware: () => new Tuple(sagaMiddleware),
    // The sign-in action carries the password, which no tool may record.
    devTools: false,
  });
  const rootTask = sagaMiddleware.run(runRootSaga);

  return { ...store, stopSagas: () => rootTask.cancel() };
}
