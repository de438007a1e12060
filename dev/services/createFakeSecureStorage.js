/** A keychain stand-in that keeps its secret, unencrypted, in `storage`. */
export function createFakeSecureStorage(storage) {
  return {
    readSecret: () => storage.getItem('secret'),
    writeSecret: secret => storage.setItem('secret', secret),
    clearSecret: () => storage.removeItem('secret'),
  };
}
