import { FakeServer } from '../../../dev/testing/FakeServer';
import { WAREHOUSES } from '../../../dev/testing/fixtures';
import { startDevice } from '../../../dev/testing/TestDevice';
import { MINUTE_MS } from '../../domain/duration';
import { setIsForeground } from '../device/slice';
import { openWarehouse } from '../preferences/slice';
import { selectIsSessionExpired, selectToken } from '../session/selectors';
import { expireSession, signOut } from '../session/slice';
import { selectCurrentWarehouseId } from '../warehouses/selectors';

const [W01, W02] = WAREHOUSES;

async function deliverEvent(device, type) {
  device.services.push.deliverEvent(W01.id, { type });
  await device.advanceTime(0);
}

test('opening a warehouse subscribes to its events', async () => {
  const device = await startDevice();

  expect(device.services.push.registration).toEqual({
    token: device.select(selectToken),
    warehouseId: W01.id,
  });
});

test('each opened warehouse is registered with the server', async () => {
  const device = await startDevice({ username: 'lead' });

  await device.dispatch(openWarehouse(W02.id));

  expect(device.server.listRequests('PUT /devices')).toMatchObject([
    { body: { warehouseId: W01.id, pushToken: 'device-1' } },
    { body: { warehouseId: W02.id, pushToken: 'device-1' } },
  ]);
});

test('a change of warehouse moves the subscription', async () => {
  const device = await startDevice({ username: 'lead' });

  await device.dispatch(openWarehouse(W02.id));

  expect(device.services.push.registration.warehouseId).toBe(W02.id);
});

test('a restart subscribes again', async () => {
  const device = await startDevice();

  await device.startApp();

  expect(device.services.push.registration.warehouseId).toBe(W01.id);
});

test('a failed registration is repeated until it succeeds', async () => {
  const server = new FakeServer();
  const restoreRoute = server.setError('PUT /devices', 500, 'server_error');
  const device = await startDevice({ server });
  restoreRoute();

  await device.advanceTime(2 * MINUTE_MS);

  expect(server.listRequests('PUT /devices')).toHaveLength(2);
});

test.each([signOut(), expireSession()])(
  '$type ends the subscription',
  async action => {
    const device = await startDevice();

    await device.dispatch(action);

    expect(device.services.push.registration).toBeNull();
  },
);

test('the return of the network reconnects at once', async () => {
  const device = await startDevice();
  await device.setIsOnline(false);
  const register = jest.spyOn(device.services.push, 'register');

  await device.setIsOnline(true);

  expect(register).toHaveBeenCalledTimes(1);
});

test('the return to the foreground reconnects at once', async () => {
  const device = await startDevice();
  await device.dispatch(setIsForeground(false));
  const register = jest.spyOn(device.services.push, 'register');

  await device.dispatch(setIsForeground(true));

  expect(register).toHaveBeenCalledTimes(1);
});

test('a sessionExpired event expires the session', async () => {
  const device = await startDevice();

  await deliverEvent(device, 'sessionExpired');

  expect(device.select(selectIsSessionExpired)).toBe(true);
});

test('a permissionDenied event leaves a withdrawn warehouse', async () => {
  const device = await startDevice();
  device.server.setHandler('GET /warehouses', () => ({ body: [] }));

  await deliverEvent(device, 'permissionDenied');

  expect(device.select(selectCurrentWarehouseId)).toBeNull();
});
