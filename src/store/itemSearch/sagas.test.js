import { FakeServer } from '../../../dev/testing/FakeServer';
import { TAPE, WAREHOUSES } from '../../../dev/testing/fixtures';
import { startDevice } from '../../../dev/testing/TestDevice';
import { selectItemsById } from '../catalog/selectors';
import { openWarehouse } from '../preferences/slice';
import { selectSearchResults } from './selectors';
import { searchServer } from './slice';

function startDeviceWithoutCatalog() {
  const server = new FakeServer();
  server.setError('GET /warehouses/:id/catalog', 503, 'erp_unavailable');
  return startDevice({ server, username: 'lead' });
}

async function runSearch(device, query) {
  await device.dispatch(searchServer(query));
  await device.advanceTime(1000);
}

test('the server supplies an item that an incomplete copy lacks', async () => {
  const device = await startDeviceWithoutCatalog();

  await runSearch(device, 'tape');

  expect(device.select(selectSearchResults, 'tape').results).toEqual([
    { item: TAPE, systemQty: 0 },
  ]);
});

test('a complete copy does not ask the server', async () => {
  const device = await startDevice();

  await runSearch(device, 'tape');

  expect(device.server.listRequests('GET /items')).toEqual([]);
});

test('quick typing sends only the last query', async () => {
  const device = await startDeviceWithoutCatalog();

  await device.dispatch(searchServer('ta'));
  await runSearch(device, 'tape');

  expect(device.server.listRequests('GET /items')).toMatchObject([
    { query: { q: 'tape' } },
  ]);
});

test('a response that arrives after a change of warehouse is dropped', async () => {
  const device = await startDeviceWithoutCatalog();

  await device.dispatch(searchServer('tape'));
  await device.dispatch(openWarehouse(WAREHOUSES[1].id));
  await device.advanceTime(1000);

  expect(device.select(selectItemsById).has(TAPE.id)).toBe(false);
});
