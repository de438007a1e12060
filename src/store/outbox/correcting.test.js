import { bookItem } from '../../../dev/testing/counting';
import { BOLT } from '../../../dev/testing/fixtures';
import { dropBookingResponses } from '../../../dev/testing/routes/bookings';
import { startDevice } from '../../../dev/testing/TestDevice';
import { DAY_MS, SECOND_MS } from '../../domain/duration';
import { correctCount } from './actions';
import { selectCountHistory } from './correctionSelectors';

let device;

beforeEach(async () => {
  device = await startDevice();
});

function correctTo({ countId }, quantity) {
  return device.dispatch(correctCount({ countId, quantity, reason: 'damage' }));
}

test('a correction carries the booked quantity as previousQty', async () => {
  await correctTo(await bookItem(device, BOLT, 20), 18);

  expect(device.server.movements[1]).toMatchObject({
    type: 'correction',
    quantity: 18,
    previousQty: 20,
    reason: 'damage',
  });
});

test('a second correction continues from the first', async () => {
  const count = await bookItem(device, BOLT, 20);
  await correctTo(count, 18);

  await correctTo(count, 17);

  expect(device.server.movements[2]).toMatchObject({
    quantity: 17,
    previousQty: 18,
  });
});

test('a repeated correction books once', async () => {
  const count = await bookItem(device, BOLT, 20);

  await correctTo(count, 18);
  await correctTo(count, 18);

  expect(device.server.movements).toHaveLength(2);
});

test('a correction edits a booking that was never sent', async () => {
  await device.setIsOnline(false);
  await correctTo(await bookItem(device, BOLT, 20), 18);

  await device.setIsOnline(true);

  expect(device.server.movements).toMatchObject([
    { type: 'count', quantity: 18 },
  ]);
});

test('a correction queues behind a booking that was sent without a response', async () => {
  const endFault = dropBookingResponses(device.server);
  const count = await bookItem(device, BOLT, 20);
  endFault();

  await correctTo(count, 18);
  await device.advanceTime(5 * SECOND_MS);

  expect(device.server.movements).toMatchObject([
    { type: 'count', quantity: 20 },
    { type: 'correction', quantity: 18 },
  ]);
});

test('a count cannot be corrected after a newer count of its line', async () => {
  const olderCount = await bookItem(device, BOLT, 20);
  await bookItem(device, BOLT, 21);

  await correctTo(olderCount, 18);

  expect(device.server.movements).toHaveLength(2);
});

test("the history omits other users' counts", async () => {
  await bookItem(device, BOLT, 20);

  await device.signIn('operator2');

  expect(device.select(selectCountHistory)).toEqual([]);
});

test.each([
  [6, 1],
  [8, 0],
])('after %i days the history has %i count', async (dayCount, expected) => {
  await bookItem(device, BOLT, 20);
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);

  await device.startApp();

  expect(device.select(selectCountHistory)).toHaveLength(expected);
});
