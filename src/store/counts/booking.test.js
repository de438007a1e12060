import {
  bookItem,
  countItem,
  getLastBooking,
} from '../../../dev/testing/counting';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  BEARING,
  BIN_B08,
  BOLT,
  BOLT_BARCODE,
  EMPTY_BIN,
  GLOVES,
  GREASE,
} from '../../../dev/testing/fixtures';
import {
  splitCatalog,
  STOCK_ROUTE,
} from '../../../dev/testing/routes/inventory';
import { delayWrites } from '../../../dev/testing/storageWrites';
import { startDevice } from '../../../dev/testing/TestDevice';
import { addItems } from '../catalog/slice';
import { selectToast } from '../feedback/selectors';
import { openBin } from '../preferences/slice';
import { selectSession } from '../session/selectors';
import { signOut } from '../session/slice';
import { selectCurrentBinId } from '../warehouses/selectors';
import { bookBin, bookLine, scanCode, setCount } from './actions';
import { selectBinSummary } from './binSelectors';
import { selectBulkBooking, selectLineView } from './selectors';

let device;

beforeEach(async () => {
  device = await startDevice();
});

function listBatchSizes() {
  return device.server
    .listRequests('POST /bookings')
    .map(({ body }) => body.lines.length);
}

test('a bulk booking sends the counted lines in one batch and skips the rest', async () => {
  await countItem(device, BOLT, 120);
  await countItem(device, GLOVES, 0);
  await countItem(device, GREASE, 1.4);

  await device.dispatch(bookBin());

  expect(listBatchSizes()).toEqual([3]);
  expect(device.select(selectBulkBooking)).toEqual({
    lineCount: 3,
    skippedCount: 1,
  });
});

test('3,000 lines are booked once each, in 15 batches', async () => {
  const items = Array.from({ length: 3000 }, (_value, index) => ({
    ...BEARING,
    id: `generated-${index}`,
    number: `G${index}`,
  }));
  device.server.items.push(...items);
  await device.dispatch(addItems(items));
  items.forEach(({ id }) =>
    device.store.dispatch(setCount({ itemId: id, countedQty: 1 })),
  );

  await device.dispatch(bookBin());

  expect(listBatchSizes()).toEqual(Array(15).fill(200));
  expect(
    new Set(device.server.movements.map(({ itemId }) => itemId)).size,
  ).toBe(3000);
});

test('a double tap on "Book line" books once', async () => {
  await countItem(device, BOLT, 118);

  device.store.dispatch(bookLine(BOLT.id));
  await device.dispatch(bookLine(BOLT.id));

  expect(device.server.movements).toHaveLength(1);
});

test('a line stays counted if its booking cannot be stored', async () => {
  await countItem(device, BOLT, 118);
  device.services.storage.records.isFailing = true;

  await device.dispatch(bookLine(BOLT.id));

  expect(device.select(selectLineView, BOLT.id).state).toBe('counted');
});

test('a booked line keeps showing the quantities that were booked', async () => {
  await bookItem(device, BOLT, 0);

  expect(device.select(selectLineView, BOLT.id)).toMatchObject({
    state: 'booked',
    systemQty: 120,
    countedQty: 0,
  });
});

test("the bin's summary separates booked from unbooked lines", async () => {
  await bookItem(device, BOLT, 118);
  await countItem(device, GLOVES, 40);

  expect(device.select(selectBinSummary)).toEqual({
    lineCount: 4,
    countedCount: 2,
    unbookedCount: 1,
    queuedCount: 0,
    failedCount: 0,
    differenceCount: 1,
  });
});

describe("a line that is counted before its bin's stock has loaded", () => {
  beforeEach(async () => {
    const server = new FakeServer();
    splitCatalog(server);
    server.setError(STOCK_ROUTE, 503, 'erp_unavailable');
    device = await startDevice({ server });
    await device.dispatch(scanCode(BOLT_BARCODE));
  });

  test('is not booked yet', async () => {
    await device.dispatch(bookLine(BOLT.id));

    expect(device.select(selectLineView, BOLT.id).state).toBe('counted');
    expect(device.select(selectToast).textKey).toBe('stockTake.stockUnknown');
  });

  test('has the time of the sign-in as its stockAsOf', () => {
    expect(device.select(selectLineView, BOLT.id).stockAsOf).toBe(
      device.select(selectSession).signedInAt,
    );
  });
});

describe('while a bulk booking is being stored', () => {
  beforeEach(async () => {
    await countItem(device, BOLT, 118);
    delayWrites(device.services.storage.records, 100);
    await device.dispatch(bookBin({ nextBinId: BIN_B08.id }));
  });

  test("the next user's sign-in does not change who counted", async () => {
    await device.dispatch(signOut());
    await device.signIn('operator2');

    await device.advanceTime(1000);

    expect(getLastBooking(device).userId).toBe('operator');
  });

  test('a bin that the user opens stays open', async () => {
    await device.dispatch(openBin({ binId: EMPTY_BIN.id }));

    await device.advanceTime(1000);

    expect(device.select(selectCurrentBinId)).toBe(EMPTY_BIN.id);
  });
});
