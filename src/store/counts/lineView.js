/**
 * A line as Stock-take shows it.
 *
 * @typedef {object} LineView
 * @property {string} itemId
 * @property {'uncounted' | 'counted' | 'queued' | 'booked' | 'failed'} state
 * @property {number} systemQty With a booking, the quantity against which it was booked.
 * @property {number | null} countedQty With a booking, its quantity, corrections included.
 * @property {string | null} stockAsOf
 * @property {boolean} isRemovable
 * @property {import('../../domain/booking').Booking | null} booking
 */

const LINE_STATES_BY_BOOKING_STATE = {
  pending: 'queued',
  sending: 'queued',
  booked: 'booked',
  failed: 'failed',
};

/**
 * @param {import('./binCounts').CountLine | null} line
 * @returns {LineView}
 */
export function buildLineView(
  itemId,
  line,
  systemQuantities,
  bookingsByCountId,
) {
  const booking = bookingsByCountId.get(line?.countId) ?? null;
  if (booking?.type === 'transfer') {
    return buildLineView(itemId, null, systemQuantities, bookingsByCountId);
  }
  if (booking !== null) {
    const { systemQty, quantity: countedQty, stockAsOf } = booking;
    const state = LINE_STATES_BY_BOOKING_STATE[booking.state];
    return {
      itemId,
      state,
      systemQty,
      countedQty,
      stockAsOf,
      isRemovable: false,
      booking,
    };
  }

  const countedQty = line?.countedQty ?? null;
  return {
    itemId,
    state: countedQty === null ? 'uncounted' : 'counted',
    systemQty: systemQuantities.get(itemId) ?? 0,
    countedQty,
    stockAsOf: line?.stockAsOf ?? null,
    isRemovable: !systemQuantities.has(itemId),
    booking,
  };
}

export function hasDifference({ systemQty, countedQty }) {
  return countedQty !== null && countedQty !== systemQty;
}
