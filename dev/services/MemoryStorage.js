// SQLite's limit on the parameters of a statement, up to Android 11.
const MAX_KEY_COUNT = 999;

function checkKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(
      `${keys.length} keys exceed the limit of ${MAX_KEY_COUNT}.`,
    );
  }
}

/** An in-memory AsyncStorage database. Set `isFailing` to make every call reject. */
export class MemoryStorage {
  entries = new Map();
  isFailing = false;

  async getItem(key) {
    return (await this.getMany([key]))[key];
  }

  async setItem(key, value) {
    await this.setMany({ [key]: value });
  }

  async removeItem(key) {
    await this.removeMany([key]);
  }

  async getMany(keys) {
    checkKeyCount(keys);
    this.throwIfFailing();
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(valuesByKey) {
    checkKeyCount(Object.keys(valuesByKey));
    this.throwIfFailing();
    Object.entries(valuesByKey).forEach(([key, value]) =>
      this.entries.set(key, value),
    );
  }

  async removeMany(keys) {
    checkKeyCount(keys);
    this.throwIfFailing();
    keys.forEach(key => this.entries.delete(key));
  }

  async getAllKeys() {
    this.throwIfFailing();
    return [...this.entries.keys()];
  }

  async clear() {
    this.throwIfFailing();
    this.entries.clear();
  }

  throwIfFailing() {
    if (this.isFailing) {
      throw new Error('MemoryStorage.isFailing is true.');
    }
  }
}
