import { splitIntoChunks } from '../../domain/chunks';
import { splitKeys } from '../storageLimits';
import { serializeChanges } from './serializeChanges';
import { INITIAL_CHECKPOINT } from './slice';
import { createEmptyTables, mergeChanges, toChanges } from './tables';

const KEY_PREFIX = 'catalog/';
const FORMAT_VERSION = 1;
const KEYS_PER_READ = 10;
const MAX_UPDATE_COUNT = 500;
const MAX_UPDATE_LENGTH = 4_000_000;

// The log is the values from `startIndex` up to `endIndex`, with `length` characters in all.
// `snapshot` is the position at which the log first held the whole catalog.
const EMPTY_MANIFEST = {
  version: FORMAT_VERSION,
  startIndex: 0,
  endIndex: 0,
  length: 0,
  snapshot: null,
  checkpoint: INITIAL_CHECKPOINT,
};

function getKeyPrefix(catalogKey) {
  return `${KEY_PREFIX}${catalogKey}/`;
}

async function removeKeys(storage, isObsolete) {
  const obsoleteKeys = (await storage.getAllKeys()).filter(isObsolete);
  for (const keys of splitKeys(obsoleteKeys)) {
    await storage.removeMany(keys);
  }
}

export function removeOtherCatalogs(storage, retainedCatalogKeys) {
  const prefixes = retainedCatalogKeys.map(getKeyPrefix);
  return removeKeys(
    storage,
    key =>
      key.startsWith(KEY_PREFIX) &&
      !prefixes.some(prefix => key.startsWith(prefix)),
  );
}

/**
 * Stores one warehouse's catalog as a log of changes. The manifest is written last, so an
 * interrupted write leaves the previous log and its cursor valid.
 */
export class CatalogCache {
  manifest = EMPTY_MANIFEST;

  constructor(storage, catalogKey) {
    this.storage = storage;
    this.keyPrefix = getKeyPrefix(catalogKey);
    this.manifestKey = `${this.keyPrefix}manifest`;
  }

  /** Resolves to `{tables, checkpoint}`, which are empty if the log is missing or damaged. */
  async loadCatalog() {
    try {
      const manifest = JSON.parse(await this.storage.getItem(this.manifestKey));
      const changesList = await this.readLog(manifest);
      const tables = mergeChanges(createEmptyTables(), changesList);
      this.manifest = manifest;
      return { tables, checkpoint: manifest.checkpoint };
    } catch {
      return { tables: createEmptyTables(), checkpoint: INITIAL_CHECKPOINT };
    }
  }

  async appendChanges(changes, checkpoint = this.manifest.checkpoint) {
    await this.extendLog({ ...this.manifest, checkpoint }, changes);
  }

  /** Replaces the log with one that holds only the current rows. */
  async rewriteLog(tables, checkpoint) {
    const { endIndex } = this.manifest;
    await this.extendLog(
      { ...EMPTY_MANIFEST, startIndex: endIndex, endIndex, checkpoint },
      toChanges(tables),
    );
  }

  isLogOversized() {
    const { endIndex, length, snapshot } = this.manifest;
    return (
      snapshot !== null &&
      (endIndex - snapshot.endIndex > MAX_UPDATE_COUNT ||
        length - snapshot.length > MAX_UPDATE_LENGTH)
    );
  }

  listLogKeys({ startIndex, endIndex }) {
    return Array.from(
      { length: endIndex - startIndex },
      (_value, offset) => `${this.keyPrefix}${startIndex + offset}`,
    );
  }

  async readLog(manifest) {
    if (manifest.version !== FORMAT_VERSION || !manifest.checkpoint) {
      throw new Error(`The manifest is not of version ${FORMAT_VERSION}.`);
    }
    const keys = this.listLogKeys(manifest);
    const changesList = [];
    let length = 0;
    for (const batchKeys of splitIntoChunks(keys, KEYS_PER_READ)) {
      const valuesByKey = await this.storage.getMany(batchKeys);
      for (const key of batchKeys) {
        length += valuesByKey[key].length;
        changesList.push(JSON.parse(valuesByKey[key]));
      }
    }
    if (length !== manifest.length) {
      throw new Error(`The log's length is ${length}, not ${manifest.length}.`);
    }
    return changesList;
  }

  async extendLog(baseManifest, changes) {
    let { endIndex, length } = baseManifest;
    for (const json of serializeChanges(changes)) {
      await this.storage.setItem(`${this.keyPrefix}${endIndex}`, json);
      endIndex += 1;
      length += json.length;
    }
    const isNewSnapshot =
      baseManifest.snapshot === null &&
      baseManifest.checkpoint.stockAsOf !== null;
    const snapshot = isNewSnapshot
      ? { endIndex, length }
      : baseManifest.snapshot;
    const manifest = { ...baseManifest, endIndex, length, snapshot };
    await this.storage.setItem(this.manifestKey, JSON.stringify(manifest));
    this.manifest = manifest;
    if (isNewSnapshot) {
      await this.removeUnusedValues();
    }
  }

  removeUnusedValues() {
    const usedKeys = new Set([
      this.manifestKey,
      ...this.listLogKeys(this.manifest),
    ]);
    return removeKeys(
      this.storage,
      key => key.startsWith(this.keyPrefix) && !usedKeys.has(key),
    );
  }
}
