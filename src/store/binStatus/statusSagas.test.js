import { BIN_LOCKED_ERROR, bookItem } from '../../../dev/testing/counting';
import {
  BIN_B07,
  BIN_B08,
  BOLT,
  TAPE,
  WAREHOUSES,
} from '../../../dev/testing/fixtures';
import {
  buildRecount,
  buildSummary,
  publishBinStatus,
  publishEvent,
  STATUS_ROUTE,
} from '../../../dev/testing/routes/stocktakes';
import { startDevice } from '../../../dev/testing/TestDevice';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { selectCatalogKey } from '../catalog/selectors';
import { selectCountPrompt, selectLineView } from '../counts/selectors';
import { openBin, openWarehouse } from '../preferences/slice';
import {
  selectCountSummary,
  selectRecounts,
  selectUncountedBins,
} from './selectors';
import { refreshBinStatuses } from './slice';

const getCountedLineCount = device =>
  device.select(selectCountSummary, BIN_B07.id)?.countedLineCount ?? 0;

async function publishStatus(device, status) {
  publishBinStatus(device.server, BIN_B07, status);
  await device.advanceTime(0);
}

test('an event keeps the statuses of other bins', async () => {
  const device = await startDevice();
  await publishStatus(device, { summary: buildSummary(4) });

  publishBinStatus(device.server, BIN_B08, {});

  expect(getCountedLineCount(device)).toBe(4);
});

test('changes missed offline are loaded on reconnect', async () => {
  const device = await startDevice();
  await device.setIsOnline(false);
  await publishStatus(device, { summary: buildSummary(4) });

  await device.setIsOnline(true);

  expect(getCountedLineCount(device)).toBe(4);
});

test('an incremental response keeps the unchanged summaries', async () => {
  const device = await startDevice();
  await publishStatus(device, { summary: buildSummary(4) });
  device.server.setHandler(STATUS_ROUTE, (request, handleRequest) => ({
    body: {
      ...handleRequest(request).body,
      isIncremental: request.query.since !== null,
      summaries: [],
    },
  }));

  await device.dispatch(refreshBinStatuses());

  expect(getCountedLineCount(device)).toBe(4);
});

test('statuses survive a restart offline', async () => {
  const device = await startDevice();
  await publishStatus(device, { summary: buildSummary(4) });
  await device.setIsOnline(false);
  device.server.binStatuses.clear();

  await device.startApp();

  expect(getCountedLineCount(device)).toBe(4);
});

test('a slow response does not overwrite a newer event', async () => {
  const device = await startDevice();
  device.server.setHandler(STATUS_ROUTE, (request, handleRequest) => {
    const response = handleRequest(request);
    return new Promise(resolve => setTimeout(resolve, SECOND_MS, response));
  });
  await device.dispatch(refreshBinStatuses());

  await publishStatus(device, { summary: buildSummary(4) });
  await device.advanceTime(SECOND_MS);

  expect(getCountedLineCount(device)).toBe(4);
});

test('a failed load is retried', async () => {
  const device = await startDevice();
  await device.setIsOnline(false);
  await publishStatus(device, { summary: buildSummary(4) });
  const endFault = device.server.setError(STATUS_ROUTE, 500, 'server_error');
  await device.setIsOnline(true);
  endFault();

  await device.advanceTime(30 * SECOND_MS);

  expect(getCountedLineCount(device)).toBe(4);
});

test('another warehouse starts without statuses', async () => {
  const device = await startDevice({ username: 'lead' });
  await publishStatus(device, { summary: buildSummary(4) });
  await device.setIsOnline(false);

  await device.dispatch(openWarehouse(WAREHOUSES[1].id));

  expect(getCountedLineCount(device)).toBe(0);
});

test('queued counts of every untracked line finish a bin offline', async () => {
  const device = await startDevice({ binId: BIN_B08.id });
  await device.setIsOnline(false);

  await bookItem(device, BOLT, 20);
  await bookItem(device, TAPE, 72);

  expect(device.select(selectUncountedBins)).not.toContainEqual(BIN_B08);
});

test('a rejected booking does not count', async () => {
  const device = await startDevice();
  device.server.bookingErrors[BOLT.id] = BIN_LOCKED_ERROR;

  await bookItem(device, BOLT, 120);

  expect(getCountedLineCount(device)).toBe(0);
});

test("a new count leaves out the device's earlier bookings", async () => {
  const device = await startDevice();
  await bookItem(device, BOLT, 120);
  await device.advanceTime(MINUTE_MS);
  device.server.countStartedAt = new Date().toISOString();

  publishEvent(device.server, { type: 'countStarted' });
  await device.advanceTime(0);

  expect(getCountedLineCount(device)).toBe(0);
});

test('opening a flagged bin resets its booked lines without asking', async () => {
  const device = await startDevice();
  await bookItem(device, BOLT, 110);
  await publishStatus(device, { recounts: [buildRecount()] });

  await device.dispatch(openBin({ binId: BIN_B07.id }));

  expect(device.select(selectLineView, BOLT.id).state).toBe('uncounted');
  expect(device.select(selectCountPrompt)).toBeNull();
});

test('a flagged bin shows no prompt while its lines are being reset', async () => {
  const device = await startDevice();
  await bookItem(device, BOLT, 110);
  await publishStatus(device, { recounts: [buildRecount()] });
  const prompts = new Set();
  device.store.subscribe(() => prompts.add(device.select(selectCountPrompt)));

  await device.dispatch(openBin({ binId: BIN_B07.id }));

  expect([...prompts]).toEqual([null]);
});

test('a queued recount clears the flag on this device', async () => {
  const device = await startDevice();
  await publishStatus(device, { recounts: [buildRecount()] });
  await device.setIsOnline(false);

  await bookItem(device, BOLT, 120);

  expect(device.select(selectRecounts, BIN_B07.id)).toEqual([]);
});

test('damaged cached statuses are loaded again', async () => {
  const device = await startDevice();
  await publishStatus(device, { recounts: [buildRecount()] });
  const cacheKey = `binStatuses/${device.select(selectCatalogKey)}`;
  await device.services.storage.cache.setItem(cacheKey, '{}');

  await device.startApp();

  expect(device.select(selectRecounts, BIN_B07.id)).toHaveLength(1);
});
