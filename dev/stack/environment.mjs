import path from 'node:path';

import { DATA_DIRECTORY } from './paths.mjs';

/** Returns the process environment, with development values for the server's unset variables. */
export function createDevEnvironment() {
  return {
    SECRET_KEY: 'development-only-secret-key-that-protects-nothing-0123456789',
    ERP_TOKEN_KEY: btoa('development-only-erp-token-key-0'),
    ALLOWED_HOSTS: 'localhost,127.0.0.1',
    DATABASE_URL: 'postgres:///tallybin',
    REDIS_URL: 'redis://localhost:6379/0',
    EMAIL_URL: 'consolemail://',
    MEDIA_ROOT: path.join(DATA_DIRECTORY, 'media'),
    LOG_LEVEL: 'WARNING',
    PYTHONUNBUFFERED: '1',
    ...process.env,
  };
}

/** Returns an environment with its own database, Redis keys and directory, all named `name`. */
export function createIsolatedEnvironment(name) {
  const environment = createDevEnvironment();
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname = `/${name}`;

  return {
    ...environment,
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: name,
    EMAIL_URL: `filemail:///${path.join(DATA_DIRECTORY, name, 'mail')}`,
    MEDIA_ROOT: path.join(DATA_DIRECTORY, name, 'media'),
    // A killed Celery worker does not delete its temporary files.
    TMPDIR: path.join(DATA_DIRECTORY, name),
  };
}
