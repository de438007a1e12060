import { bookItem } from '../../../dev/testing/counting';
import { BOLT } from '../../../dev/testing/fixtures';
import { startDevice } from '../../../dev/testing/TestDevice';
import { signOut } from '../session/slice';
import { selectHasPreviousBookings } from './selectors';
import { releasePreviousBookings } from './slice';

let device;

beforeEach(async () => {
  device = await startDevice();
  await device.setIsOnline(false);
  await bookItem(device, BOLT, 118);
  await device.dispatch(signOut());
  await device.setIsOnline(true);
});

test('bookings are sent when their owner signs in again', async () => {
  await device.signIn('operator');

  expect(device.server.movements).toHaveLength(1);
});

test("another user must decide about the previous user's bookings", async () => {
  await device.signIn('operator2');

  expect(device.select(selectHasPreviousBookings)).toBe(true);
  expect(device.server.movements).toEqual([]);
});

test('released bookings name the user who counted', async () => {
  await device.signIn('operator2');

  await device.dispatch(releasePreviousBookings());

  expect(device.server.movements).toMatchObject([{ countedBy: 'operator' }]);
});

test("another tenant's bookings are never sent", async () => {
  await device.signIn('operator', 'other.example.com');

  await device.dispatch(releasePreviousBookings());

  expect(device.server.listRequests('POST /bookings')).toEqual([]);
});
