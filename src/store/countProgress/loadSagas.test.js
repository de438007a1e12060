import { BIN_B07, BOLT } from '../../../dev/testing/fixtures';
import {
  buildDifference,
  PROGRESS_ROUTE,
  publishBinStatus,
} from '../../../dev/testing/routes/stocktakes';
import { startDevice } from '../../../dev/testing/TestDevice';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { selectDifferences, selectProgress } from './selectors';
import {
  loadMoreDifferences,
  refreshProgress,
  setIsProgressOpen,
} from './slice';

const buildLine = itemId => buildDifference({ ...BOLT, id: itemId });

async function openProgress(differenceCount = 1) {
  const device = await startDevice({ username: 'lead' });
  device.server.differences = [...Array(differenceCount).keys()].map(buildLine);
  await device.dispatch(setIsProgressOpen(true));
  return device;
}

async function publishEverySecond(device, eventCount) {
  for (let index = 1; index <= eventCount; index += 1) {
    device.server.progress.countedLineCount = index;
    publishBinStatus(device.server, BIN_B07, {});
    await device.advanceTime(SECOND_MS);
  }
}

test('nine events in nine seconds cause two more requests', async () => {
  const device = await openProgress();

  await publishEverySecond(device, 9);

  expect(device.server.listRequests(PROGRESS_ROUTE)).toHaveLength(3);
});

test('the last of several events is not missed', async () => {
  const device = await openProgress();

  await publishEverySecond(device, 3);
  await device.advanceTime(5 * SECOND_MS);

  expect(device.select(selectProgress).countedLineCount).toBe(3);
});

test('a closed screen causes no requests', async () => {
  const device = await openProgress();
  await device.dispatch(setIsProgressOpen(false));

  await publishEverySecond(device, 1);
  await device.advanceTime(MINUTE_MS);

  expect(device.server.listRequests(PROGRESS_ROUTE)).toHaveLength(1);
});

test('a refresh keeps every loaded page', async () => {
  const device = await openProgress(230);
  while (device.select(selectDifferences).hasMore) {
    await device.dispatch(loadMoreDifferences());
  }

  await device.dispatch(refreshProgress());

  expect(device.select(selectDifferences).lines).toHaveLength(230);
});

test('a line that moves to the next page is listed once', async () => {
  const device = await openProgress(60);
  device.server.differences.unshift(buildLine('largest'));

  await device.dispatch(loadMoreDifferences());

  expect(device.select(selectDifferences).lines).toHaveLength(60);
});
