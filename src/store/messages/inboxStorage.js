import { call, select } from 'redux-saga/effects';

import { getServices } from '../effects';
import { selectMessages } from './selectors';

// Neither function reports a failure: the server has the messages, and they only show as unread again.

export function* readStoredMessages(storageKey) {
  const { storage } = yield getServices();
  try {
    return (
      JSON.parse(yield call([storage.records, 'getItem'], storageKey)) ?? []
    );
  } catch {
    return [];
  }
}

export function* storeMessages(storageKey) {
  const { storage } = yield getServices();
  const messages = yield select(selectMessages);
  try {
    yield messages.length > 0
      ? call([storage.records, 'setItem'], storageKey, JSON.stringify(messages))
      : call([storage.records, 'removeItem'], storageKey);
  } catch {
    // The next change stores the whole list again.
  }
}
