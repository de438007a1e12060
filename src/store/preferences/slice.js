import { createSlice } from '@reduxjs/toolkit';

import { resumeSession, startSession } from '../session/slice';

// Ids are unique only within a tenant.
function switchTenant(state, session) {
  if (session && session.tenantHost !== state.lastTenantHost) {
    state.lastTenantHost = session.tenantHost;
    state.lastWarehouseId = null;
    state.lastBinId = null;
  }
}

const slice = createSlice({
  name: 'preferences',
  initialState: {
    // null follows the device's language.
    language: null,
    scanMode: 'both',
    beep: true,
    vibrate: true,
    lastTenantHost: null,
    lastWarehouseId: null,
    lastBinId: null,
  },
  reducers: {
    updatePreferences: (state, { payload: changes }) => ({
      ...state,
      ...changes,
    }),
    openWarehouse(state, { payload: warehouseId }) {
      if (warehouseId !== state.lastWarehouseId) {
        state.lastWarehouseId = warehouseId;
        state.lastBinId = null;
      }
    },
    /** The payload is `{binId, isRecount?}`. */
    openBin(state, { payload: { binId } }) {
      state.lastBinId = binId;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(startSession, (state, { payload }) =>
        switchTenant(state, payload.session),
      )
      .addCase(resumeSession, (state, { payload }) =>
        switchTenant(state, payload),
      );
  },
});

export const { updatePreferences, openWarehouse, openBin } = slice.actions;
export const preferencesReducer = slice.reducer;
