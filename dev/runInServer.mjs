// Runs a program of the server's virtual environment, in server/, with the development settings.
// Example: node dev/runInServer.mjs python manage.py makemigrations
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { createDevEnvironment } from './stack/environment.mjs';
import { PYTHON_EXECUTABLE, SERVER_DIRECTORY } from './stack/paths.mjs';
import { assertServerInstalled } from './stack/python.mjs';

assertServerInstalled();
const [program, ...programArguments] = process.argv.slice(2);
const { status } = spawnSync(
  path.join(path.dirname(PYTHON_EXECUTABLE), program),
  programArguments,
  {
    cwd: SERVER_DIRECTORY,
    env: createDevEnvironment(),
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
