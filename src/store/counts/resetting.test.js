import {
  bookItem,
  buildStockMovedError,
  countItem,
} from '../../../dev/testing/counting';
import { BIN_B07, BIN_B08, BOLT, GLOVES } from '../../../dev/testing/fixtures';
import { delayWrites } from '../../../dev/testing/storageWrites';
import { startDevice } from '../../../dev/testing/TestDevice';
import { DAY_MS, HOUR_MS } from '../../domain/duration';
import { bookAnyway } from '../outbox/actions';
import { selectOutboxCount } from '../outbox/selectors';
import { openBin } from '../preferences/slice';
import { expireSession, signOut } from '../session/slice';
import { recountBooking, resetFinishedLines } from './actions';
import { selectCountPrompt, selectLineView } from './selectors';

let device;

beforeEach(async () => {
  device = await startDevice();
});

function getLineState(item) {
  return device.select(selectLineView, item.id).state;
}

test('opening a bin with booked lines asks whether to continue', async () => {
  await bookItem(device, BOLT, 118);

  await device.dispatch(openBin({ binId: BIN_B07.id }));

  expect(device.select(selectCountPrompt)).toEqual({
    type: 'continueOrRecount',
  });
});

test.each([
  ['a sign-out', { type: 'continueOrRecount' }, signOut()],
  ['an expired session', null, expireSession()],
])('a sign-in after %s has the prompt %j', async (_name, expected, action) => {
  await bookItem(device, BOLT, 118);
  await device.dispatch(action);

  await device.signIn('operator');

  expect(device.select(selectCountPrompt)).toEqual(expected);
});

test('"Count again" resets booked lines and keeps unbooked counts', async () => {
  await bookItem(device, BOLT, 118);
  await countItem(device, GLOVES, 40);

  await device.dispatch(resetFinishedLines());

  expect([BOLT, GLOVES].map(getLineState)).toEqual(['uncounted', 'counted']);
});

test('a recount resets booked lines without asking', async () => {
  await bookItem(device, BOLT, 118);

  await device.dispatch(openBin({ binId: BIN_B07.id, isRecount: true }));

  expect(getLineState(BOLT)).toBe('uncounted');
  expect(device.select(selectCountPrompt)).toBeNull();
});

test.each([
  [11, 'booked'],
  [13, 'uncounted'],
  [200, 'uncounted'],
])('after %i hours a booked line is %s', async (hourCount, expected) => {
  await bookItem(device, BOLT, 118);
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);

  await device.startApp();

  expect(getLineState(BOLT)).toBe(expected);
});

test('an unbooked count never expires', async () => {
  await countItem(device, BOLT, 118);
  jest.setSystemTime(Date.now() + 30 * DAY_MS);

  await device.startApp();

  expect(getLineState(BOLT)).toBe('counted');
});

test('"Recount" replaces a rejected count with an uncounted line', async () => {
  device.server.bookingErrors[BOLT.id] = buildStockMovedError();
  const { localId } = await bookItem(device, BOLT, 118);

  await device.dispatch(recountBooking(localId));

  expect(getLineState(BOLT)).toBe('uncounted');
  expect(device.select(selectOutboxCount)).toBe(0);
});

test('"Recount" does not delete the copy that "Book anyway" is storing', async () => {
  device.server.bookingErrors[BOLT.id] = buildStockMovedError();
  const { localId } = await bookItem(device, BOLT, 118);
  await device.setIsOnline(false);

  device.store.dispatch(bookAnyway(localId));
  await device.dispatch(recountBooking(localId));

  expect(getLineState(BOLT)).toBe('queued');
});

test('a waiting recount does not reset a bin that was opened after it', async () => {
  await bookItem(device, BOLT, 118);
  delayWrites(device.services.storage.records, 100);
  await countItem(device, GLOVES, 40);
  await device.dispatch(openBin({ binId: BIN_B08.id, isRecount: true }));
  await device.dispatch(openBin({ binId: BIN_B07.id }));

  await device.advanceTime(1000);

  expect(getLineState(BOLT)).toBe('booked');
});
