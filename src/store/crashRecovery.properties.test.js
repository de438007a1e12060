import fc from 'fast-check';

import { getLastBooking } from '../../dev/testing/counting';
import { BIN_B07, BIN_B08, BOLT, TAPE } from '../../dev/testing/fixtures';
import { interceptWrites } from '../../dev/testing/storageWrites';
import { startDevice, TestDevice } from '../../dev/testing/TestDevice';
import * as counts from './counts/actions';
import { selectLineView } from './counts/selectors';
import { closePrompt } from './counts/slice';
import * as outbox from './outbox/actions';
import { selectOutboxCount } from './outbox/selectors';
import { openBin } from './preferences/slice';

const BIN_IDS = [BIN_B07.id, BIN_B08.id];
const ITEMS = [BOLT, TAPE];

// Each returns the actions of one thing that a user does.
const ACTION_BUILDERS = {
  scanItem: ({ item }) => [counts.scanCode(item.number)],
  typeCount: ({ item, quantity }) => [
    counts.setCount({ itemId: item.id, countedQty: quantity }),
  ],
  undoChange: ({ item }) => [counts.undoChange(item.id)],
  bookLine: ({ item }) => [counts.bookLine(item.id)],
  bookBin: () => [counts.bookBin()],
  countAgain: () => [counts.resetFinishedLines()],
  openBin: ({ binId }) => [openBin({ binId }), closePrompt()],
  transferStock: ({ item, quantity, binId, isCountedInTarget }) => [
    counts.transferStock({
      itemId: item.id,
      quantity,
      binId,
      targetBinId: BIN_IDS.find(id => id !== binId),
      isCountedInTarget,
    }),
  ],
  correctCount: ({ quantity }, booking) => [
    outbox.correctCount({
      countId: booking?.countId,
      quantity,
      reason: 'miscount',
    }),
  ],
  discardBooking: (_step, booking) => [
    outbox.requestDiscard([booking?.localId]),
    outbox.confirmDiscard(),
  ],
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('typeCount', 'bookBin', 'transferStock'),
    fc.constantFrom(...Object.keys(ACTION_BUILDERS)),
  ),
  item: fc.constantFrom(...ITEMS),
  binId: fc.constantFrom(...BIN_IDS),
  quantity: fc.integer({ min: 1, max: 9 }),
  isCountedInTarget: fc.boolean(),
  isOnline: fc.boolean(),
});

async function performStep(device, step) {
  const buildActions = ACTION_BUILDERS[step.name];
  await device.setIsOnline(step.isOnline);
  for (const action of buildActions(step, getLastBooking(device))) {
    await device.dispatch(action);
  }
}

/** Copies what outlasts a crash: the device's storage, and the requests that the server has had. */
function takeSnapshot({ services: { storage }, server }) {
  return {
    records: new Map(storage.records.entries),
    cache: new Map(storage.cache.entries),
    requests: server.listRequests('POST /bookings'),
  };
}

function getOutcome(device) {
  const views = BIN_IDS.flatMap(binId =>
    ITEMS.map(({ id }) => device.select(selectLineView, id, binId)),
  );
  return {
    lines: views.map(({ state, countedQty }) => `${state} ${countedQty}`),
    outboxCount: device.select(selectOutboxCount),
    localIds: device.server.movements.map(({ localId }) => localId).sort(),
    stock: device.server.stock,
  };
}

async function getOutcomeAfterRestart(snapshot, secureStorage) {
  const device = new TestDevice();
  device.services.secureStorage = secureStorage;
  device.services.storage.records.entries = snapshot.records;
  device.services.storage.cache.entries = snapshot.cache;
  snapshot.requests.forEach(device.server.handlers.get('POST /bookings'));
  await device.startApp();
  device.store.stopSagas();
  return getOutcome(device);
}

function checkScenarios(checkScenario) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 20 }),
      checkScenario,
    ),
    { seed: 1, numRuns: 4, endOnFailure: true },
  );
}

test('after a crash at any write, an action has taken effect completely and once, or not at all', () =>
  checkScenarios(async steps => {
    const device = await startDevice();
    const restartFrom = snapshot =>
      getOutcomeAfterRestart(snapshot, device.services.secureStorage);
    const snapshots = [];
    interceptWrites(device.services.storage.records, writeValues => {
      snapshots.push(takeSnapshot(device));
      return writeValues();
    });
    let previousOutcome = await restartFrom(takeSnapshot(device));

    for (const step of steps) {
      await performStep(device, step);

      const outcome = await restartFrom(takeSnapshot(device));
      for (const snapshot of snapshots.splice(0)) {
        expect([previousOutcome, outcome]).toContainEqual(
          await restartFrom(snapshot),
        );
      }
      previousOutcome = outcome;
    }
  }));

test('a restart after any actions changes no line and no booking', () =>
  checkScenarios(async steps => {
    const device = await startDevice();
    for (const step of steps) {
      await performStep(device, step);
    }
    const snapshot = takeSnapshot(device);
    await device.setIsOnline(true);

    const outcome = await getOutcomeAfterRestart(
      snapshot,
      device.services.secureStorage,
    );

    expect(outcome).toEqual(getOutcome(device));
  }));
