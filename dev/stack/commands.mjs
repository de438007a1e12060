import path from 'node:path';

import {
  CERTIFICATE_FILE,
  PYTHON_EXECUTABLE,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './paths.mjs';

// A command is {name, directory, argv, port?}. The process is ready when `port` is open.

export function buildErpCommand(port) {
  return {
    name: 'erp',
    directory: ROOT_DIRECTORY,
    argv: [PYTHON_EXECUTABLE, '-m', 'dev.fake_erp', `--port=${port}`],
    port,
  };
}

export function buildApiCommand(port, extraArguments = []) {
  return {
    name: 'api',
    directory: SERVER_DIRECTORY,
    argv: [
      PYTHON_EXECUTABLE,
      '-m',
      'uvicorn',
      'config.asgi:application',
      `--port=${port}`,
      `--ssl-certfile=${CERTIFICATE_FILE}`,
      '--lifespan=off',
      '--ws-per-message-deflate=false',
      '--log-level=warning',
      ...extraArguments,
    ],
    port,
  };
}

function buildWorkerCommand(queue, extraArguments) {
  return {
    name: queue,
    directory: SERVER_DIRECTORY,
    argv: [
      PYTHON_EXECUTABLE,
      '-m',
      'celery',
      '--app=config',
      '--quiet',
      'worker',
      `--queues=${queue}`,
      `--hostname=${queue}@%h`,
      '--without-mingle',
      ...extraArguments,
    ],
  };
}

/** Returns one Celery worker for each queue. The `jobs` worker also runs beat. */
export function buildWorkerCommands(dataDirectory) {
  return [
    buildWorkerCommand('push', ['--concurrency=1']),
    buildWorkerCommand('jobs', [
      '--concurrency=2',
      '--beat',
      `--schedule=${path.join(dataDirectory, 'beat-schedule')}`,
    ]),
  ];
}

export function buildPreviewCommand(port, extraArguments = []) {
  return {
    name: 'preview',
    directory: ROOT_DIRECTORY,
    argv: [
      'node_modules/.bin/vite',
      ...extraArguments,
      '--config=dev/preview/vite.config.mjs',
      `--port=${port}`,
    ],
    port,
  };
}

export function buildMetroCommand(port) {
  return {
    name: 'metro',
    directory: ROOT_DIRECTORY,
    argv: [
      'node_modules/.bin/react-native',
      'start',
      '--host=127.0.0.1',
      `--port=${port}`,
      '--no-interactive',
    ],
    port,
  };
}
