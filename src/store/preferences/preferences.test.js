import { BIN_B07, WAREHOUSES } from '../../../dev/testing/fixtures';
import { startDevice, TENANT_HOST } from '../../../dev/testing/TestDevice';
import { signOut } from '../session/slice';
import { selectIsStartupFinished } from '../startup/selectors';
import { selectCurrentBinId } from '../warehouses/selectors';
import { selectPreferences } from './selectors';
import { openWarehouse, updatePreferences } from './slice';

test('preferences survive a restart', async () => {
  const device = await startDevice();
  const changes = { language: 'de', scanMode: 'wedge', beep: false };
  await device.dispatch(updatePreferences(changes));

  await device.startApp();

  expect(device.select(selectPreferences)).toMatchObject({
    ...changes,
    lastBinId: BIN_B07.id,
  });
});

test('damaged preferences do not prevent the start', async () => {
  const device = await startDevice();
  await device.services.storage.records.setItem('preferences', '{"beep');

  await device.startApp();

  expect(device.select(selectIsStartupFinished)).toBe(true);
});

test.each([
  [WAREHOUSES[0].id, BIN_B07.id],
  [WAREHOUSES[1].id, null],
])('after opening %s, the bin is %s', async (warehouseId, expected) => {
  const device = await startDevice({ username: 'lead' });

  await device.dispatch(openWarehouse(warehouseId));

  expect(device.select(selectCurrentBinId)).toBe(expected);
});

test.each([
  ['operator2', TENANT_HOST, BIN_B07.id],
  ['unassigned', TENANT_HOST, null],
  ['operator', 'other.example.com', null],
])('%s at %s resumes the bin %s', async (username, tenantHost, expected) => {
  const device = await startDevice();
  await device.dispatch(signOut());

  await device.signIn(username, tenantHost);

  expect(device.select(selectCurrentBinId)).toBe(expected);
});
