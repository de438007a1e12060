import uuid from 'react-native-uuid';
import { call, put, select } from 'redux-saga/effects';

import { applyKey, createEntry, evaluateEntry } from '../../domain/keypadEntry';
import { selectItemsById } from '../catalog/selectors';
import { handleSetCount, handleUndo } from './editing';
import {
  selectKeypadEdit,
  selectLineChanges,
  selectLineView,
} from './selectors';
import { setKeypadEdit } from './slice';

function selectEditOrNewEdit(state, itemId) {
  return (
    selectKeypadEdit(state, itemId) ?? {
      itemId,
      editId: uuid.v4(),
      entry: createEntry(selectLineView(state, itemId).countedQty),
    }
  );
}

function* undoEdit({ itemId, editId }) {
  const [latestChange] = yield select(selectLineChanges, itemId);
  if (latestChange?.editId === editId) {
    yield call(handleUndo, itemId);
  }
}

export function* handleKeypadKey({ itemId, key }) {
  const item = (yield select(selectItemsById)).get(itemId);
  if (key === 'Enter' || item === undefined) {
    yield put(setKeypadEdit(null));
    return;
  }
  const { editId, entry } = yield select(selectEditOrNewEdit, itemId);
  const edit = { itemId, editId, entry: applyKey(entry, key) };
  const { quantity, error } = evaluateEntry(edit.entry, item.unit);

  if (error) {
    // The valid start of an invalid entry, such as the 1 of "1.5" pieces, must not stay saved.
    yield call(undoEdit, edit);
    yield put(setKeypadEdit(edit));
  } else {
    yield put(setKeypadEdit(edit));
    yield call(handleSetCount, { itemId, countedQty: quantity, editId });
  }
}
