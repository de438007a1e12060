import {
  BIN_LOCKED_ERROR,
  bookItem,
  buildStockMovedError,
  getLastBooking,
} from '../../../dev/testing/counting';
import { BOLT } from '../../../dev/testing/fixtures';
import { dropBookingResponses } from '../../../dev/testing/routes/bookings';
import { startDevice } from '../../../dev/testing/TestDevice';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/duration';
import { bookAnyway, retryBookings } from './actions';
import { selectAllBookings } from './selectors';

let device;
let server;

beforeEach(async () => {
  device = await startDevice();
  server = device.server;
});

async function createRejectedBooking(error) {
  server.bookingErrors[BOLT.id] = error;
  const booking = await bookItem(device, BOLT, 118);
  server.bookingErrors = {};
  return booking;
}

test('a retry after network failures keeps the localId', async () => {
  const endFault = dropBookingResponses(server);
  const { localId } = await bookItem(device, BOLT, 118);
  await device.advanceTime(HOUR_MS);
  endFault();

  await device.dispatch(retryBookings([localId]));

  expect(getLastBooking(device)).toMatchObject({ localId, state: 'booked' });
});

test('a 403 after a dropped response does not let a retry book again', async () => {
  const endFaults = dropBookingResponses(server);
  const { localId } = await bookItem(device, BOLT, 118);
  server.setError('POST /bookings', 403, 'permission_denied');
  await device.advanceTime(5 * SECOND_MS);
  endFaults();

  await device.dispatch(retryBookings([localId]));

  expect(getLastBooking(device).state).toBe('booked');
  expect(server.movements).toHaveLength(1);
});

test('a retry after a rejection stores a copy with a new localId in its stead', async () => {
  const { localId } = await createRejectedBooking(BIN_LOCKED_ERROR);

  await device.dispatch(retryBookings([localId]));
  await device.startApp();

  expect(device.select(selectAllBookings)).toMatchObject([
    { state: 'booked', localId: expect.not.stringMatching(localId) },
  ]);
});

test('a double tap on Retry books once', async () => {
  const { localId } = await createRejectedBooking(BIN_LOCKED_ERROR);

  device.store.dispatch(retryBookings([localId]));
  await device.dispatch(retryBookings([localId]));

  expect(server.movements).toHaveLength(1);
});

test.each([0, 8])(
  'a rejected booking cannot be retried %i days after a newer one',
  async dayCount => {
    const { localId } = await createRejectedBooking(BIN_LOCKED_ERROR);
    await bookItem(device, BOLT, 119);
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await device.startApp();

    await device.dispatch(retryBookings([localId]));

    expect(server.movements).toMatchObject([{ quantity: 119 }]);
  },
);

test('a retry skips a count whose stock has moved', async () => {
  const { localId } = await createRejectedBooking(buildStockMovedError());

  await device.dispatch(retryBookings([localId]));

  expect(server.movements).toEqual([]);
});

test('"Book anyway" sends a copy whose stockAsOf is after the movement', async () => {
  await device.advanceTime(SECOND_MS);
  const error = buildStockMovedError();
  const { localId } = await createRejectedBooking(error);

  await device.dispatch(bookAnyway(localId));

  expect(Date.parse(server.movements[0].stockAsOf)).toBeGreaterThan(
    Date.parse(error.movement.occurredAt),
  );
});
