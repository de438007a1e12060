import { countItem, getLastBooking } from '../../../dev/testing/counting';
import { BIN_B07, BOLT, WAREHOUSES } from '../../../dev/testing/fixtures';
import {
  buildCatalogPage,
  CATALOG_ROUTE,
} from '../../../dev/testing/routes/inventory';
import { startDevice } from '../../../dev/testing/TestDevice';
import { refreshCatalog } from '../catalog/slice';
import { openWarehouse } from '../preferences/slice';
import { bookLine, clearCount } from './actions';
import { selectMatchingBins } from './archivedBinSelectors';

let device;

beforeEach(async () => {
  device = await startDevice({ username: 'lead' });
  await countItem(device, BOLT, 118);
  device.server.setHandler(CATALOG_ROUTE, () => ({
    body: buildCatalogPage({ deletedBinIds: [BIN_B07.id] }),
  }));
  await device.dispatch(refreshCatalog());
});

test('an archived bin with an unbooked count stays listed', async () => {
  await device.startApp();

  expect(device.select(selectMatchingBins, '')).toContainEqual(BIN_B07);
});

test('an archived bin leaves the list with its last unbooked count', async () => {
  await device.dispatch(clearCount(BOLT.id));

  expect(device.select(selectMatchingBins, '')).not.toContainEqual(BIN_B07);
});

test('another warehouse does not list the archived bin', async () => {
  await device.dispatch(openWarehouse(WAREHOUSES[1].id));

  expect(device.select(selectMatchingBins, '')).toEqual([]);
});

test("a booking in an archived bin has the bin's code", async () => {
  await device.dispatch(bookLine(BOLT.id));

  expect(getLastBooking(device).binCode).toBe(BIN_B07.code);
});
