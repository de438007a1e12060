import { WAREHOUSES } from '../../../dev/testing/fixtures';
import { startDevice } from '../../../dev/testing/TestDevice';
import { SECOND_MS } from '../../domain/duration';
import { signOut } from '../session/slice';
import {
  selectCurrentWarehouse,
  selectWarehouses,
  selectWarehousesError,
} from './selectors';
import { refreshWarehouses } from './slice';

test('the warehouses are available after a restart without a network', async () => {
  const device = await startDevice({ username: 'lead' });
  await device.setIsOnline(false);

  await device.startApp();

  expect(device.select(selectWarehouses)).toEqual(WAREHOUSES);
});

test('a warehouse that the ERP has withdrawn is closed at the next start', async () => {
  const device = await startDevice();
  device.server.setHandler('GET /warehouses', () => ({ body: [] }));

  await device.startApp();

  expect(device.select(selectCurrentWarehouse)).toBeNull();
});

test('a failed refresh keeps the list beside its error', async () => {
  const device = await startDevice({ username: 'lead' });
  device.server.setError('GET /warehouses', 503, 'erp_unavailable');

  await device.dispatch(refreshWarehouses());

  expect(device.select(selectWarehouses)).toEqual(WAREHOUSES);
  expect(device.select(selectWarehousesError).code).toBe('erp_unavailable');
});

test("a late response does not give the next user the previous user's warehouses", async () => {
  const device = await startDevice({ username: 'lead' });
  device.server.setHandler(
    'GET /warehouses',
    () =>
      new Promise(resolve =>
        setTimeout(resolve, SECOND_MS, { body: WAREHOUSES }),
      ),
  );
  await device.dispatch(refreshWarehouses());
  await device.dispatch(signOut());
  await device.signIn('unassigned');

  await device.advanceTime(SECOND_MS);

  expect(device.select(selectWarehouses)).toEqual([]);
});
