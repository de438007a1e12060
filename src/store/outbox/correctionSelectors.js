import { createSelector } from '@reduxjs/toolkit';

import { isRejected, listLineKeys } from '../../domain/booking';
import { getOwnerKey } from '../../domain/owner';
import { selectOwnerKey } from '../session/selectors';
import { selectAllBookings } from './selectors';

/**
 * Returns the user's queued and booked counts, newest first, as `{count, latest, isSuperseded}`.
 * `latest` is the count's latest correction, or the count itself.
 */
export const selectCountHistory = createSelector(
  selectAllBookings,
  selectOwnerKey,
  (allBookings, ownerKey) => {
    const bookings = allBookings.filter(
      booking => getOwnerKey(booking) === ownerKey && !isRejected(booking),
    );
    const counts = bookings.filter(({ type }) => type === 'count');
    const latestByCountId = new Map(
      bookings.map(booking => [booking.countId, booking]),
    );
    const latestCountsByLineKey = new Map(
      counts.map(count => [listLineKeys(count)[0], count]),
    );

    return counts.reverse().map(count => ({
      count,
      latest: latestByCountId.get(count.countId),
      isSuperseded: latestCountsByLineKey.get(listLineKeys(count)[0]) !== count,
    }));
  },
);

export function selectCountHistoryEntry(state, countId) {
  return (
    selectCountHistory(state).find(({ count }) => count.countId === countId) ??
    null
  );
}
