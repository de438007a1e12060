import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** @returns {import('./types').Services['storage']} */
export function createStorage() {
  return {
    records: createAsyncStorage('records'),
    cache: createAsyncStorage('cache'),
  };
}
