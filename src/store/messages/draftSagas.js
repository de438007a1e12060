import uuid from 'react-native-uuid';
import { call, put, select, takeLeading } from 'redux-saga/effects';

import { serializeError } from '../../api/ApiError';
import { postMessage } from '../../api/messages';
import { normalizeMessageText } from '../../domain/messageText';
import { callApi } from '../effects';
import { showToast } from '../feedback/slice';
import { selectOwnerKey } from '../session/selectors';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { watchSelector } from '../watchers';
import { clearDraft, failSend, finishSend, sendDraft } from './draftSlice';
import { receiveMessages } from './inboxSagas';
import { selectDraft, selectDraftWarehouse } from './selectors';

function buildRequest({ text: typedText, unconfirmedRequest }, warehouseId) {
  const text = normalizeMessageText(typedText);
  const isResend =
    unconfirmedRequest?.text === text &&
    unconfirmedRequest.warehouseId === warehouseId;
  return isResend ? unconfirmedRequest : { id: uuid.v4(), warehouseId, text };
}

function* postDraft() {
  const warehouse = yield select(selectDraftWarehouse);
  const request = buildRequest(yield select(selectDraft), warehouse.id);
  try {
    const message = yield call(callApi, postMessage, request);
    yield put(finishSend(message));
    yield put(
      showToast({
        tone: 'success',
        textKey: 'sendMessage.sent',
        values: { count: message.recipientCount },
      }),
    );
    if (message.warehouseId === (yield select(selectCurrentWarehouseId))) {
      yield call(receiveMessages, [message]);
    }
  } catch (error) {
    yield put(failSend({ request, error: serializeError(error) }));
  }
}

function* watchSends() {
  yield takeLeading(sendDraft, postDraft);
}

export function* watchDraft() {
  yield call(watchSelector, selectOwnerKey, watchSends, clearDraft());
}
