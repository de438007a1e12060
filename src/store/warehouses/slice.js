import { createSlice } from '@reduxjs/toolkit';

import { endSession, startSession } from '../session/slice';

const initialState = { list: [], isLoading: false, error: null };

const slice = createSlice({
  name: 'warehouses',
  initialState,
  reducers: {
    refreshWarehouses(state) {
      state.isLoading = true;
      state.error = null;
    },
    setWarehouses: (_state, { payload: list }) => ({ ...initialState, list }),
    failWarehouseRefresh(state, { payload: error }) {
      state.isLoading = false;
      state.error = error;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(startSession, (_state, { payload }) => ({
        ...initialState,
        list: payload.warehouses,
      }))
      .addCase(endSession, () => initialState);
  },
});

export const { refreshWarehouses, setWarehouses, failWarehouseRefresh } =
  slice.actions;
export const warehousesReducer = slice.reducer;
