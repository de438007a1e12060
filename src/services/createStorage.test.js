import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { MemoryStorage } from '../../dev/services/MemoryStorage';
import { delayWrites } from '../../dev/testing/storageWrites';
import { createStorage } from './createStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

let database;
let records;

beforeEach(() => {
  database = new MemoryStorage();
  createAsyncStorage.mockReturnValue(database);
  ({ records } = createStorage());
});

test('a call waits for an earlier, slower one', async () => {
  delayWrites(database, 100);
  records.setItem('key', 'value');

  const read = records.getItem('key');
  await jest.advanceTimersByTimeAsync(100);

  expect(await read).toBe('value');
});

test('a failed call does not fail the next one', async () => {
  jest
    .spyOn(database, 'setItem')
    .mockRejectedValueOnce(new Error('Disk full.'));

  const results = await Promise.allSettled([
    records.setItem('key', 'first'),
    records.setItem('key', 'second'),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
