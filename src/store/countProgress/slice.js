import { createAction, createSlice } from '@reduxjs/toolkit';

export const refreshProgress = createAction('countProgress/refreshProgress');

export const loadMoreDifferences = createAction(
  'countProgress/loadMoreDifferences',
);

export const startNewCount = createAction('countProgress/startNewCount');

/** The payload is `{countId, text}`. */
export const requestRecount = createAction('countProgress/requestRecount');

/** The payload is `{language, decimalSign, utcOffsetMinutes}`. */
export const requestReport = createAction('countProgress/requestReport');

const initialState = {
  isOpen: false,
  progress: null,
  differences: { lines: [], hasMore: false },
  error: null,
  // 'newCount', 'report', or the `countId` of a recount.
  runningCommandKeys: [],
};

const slice = createSlice({
  name: 'countProgress',
  initialState,
  reducers: {
    clearProgress: ({ isOpen }) => ({ ...initialState, isOpen }),
    setIsProgressOpen(state, { payload }) {
      state.isOpen = payload;
    },
    startProgressLoad(state) {
      // Outdated figures keep their warning until a load succeeds.
      if (state.progress === null) {
        state.error = null;
      }
    },
    /** The payload is `{progress?, differences}` or `{error}`. */
    finishProgressLoad(state, { payload }) {
      Object.assign(state, { error: null }, payload);
    },
    markRecountRequested(state, { payload: countId }) {
      const line = state.differences.lines.find(
        ({ counts }) => counts[counts.length - 1].id === countId,
      );
      if (line) {
        line.isRecountRequested = true;
      }
    },
    startCommand(state, { payload: key }) {
      state.runningCommandKeys.push(key);
    },
    finishCommand(state, { payload: key }) {
      state.runningCommandKeys = state.runningCommandKeys.filter(
        runningKey => runningKey !== key,
      );
    },
  },
});

export const {
  clearProgress,
  setIsProgressOpen,
  startProgressLoad,
  finishProgressLoad,
  markRecountRequested,
  startCommand,
  finishCommand,
} = slice.actions;
export const countProgressReducer = slice.reducer;
