import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { CA_FILE, PYTHON_EXECUTABLE, ROOT_DIRECTORY } from './paths.mjs';

export function assertServerInstalled() {
  if (!existsSync(PYTHON_EXECUTABLE)) {
    throw new Error(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
}

/** Runs Python in the repository root. On failure, the error's message is its stderr. */
export async function runPython(pythonArguments, environment) {
  assertServerInstalled();
  const child = spawn(PYTHON_EXECUTABLE, pythonArguments, {
    cwd: ROOT_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const [stderrChunks, [exitCode]] = await Promise.all([
    child.stderr.toArray(),
    once(child, 'exit'),
  ]);
  if (exitCode !== 0) {
    throw new Error(stderrChunks.join('').trim());
  }
}

/** Creates the certificates and the database if they are missing, and migrates. */
export async function prepareServer(environment) {
  await runPython(['-m', 'dev.stack.resources', 'create'], environment);
  await runPython(['server/manage.py', 'migrate'], environment);
}

export function registerTenant(
  tenantHost,
  environment,
  connectorArguments = ['--connector=rest'],
) {
  return runPython(
    [
      'server/manage.py',
      'add_tenant',
      tenantHost,
      ...connectorArguments,
      `--option=ca_file=${CA_FILE}`,
    ],
    environment,
  );
}
