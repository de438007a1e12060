import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, MINUTE_MS } from '../../src/domain/duration';
import {
  selectHasPreviousBookings,
  selectOutbox,
  selectOutboxCount,
} from '../../src/store/outbox/selectors';
import {
  endRetryWait,
  releasePreviousBookings,
} from '../../src/store/outbox/slice';
import { selectCanCallServer } from '../../src/store/session/selectors';
import { signOut } from '../../src/store/session/slice';
import { selectWarehouses } from '../../src/store/warehouses/selectors';
import { HeadlessDevice } from '../headless/HeadlessDevice';
import { BinVisit } from './BinVisit';
import { createFaultyAdapter } from './createFaultyAdapter';
import { EntryLog } from './EntryLog';
import { handleOutbox } from './outboxHandling';
import { Random } from './Random';

const MAX_CLOCK_OFFSET_MS = 10 * DAY_MS;
const MAX_OFFLINE_VISITS = 4;
// While online, the operator starts the next bin only when the outbox is this small.
const MAX_OUTBOX_COUNT = 10;
const POLL_INTERVAL_MS = 1000;
const WAIT_TIMEOUT_MS = 10 * MINUTE_MS;

/** Works on one device through the app's actions, as two users who take turns. */
export class Operator {
  clock = { offsetMs: 0 };
  recountLines = [];

  constructor(number, { seed, serverUrls, tenantHost, loadApp, erp, faults }) {
    this.erp = erp;
    this.faults = faults;
    this.random = new Random(`${seed}/operator${number}`);
    // The second user also works on the next device.
    this.usernames = [`worker${number}`, `worker${number + 1}`];
    this.device = new HeadlessDevice({
      serverUrl: serverUrls[number % serverUrls.length],
      tenantHost,
      deviceId: `device-${number}`,
      httpAdapter: createFaultyAdapter(faults),
      createStore: loadApp(this.clock).createStore,
    });
    this.log = new EntryLog(this.device);
    this.nextBinId = this.drawBinId();
    this.setWrongClock();
  }

  async startShift() {
    await this.device.startApp();
    await this.ensureSignedIn();
    await this.device.openWarehouse(this.device.select(selectWarehouses)[0].id);
  }

  async workOnNextBin() {
    await this.visitNextBin();
    await this.faults.injectDueFault({
      handover: () => this.handOverDevice(),
      offlinePeriod: () => this.workOffline(),
      clockJump: () => this.setWrongClock(),
      restartDuringSend: () => this.restartDuringSend(),
    });
    await this.waitForOutbox(MAX_OUTBOX_COUNT);
  }

  async endShift() {
    await this.waitForOutbox(0);
    this.device.stopApp();
  }

  drawBinId(excludedId) {
    const binIds = [...this.erp.binCodesById.keys()];
    return this.random.drawElement(binIds.filter(id => id !== excludedId));
  }

  async visitNextBin() {
    const recountLines = this.recountLines.splice(0);
    const binId = recountLines.at(-1)?.binId ?? this.nextBinId;
    const requiredItemIds = recountLines
      .filter(line => line.binId === binId)
      .map(line => line.itemId);
    this.nextBinId = this.drawBinId(binId);
    await new BinVisit(this, binId).performVisit(
      requiredItemIds,
      this.nextBinId,
    );
  }

  async waitForOutbox(maxCount) {
    await this.repeatUntil(`at most ${maxCount} open bookings`, async () => {
      await handleOutbox(this);
      await this.skipRetryDelays();
      await this.ensureSignedIn();
      if (this.device.select(selectHasPreviousBookings)) {
        await this.device.dispatch(releasePreviousBookings());
      }
      return this.device.select(selectOutboxCount) <= maxCount;
    });
  }

  // The delays last up to 10 minutes, so this dispatches early what their timers would.
  async skipRetryDelays() {
    const outbox = this.device.select(selectOutbox);
    const localIds = outbox.map(({ localId }) => localId);
    await this.device.dispatch(endRetryWait({ localIds }));
  }

  async ensureSignedIn() {
    await this.repeatUntil(
      'a session',
      async () =>
        this.device.select(selectCanCallServer) ||
        (await this.device.signIn(this.usernames[0])) === null,
    );
  }

  async repeatUntil(condition, runAttempt) {
    const deadline = Date.now() + WAIT_TIMEOUT_MS;
    while (!(await runAttempt())) {
      if (Date.now() > deadline) {
        const outbox = JSON.stringify(this.device.select(selectOutbox));
        throw new Error(
          `Timed out waiting for ${condition}. Outbox: ${outbox}`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async handOverDevice() {
    await this.device.dispatch(signOut());
    this.usernames.reverse();
    await this.ensureSignedIn();
  }

  async workOffline() {
    const { network } = this.device.services;
    network.setIsOnline(false);
    const visitCount = this.random.drawInteger(1, MAX_OFFLINE_VISITS);
    for (let index = 0; index < visitCount; index++) {
      await this.visitNextBin();
      await handleOutbox(this);
    }
    await sleep(POLL_INTERVAL_MS);
    network.setIsOnline(true);
  }

  setWrongClock() {
    this.clock.offsetMs = this.random.drawInteger(
      -MAX_CLOCK_OFFSET_MS,
      MAX_CLOCK_OFFSET_MS,
    );
  }

  /** Returns whether a request was in flight. It continues without the app. */
  async restartDuringSend() {
    const outbox = this.device.select(selectOutbox);
    await this.device.startApp();
    return outbox.some(({ state }) => state === 'sending');
  }
}
