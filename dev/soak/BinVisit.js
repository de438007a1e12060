import { selectItemsById } from '../../src/store/catalog/selectors';
import * as counts from '../../src/store/counts/actions';
import { selectLineViews } from '../../src/store/counts/binSelectors';
import { selectLineView } from '../../src/store/counts/selectors';
import { closePrompt } from '../../src/store/counts/slice';
import { correctCount } from '../../src/store/outbox/actions';
import { selectCountHistory } from '../../src/store/outbox/correctionSelectors';

const MAX_LINES_PER_VISIT = 20;
const FOLLOW_UP_LINE_COUNT = 5;
const MAX_FOLLOW_UPS = 2;
const CORRECTABLE_COUNT_LIMIT = 15;

/** An operator's work in one bin: counts, their booking, and a few changes afterwards. */
export class BinVisit {
  // What the operator expects each line to hold, by item id.
  lines = new Map();

  /** @param {import('./Operator').Operator} operator */
  constructor({ device, log, random, erp, faults }, binId) {
    Object.assign(this, { device, log, random, erp, faults, binId });
  }

  /** Counts `requiredItemIds` among others. Transfers go to `nextBinId`. */
  async performVisit(requiredItemIds, nextBinId) {
    const { random } = this;
    await this.openUncountedBin();
    const itemIds = new Set([
      ...requiredItemIds,
      ...random.drawSample(
        [...this.erp.itemNumbersById.keys()],
        random.drawInteger(1, MAX_LINES_PER_VISIT),
      ),
    ]);
    for (const itemId of itemIds) {
      this.lines.set(itemId, await this.typeCount(itemId));
    }
    const lines = [...this.lines.values()];
    await this.faults.injectDueFault({
      restartBeforeBooking: () => this.device.startApp(),
      pickAfterCount: () => this.erp.addPick(random.drawElement(lines)),
    });

    await this.bookLines(lines, nextBinId);
    for (const line of random.drawSample(lines, FOLLOW_UP_LINE_COUNT)) {
      await this.performFollowUps(line, nextBinId);
    }
  }

  async openUncountedBin() {
    await this.device.openBin(this.binId);
    await this.device.dispatch(counts.resetFinishedLines());
    for (const { itemId, state } of this.device.select(selectLineViews)) {
      if (state !== 'uncounted') {
        await this.device.dispatch(counts.clearCount(itemId));
      }
    }
  }

  // Eighths are exact in binary, so the log needs no decimal arithmetic.
  drawQuantity(itemId, max) {
    const { unit } = this.device.select(selectItemsById).get(itemId);
    const divisor = unit === 'pcs' ? 1 : 8;
    return this.random.drawInteger(1, max * divisor) / divisor;
  }

  async typeCount(itemId) {
    const quantity = this.random.drawBoolean(0.05)
      ? 0
      : this.drawQuantity(itemId, 300);
    const observedAt = Date.now();
    await this.device.dispatch(
      counts.setCount({ itemId, countedQty: quantity }),
    );
    return { type: 'count', binId: this.binId, itemId, quantity, observedAt };
  }

  /** Books the first line singly, through a transfer, or in bulk with the others. */
  async bookLines([firstLine, ...otherLines], nextBinId) {
    const method = this.random.drawElement([
      'single',
      'transfer',
      'bulk',
      'bulk',
    ]);
    if (method === 'transfer' && this.canTransfer(firstLine, nextBinId)) {
      await this.transferStock(firstLine, nextBinId, [firstLine]);
    } else {
      await this.device.dispatch(
        method === 'single'
          ? counts.bookLine(firstLine.itemId)
          : counts.bookBin(),
      );
      this.log.addEntry(firstLine);
    }
    await this.device.dispatch(counts.bookBin());
    otherLines.forEach(line => this.log.addEntry(line));
  }

  // They concern one line, so that the outbox holds several bookings whose order matters.
  async performFollowUps(line, nextBinId) {
    const followUps = [
      () => this.continueCount(line),
      () => this.correctRecentCount(line),
    ];
    if (this.canTransfer(line, nextBinId)) {
      followUps.push(() => this.transferStock(line, nextBinId, []));
    }
    const followUpCount = this.random.drawInteger(0, MAX_FOLLOW_UPS);
    for (let index = 0; index < followUpCount; index++) {
      await this.random.drawElement(followUps)();
    }
  }

  async continueCount(line) {
    const { device } = this;
    await device.dispatch(closePrompt());
    // A transfer resets its line.
    if (device.select(selectLineView, line.itemId).state === 'uncounted') {
      Object.assign(line, { quantity: 0, observedAt: Date.now() });
    }
    await device.dispatch(
      counts.scanCode(this.erp.itemNumbersById.get(line.itemId)),
    );
    line.quantity += 1;
    await device.dispatch(counts.bookLine(line.itemId));
    this.log.addEntry(line);
  }

  /** Corrects `line` or another recent count, if Corrections offers it. */
  async correctRecentCount(line) {
    const { device, log, random } = this;
    const isOfLine = ({ count }) =>
      count.binId === line.binId && count.itemId === line.itemId;
    const rows = device
      .select(selectCountHistory)
      .filter(row => !row.isSuperseded)
      .slice(0, CORRECTABLE_COUNT_LIMIT);
    const row = random.drawElement(
      random.drawBoolean(0.5) ? rows.filter(isOfLine) : rows,
    );
    if (!row) {
      return;
    }
    const { binId, itemId, countId } = row.count;
    const previousEntry = log.getEntry(row.latest);
    const previousQty = previousEntry.quantity;
    const sign = random.drawElement([-1, 1]);
    const quantity = Math.abs(
      previousQty + sign * this.drawQuantity(itemId, 9),
    );

    await device.dispatch(
      correctCount({ countId, quantity, reason: 'miscount' }),
    );
    if (log.listNewBookings().length > 0) {
      log.addEntry({
        type: 'correction',
        binId,
        itemId,
        quantity,
        previousQty,
      });
    } else {
      // The app edits a booking that it has not sent yet.
      previousEntry.quantity = quantity;
    }
    if (device.select(selectLineView, itemId).booking?.countId === countId) {
      this.lines.get(itemId).quantity = quantity;
    }
  }

  // A discard leaves its line counted, and a transfer into that bin would book it again.
  canTransfer({ itemId }, targetBinId) {
    const { state } = this.device.select(selectLineView, itemId, targetBinId);
    return state !== 'counted';
  }

  /** The app books `unbookedLines` before the transfer. */
  async transferStock({ binId, itemId }, targetBinId, unbookedLines) {
    const quantity = this.drawQuantity(itemId, 30);
    const transfer = { binId, targetBinId, itemId, quantity };
    await this.device.dispatch(counts.transferStock(transfer));
    unbookedLines.forEach(line => this.log.addEntry(line));
    this.log.addEntry({ type: 'transfer', ...transfer });
  }
}
