import { selectPreferences } from '../preferences/selectors';

export const selectWarehouses = state => state.warehouses.list;

export const selectIsLoadingWarehouses = state => state.warehouses.isLoading;

export const selectWarehousesError = state => state.warehouses.error;

/** Returns the device's last warehouse, or null if this user may not book into it. */
export function selectCurrentWarehouse(state) {
  const { lastWarehouseId } = selectPreferences(state);
  return (
    selectWarehouses(state).find(({ id }) => id === lastWarehouseId) ?? null
  );
}

export const selectCurrentWarehouseId = state =>
  selectCurrentWarehouse(state)?.id ?? null;

export const selectCurrentBinId = state =>
  selectCurrentWarehouse(state) && selectPreferences(state).lastBinId;
