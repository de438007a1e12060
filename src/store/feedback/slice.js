import { createAction, createSlice } from '@reduxjs/toolkit';

/** Plays the tone and the vibration of the payload, 'success' or 'error', as the settings allow. */
export const playFeedback = createAction('feedback/playFeedback');

/** Plays the error feedback and shows the translation of `textKey`. */
export const reportError = createAction(
  'feedback/reportError',
  (textKey, values) => ({ payload: { textKey, values } }),
);

const slice = createSlice({
  name: 'feedback',
  initialState: { toast: null },
  reducers: {
    /** The payload is `{tone, textKey, values?, detail?, icon?, routeName?}`. `detail` is not translated. */
    showToast(state, { payload: toast }) {
      state.toast = toast;
    },
  },
});

export const { showToast } = slice.actions;
export const feedbackReducer = slice.reducer;
