import { recountBooking } from '../../src/store/counts/actions';
import {
  bookAnyway,
  confirmDiscard,
  requestDiscard,
  retryBookings,
} from '../../src/store/outbox/actions';
import {
  selectDiscardPrompt,
  selectOutboxEntries,
} from '../../src/store/outbox/selectors';

// The probability that an operator retries or discards a booking instead of waiting for it.
const INTERVENTION_PROBABILITY = 0.01;

async function retryBooking({ device, log }, booking) {
  await device.dispatch(retryBookings([booking.localId]));
  log.linkNewBooking(log.getEntry(booking));
}

async function overrideMovement({ device, log }, booking) {
  const entry = log.getEntry(booking);
  entry.observedAt = Date.now();
  await device.dispatch(bookAnyway(booking.localId));
  log.linkNewBooking(entry);
}

async function startRecount({ device, log, recountLines }, booking) {
  await device.dispatch(recountBooking(booking.localId));
  log.getEntry(booking).outcome = 'discarded';
  recountLines.push(booking);
}

async function discardBooking({ device, log }, booking) {
  await device.dispatch(requestDiscard([booking.localId]));
  await device.waitForState(state => !selectDiscardPrompt(state)?.isChecking);
  const prompt = device.select(selectDiscardPrompt);
  // There is no prompt if the server has reported the booking as booked.
  if (prompt !== null) {
    await device.dispatch(confirmDiscard());
    log.getEntry(booking).outcome = prompt.mayBeBooked
      ? 'discardedWithWarning'
      : 'discarded';
  }
}

/** Chooses one of the buttons that the Outbox offers for `row`. */
function chooseHandler(random, row) {
  const handlers = [
    row.canRetry && retryBooking,
    row.canRecount && startRecount,
    row.canBookAnyway && overrideMovement,
  ].filter(Boolean);
  return handlers.length === 0 || random.drawBoolean(0.15)
    ? discardBooking
    : random.drawElement(handlers);
}

/**
 * Handles every failed booking, and now and then one that is still queued.
 *
 * @param {import('./Operator').Operator} operator
 */
export async function handleOutbox(operator) {
  const { device, random } = operator;
  for (const { booking } of device.select(selectOutboxEntries)) {
    // The outbox keeps sending while the operator handles the earlier rows.
    const row = device
      .select(selectOutboxEntries)
      .find(current => current.booking.localId === booking.localId);
    if (
      row?.canDiscard &&
      (row.booking.state === 'failed' ||
        random.drawBoolean(INTERVENTION_PROBABILITY))
    ) {
      await chooseHandler(random, row)(operator, row.booking);
    }
  }
}
