import { createSelector } from '@reduxjs/toolkit';
import { call, put, select, takeEvery, takeLatest } from 'redux-saga/effects';

import { serializeError } from '../../api/ApiError';
import { fetchMessages } from '../../api/messages';
import { getOwnerKey } from '../../domain/owner';
import { callApi } from '../effects';
import { matchPushEvent } from '../push/actions';
import { selectCanCallServer, selectSession } from '../session/selectors';
import { selectIsStartupFinished } from '../startup/selectors';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { watchSelector } from '../watchers';
import {
  addMessages,
  clearInbox,
  failMessageRefresh,
  finishMessageRefresh,
  markMessagesAnnounced,
  markMessagesRead,
  refreshMessages,
} from './inboxSlice';
import { readStoredMessages, storeMessages } from './inboxStorage';
import { selectInbox, selectMessages } from './selectors';

const STORED_CHANGES = [
  addMessages,
  finishMessageRefresh,
  markMessagesRead,
  markMessagesAnnounced,
];

// A sign-in after an expired session gives a new result, and so opens the inbox again.
const selectInboxSource = createSelector(
  selectSession,
  selectCurrentWarehouseId,
  (session, warehouseId) =>
    warehouseId === null
      ? null
      : {
          warehouseId,
          storageKey: `messages/${getOwnerKey(session)}/${warehouseId}`,
        },
);

/** Adds the server's `messages` to the inbox. The user's own are neither unread nor announced. */
export function* receiveMessages(messages, { isSilent = false } = {}) {
  const { userId } = yield select(selectSession);
  const entries = messages.map(message => {
    const isOwn = message.senderId === userId;
    return { ...message, read: isOwn, isAnnounced: isOwn || isSilent };
  });
  yield put(addMessages(entries));
}

function* loadMessages(warehouseId, isFirstLoadSilent) {
  // A message that arrives during the request is missing from the response, but has not expired.
  const knownMessages = yield select(selectMessages);
  const { isLoaded } = yield select(selectInbox);
  try {
    const messages = yield call(callApi, fetchMessages, warehouseId);
    const currentIds = new Set(messages.map(({ id }) => id));
    const expiredIds = knownMessages
      .map(({ id }) => id)
      .filter(id => !currentIds.has(id));
    yield call(receiveMessages, messages, {
      isSilent: isFirstLoadSilent && !isLoaded,
    });
    yield put(finishMessageRefresh({ expiredIds }));
  } catch (error) {
    yield put(failMessageRefresh(serializeError(error)));
  }
}

function* requestRefresh() {
  if (yield select(selectCanCallServer)) {
    yield put(refreshMessages());
  }
}

function* handleMessageEvent({ payload: { message } }) {
  yield call(receiveMessages, [message]);
}

function* syncInbox({ warehouseId, storageKey }) {
  // After a sign-in or a change of warehouse, the first load is history. After a restart, it holds
  // the messages that were missed while the app was closed.
  const isFirstLoadSilent = yield select(selectIsStartupFinished);
  yield put(addMessages(yield call(readStoredMessages, storageKey)));
  yield takeEvery(STORED_CHANGES, storeMessages, storageKey);
  yield takeLatest(
    refreshMessages,
    loadMessages,
    warehouseId,
    isFirstLoadSilent,
  );
  yield takeEvery(matchPushEvent('message'), handleMessageEvent);
  yield takeEvery(matchPushEvent('connected'), requestRefresh);
  yield call(requestRefresh);
}

export function* watchInbox() {
  yield call(watchSelector, selectInboxSource, syncInbox, clearInbox());
}
