import { createSelector } from '@reduxjs/toolkit';

import { getOwnerKey } from '../../domain/owner';
import { selectOutboxEntriesByFilter } from '../../store/outbox/selectors';
import { selectOwnerKey, selectSession } from '../../store/session/selectors';

/** Groups other users' outbox entries as `{key, userName, tenantHost, isOtherTenant, data}`. */
export const selectOwnerSections = createSelector(
  [
    state => selectOutboxEntriesByFilter(state).all,
    selectOwnerKey,
    state => selectSession(state)?.tenantHost,
  ],
  (entries, currentOwnerKey, currentTenantHost) => {
    const sectionsByOwnerKey = new Map();
    for (const entry of entries) {
      const { userName, tenantHost } = entry.booking;
      const key = getOwnerKey(entry.booking);
      if (!sectionsByOwnerKey.has(key)) {
        const isOtherTenant = tenantHost !== currentTenantHost;
        sectionsByOwnerKey.set(key, {
          key,
          userName,
          tenantHost,
          isOtherTenant,
          data: [],
        });
      }
      sectionsByOwnerKey.get(key).data.push(entry);
    }
    sectionsByOwnerKey.delete(currentOwnerKey);
    return [...sectionsByOwnerKey.values()];
  },
);
