import { bookItem, countItem } from '../../../dev/testing/counting';
import {
  BIN_B07,
  BIN_B08,
  BOLT,
  BOLT_BARCODE,
  TAPE,
  TAPE_BARCODE,
} from '../../../dev/testing/fixtures';
import { startDevice } from '../../../dev/testing/TestDevice';
import { SECOND_MS } from '../../domain/duration';
import { selectStockAsOf } from '../catalog/selectors';
import { refreshBinStock } from '../catalog/slice';
import { selectToast } from '../feedback/selectors';
import { openBin } from '../preferences/slice';
import {
  addLine,
  clearCount,
  removeLine,
  scanCode,
  setCount,
  stepCount,
  undoChange,
} from './actions';
import { selectRowItemIds } from './binSelectors';
import { selectLineView, selectUnbookedCountsByBinId } from './selectors';

let device;

beforeEach(async () => {
  device = await startDevice();
});

function getBoltLine() {
  return device.select(selectLineView, BOLT.id);
}

async function refreshStockLater() {
  await device.advanceTime(SECOND_MS);
  await device.dispatch(refreshBinStock(BIN_B07.id));
}

test('undo reverses the newest change first', async () => {
  await countItem(device, BOLT, 50);
  await device.dispatch(scanCode(BOLT_BARCODE));

  await device.dispatch(undoChange(BOLT.id));

  expect(getBoltLine().countedQty).toBe(50);
});

test('undo reverses the keys of one edit together', async () => {
  await device.dispatch(
    setCount({ itemId: BOLT.id, countedQty: 3, editId: 1 }),
  );
  await device.dispatch(
    setCount({ itemId: BOLT.id, countedQty: 36, editId: 1 }),
  );

  await device.dispatch(undoChange(BOLT.id));

  expect(getBoltLine().state).toBe('uncounted');
});

test('undo ends when the line is booked', async () => {
  await bookItem(device, BOLT, 50);

  await device.dispatch(undoChange(BOLT.id));

  expect(getBoltLine()).toMatchObject({ state: 'booked', countedQty: 50 });
});

test.each([
  ['undo', undoChange],
  ['"Remove line"', removeLine],
])('%s removes a line that a scan added', async (_name, createAction) => {
  await device.dispatch(scanCode(TAPE_BARCODE));

  await device.dispatch(createAction(TAPE.id));

  expect(device.select(selectRowItemIds)).not.toContain(TAPE.id);
});

test('a line added from the search starts uncounted', async () => {
  await device.dispatch(addLine(TAPE.id));

  expect(device.select(selectRowItemIds)).toContain(TAPE.id);
  expect(device.select(selectLineView, TAPE.id).state).toBe('uncounted');
});

test('stepping down stops at 0, which is a count', async () => {
  await device.dispatch(stepCount({ itemId: BOLT.id, change: -1 }));

  expect(getBoltLine()).toMatchObject({ state: 'counted', countedQty: 0 });
});

test('a count survives an offline restart', async () => {
  await countItem(device, BOLT, 7);
  await device.setIsOnline(false);

  await device.startApp();

  expect(getBoltLine().countedQty).toBe(7);
});

test('a count keeps its row when the stock goes to 0', async () => {
  await countItem(device, BOLT, 7);
  device.server.stock[BIN_B07.id][BOLT.id] = 0;

  await refreshStockLater();

  expect(device.select(selectRowItemIds)[0]).toBe(BOLT.id);
});

test('a bin that was left keeps its unbooked counts', async () => {
  await countItem(device, BOLT, 7);

  await device.dispatch(openBin({ binId: BIN_B08.id }));

  expect(device.select(selectUnbookedCountsByBinId)).toEqual(
    new Map([[BIN_B07.id, 1]]),
  );
});

test('an unbooked count belongs to its user', async () => {
  await countItem(device, BOLT, 7);

  await device.signIn('operator2');
  expect(getBoltLine().countedQty).toBeNull();

  await device.signIn('operator');
  expect(getBoltLine().countedQty).toBe(7);
});

test('a count that cannot be stored is reported', async () => {
  device.services.storage.records.isFailing = true;

  await countItem(device, BOLT, 7);

  expect(device.select(selectToast).textKey).toBe(
    'errors.storage_write_failed',
  );
});

test('continuing a count keeps its stockAsOf', async () => {
  const { stockAsOf } = await bookItem(device, BOLT, 7);
  await refreshStockLater();

  await device.dispatch(scanCode(BOLT_BARCODE));

  expect(getBoltLine().stockAsOf).toBe(stockAsOf);
});

test('clearing a count resets its stockAsOf', async () => {
  await countItem(device, BOLT, 7);
  await refreshStockLater();

  await device.dispatch(clearCount(BOLT.id));
  await device.dispatch(scanCode(BOLT_BARCODE));

  expect(getBoltLine().stockAsOf).toBe(
    device.select(selectStockAsOf, BIN_B07.id),
  );
});
