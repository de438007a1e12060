import { fork } from 'redux-saga/effects';

import { selectCatalogKey } from '../catalog/selectors';
import { selectOwnerKey } from '../session/selectors';
import { watchSelector } from '../watchers';
import { syncConfirmations } from './confirmationSagas';
import { watchPresence } from './presenceSagas';
import { clearStatuses, setUnsentConfirmations } from './slice';
import { syncStatuses } from './statusSagas';

export function* watchBinStatus() {
  yield fork(watchPresence);
  yield fork(watchSelector, selectCatalogKey, syncStatuses, clearStatuses());
  yield fork(
    watchSelector,
    selectOwnerKey,
    syncConfirmations,
    setUnsentConfirmations([]),
  );
}
