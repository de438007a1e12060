import { addQuantities, calculateDifference } from './quantity';

/**
 * A booking carries the names that it shows, so it stays readable without the catalog.
 *
 * @typedef {object} Booking
 * @property {number} sequence The position in creation order. It does not depend on a clock.
 * @property {string} localId The idempotency key.
 * @property {string} batchId
 * @property {string | null} countId The state of a count line that this booking books or corrects.
 * @property {'count' | 'correction' | 'transfer'} type
 * @property {string} tenantHost
 * @property {string} userId
 * @property {string} userName
 * @property {string} warehouseId
 * @property {string} binId
 * @property {string} binCode
 * @property {string | null} targetBinId
 * @property {string | null} targetBinCode
 * @property {string} itemId
 * @property {{number: string, description: string, unit: string}} item
 * @property {number} quantity
 * @property {number} systemQty The quantity that the line showed when it was booked.
 * @property {number | null} previousQty
 * @property {'miscount' | 'damage' | 'found' | 'other' | null} reason
 * @property {string | null} note
 * @property {string | null} stockAsOf
 * @property {string} countedAt
 * @property {string} createdAt
 * @property {'pending' | 'sending' | 'booked' | 'failed'} state
 * @property {number} attempts
 * @property {boolean} mayBeBooked It was sent, and no response has told the outcome.
 * @property {string | null} erpRef
 * @property {{code: string, message: string, movement?: object} | null} error
 */

export const UNSENT_STATUS = {
  state: 'pending',
  attempts: 0,
  mayBeBooked: false,
  erpRef: null,
  error: null,
};

export function isQueued({ state }) {
  return state === 'pending' || state === 'sending';
}

export function isBooked({ state }) {
  return state === 'booked';
}

/** A rejection is final for the booking's `localId`. */
export function isRejected({ state, mayBeBooked }) {
  return state === 'failed' && !mayBeBooked;
}

export function isUnsent({ state, mayBeBooked }) {
  return state === 'pending' && !mayBeBooked;
}

export function listBinIds({ binId, targetBinId }) {
  return targetBinId === null ? [binId] : [binId, targetBinId];
}

/** Returns a key for each pair of bin and item whose stock `booking` changes. */
export function listLineKeys(booking) {
  const { tenantHost, itemId } = booking;
  return listBinIds(booking).map(id => `${tenantHost}\n${id}\n${itemId}`);
}

/** Returns the stock of the booking's item in `binId` after `booking`. */
export function applyBooking(
  systemQty,
  binId,
  { type, quantity, previousQty, targetBinId },
) {
  switch (type) {
    case 'correction':
      return addQuantities(
        systemQty,
        calculateDifference(previousQty, quantity),
      );
    case 'transfer':
      return addQuantities(
        systemQty,
        binId === targetBinId ? quantity : -quantity,
      );
    default:
      return quantity;
  }
}
