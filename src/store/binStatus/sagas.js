import { fork, put, select, takeEvery } from 'redux-saga/effects';

import { selectCatalogKey } from '../catalog/selectors';
import { openBin } from '../preferences/slice';
import { selectOwnerKey } from '../session/selectors';
import { watchSelector } from '../watchSelector';
import { syncConfirmations } from './confirmationSagas';
import { watchPresence } from './presenceSagas';
import { selectRecounts } from './selectors';
import { syncStatuses } from './statusSagas';

function* reopenFlaggedBinAsRecount({ payload: { binId, isRecount } }) {
  if (!isRecount && (yield select(selectRecounts, binId)).length > 0) {
    yield put(openBin({ binId, isRecount: true }));
  }
}

export function* watchBinStatus() {
  yield takeEvery(openBin, reopenFlaggedBinAsRecount);
  yield fork(watchPresence);
  yield fork(watchSelector, selectCatalogKey, syncStatuses);
  yield fork(watchSelector, selectOwnerKey, syncConfirmations);
}
