import { BIN_B07, BIN_B08, BOLT } from '../../../dev/testing/fixtures';
import {
  buildCatalogPage,
  CATALOG_ROUTE,
  STOCK_ROUTE,
} from '../../../dev/testing/routes/inventory';
import { startDevice } from '../../../dev/testing/TestDevice';
import { SECOND_MS } from '../../domain/duration';
import { setIsForeground } from '../device/slice';
import { openBin } from '../preferences/slice';
import { receivePushEvent } from '../push/actions';
import { selectBinRefresh, selectBinStock, selectStockAsOf } from './selectors';
import { refreshBinStock, refreshCatalog } from './slice';

const PAST_TIME = '2020-01-01T00:00:00.123456Z';

function getBoltQuantity(device, bin) {
  return device.select(selectBinStock, bin.id).quantities.get(BOLT.id);
}

function pushBoltQuantity(
  device,
  bin,
  systemQty,
  stockAsOf = new Date().toISOString(),
) {
  const lines = [{ itemId: BOLT.id, systemQty }];
  const stock = [{ binId: bin.id, stockAsOf, lines }];
  return device.dispatch(receivePushEvent({ type: 'binsChanged', stock }));
}

test.each([
  ['opening it', device => device.dispatch(openBin({ binId: BIN_B07.id }))],
  ['a restart', device => device.startApp()],
  ['signing in again', device => device.signIn('operator')],
  ['a return to the app', device => device.dispatch(setIsForeground(true))],
])("the open bin's stock is read after %s", async (_name, triggerRefresh) => {
  const device = await startDevice();
  device.server.setError(CATALOG_ROUTE, 503, 'server_unavailable');
  device.server.stock[BIN_B07.id][BOLT.id] = 3;

  await triggerRefresh(device);

  expect(getBoltQuantity(device, BIN_B07)).toBe(3);
});

test('unchanged stock keeps its reference', async () => {
  const device = await startDevice();
  const stock = device.select(selectBinStock, BIN_B07.id);

  await device.dispatch(refreshBinStock(BIN_B07.id));

  expect(device.select(selectBinStock, BIN_B07.id)).toBe(stock);
});

test('a failed refresh reports its error', async () => {
  const device = await startDevice();
  device.server.setError(STOCK_ROUTE, 503, 'erp_unavailable');

  await device.dispatch(refreshBinStock(BIN_B07.id));

  expect(device.select(selectBinRefresh)).toMatchObject({
    isLoading: false,
    error: { code: 'erp_unavailable' },
  });
});

test('refreshes during a request cause one more request', async () => {
  const device = await startDevice({ binId: null });

  [1, 2, 3].forEach(() => device.store.dispatch(refreshBinStock(BIN_B07.id)));
  await device.advanceTime(0);

  expect(device.server.listRequests(STOCK_ROUTE)).toHaveLength(2);
});

test('an older catalog row does not replace the stock that was just read', async () => {
  const device = await startDevice();
  const stock = [
    { binId: BIN_B07.id, stockAsOf: PAST_TIME, itemIds: [], quantities: [] },
  ];
  device.server.setHandler(CATALOG_ROUTE, () => ({
    body: buildCatalogPage({ stock, stockAsOf: PAST_TIME }),
  }));

  await device.dispatch(refreshCatalog());

  expect(getBoltQuantity(device, BIN_B07)).toBe(120);
});

test.each([
  [9, 9],
  [0, undefined],
])('a pushed quantity of %i is applied', async (systemQty, expected) => {
  const device = await startDevice();

  await pushBoltQuantity(device, BIN_B08, systemQty);

  expect(getBoltQuantity(device, BIN_B08)).toBe(expected);
});

test('a pushed quantity that is older than the stock is ignored', async () => {
  const device = await startDevice();

  await pushBoltQuantity(device, BIN_B08, 9, PAST_TIME);

  expect(getBoltQuantity(device, BIN_B08)).toBe(20);
});

test('a pushed line does not advance the stockAsOf of a closed bin', async () => {
  const device = await startDevice();
  const stockAsOf = device.select(selectStockAsOf, BIN_B08.id);
  await device.advanceTime(SECOND_MS);

  await pushBoltQuantity(device, BIN_B08, 9);

  expect(device.select(selectStockAsOf, BIN_B08.id)).toBe(stockAsOf);
});

test('a pushed line of the open bin reads the bin again', async () => {
  const device = await startDevice();
  await device.advanceTime(SECOND_MS);

  await pushBoltQuantity(device, BIN_B07, 9);

  expect(device.select(selectStockAsOf, BIN_B07.id)).toBe(
    new Date().toISOString(),
  );
});

test('a pushed quantity that the open bin already has causes no request', async () => {
  const device = await startDevice();
  const requestCount = device.server.listRequests(STOCK_ROUTE).length;

  await pushBoltQuantity(device, BIN_B07, 120);

  expect(device.server.listRequests(STOCK_ROUTE)).toHaveLength(requestCount);
});
