import { isRejected, listLineKeys } from './booking';

export const MAX_BATCH_SIZE = 200;

/**
 * Returns the bookings of the next request: one bin's, and for each bin and item only the oldest.
 *
 * @param {import('./booking').Booking[]} outbox Every booking that is not booked, oldest first.
 * @param {(booking) => boolean} isReady A booking that is not ready blocks the later ones of its line.
 */
export function findNextBatch(outbox, isReady) {
  const blockedLineKeys = new Set();
  const batch = [];

  for (const booking of outbox.filter(entry => !isRejected(entry))) {
    const lineKeys = listLineKeys(booking);
    const isBlocked = lineKeys.some(key => blockedLineKeys.has(key));
    const isSameBin = batch.length === 0 || batch[0].binId === booking.binId;
    lineKeys.forEach(key => blockedLineKeys.add(key));

    if (!isBlocked && isSameBin && isReady(booking)) {
      batch.push(booking);
    }
    if (batch.length === MAX_BATCH_SIZE) {
      break;
    }
  }
  return batch;
}
