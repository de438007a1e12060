import { splitIntoChunks } from '../domain/chunks';

// `getMany`, `setMany` and `removeMany` bind each key as one SQL parameter, and SQLite allows 999
// up to Android 11.
const MAX_KEYS_PER_CALL = 999;

export function splitKeys(keys) {
  return splitIntoChunks(keys, MAX_KEYS_PER_CALL);
}
