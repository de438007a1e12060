import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  text: '',
  // null is the current warehouse.
  warehouseId: null,
  // The latest request without a success response. The server may have posted it.
  unconfirmedRequest: null,
  isSending: false,
  error: null,
  sentMessage: null,
};

const slice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    /** The payload is `{text?, warehouseId?}`. */
    editDraft: (state, { payload: changes }) => ({
      ...state,
      ...changes,
      error: null,
    }),
    sendDraft(state) {
      state.isSending = true;
      state.error = null;
    },
    failSend(state, { payload: { request, error } }) {
      state.unconfirmedRequest = request;
      state.isSending = false;
      state.error = error;
    },
    finishSend: (_state, { payload: sentMessage }) => ({
      ...initialState,
      sentMessage,
    }),
    clearDraft: () => initialState,
  },
});

export const { editDraft, sendDraft, failSend, finishSend, clearDraft } =
  slice.actions;
export const draftReducer = slice.reducer;
