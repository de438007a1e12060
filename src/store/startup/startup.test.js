import { startDevice } from '../../../dev/testing/TestDevice';
import { selectSession } from '../session/selectors';
import { selectStartupError } from './selectors';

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
