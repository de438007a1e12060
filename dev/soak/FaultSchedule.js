import { Random } from './Random';

// The mean number of opportunities from one injection of each fault to the next.
const MEAN_INTERVALS = {
  // Per booking request from a device to the server.
  droppedAppRequest: 40,
  droppedAppResponse: 20,
  delayedAppRequest: 40,
  // Per submission from the server to the ERP.
  droppedErpRequest: 60,
  droppedErpResponse: 25,
  lateCommit: 30,
  erpOutage: 150,
  killedServer: 250,
  expiredSession: 80,
  expiredSessionMidBatch: 80,
  lockedBin: 50,
  pickDuringSubmission: 25,
  // Per visit of a bin.
  pickAfterCount: 4,
  restartBeforeBooking: 20,
  restartDuringSend: 10,
  offlinePeriod: 15,
  clockJump: 15,
  handover: 20,
};

// Every fault is due early, so that a short run has them all.
const MAX_FIRST_INTERVAL = 25;

/** Decides when each fault is due, and counts how often it has occurred. */
export class FaultSchedule {
  isActive = true;

  constructor(seed) {
    this.faults = new Map(
      Object.keys(MEAN_INTERVALS).map(name => {
        const random = new Random(`${seed}/${name}`);
        const countdown = random.drawInteger(1, MAX_FIRST_INTERVAL);
        return [name, { random, countdown, occurrenceCount: 0 }];
      }),
    );
  }

  /**
   * Registers an opportunity for each fault in `handlers`, and calls the first that is due. Returns
   * whether there was one. A handler returns false if it had no effect. Its fault is then due again.
   */
  async injectDueFault(handlers) {
    const names = Object.keys(handlers);
    names.forEach(key => (this.faults.get(key).countdown -= 1));
    const name = names.find(key => this.faults.get(key).countdown <= 0);
    if (!this.isActive || name === undefined) {
      return false;
    }
    const fault = this.faults.get(name);
    fault.countdown = fault.random.drawInteger(1, 2 * MEAN_INTERVALS[name]);
    if ((await handlers[name](fault.random)) === false) {
      fault.countdown = 0;
    } else {
      fault.occurrenceCount += 1;
    }
    return true;
  }

  getOccurrenceCounts() {
    return Object.fromEntries(
      [...this.faults].map(([name, fault]) => [name, fault.occurrenceCount]),
    );
  }

  listMissingFaults() {
    return [...this.faults.keys()].filter(
      name => this.faults.get(name).occurrenceCount === 0,
    );
  }
}
