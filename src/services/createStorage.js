import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createOperationQueue } from './createOperationQueue';

const METHOD_NAMES = [
  'getItem',
  'setItem',
  'removeItem',
  'getMany',
  'setMany',
  'removeMany',
  'getAllKeys',
];

// AsyncStorage runs concurrent calls on a thread pool, so an older write could replace a newer one.
function createOrderedStorage(databaseName) {
  const storage = createAsyncStorage(databaseName);
  const enqueueOperation = createOperationQueue();
  return Object.fromEntries(
    METHOD_NAMES.map(name => [
      name,
      (...parameters) => enqueueOperation(() => storage[name](...parameters)),
    ]),
  );
}

/** @returns {import('./types').Services['storage']} */
export function createStorage() {
  return {
    records: createOrderedStorage('records'),
    cache: createOrderedStorage('cache'),
  };
}
