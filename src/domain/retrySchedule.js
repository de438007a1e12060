import { MINUTE_MS, SECOND_MS } from './duration';

const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  30 * SECOND_MS,
  2 * MINUTE_MS,
  10 * MINUTE_MS,
];

// These responses ask the app to wait. They are not failures, so they use no attempt.
const WAIT_DELAYS_MS = new Map([
  ['outcome_pending', 30 * SECOND_MS],
  ['bin_busy', 5 * SECOND_MS],
]);

function isRejectionStatus(status) {
  return status >= 400 && status < 500 && status !== 408 && status !== 429;
}

/**
 * Decides what happens to a booking whose request failed as a whole.
 *
 * @param {import('./booking').Booking} booking The booking as it was before the request.
 * @returns {{booking: import('./booking').Booking, retryDelayMs?: number}}
 */
export function planRetry(booking, { code, message, status }, isOnline) {
  const error = { code, message };
  const attempts = booking.attempts + 1;
  const unanswered = { ...booking, mayBeBooked: true, error };

  if (status === 401) {
    return { booking };
  }
  if (isRejectionStatus(status)) {
    // The server recorded nothing, so `mayBeBooked` still describes the earlier requests.
    return { booking: { ...booking, state: 'failed', attempts, error } };
  }
  if (!isOnline) {
    return { booking: unanswered };
  }
  if (WAIT_DELAYS_MS.has(code)) {
    return { booking: unanswered, retryDelayMs: WAIT_DELAYS_MS.get(code) };
  }
  if (attempts > RETRY_DELAYS_MS.length) {
    return { booking: { ...unanswered, state: 'failed', attempts } };
  }
  return {
    booking: { ...unanswered, attempts },
    retryDelayMs: RETRY_DELAYS_MS[attempts - 1],
  };
}
