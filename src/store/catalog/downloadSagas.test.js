import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  BIN_B07,
  BIN_B08,
  BOLT,
  ITEMS,
  TAPE,
  WAREHOUSES,
} from '../../../dev/testing/fixtures';
import {
  buildCatalogPage,
  CATALOG_ROUTE,
  splitCatalog,
} from '../../../dev/testing/routes/inventory';
import { startDevice } from '../../../dev/testing/TestDevice';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { setIsForeground } from '../device/slice';
import { openWarehouse } from '../preferences/slice';
import { receivePushEvent } from '../push/actions';
import { signOut } from '../session/slice';
import {
  selectBinsById,
  selectBinStock,
  selectCatalogDownload,
  selectItemLocations,
  selectItemsById,
  selectScanIndex,
  selectStockAsOf,
} from './selectors';
import { refreshCatalog } from './slice';

function listCursors(server) {
  return server.listRequests(CATALOG_ROUTE).map(({ query }) => query.cursor);
}

async function refreshWithPage(device, fields) {
  device.server.setHandler(CATALOG_ROUTE, () => ({
    body: buildCatalogPage(fields),
  }));
  await device.dispatch(refreshCatalog());
}

async function refreshAfterInvalidCursor(device, firstPageFields) {
  const responsesByCursor = new Map([
    ['end', { status: 400, body: { code: 'invalid_cursor' } }],
    [null, { body: buildCatalogPage({ cursor: 'new', ...firstPageFields }) }],
    ['new', { status: 503, body: { code: 'server_unavailable' } }],
  ]);
  device.server.setHandler(CATALOG_ROUTE, ({ query }) =>
    responsesByCursor.get(query.cursor),
  );
  await device.dispatch(refreshCatalog());
}

test('opening a warehouse downloads the stock of every bin', async () => {
  const device = await startDevice({ binId: null });

  expect(device.select(selectItemLocations, BOLT.id)).toEqual([
    { bin: BIN_B07, systemQty: 120 },
    { bin: BIN_B08, systemQty: 20 },
  ]);
});

test('the progress is the share of the rows that have arrived', async () => {
  const server = new FakeServer();
  splitCatalog(server);

  const device = await startDevice({ server, binId: null });

  expect(device.select(selectCatalogDownload)).toEqual({
    isComplete: false,
    isRunning: true,
    progress: 0.25,
    error: null,
  });
});

test('a bin can be opened during the download', async () => {
  const server = new FakeServer();
  splitCatalog(server);

  const device = await startDevice({ server });

  expect(device.select(selectItemsById).get(BOLT.id)).toEqual(BOLT);
});

test('a restart continues the download at its cursor', async () => {
  const server = new FakeServer();
  splitCatalog(server);
  const device = await startDevice({ server });

  await device.startApp();

  expect(listCursors(server)).toEqual([null, 'second-page', 'second-page']);
});

test('a failed download continues by itself', async () => {
  const server = new FakeServer();
  const restoreHandler = splitCatalog(server, () =>
    Promise.reject(new Error('Reset.')),
  );
  const device = await startDevice({ server });
  restoreHandler();

  await device.advanceTime(15 * SECOND_MS);

  expect(device.select(selectCatalogDownload).isComplete).toBe(true);
});

test("the device polls less and less often during the server's first import", async () => {
  const server = new FakeServer();
  splitCatalog(server, () => ({
    body: buildCatalogPage({ cursor: 'second-page', hasMore: true }),
  }));
  const device = await startDevice({ server });
  async function countRequestsInNextMinute() {
    server.requests = [];
    await device.advanceTime(MINUTE_MS);
    return listCursors(server).length;
  }

  expect([
    await countRequestsInNextMinute(),
    await countRequestsInNextMinute(),
  ]).toEqual([21, 9]);
});

test.each([
  ['three minutes', device => device.advanceTime(3 * MINUTE_MS)],
  ['a return to the app', device => device.dispatch(setIsForeground(true))],
  [
    'a new socket',
    device => device.dispatch(receivePushEvent({ type: 'connected' })),
  ],
])('changes are fetched after %s', async (_name, triggerRefresh) => {
  const device = await startDevice();
  device.server.stock[BIN_B08.id][BOLT.id] = 3;

  await triggerRefresh(device);

  expect(
    device.select(selectBinStock, BIN_B08.id).quantities.get(BOLT.id),
  ).toBe(3);
});

test('a deleted bin takes its stock with it', async () => {
  const device = await startDevice();

  await refreshWithPage(device, { deletedBinIds: [BIN_B08.id] });

  expect(device.select(selectBinStock, BIN_B08.id)).toBeNull();
});

test('a deleted item is removed', async () => {
  const device = await startDevice();

  await refreshWithPage(device, { deletedItemIds: [TAPE.id] });

  expect(device.select(selectItemsById).has(TAPE.id)).toBe(false);
});

test('unchanged rows do not rebuild the scan index', async () => {
  const device = await startDevice();
  const scanIndex = device.select(selectScanIndex);

  await device.dispatch(refreshCatalog());

  expect(device.select(selectScanIndex)).toBe(scanIndex);
});

test.each([
  ['advances with the last page', false, true],
  ['stays while pages are missing', true, false],
])("an unchanged bin's stockAsOf %s", async (_name, hasMore, isAdvanced) => {
  const device = await startDevice();
  const stockAsOf = new Date(Date.now() + MINUTE_MS).toISOString();

  await refreshWithPage(device, { stockAsOf, hasMore });

  expect(device.select(selectStockAsOf, BIN_B08.id) === stockAsOf).toBe(
    isAdvanced,
  );
});

test('an invalid cursor replaces the copy with a new download', async () => {
  const device = await startDevice();

  await refreshAfterInvalidCursor(device, { bins: [BIN_B07], items: ITEMS });

  expect([...device.select(selectBinsById).values()]).toEqual([BIN_B07]);
});

test('the old copy stays usable until its replacement is complete', async () => {
  const device = await startDevice();

  await refreshAfterInvalidCursor(device, { bins: [BIN_B07], hasMore: true });

  expect(device.select(selectItemsById).size).toBe(ITEMS.length);
});

test('a late page of the previous warehouse is ignored', async () => {
  const server = new FakeServer();
  const restoreHandler = server.setHandler(
    CATALOG_ROUTE,
    (request, respond) =>
      new Promise(resolve => setTimeout(resolve, SECOND_MS, respond(request))),
  );
  const device = await startDevice({ server, username: 'lead', binId: null });
  restoreHandler();

  await device.dispatch(openWarehouse(WAREHOUSES[1].id));
  await device.advanceTime(SECOND_MS);

  expect(device.select(selectBinsById).size).toBe(0);
});

test('signing out unloads the catalog', async () => {
  const device = await startDevice();

  await device.dispatch(signOut());

  expect(device.select(selectItemsById).size).toBe(0);
});
