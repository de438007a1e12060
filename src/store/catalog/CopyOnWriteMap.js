/** Edits a Map without changing it. `result` is the original Map until the first change. */
export class CopyOnWriteMap {
  constructor(original) {
    this.original = original;
    this.result = original;
  }

  get(key) {
    return this.result.get(key);
  }

  set(key, value) {
    this.getWritableMap().set(key, value);
  }

  delete(key) {
    if (this.result.has(key)) {
      this.getWritableMap().delete(key);
    }
  }

  getWritableMap() {
    if (this.result === this.original) {
      this.result = new Map(this.original);
    }
    return this.result;
  }
}
