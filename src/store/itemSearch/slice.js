import { createSlice } from '@reduxjs/toolkit';

// The state of the server search, which fills the gaps of an incomplete offline copy.
const slice = createSlice({
  name: 'itemSearch',
  initialState: { isLoading: false, error: null },
  reducers: {
    /** The payload is the query. */
    searchServer: () => ({ isLoading: true, error: null }),
    finishServerSearch: () => ({ isLoading: false, error: null }),
    failServerSearch: (_state, { payload: error }) => ({
      isLoading: false,
      error,
    }),
  },
});

export const { searchServer, finishServerSearch, failServerSearch } =
  slice.actions;
export const itemSearchReducer = slice.reducer;
