import { fork } from 'redux-saga/effects';

import { selectCatalogKey } from '../catalog/selectors';
import { selectOwnerKey } from '../session/selectors';
import { watchSelector } from '../watchSelector';
import { syncConfirmations } from './confirmationSagas';
import { watchPresence } from './presenceSagas';
import { syncStatuses } from './statusSagas';

export function* watchBinStatus() {
  yield fork(watchPresence);
  yield fork(watchSelector, selectCatalogKey, syncStatuses);
  yield fork(watchSelector, selectOwnerKey, syncConfirmations);
}
