import { bookItem, countItem } from '../../../dev/testing/counting';
import {
  BEARING,
  BIN_B07,
  BIN_B08,
  BOLT,
  BOLT_BARCODE,
  GLOVE_BARCODE,
  GLOVE_PACK_BARCODE,
  GLOVES,
  GREASE,
  TAPE,
  TAPE_BARCODE,
  TRACKED_ADHESIVE,
} from '../../../dev/testing/fixtures';
import { startDevice } from '../../../dev/testing/TestDevice';
import { MAX_QUANTITY } from '../../domain/quantity';
import { addItems } from '../catalog/slice';
import { correctCount } from '../outbox/actions';
import { openBin } from '../preferences/slice';
import { selectCurrentBinId } from '../warehouses/selectors';
import { chooseMatch, scanCode, stepCount } from './actions';
import { selectRowItemIds } from './binSelectors';
import { selectCountPrompt, selectLineView } from './selectors';

let device;

beforeEach(async () => {
  device = await startDevice();
});

/** Scans `codes` faster than storage can write. */
async function scanCodes(...codes) {
  codes.forEach(code => device.store.dispatch(scanCode(code)));
  await device.advanceTime(0);
}

function getCountedQty(item) {
  return device.select(selectLineView, item.id).countedQty;
}

test('every one of ten rapid scans counts', async () => {
  await scanCodes(...Array(10).fill(BOLT_BARCODE));

  expect(device.select(selectLineView, BOLT.id)).toMatchObject({
    state: 'counted',
    countedQty: 10,
  });
});

test('two forms of one GTIN count on one line', async () => {
  await scanCodes(BOLT_BARCODE, `0${BOLT_BARCODE}`);

  expect(getCountedQty(BOLT)).toBe(2);
});

test('scans and taps on different lines do not mix', async () => {
  await scanCodes(BOLT_BARCODE, GLOVE_BARCODE);
  await device.dispatch(stepCount({ itemId: BOLT.id, change: 1 }));
  await scanCodes(GLOVE_BARCODE);

  expect([getCountedQty(BOLT), getCountedQty(GLOVES)]).toEqual([2, 2]);
});

test('a pack barcode starts a new line at the pack quantity', async () => {
  await device.dispatch(openBin({ binId: BIN_B08.id }));

  await scanCodes(GLOVE_PACK_BARCODE);

  expect(getCountedQty(GLOVES)).toBe(12);
});

test('a new line goes last', async () => {
  await scanCodes(TAPE_BARCODE);

  expect(device.select(selectRowItemIds)).toEqual([
    BOLT.id,
    GLOVES.id,
    GREASE.id,
    BEARING.id,
    TAPE.id,
  ]);
});

test('a scan writes only its own line', async () => {
  await scanCodes(BOLT_BARCODE);
  const setMany = jest.spyOn(device.services.storage.records, 'setMany');

  await scanCodes(GLOVE_BARCODE);

  const writtenKeys = setMany.mock.calls.flatMap(([values]) =>
    Object.keys(values),
  );
  expect(writtenKeys).toEqual([
    expect.stringContaining(`${BIN_B07.id}/${GLOVES.id}`),
  ]);
});

test('a scan continues from the corrected quantity of a booked line', async () => {
  const { countId } = await bookItem(device, BOLT, 20);
  await device.dispatch(
    correctCount({ countId, quantity: 18, reason: 'damage' }),
  );

  await scanCodes(BOLT_BARCODE);

  expect(device.select(selectLineView, BOLT.id)).toMatchObject({
    state: 'counted',
    countedQty: 19,
  });
});

test('a scan beyond the quantity limit is refused', async () => {
  await countItem(device, BOLT, MAX_QUANTITY);

  await scanCodes(BOLT_BARCODE);

  expect(getCountedQty(BOLT)).toBe(MAX_QUANTITY);
});

test('a tracked item is not counted', async () => {
  await scanCodes(TRACKED_ADHESIVE.number);

  expect(getCountedQty(TRACKED_ADHESIVE)).toBeNull();
});

test('a counted and an unknown scan have different tones', async () => {
  await scanCodes(BOLT_BARCODE, 'no-such-code');

  expect(device.services.sound.playedTones).toEqual(['success', 'error']);
});

test('scanning a bin label twice switches to that bin', async () => {
  await scanCodes(BIN_B08.code, BIN_B08.code);

  expect(device.select(selectCurrentBinId)).toBe(BIN_B08.id);
});

test('an item scanned right after a bin label is not counted in the old bin', async () => {
  await scanCodes(BIN_B08.code, BOLT_BARCODE);

  expect(getCountedQty(BOLT)).toBeNull();
});

test('a waiting scan is not counted in a bin that was opened after it', async () => {
  device.store.dispatch(scanCode(GLOVE_BARCODE));
  device.store.dispatch(scanCode(BOLT_BARCODE));

  await device.dispatch(openBin({ binId: BIN_B08.id }));

  expect(getCountedQty(BOLT)).toBeNull();
});

describe('a barcode that two items share', () => {
  beforeEach(async () => {
    await device.dispatch(addItems([{ ...BEARING, barcodes: TAPE.barcodes }]));
    await scanCodes(TAPE_BARCODE);
  });

  test("offers this bin's item first", () => {
    expect(device.select(selectCountPrompt).matches).toMatchObject([
      { itemId: BEARING.id },
      { itemId: TAPE.id },
    ]);
  });

  test('counts the chosen item once, also after a double tap', async () => {
    const [, match] = device.select(selectCountPrompt).matches;

    await device.dispatch(chooseMatch(match));
    await device.dispatch(chooseMatch(match));

    expect(getCountedQty(TAPE)).toBe(1);
  });
});
