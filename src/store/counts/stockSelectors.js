import { createSelector } from '@reduxjs/toolkit';

import { applyBooking, listBinIds } from '../../domain/booking';
import { selectBinStock } from '../catalog/selectors';
import { selectQueuedBookings } from '../outbox/selectors';

/** Returns the stock of a bin by item id, as it will be once the queued bookings are booked. */
export const selectSystemQuantities = createSelector(
  [selectBinStock, selectQueuedBookings, (_state, binId) => binId],
  (stock, queuedBookings, binId) => {
    const quantities = new Map(stock?.quantities);
    for (const booking of queuedBookings) {
      if (listBinIds(booking).includes(binId)) {
        const systemQty = applyBooking(
          quantities.get(booking.itemId) ?? 0,
          binId,
          booking,
        );
        if (systemQty === 0) {
          quantities.delete(booking.itemId);
        } else {
          quantities.set(booking.itemId, systemQty);
        }
      }
    }
    return quantities;
  },
);

export function selectSystemQty(state, binId, itemId) {
  return selectSystemQuantities(state, binId).get(itemId) ?? 0;
}
