import { Buffer } from 'node:buffer';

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
} from '../../../dev/testing/routes/inventory';
import { startDevice } from '../../../dev/testing/TestDevice';
import { openWarehouse } from '../preferences/slice';
import { signOut } from '../session/slice';
import { setWarehouses } from '../warehouses/slice';
import { selectBinStock, selectItemsById, selectTables } from './selectors';
import { addItems, refreshBinStock, refreshCatalog } from './slice';

const CHAIN = { ...BOLT, id: 'item-9000', number: '9000', barcodes: [] };

async function restartOffline(device) {
  await device.setIsOnline(false);
  await device.startApp();
}

function listCatalogEntries(device) {
  return [...device.services.storage.cache.entries].filter(([key]) =>
    key.startsWith('catalog/'),
  );
}

function serveChanges(device, changes) {
  device.server.setHandler(CATALOG_ROUTE, () => ({
    body: buildCatalogPage(changes),
  }));
  return device.dispatch(refreshCatalog());
}

test('a bin that was never opened has its stock after an offline start', async () => {
  const device = await startDevice();

  await restartOffline(device);

  expect(
    device.select(selectBinStock, BIN_B08.id).quantities.get(TAPE.id),
  ).toBe(72);
});

test('an item from a search survives a restart', async () => {
  const device = await startDevice();
  await device.dispatch(addItems([{ ...CHAIN, systemQty: 0 }]));

  await restartOffline(device);

  expect(device.select(selectItemsById).get(CHAIN.id)).toEqual(CHAIN);
});

test('no stored value reaches 1 MB', async () => {
  const server = new FakeServer();
  server.items = Array.from({ length: 2000 }, (_value, index) => ({
    ...BOLT,
    id: `item-${index}`,
    description: '倉'.repeat(1000),
  }));

  const device = await startDevice({ server, binId: null });

  const sizes = listCatalogEntries(device).map(([, value]) =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('a stock refresh writes only that bin and the manifest', async () => {
  const device = await startDevice();
  const setItem = jest.spyOn(device.services.storage.cache, 'setItem');

  await device.dispatch(refreshBinStock(BIN_B08.id));

  expect(setItem.mock.calls.map(([, json]) => JSON.parse(json))).toEqual([
    { stock: [expect.objectContaining({ binId: BIN_B08.id })] },
    expect.objectContaining({ checkpoint: expect.anything() }),
  ]);
});

describe('after 600 stock refreshes', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice({ binId: null });
    for (let quantity = 1; quantity <= 600; quantity++) {
      device.server.stock[BIN_B07.id][BOLT.id] = quantity;
      await device.dispatch(refreshBinStock(BIN_B07.id));
    }
    await serveChanges(device, {});
  });

  test('the cache is compacted', () => {
    expect(listCatalogEntries(device).length).toBeLessThan(10);
  });

  test('a restart restores the same rows', async () => {
    const tables = device.select(selectTables);

    await restartOffline(device);

    expect(device.select(selectTables)).toEqual(tables);
  });
});

test.each([
  ['manifest', '{"version":'],
  ['manifest', '{"version":999}'],
  ['1', '{"items":[{"id'],
  ['1', '{}'],
  ['1', null],
])('a cache whose value %s is %s is downloaded again', async (name, value) => {
  const device = await startDevice();
  const [key] = listCatalogEntries(device).find(([entryKey]) =>
    entryKey.endsWith(`/${name}`),
  );
  device.services.storage.cache.entries.set(key, value);
  device.server.requests = [];

  await device.startApp();

  expect(device.server.listRequests(CATALOG_ROUTE)[0].query.cursor).toBeNull();
});

test('the catalog works without a readable cache', async () => {
  const device = await startDevice();
  device.services.storage.cache.isFailing = true;

  await device.startApp();

  expect(device.select(selectItemsById).size).toBe(ITEMS.length);
});

test('a damaged cache leaves the records as they are', async () => {
  const device = await startDevice();
  const { cache, records } = device.services.storage;
  const expectedRecords = new Map(records.entries);
  listCatalogEntries(device).forEach(([key]) => cache.entries.set(key, '?'));

  await device.startApp();

  expect(records.entries).toEqual(expectedRecords);
});

test('a change that could not be stored is stored with the next refresh', async () => {
  const device = await startDevice();
  device.services.storage.cache.isFailing = true;
  await serveChanges(device, { items: [CHAIN] });
  device.services.storage.cache.isFailing = false;
  await serveChanges(device, {});

  await restartOffline(device);

  expect(device.select(selectItemsById).get(CHAIN.id)).toEqual(CHAIN);
});

test('another tenant does not get the cache of a warehouse with the same id', async () => {
  const device = await startDevice();
  await device.dispatch(signOut());
  await device.signIn('operator', 'other.example.com');
  await device.setIsOnline(false);

  await device.dispatch(openWarehouse(WAREHOUSES[0].id));

  expect(device.select(selectItemsById).size).toBe(0);
});

test('only the three warehouses that were opened last stay cached', async () => {
  const device = await startDevice({ warehouseId: null });
  const ids = ['a', 'b', 'c', 'd'];
  await device.dispatch(setWarehouses(ids.map(id => ({ id }))));

  for (const id of ['a', 'b', 'c', 'a', 'd']) {
    await device.dispatch(openWarehouse(id));
  }

  const cachedIds = listCatalogEntries(device).map(
    ([key]) => key.split('/')[2],
  );
  expect(new Set(cachedIds)).toEqual(new Set(['a', 'c', 'd']));
});

test('an old catalog of 1,000 values is removed', async () => {
  const device = await startDevice();
  const { entries } = device.services.storage.cache;
  for (let index = 0; index < 1000; index++) {
    entries.set(`catalog/old/${index}`, '{}');
  }

  await device.startApp();

  expect(entries.has('catalog/old/999')).toBe(false);
});
