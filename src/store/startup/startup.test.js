import { bookItem } from '../../../dev/testing/counting';
import { BOLT, GLOVES } from '../../../dev/testing/fixtures';
import { startDevice } from '../../../dev/testing/TestDevice';
import { selectSession } from '../session/selectors';
import { selectStartupError } from './selectors';
import { retryStartup } from './slice';

test('a new installation ignores the keychain entry of an earlier one', async () => {
  const device = await startDevice();
  await device.services.storage.records.clear();

  await device.startApp();

  expect(device.select(selectSession)).toBeNull();
});

describe('with the storage of a newer release', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
    await device.services.storage.records.setItem('storageVersion', '999');
  });

  test('the app does not start', async () => {
    await device.startApp();

    expect(device.select(selectStartupError).code).toBe('storage_read_failed');
  });

  test('no record changes', async () => {
    const { entries } = device.services.storage.records;
    const expected = new Map(entries);

    await device.startApp();

    expect(entries).toEqual(expected);
  });
});

describe('with a damaged booking', () => {
  const DAMAGED_JSON = '{"sequence":1,"quant';
  let device;

  beforeEach(async () => {
    device = await startDevice();
    await device.setIsOnline(false);
    await bookItem(device, BOLT, 118);
    await bookItem(device, GLOVES, 39);
    await device.services.storage.records.setItem('booking/1', DAMAGED_JSON);
    await device.startApp();
    await device.setIsOnline(true);
  });

  test('the start reports an error', () => {
    expect(device.select(selectStartupError).code).toBe('storage_read_failed');
  });

  test('a retry sends the other bookings', async () => {
    await device.dispatch(retryStartup());

    expect(device.server.movements).toMatchObject([{ itemId: GLOVES.id }]);
  });

  test('a retry keeps the damaged value', async () => {
    await device.dispatch(retryStartup());

    expect([...device.services.storage.records.entries.values()]).toContain(
      DAMAGED_JSON,
    );
  });
});
