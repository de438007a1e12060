import { bookItem, getLastBooking } from '../../../dev/testing/counting';
import { BIN_B07, BOLT } from '../../../dev/testing/fixtures';
import { dropBookingResponses } from '../../../dev/testing/routes/bookings';
import { startDevice } from '../../../dev/testing/TestDevice';
import { selectLineView } from '../counts/selectors';
import { selectSystemQty } from '../counts/stockSelectors';
import {
  cancelDiscard,
  confirmDiscard,
  correctCount,
  requestDiscard,
} from './actions';
import { selectAllBookings, selectDiscardPrompt } from './selectors';

let device;

beforeEach(async () => {
  device = await startDevice();
});

async function bookAndRequestDiscard() {
  const { localId } = await bookItem(device, BOLT, 118);
  await device.dispatch(requestDiscard([localId]));
}

test('a confirmed discard deletes the stored booking', async () => {
  await device.setIsOnline(false);
  await bookAndRequestDiscard();

  await device.dispatch(confirmDiscard());
  await device.startApp();

  expect(device.select(selectAllBookings)).toEqual([]);
});

test('the line of a discarded booking keeps its count', async () => {
  await device.setIsOnline(false);
  await bookAndRequestDiscard();

  await device.dispatch(confirmDiscard());

  expect(device.select(selectLineView, BOLT.id)).toMatchObject({
    state: 'counted',
    countedQty: 118,
  });
});

test('the line of a discarded booking keeps the correction that edited it', async () => {
  await device.setIsOnline(false);
  const { countId, localId } = await bookItem(device, BOLT, 181);
  await device.dispatch(
    correctCount({ countId, quantity: 118, reason: 'miscount' }),
  );

  await device.dispatch(requestDiscard([localId]));
  await device.dispatch(confirmDiscard());
  await device.startApp();

  expect(device.select(selectLineView, BOLT.id).countedQty).toBe(118);
});

test('a booking is not sent while its discard prompt is open', async () => {
  await device.setIsOnline(false);
  await bookAndRequestDiscard();

  await device.setIsOnline(true);

  expect(device.server.movements).toEqual([]);
});

test('a booking is sent after its discard is cancelled', async () => {
  await device.setIsOnline(false);
  await bookAndRequestDiscard();
  await device.setIsOnline(true);

  await device.dispatch(cancelDiscard());

  expect(device.server.movements).toHaveLength(1);
});

test('a booking that the server has booked is not offered for discarding', async () => {
  dropBookingResponses(device.server);

  await bookAndRequestDiscard();

  expect(device.select(selectDiscardPrompt)).toBeNull();
  expect(getLastBooking(device).state).toBe('booked');
});

test('the stock is refreshed when the server reports a booking as booked', async () => {
  dropBookingResponses(device.server);

  await bookAndRequestDiscard();

  expect(device.select(selectSystemQty, BIN_B07.id, BOLT.id)).toBe(118);
});

test('the prompt warns if the server does not confirm a sent booking', async () => {
  dropBookingResponses(device.server);
  device.server.setError('GET /bookings/:id', 503, 'outcome_pending');

  await bookAndRequestDiscard();

  expect(device.select(selectDiscardPrompt)).toMatchObject({
    isChecking: false,
    mayBeBooked: true,
  });
});

test("a captive portal's JSON does not mark a booking as booked", async () => {
  device.server.setError('POST /bookings', 503, 'erp_unavailable');
  device.server.setHandler('GET /bookings/:id', () => ({
    body: { captive: true },
  }));

  await bookAndRequestDiscard();

  expect(getLastBooking(device).state).toBe('pending');
});
