import { act, screen } from '@testing-library/react-native';

import { bookItem } from '../../../dev/testing/counting';
import {
  BIN_B07,
  BIN_B08,
  BOLT,
  EMPTY_BIN,
  TAPE,
} from '../../../dev/testing/fixtures';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import {
  buildPresence,
  buildRecount,
  buildSummary,
  publishBinStatus,
} from '../../../dev/testing/routes/stocktakes';
import {
  openKeypad,
  pressButtons,
  queryLine,
} from '../../../dev/testing/stockTake';
import { startDevice } from '../../../dev/testing/TestDevice';

async function openStockTake(bin, status = {}) {
  const device = await startDevice({ binId: bin.id });
  publishBinStatus(device.server, bin, status);
  await renderApp(device);
  return device;
}

test('a colleague in the same bin is named', async () => {
  await openStockTake(BIN_B07, { presences: [buildPresence()] });

  expect(
    screen.getByText('J. Okafor is also counting this bin'),
  ).toBeOnTheScreen();
});

test('the recount notice adds the line of an item without stock', async () => {
  await openStockTake(BIN_B07, { recounts: [buildRecount(TAPE)] });

  await pressButton(/Recount 1027 · Packing tape/);

  expect(queryLine(TAPE)).toBeOnTheScreen();
});

test('a recount requested in the open bin starts from no count', async () => {
  const device = await startDevice();
  await bookItem(device, BOLT, 110);
  await renderApp(device);
  await pressButton('Continue');
  act(() =>
    publishBinStatus(device.server, BIN_B07, { recounts: [buildRecount()] }),
  );

  await pressButton(/Recount 1001/);

  expect(queryLine(BOLT)).toHaveAccessibleName(/Uncounted/);
});

test('the Bin picker ends the presence', async () => {
  const { server } = await openStockTake(BIN_B07);

  await pressButton('Change bin: B-07');

  expect(server.listRequests('DELETE /presence')).toHaveLength(1);
});

test('Item search keeps the presence', async () => {
  const { server } = await openStockTake(EMPTY_BIN);

  await pressButton('Find an item');

  expect(server.listRequests('DELETE /presence')).toEqual([]);
});

test('an empty bin can be confirmed', async () => {
  await openStockTake(EMPTY_BIN);

  await pressButton('Confirm empty');

  expect(screen.getByText('Confirmed empty')).toBeOnTheScreen();
});

test('"Next bin" skips a bin that a colleague has counted', async () => {
  const device = await startDevice();
  publishBinStatus(device.server, BIN_B08, { summary: buildSummary(3) });
  await renderApp(device);
  await openKeypad(BOLT);

  await pressButtons([
    '1',
    '2',
    '0',
    'Save count',
    'Bulk book · 1',
    'Book 1 line',
  ]);

  expect(screen.getByText(`Next bin: ${EMPTY_BIN.code}`)).toBeOnTheScreen();
});
