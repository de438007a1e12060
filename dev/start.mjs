// npm run dev: prepares the database, then runs every process until Ctrl-C.
import { mkdirSync, readFileSync } from 'node:fs';

import concurrently from 'concurrently';

import {
  buildApiCommand,
  buildErpCommand,
  buildMetroCommand,
  buildPreviewCommand,
  buildWorkerCommands,
} from './stack/commands.mjs';
import { createDevEnvironment } from './stack/environment.mjs';
import { DATA_DIRECTORY } from './stack/paths.mjs';
import { isPortOpen, waitForPort } from './stack/ports.mjs';
import { prepareServer, registerTenant } from './stack/python.mjs';

const PORTS = { preview: 5173, metro: 8081, api: 8443, erp: 9443 };
const TENANT_HOST = `localhost:${PORTS.erp}`;

const environment = {
  ...createDevEnvironment(),
  TALLYBIN_SERVER_URL: `https://localhost:${PORTS.api}`,
  VITE_TENANT_HOST: TENANT_HOST,
};

async function assertPortsFree() {
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isPortOpen(port)) {
      throw new Error(
        `Port ${port}, which the ${name} process needs, is in use.`,
      );
    }
  }
}

function quoteArgument(argument) {
  return `'${argument.replaceAll("'", "'\\''")}'`;
}

function runProcesses() {
  const commands = [
    buildErpCommand(PORTS.erp),
    buildApiCommand(PORTS.api, ['--reload', '--timeout-graceful-shutdown=2']),
    ...buildWorkerCommands(DATA_DIRECTORY),
    buildPreviewCommand(PORTS.preview),
    buildMetroCommand(PORTS.metro),
  ].map(({ name, directory, argv }) => ({
    name,
    cwd: directory,
    env: { DEV_ERP_STATE_FILE: `${DATA_DIRECTORY}/erp-state`, ...environment },
    command: `exec ${argv.map(quoteArgument).join(' ')}`,
  }));
  return concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  }).result;
}

async function printSummaryWhenReady() {
  await Promise.all(Object.values(PORTS).map(port => waitForPort(port)));
  const { password, users } = JSON.parse(readFileSync('dev/seed/logins.json'));
  console.log(`
Tallybin is running. Ctrl-C stops it.

  Preview       https://localhost:${PORTS.preview}
  API           ${environment.TALLYBIN_SERVER_URL}
  ERP stand-in  https://${TENANT_HOST}
  Metro         http://localhost:${PORTS.metro}

  ERP address   ${TENANT_HOST}
  Usernames     ${users.map(({ username }) => username).join(', ')}
  Password      ${password}
`);
}

try {
  await assertPortsFree();
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  await prepareServer(environment);
  await registerTenant(TENANT_HOST, environment);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

printSummaryWhenReady();
runProcesses().then(
  () => process.exit(0),
  () => process.exit(1),
);
