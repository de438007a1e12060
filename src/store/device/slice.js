import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true, isMotionReduced: false },
  reducers: {
    setIsOnline(state, { payload }) {
      state.isOnline = payload;
    },
    setIsForeground(state, { payload }) {
      state.isForeground = payload;
    },
    setIsMotionReduced(state, { payload }) {
      state.isMotionReduced = payload;
    },
  },
});

export const { setIsOnline, setIsForeground, setIsMotionReduced } =
  slice.actions;
export const deviceReducer = slice.reducer;

/** Matches the return of the connection, and the app's return to the foreground. */
export function isResumeAction(action) {
  return (
    (setIsOnline.match(action) || setIsForeground.match(action)) &&
    action.payload
  );
}
