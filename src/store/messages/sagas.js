import { fork } from 'redux-saga/effects';

import { watchDraft } from './draftSagas';
import { watchInbox } from './inboxSagas';

export function* watchMessages() {
  yield fork(watchInbox);
  yield fork(watchDraft);
}
