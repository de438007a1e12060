import { createAction, createSlice, original } from '@reduxjs/toolkit';

import { mergeSummaries } from './tables';

export const refreshBinStatuses = createAction('binStatus/refreshBinStatuses');

/** The payload is a bin id. */
export const confirmEmptyBin = createAction('binStatus/confirmEmptyBin');

const NO_STATUSES = {
  // The server's time of the last response, from which the next one continues.
  asOf: null,
  countStartedAt: null,
  // Holds only the bins that have a count or a confirmation.
  summariesByBinId: new Map(),
  recounts: [],
  presences: [],
};

// The reducers read `original(state)`, because a draft of 10,000 summaries would be slow.
const slice = createSlice({
  name: 'binStatus',
  initialState: {
    ...NO_STATUSES,
    isCounting: false,
    unsentConfirmations: [],
  },
  reducers: {
    clearStatuses: state => ({ ...original(state), ...NO_STATUSES }),
    /** The payload is a response of `fetchBinStatuses`. */
    setStatuses(draft, { payload: { isIncremental, summaries, ...fields } }) {
      const state = original(draft);
      const { summariesByBinId } = isIncremental ? state : NO_STATUSES;
      return {
        ...state,
        ...fields,
        summariesByBinId: mergeSummaries(summariesByBinId, summaries),
      };
    },
    /** Replaces the status of each bin that has a summary in the payload. */
    patchStatuses(draft, { payload: { summaries, recounts, presences } }) {
      const state = original(draft);
      const binIds = new Set(summaries.map(({ binId }) => binId));
      const isOtherBin = ({ binId }) => !binIds.has(binId);
      return {
        ...state,
        summariesByBinId: mergeSummaries(state.summariesByBinId, summaries),
        recounts: [...state.recounts.filter(isOtherBin), ...recounts],
        presences: [...state.presences.filter(isOtherBin), ...presences],
      };
    },
    expirePresence(state, { payload: presence }) {
      state.presences = original(state).presences.filter(
        entry => entry !== presence,
      );
    },
    setIsCounting(state, { payload }) {
      state.isCounting = payload;
    },
    setUnsentConfirmations(state, { payload }) {
      state.unsentConfirmations = payload;
    },
  },
});

export const {
  clearStatuses,
  setStatuses,
  patchStatuses,
  expirePresence,
  setIsCounting,
  setUnsentConfirmations,
} = slice.actions;
export const binStatusReducer = slice.reducer;
