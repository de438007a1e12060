import { BIN_B07, BIN_B08 } from '../../../dev/testing/fixtures';
import {
  buildPresence,
  publishBinStatus,
} from '../../../dev/testing/routes/stocktakes';
import { startDevice } from '../../../dev/testing/TestDevice';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { setIsForeground } from '../device/slice';
import { openBin } from '../preferences/slice';
import { selectColleagueNames } from './selectors';
import { setIsCounting } from './slice';

async function startCounting() {
  const device = await startDevice();
  await device.dispatch(setIsCounting(true));
  return device;
}

/** Lists the bin id of each request, and null for an ended presence. */
function listReportedBinIds({ server }) {
  return server.requests
    .filter(({ route }) => route.endsWith('/presence'))
    .map(({ body }) => body?.binId ?? null);
}

async function publishPresences(device, presences = [buildPresence()]) {
  publishBinStatus(device.server, BIN_B07, { presences });
  await device.advanceTime(0);
}

const listNames = device => device.select(selectColleagueNames, BIN_B07.id);

test('presence is renewed every minute', async () => {
  const device = await startCounting();

  await device.advanceTime(MINUTE_MS);

  expect(listReportedBinIds(device)).toEqual([BIN_B07.id, BIN_B07.id]);
});

test('presence follows a change of bin', async () => {
  const device = await startCounting();

  await device.dispatch(openBin({ binId: BIN_B08.id }));

  expect(listReportedBinIds(device)).toEqual([BIN_B07.id, BIN_B08.id]);
});

test('leaving ends the presence once', async () => {
  const device = await startCounting();

  await device.dispatch(setIsCounting(false));
  await device.advanceTime(2 * MINUTE_MS);

  expect(listReportedBinIds(device)).toEqual([BIN_B07.id, null]);
});

test('an app in the background does not renew its presence', async () => {
  const device = await startCounting();

  await device.dispatch(setIsForeground(false));
  await device.advanceTime(2 * MINUTE_MS);

  expect(listReportedBinIds(device)).toEqual([BIN_B07.id]);
});

test("the user's own presence is not shown", async () => {
  const device = await startDevice();

  await publishPresences(device, [
    buildPresence('operator', 'M. Lind'),
    buildPresence(),
  ]);

  expect(listNames(device)).toEqual(['J. Okafor']);
});

test('a presence expires offline, also when the clock is set back', async () => {
  const device = await startDevice();
  await publishPresences(device);
  await device.setIsOnline(false);
  jest.setSystemTime(Date.now() - DAY_MS);

  await device.advanceTime(150 * SECOND_MS);

  expect(listNames(device)).toEqual([]);
});

test('a renewed presence outlasts its first expiry', async () => {
  const device = await startDevice();
  await publishPresences(device);
  await device.advanceTime(MINUTE_MS);
  await publishPresences(device);

  await device.advanceTime(100 * SECOND_MS);

  expect(listNames(device)).toEqual(['J. Okafor']);
});
