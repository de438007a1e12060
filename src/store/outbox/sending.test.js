import {
  BIN_LOCKED_ERROR,
  bookItem,
  getLastBooking,
} from '../../../dev/testing/counting';
import { BIN_B07, BIN_B08, BOLT, GLOVES } from '../../../dev/testing/fixtures';
import { dropBookingResponses } from '../../../dev/testing/routes/bookings';
import { startDevice } from '../../../dev/testing/TestDevice';
import { HOUR_MS, SECOND_MS } from '../../domain/duration';
import { selectBinStock } from '../catalog/selectors';
import { setIsForeground } from '../device/slice';
import { openBin } from '../preferences/slice';
import { selectFailedCount } from './selectors';

const ROUTE = 'POST /bookings';

let device;
let server;

beforeEach(async () => {
  device = await startDevice();
  server = device.server;
});

function listSentQuantities() {
  return server
    .listRequests(ROUTE)
    .map(({ body }) => body.lines.map(({ quantity }) => quantity));
}

test('a booking is sent with its localId as the idempotency key', async () => {
  const { localId } = await bookItem(device, BOLT, 118);

  expect(server.listRequests(ROUTE)[0].headers['Idempotency-Key']).toBe(
    localId,
  );
});

test("a booked count refreshes the bin's stock", async () => {
  await bookItem(device, BOLT, 118);

  expect(
    device.select(selectBinStock, BIN_B07.id).quantities.get(BOLT.id),
  ).toBe(118);
});

test('the raised attempts are stored before the request is sent', async () => {
  server.setHandler(ROUTE, () => new Promise(() => {}));

  await bookItem(device, BOLT, 118);

  const storedJson = await device.services.storage.records.getItem('booking/1');
  expect(JSON.parse(storedJson)).toMatchObject({
    state: 'sending',
    attempts: 1,
  });
});

test('a booking is not sent while its attempt cannot be stored', async () => {
  await device.setIsOnline(false);
  await bookItem(device, BOLT, 118);
  device.services.storage.records.isFailing = true;

  await device.setIsOnline(true);

  expect(server.listRequests(ROUTE)).toEqual([]);
});

test('a restart during a request resends the same localId', async () => {
  const endFault = server.setHandler(ROUTE, () => new Promise(() => {}));
  const { localId } = await bookItem(device, BOLT, 118);
  endFault();

  await device.startApp();

  expect(getLastBooking(device)).toMatchObject({ localId, state: 'booked' });
});

test('a dropped response and the resend make one movement', async () => {
  const endFault = dropBookingResponses(server);
  await bookItem(device, BOLT, 118);
  endFault();

  await device.advanceTime(5 * SECOND_MS);

  expect(getLastBooking(device).state).toBe('booked');
  expect(server.movements).toHaveLength(1);
});

test('a server error is retried after 5 s, 30 s, 2 min and 10 min, then stays failed', async () => {
  const requestTimes = [];
  server.setHandler(ROUTE, () => {
    requestTimes.push(Date.now() / SECOND_MS);
    return { status: 503, body: { code: 'erp_unavailable', message: '' } };
  });
  await bookItem(device, BOLT, 118);

  await device.advanceTime(HOUR_MS);

  const delays = requestTimes
    .slice(1)
    .map((time, index) => Math.round(time - requestTimes[index]));
  expect(delays).toEqual([5, 30, 120, 600]);
  expect(getLastBooking(device).state).toBe('failed');
});

test.each([
  ['status 408', () => ({ status: 408, body: { code: 'timeout' } })],
  ['status 429', () => ({ status: 429, body: { code: 'throttled' } })],
  ["a captive portal's page", () => ({ body: '<html>' })],
  ["a captive portal's JSON", () => ({ body: { ok: true } })],
  ["a proxy's 403", () => ({ status: 403, body: '<html>' })],
  ['a timeout', () => new Promise(() => {})],
])('%s is retried like a network error', async (_name, handler) => {
  const endFault = server.setHandler(ROUTE, handler);
  await bookItem(device, BOLT, 118);
  endFault();

  await device.advanceTime(21 * SECOND_MS);

  expect(getLastBooking(device)).toMatchObject({
    state: 'booked',
    attempts: 2,
  });
});

test.each(['outcome_pending', 'bin_busy'])(
  '%s uses no attempts',
  async code => {
    server.setError(ROUTE, 503, code);
    await bookItem(device, BOLT, 118);

    await device.advanceTime(200 * SECOND_MS);

    expect(server.listRequests(ROUTE).length).toBeGreaterThan(5);
    expect(getLastBooking(device)).toMatchObject({
      state: 'pending',
      attempts: 0,
    });
  },
);

test('time offline uses no attempts', async () => {
  await device.setIsOnline(false);
  await bookItem(device, BOLT, 118);
  await device.advanceTime(HOUR_MS);

  await device.setIsOnline(true);

  expect(getLastBooking(device)).toMatchObject({
    state: 'booked',
    attempts: 1,
  });
});

test('returning to the foreground sends a waiting booking at once', async () => {
  const endFault = server.setError(ROUTE, 500, 'server_error');
  await bookItem(device, BOLT, 118);
  endFault();

  await device.dispatch(setIsForeground(true));

  expect(getLastBooking(device).state).toBe('booked');
});

test('a 401 pauses the outbox until sign-in', async () => {
  const endFault = server.setError(ROUTE, 401, 'session_expired');
  await bookItem(device, BOLT, 118);
  endFault();
  await device.advanceTime(HOUR_MS);
  expect(server.movements).toEqual([]);

  await device.signIn('operator');

  expect(server.movements).toHaveLength(1);
});

test("a rejection fails at once with the ERP's message", async () => {
  server.bookingErrors[BOLT.id] = BIN_LOCKED_ERROR;

  const booking = await bookItem(device, BOLT, 118);

  expect(booking).toMatchObject({ state: 'failed', error: BIN_LOCKED_ERROR });
});

test('a failure sounds the error tone', async () => {
  server.bookingErrors[BOLT.id] = BIN_LOCKED_ERROR;

  await bookItem(device, BOLT, 118);

  expect(device.services.sound.playedTones).toEqual(['error']);
});

test('bookings of one bin and item go in order, never two in a request', async () => {
  await device.setIsOnline(false);
  await bookItem(device, BOLT, 1);
  await bookItem(device, BOLT, 2);
  await bookItem(device, GLOVES, 3);

  await device.setIsOnline(true);

  expect(listSentQuantities()).toEqual([[1, 3], [2]]);
});

test('the order survives a restart after the clock was set back', async () => {
  await device.setIsOnline(false);
  await bookItem(device, BOLT, 1);
  jest.setSystemTime(Date.now() - HOUR_MS);
  await bookItem(device, BOLT, 2);
  await device.startApp();

  await device.setIsOnline(true);

  expect(listSentQuantities()).toEqual([[1], [2]]);
});

test('a rejected booking holds nothing back', async () => {
  server.bookingErrors[BOLT.id] = BIN_LOCKED_ERROR;
  await bookItem(device, BOLT, 1);
  server.bookingErrors = {};

  const booking = await bookItem(device, BOLT, 2);

  expect(booking.state).toBe('booked');
  expect(device.select(selectFailedCount)).toBe(1);
});

test("a booking that failed without a response holds back its line's next one", async () => {
  const endFault = dropBookingResponses(server);
  await bookItem(device, BOLT, 1);
  await device.advanceTime(HOUR_MS);
  endFault();

  const booking = await bookItem(device, BOLT, 2);

  expect(booking).toMatchObject({ state: 'pending', attempts: 0 });
});

test('a waiting bin does not delay another bin', async () => {
  const endFault = server.setError(ROUTE, 503, 'outcome_pending');
  await bookItem(device, BOLT, 1);
  endFault();
  await device.dispatch(openBin({ binId: BIN_B08.id }));

  await bookItem(device, BOLT, 2);

  expect(server.movements).toMatchObject([{ binId: BIN_B08.id }]);
});
