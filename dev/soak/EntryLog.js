import { selectAllBookings } from '../../src/store/outbox/selectors';

/**
 * One count, correction or transfer that an operator has entered. Only `localIds` come from the app.
 *
 * @typedef {object} Entry
 * @property {string} deviceId
 * @property {number} index The position among the entries of its device.
 * @property {'count' | 'correction' | 'transfer'} type
 * @property {string} binId
 * @property {string} [targetBinId]
 * @property {string} itemId
 * @property {number} quantity
 * @property {number} [previousQty] For a correction: the quantity that the operator entered before.
 * @property {number} [observedAt] For a count: the true time when it began, or of "Book anyway".
 * @property {string[]} localIds The first `localId`, and one for each retry of a rejection.
 * @property {'booked' | 'discarded' | 'discardedWithWarning'} outcome
 *   The operator expects every entry to be booked that was not discarded.
 *   `discardedWithWarning` means that the app said that it may have been booked.
 */

/** What the operators of one device have entered and been shown. It survives the app's restarts. */
export class EntryLog {
  /** @type {Entry[]} */
  entries = [];
  entriesByLocalId = new Map();

  constructor(device) {
    this.device = device;
  }

  getEntry({ localId }) {
    return this.entriesByLocalId.get(localId);
  }

  listNewBookings() {
    return this.device
      .select(selectAllBookings)
      .filter(booking => !this.getEntry(booking));
  }

  /** Logs an input. If the app has made no booking of it, the audit finds it lost. */
  addEntry(input) {
    const entry = {
      ...input,
      deviceId: this.device.services.device.id,
      index: this.entries.length,
      localIds: [],
      outcome: 'booked',
    };
    this.entries.push(entry);
    this.linkNewBooking(entry);
  }

  linkNewBooking(entry) {
    const booking = this.listNewBookings().find(candidate =>
      ['type', 'binId', 'itemId'].every(key => candidate[key] === entry[key]),
    );
    if (booking) {
      entry.localIds.push(booking.localId);
      this.entriesByLocalId.set(booking.localId, entry);
    }
  }
}
