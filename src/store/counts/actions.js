import { createAction } from '@reduxjs/toolkit';

// These commands apply to the current bin. One saga handles them in the order of dispatch.

/** The payload is the scanned text. */
export const scanCode = createAction('counts/scanCode');

/** The payload is the match that the user chose in the `sharedBarcode` prompt. */
export const chooseMatch = createAction('counts/chooseMatch');

/** The payload is `{itemId, change}`. The count does not go below 0. */
export const stepCount = createAction('counts/stepCount');

/** The payload is `{itemId, countedQty, editId?}`. Edits with one `editId` are undone together. */
export const setCount = createAction('counts/setCount');

/** The payload is `{itemId, key}`, a key of the tablet's fixed keypad. Each key saves the count. */
export const pressKeypadKey = createAction('counts/pressKeypadKey');

// The payload of each of the next five is an item id.
export const addLine = createAction('counts/addLine');
export const undoChange = createAction('counts/undoChange');
export const clearCount = createAction('counts/clearCount');
export const removeLine = createAction('counts/removeLine');
export const bookLine = createAction('counts/bookLine');

/** Books every counted line. With the payload `{nextBinId}`, it then opens that bin. */
export const bookBin = createAction('counts/bookBin');

/** Resets the queued and booked lines to uncounted. */
export const resetFinishedLines = createAction('counts/resetFinishedLines');

/**
 * The payload is `{itemId, quantity, binId, targetBinId, isCountedInTarget?, requestId?}`, with any
 * two bins of the warehouse. It ends with `setSaveResult`.
 */
export const transferStock = createAction('counts/transferStock');

/** The payload is a rejected booking's `localId`. Discards it and opens its line, uncounted. */
export const recountBooking = createAction('counts/recountBooking');
