import { createSelector } from '@reduxjs/toolkit';

import { selectIsSessionExpired, selectSession } from '../session/selectors';
import { selectCurrentWarehouseId } from '../warehouses/selectors';

/** Returns `{token, warehouseId}` while the user is signed in at a warehouse, otherwise null. */
export const selectSubscription = createSelector(
  // As an input, each token would stay in the cache. A session object is held weakly.
  selectSession,
  selectCurrentWarehouseId,
  selectIsSessionExpired,
  (session, warehouseId, isExpired) =>
    warehouseId === null || isExpired
      ? null
      : { token: session.token, warehouseId },
);
