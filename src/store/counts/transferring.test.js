import {
  BIN_LOCKED_ERROR,
  bookItem,
  countItem,
  getLastBooking,
} from '../../../dev/testing/counting';
import { BIN_B07, BIN_B08, BOLT, TAPE } from '../../../dev/testing/fixtures';
import { STOCK_ROUTE } from '../../../dev/testing/routes/inventory';
import { delayWrites } from '../../../dev/testing/storageWrites';
import { startDevice } from '../../../dev/testing/TestDevice';
import { DAY_MS } from '../../domain/duration';
import { selectItemLocations } from '../catalog/selectors';
import { selectToast } from '../feedback/selectors';
import {
  confirmDiscard,
  requestDiscard,
  retryBookings,
} from '../outbox/actions';
import { selectOutbox } from '../outbox/selectors';
import { openBin } from '../preferences/slice';
import { signOut } from '../session/slice';
import { transferStock, undoChange } from './actions';
import { selectCountPrompt, selectLineView } from './selectors';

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

test("an item's locations include a queued transfer", async () => {
  await device.setIsOnline(false);

  await device.dispatch(transferStock({ ...TRANSFER, quantity: 120 }));

  expect(device.select(selectItemLocations, BOLT.id)).toEqual([
    { bin: BIN_B08, systemQty: 140 },
  ]);
});

describe('"Retry all" after a locked bin is unlocked', () => {
  beforeEach(() => {
    device.server.bookingErrors[BOLT.id] = BIN_LOCKED_ERROR;
  });

  function unlockAndRetryAll() {
    device.server.bookingErrors = {};
    return device.dispatch(
      retryBookings(device.select(selectOutbox).map(({ localId }) => localId)),
    );
  }

  test('books a count and the transfer that followed it', async () => {
    await countItem(device, BOLT, 118);
    await device.dispatch(transferStock(TRANSFER));

    await unlockAndRetryAll();

    expect(device.server.stock[BIN_B07.id][BOLT.id]).toBe(106);
  });

  test('books a transfer once if it was entered again', async () => {
    await device.dispatch(transferStock(TRANSFER));
    await device.dispatch(transferStock(TRANSFER));

    await unlockAndRetryAll();

    expect(device.server.movements).toHaveLength(1);
  });

  test('skips a count whose transfer has already been retried', async () => {
    await countItem(device, BOLT, 118);
    await device.dispatch(transferStock(TRANSFER));
    device.server.bookingErrors = {};
    await device.dispatch(retryBookings([getLastBooking(device).localId]));

    await unlockAndRetryAll();

    expect(device.server.movements).toMatchObject([{ type: 'transfer' }]);
  });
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

  test('restores the whole count if it is rejected and discarded', async () => {
    device.server.setHandler('POST /bookings', (request, handleRequest) => {
      const isTransfer = request.body.lines[0].type === 'transfer';
      device.server.bookingErrors[TAPE.id] = isTransfer && BIN_LOCKED_ERROR;
      return handleRequest(request);
    });
    await countItem(device, TAPE, 5);
    await moveTapeHere(3);

    await device.dispatch(requestDiscard([getLastBooking(device).localId]));
    await device.dispatch(confirmDiscard());
    await device.startApp();

    expect(device.select(selectLineView, TAPE.id)).toMatchObject({
      state: 'counted',
      countedQty: 5,
    });
  });

  test('does not restore the count when its history expires', async () => {
    await countItem(device, TAPE, 5);
    await moveTapeHere(5);
    jest.setSystemTime(Date.now() + 8 * DAY_MS);

    await device.startApp();

    expect(device.select(selectLineView, TAPE.id).state).toBe('uncounted');
  });

  test('does not let a restart restore an older count after a failed write', async () => {
    const { records } = device.services.storage;
    await countItem(device, TAPE, 4);
    records.isFailing = true;
    await countItem(device, TAPE, 5);
    records.isFailing = false;
    await moveTapeHere(5);

    await device.startApp();

    expect(device.select(selectLineView, TAPE.id).state).toBe('uncounted');
  });

  test('leaves no count to continue', async () => {
    await countItem(device, TAPE, 5);
    await moveTapeHere(5);

    await device.dispatch(openBin({ binId: BIN_B07.id }));

    expect(device.select(selectCountPrompt)).toBeNull();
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
