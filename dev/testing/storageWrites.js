/** Replaces each write to `storage` with `handleWrite(writeValues)`. */
export function interceptWrites(storage, handleWrite) {
  for (const methodName of ['setMany', 'removeMany']) {
    const method = storage[methodName].bind(storage);
    storage[methodName] = values => handleWrite(() => method(values));
  }
}

export function delayWrites(storage, delayMs) {
  interceptWrites(storage, async writeValues => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    await writeValues();
  });
}
