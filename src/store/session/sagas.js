import {
  call,
  delay,
  put,
  select,
  takeEvery,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';

import { serializeError } from '../../api/ApiError';
import { postLogin, postLogout } from '../../api/auth';
import { MINUTE_MS } from '../../domain/duration';
import { normalizeTenantHost } from '../../domain/tenantHost';
import { callApi, getServices } from '../effects';
import { reportError } from '../feedback/slice';
import { parseJsonOrNull } from '../startup/parseJsonOrNull';
import { selectToken } from './selectors';
import {
  endPostponement,
  endSession,
  failSignIn,
  postponeSignIn,
  resumeSession,
  signIn,
  signOut,
  startSession,
} from './slice';

const POSTPONEMENT_MS = 5 * MINUTE_MS;

export function* restoreSession() {
  const { secureStorage } = yield getServices();
  const json = yield call([secureStorage, 'readSecret']);
  yield put(resumeSession(parseJsonOrNull(json)));
}

function* saveSession(session) {
  const { secureStorage } = yield getServices();
  try {
    yield session
      ? call([secureStorage, 'writeSecret'], JSON.stringify(session))
      : call([secureStorage, 'clearSecret']);
  } catch {
    yield put(reportError('errors.storage_write_failed'));
  }
}

function* handleSignIn({ payload: credentials }) {
  const tenantHost = normalizeTenantHost(credentials.tenantHost);
  const username = credentials.username.trim();
  if (tenantHost === null) {
    yield put(failSignIn({ code: 'insecure_host' }));
    return;
  }
  try {
    const { warehouses, ...account } = yield call(callApi, postLogin, {
      ...credentials,
      tenantHost,
      username,
    });
    const session = { ...account, tenantHost, username };
    yield call(saveSession, session);
    yield put(startSession({ session, warehouses }));
  } catch (error) {
    yield put(failSignIn(serializeError(error)));
  }
}

function* handleSignOut() {
  const token = yield select(selectToken);
  yield call(saveSession, null);
  yield put(endSession());
  try {
    yield call(callApi, postLogout, token);
  } catch {
    // Sign-out also works offline: the device no longer has the token, which expires by itself.
  }
}

function* limitPostponement() {
  yield delay(POSTPONEMENT_MS);
  yield put(endPostponement());
}

export function* watchSession() {
  yield takeLeading(signIn, handleSignIn);
  yield takeEvery(signOut, handleSignOut);
  yield takeLatest(postponeSignIn, limitPostponement);
}
