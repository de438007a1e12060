import { ApiError, NETWORK_ERROR_CODE } from './ApiError';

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

/** @returns {Promise<Map<string, Schemas['BookingResult']>>} One result per booking, by `localId`. */
export async function postBookings(client, { bookings, deviceId, token }) {
  const { batchId, localId } = bookings[0];
  const { results } = await client.sendRequest({
    method: 'POST',
    url: '/bookings',
    token,
    headers: { 'Idempotency-Key': bookings.length === 1 ? localId : batchId },
    data: { batchId, deviceId, lines: bookings.map(buildRequestLine) },
  });

  const resultsByLocalId = new Map(
    Array.isArray(results)
      ? results.map(result => [result.localId, result])
      : [],
  );
  if (!bookings.every(booking => resultsByLocalId.has(booking.localId))) {
    throw new ApiError({
      code: NETWORK_ERROR_CODE,
      message: `The response lacks results for batch ${batchId}.`,
    });
  }
  return resultsByLocalId;
}

/** @returns {Promise<Schemas['BookingResult']>} */
export function fetchBookingResult(client, localId) {
  return client.sendRequest({ url: `/bookings/${localId}` });
}
