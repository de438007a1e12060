import { call } from 'redux-saga/effects';

import { getServices } from '../effects';

const VERSION_KEY = 'storageVersion';

// The migration at index n upgrades version n to n + 1. Version 0 is a new installation.
// Append a migration whenever a stored format changes, and never edit a released one.
const MIGRATIONS = [
  // iOS keeps keychain entries after the app is uninstalled.
  ({ secureStorage }) => secureStorage.clearSecret(),
];

export function* migrateStorage() {
  const services = yield getServices();
  const { records } = services.storage;
  const storedVersion = Number(yield call([records, 'getItem'], VERSION_KEY));

  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `${VERSION_KEY} is ${storedVersion}, but this release reads up to ${MIGRATIONS.length}.`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    yield call(MIGRATIONS[version], services);
    yield call([records, 'setItem'], VERSION_KEY, String(version + 1));
  }
}
