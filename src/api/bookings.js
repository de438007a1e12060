/** @typedef {import('./schema').components['schemas']} Schemas */

function buildRequestLine(booking) {
  return {
    localId: booking.localId,
    type: booking.type,
    binId: booking.binId,
    targetBinId: booking.targetBinId,
    itemId: booking.itemId,
    quantity: booking.quantity,
    previousQty: booking.previousQty,
    reason: booking.reason,
    note: booking.note,
    stockAsOf: booking.stockAsOf,
    countedAt: booking.countedAt,
    countedBy: booking.userId,
  };
}

function hasResultForEach(bookings, { results }) {
  return (
    Array.isArray(results) &&
    bookings.every(({ localId }) =>
      results.some(result => result.localId === localId),
    )
  );
}

/** @returns {Promise<Map<string, Schemas['BookingResult']>>} One result per booking, by `localId`. */
export async function postBookings(client, { bookings, deviceId, token }) {
  const { batchId, localId } = bookings[0];
  const { results } = await client.sendRequest({
    method: 'POST',
    url: '/bookings',
    token,
    headers: { 'Idempotency-Key': bookings.length === 1 ? localId : batchId },
    data: { batchId, deviceId, lines: bookings.map(buildRequestLine) },
    isExpectedBody: body => hasResultForEach(bookings, body),
  });
  return new Map(results.map(result => [result.localId, result]));
}

/** @returns {Promise<Schemas['BookingResult']>} */
export function fetchBookingResult(client, localId) {
  return client.sendRequest({
    url: `/bookings/${localId}`,
    isExpectedBody: result => result.localId === localId,
  });
}
