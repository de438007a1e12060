import { bookItem, countItem } from '../../../dev/testing/counting';
import { BIN_B07, BIN_B08, BOLT, TAPE } from '../../../dev/testing/fixtures';
import { STOCK_ROUTE } from '../../../dev/testing/routes/inventory';
import { delayWrites } from '../../../dev/testing/storageWrites';
import { startDevice } from '../../../dev/testing/TestDevice';
import { selectToast } from '../feedback/selectors';
import { signOut } from '../session/slice';
import { transferStock, undoChange } from './actions';
import { selectLineView } from './selectors';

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

test('a waiting transfer is not booked for the next user', async () => {
  delayWrites(device.services.storage.records, 100);
  await countItem(device, TAPE, 5);
  await device.dispatch(transferStock(TRANSFER));
  await device.dispatch(signOut());
  await device.signIn('operator2');

  await device.advanceTime(1000);

  expect(device.server.movements).toEqual([]);
});

test('a transfer of an item that has left the catalog is refused', async () => {
  await device.dispatch(
    transferStock({ ...TRANSFER, itemId: 'archived-item' }),
  );

  expect(device.select(selectToast).textKey).toBe('errors.unknown_item');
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

  test('does not double a booked count after a failed stock refresh', async () => {
    device.server.setError(STOCK_ROUTE, 503, 'erp_unavailable');
    await bookItem(device, TAPE, 5);

    await moveTapeHere(5);

    expect(device.server.stock[BIN_B07.id][TAPE.id]).toBe(5);
  });

  test('does not let undo restore a count from before it', async () => {
    await countItem(device, TAPE, 4);
    await countItem(device, TAPE, 5);
    await moveTapeHere(5);

    await device.dispatch(undoChange(TAPE.id));

    expect(device.select(selectLineView, TAPE.id).state).toBe('uncounted');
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
