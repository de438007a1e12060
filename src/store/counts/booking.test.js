import { bookItem, countItem } from '../../../dev/testing/counting';
import {
  BEARING,
  BIN_B07,
  BIN_B08,
  BOLT,
  GLOVES,
  GREASE,
  TAPE,
} from '../../../dev/testing/fixtures';
import { startDevice } from '../../../dev/testing/TestDevice';
import { addItems } from '../catalog/slice';
import { bookBin, bookLine, setCount, transferStock } from './actions';
import { selectBinSummary } from './binSelectors';
import { selectBulkBooking, selectLineView } from './selectors';

const TRANSFER = {
  itemId: BOLT.id,
  quantity: 12,
  binId: BIN_B07.id,
  targetBinId: BIN_B08.id,
};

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

test('a transfer books an unbooked count of its item first', async () => {
  await countItem(device, BOLT, 118);

  await device.dispatch(transferStock(TRANSFER));

  expect(device.server.movements).toMatchObject([
    { type: 'count', quantity: 118 },
    { type: 'transfer', ...TRANSFER },
  ]);
});

test('after an offline transfer both lines are uncounted and show the new stock', async () => {
  await device.setIsOnline(false);
  await countItem(device, BOLT, 118);

  await device.dispatch(transferStock(TRANSFER));

  const views = [BIN_B07, BIN_B08].map(bin =>
    device.select(selectLineView, BOLT.id, bin.id),
  );
  expect(views).toMatchObject([
    { state: 'uncounted', systemQty: 106 },
    { state: 'uncounted', systemQty: 32 },
  ]);
});

describe('a transfer of stock that was found in the open bin', () => {
  function moveTapeHere(quantity) {
    return device.dispatch(
      transferStock({
        itemId: TAPE.id,
        quantity,
        binId: BIN_B08.id,
        targetBinId: BIN_B07.id,
        isCountedInTarget: true,
      }),
    );
  }

  test.each([
    { quantity: 5, remainingQty: 0 },
    { quantity: 3, remainingQty: 2 },
    { quantity: 8, remainingQty: 0 },
  ])(
    'first books $remainingQty of a count of 5 if it moves $quantity',
    async ({ quantity, remainingQty }) => {
      await countItem(device, TAPE, 5);

      await moveTapeHere(quantity);

      expect(device.server.movements).toMatchObject([
        { type: 'count', quantity: remainingQty },
        { type: 'transfer', quantity },
      ]);
    },
  );

  test('leaves the line uncounted, with the found quantity as its stock', async () => {
    await countItem(device, TAPE, 5);

    await moveTapeHere(5);

    expect(device.select(selectLineView, TAPE.id)).toMatchObject({
      state: 'uncounted',
      systemQty: 5,
    });
  });

  test('does not double a count that is already booked', async () => {
    await bookItem(device, TAPE, 5);

    await moveTapeHere(5);

    expect(device.server.stock).toMatchObject({
      [BIN_B07.id]: { [TAPE.id]: 5 },
      [BIN_B08.id]: { [TAPE.id]: 67 },
    });
  });

  test('keeps the whole count if it cannot be stored', async () => {
    await countItem(device, TAPE, 5);
    device.services.storage.records.isFailing = true;

    await moveTapeHere(5);

    expect(device.select(selectLineView, TAPE.id)).toMatchObject({
      state: 'counted',
      countedQty: 5,
    });
  });
});
