import { createAction } from '@reduxjs/toolkit';

/** The payload is a list of `localId`s. Bookings without `canRetry` are skipped. */
export const retryBookings = createAction('outbox/retryBookings');

/** The payload is the `localId` of a count that was rejected as `stock_moved`. */
export const bookAnyway = createAction('outbox/bookAnyway');

/** The payload is `{countId, quantity, reason, note, requestId?}`. It ends with `setSaveResult`. */
export const correctCount = createAction('outbox/correctCount');

/** The payload is a list of `localId`s. Opens the discard prompt. */
export const requestDiscard = createAction('outbox/requestDiscard');

export const confirmDiscard = createAction('outbox/confirmDiscard');

export const cancelDiscard = createAction('outbox/cancelDiscard');
