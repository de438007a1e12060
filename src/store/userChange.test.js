import { FakeServer } from '../../dev/testing/FakeServer';
import {
  BOLT,
  BOLT_BARCODE,
  EMPTY_BIN,
  WAREHOUSES,
} from '../../dev/testing/fixtures';
import { splitCatalog, STOCK_ROUTE } from '../../dev/testing/routes/inventory';
import { publishMessage } from '../../dev/testing/routes/messaging';
import { startDevice } from '../../dev/testing/TestDevice';
import { confirmEmptyBin } from './binStatus/slice';
import { selectItemsById } from './catalog/selectors';
import { setIsProgressOpen } from './countProgress/slice';
import { scanCode } from './counts/actions';
import { editDraft } from './messages/draftSlice';
import { openWarehouse } from './preferences/slice';
import { signOut } from './session/slice';
import {
  selectCurrentBinId,
  selectWarehousesError,
} from './warehouses/selectors';
import { refreshWarehouses } from './warehouses/slice';

const OTHER_TENANT_HOST = 'other.example.com';
const RESPONSE_DELAY_MS = 1000;

function delayResponses(server, route) {
  server.setHandler(route, async (request, handleRequest) => {
    await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
    return handleRequest(request);
  });
}

test.each(['binStatus', 'catalog', 'countProgress', 'messages', 'warehouses'])(
  'a sign-out resets the %s slice',
  async sliceName => {
    const selectSlice = state => state[sliceName];
    const unusedDevice = await startDevice({ username: null });
    const device = await startDevice({ username: 'lead' });
    publishMessage(device.server);
    await device.dispatch(setIsProgressOpen(true));
    await device.dispatch(setIsProgressOpen(false));
    await device.setIsOnline(false);
    await device.dispatch(confirmEmptyBin(EMPTY_BIN.id));
    await device.dispatch(editDraft({ text: 'Recount aisle C' }));

    await device.dispatch(signOut());

    expect(device.select(selectSlice)).toEqual(
      unusedDevice.select(selectSlice),
    );
  },
);

test("the next user does not see the error of the previous user's request", async () => {
  const device = await startDevice();
  device.server.setError('GET /warehouses', 503, 'erp_unavailable');
  delayResponses(device.server, 'GET /warehouses');
  await device.dispatch(refreshWarehouses());
  await device.dispatch(signOut());
  await device.signIn('operator2');

  await device.advanceTime(RESPONSE_DELAY_MS);

  expect(device.select(selectWarehousesError)).toBeNull();
});

test("a late response to a scan adds no item to another tenant's catalog", async () => {
  const server = new FakeServer();
  splitCatalog(server);
  server.setError(STOCK_ROUTE, 503, 'erp_unavailable');
  delayResponses(server, 'GET /items');
  const device = await startDevice({ server });
  await device.dispatch(scanCode(BOLT_BARCODE));
  await device.dispatch(signOut());
  await device.signIn('operator', OTHER_TENANT_HOST);
  await device.dispatch(openWarehouse(WAREHOUSES[0].id));

  await device.advanceTime(RESPONSE_DELAY_MS);

  expect(device.select(selectItemsById).has(BOLT.id)).toBe(false);
});

test("a crash right after a sign-in does not resume another tenant's bin", async () => {
  const device = await startDevice();
  const { records } = device.services.storage;
  await device.dispatch(signOut());
  const entriesBeforeSignIn = new Map(records.entries);
  await device.signIn('operator', OTHER_TENANT_HOST);
  records.entries = entriesBeforeSignIn;

  await device.startApp();

  expect(device.select(selectCurrentBinId)).toBeNull();
});
