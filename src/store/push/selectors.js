import { createSelector } from '@reduxjs/toolkit';

import { selectIsSessionExpired, selectToken } from '../session/selectors';
import { selectCurrentWarehouseId } from '../warehouses/selectors';

/** Returns `{token, warehouseId}` while the user is signed in at a warehouse, otherwise null. */
export const selectSubscription = createSelector(
  selectToken,
  selectCurrentWarehouseId,
  selectIsSessionExpired,
  (token, warehouseId, isExpired) =>
    warehouseId === null || isExpired ? null : { token, warehouseId },
);
