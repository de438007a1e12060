import { EMPTY_BIN } from '../../../dev/testing/fixtures';
import { CONFIRMATION_ROUTE } from '../../../dev/testing/routes/stocktakes';
import { startDevice } from '../../../dev/testing/TestDevice';
import { HOUR_MS, MINUTE_MS } from '../../domain/duration';
import { signOut } from '../session/slice';
import { selectUncountedBins } from './selectors';
import { confirmEmptyBin } from './slice';

async function startOffline() {
  const device = await startDevice({ binId: EMPTY_BIN.id });
  await device.setIsOnline(false);
  return device;
}

async function confirmOffline() {
  const device = await startOffline();
  await device.dispatch(confirmEmptyBin(EMPTY_BIN.id));
  return device;
}

const listRequests = ({ server }) => server.listRequests(CONFIRMATION_ROUTE);

test('a bin confirmed offline is counted on this device', async () => {
  const device = await confirmOffline();

  expect(device.select(selectUncountedBins)).not.toContainEqual(EMPTY_BIN);
});

test('a confirmation is sent once across restarts', async () => {
  const device = await confirmOffline();

  await device.startApp();
  await device.setIsOnline(true);
  await device.startApp();

  expect(listRequests(device)).toMatchObject([{ id: EMPTY_BIN.id }]);
});

test("a confirmation carries the last server time, not the device's", async () => {
  const serverTime = new Date().toISOString();
  const device = await startOffline();
  await device.advanceTime(HOUR_MS);
  await device.dispatch(confirmEmptyBin(EMPTY_BIN.id));

  await device.setIsOnline(true);

  expect(listRequests(device)[0].body).toEqual({ asOf: serverTime });
});

test('a confirmation waits for its user after a sign-out', async () => {
  const device = await confirmOffline();
  await device.dispatch(signOut());
  await device.setIsOnline(true);

  await device.signIn('operator2');
  await device.dispatch(signOut());
  await device.signIn('operator');

  expect(listRequests(device)[0].headers.Authorization).toMatch(/:operator$/);
});

test.each([
  [503, 'server_unavailable', 3],
  [404, 'unknown_bin', 1],
])('a minute of %i %s takes %i requests', async (status, code, expected) => {
  const device = await confirmOffline();
  device.server.setError(CONFIRMATION_ROUTE, status, code);

  await device.setIsOnline(true);
  await device.advanceTime(MINUTE_MS);

  expect(listRequests(device)).toHaveLength(expected);
});

test('a confirmation that cannot be stored leaves the bin uncounted', async () => {
  const device = await startOffline();
  jest
    .spyOn(device.services.storage.records, 'setMany')
    .mockRejectedValue(new Error('The disk is full.'));

  await device.dispatch(confirmEmptyBin(EMPTY_BIN.id));

  expect(device.select(selectUncountedBins)).toContainEqual(EMPTY_BIN);
});
