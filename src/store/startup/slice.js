import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'startup',
  initialState: { isFinished: false, error: null },
  reducers: {
    finishStartup: () => ({ isFinished: true, error: null }),
    failStartup: (_state, { payload: error }) => ({ isFinished: false, error }),
    retryStartup: () => ({ isFinished: false, error: null }),
  },
});

export const { finishStartup, failStartup, retryStartup } = slice.actions;
export const startupReducer = slice.reducer;
