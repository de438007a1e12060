import { createAction, createSlice } from '@reduxjs/toolkit';

/** Plays the tone and the vibration of the payload, 'success' or 'error', as the settings allow. */
export const playFeedback = createAction('feedback/playFeedback');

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
