// Usage: npm run soak -- [--seed=N] [--bookings=N]. docs/bookings.md describes the method.
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { parseArgs } from 'node:util';

import { IsolatedStack } from '../stack/IsolatedStack.mjs';
import { DATA_DIRECTORY } from '../stack/paths.mjs';
import { auditMovements } from './audit';
import { printReport } from './report';
import { DEVICE_COUNT, simulateShift } from './simulateShift';

const SERVER_SETTINGS = {
  DATABASE_POOL_SIZE: '10',
  ERP_TIMEOUT_SECONDS: '6',
  ERP_COMMIT_WINDOW_SECONDS: '5',
};
const FAILURE_DIRECTORY = path.join(DATA_DIRECTORY, 'soak-failure');

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      bookings: { type: 'string', default: '10000' },
    },
  });
  for (const [name, text] of Object.entries(values)) {
    if (!/^\d{1,9}$/.test(text)) {
      throw new Error(`--${name} must have 1 to 9 digits, got "${text}".`);
    }
  }
  return { seed: Number(values.seed), bookingCount: Number(values.bookings) };
}

function saveFailure(stack, history) {
  mkdirSync(FAILURE_DIRECTORY, { recursive: true });
  copyFileSync(stack.logFile, path.join(FAILURE_DIRECTORY, 'processes.log'));
  writeFileSync(
    path.join(FAILURE_DIRECTORY, 'history.json'),
    JSON.stringify(history, null, 2),
  );
}

/** Returns the exit code. */
async function runSoak(stack, options) {
  console.log(
    `Soak run: ${DEVICE_COUNT} devices, ${options.bookingCount} bookings, seed ${options.seed}`,
  );
  const shift = await simulateShift(stack, options);
  const { entries, movements, faults } = shift;
  const violations = auditMovements(entries, movements);
  printReport(shift, violations);

  const failures = [
    ...Object.values(violations).flat(),
    ...faults.listMissingFaults(),
  ];
  if (failures.length > 0) {
    saveFailure(stack, { violations, entries, movements });
    console.log(
      `\nFailed. The history and the server's log are in ${FAILURE_DIRECTORY}.`,
    );
    return 1;
  }
  console.log(`\nPassed in ${Math.round(process.uptime())} s.`);
  return 0;
}

// The stack's processes are detached, so they would outlive a crash or Ctrl-C.
async function waitForAbort() {
  const cause = await new Promise(resolve => {
    for (const event of ['SIGINT', 'SIGTERM', 'uncaughtException']) {
      process.on(event, resolve);
    }
  });
  throw new Error('The run was aborted.', { cause });
}

async function main() {
  const options = parseOptions();
  const stack = new IsolatedStack(SERVER_SETTINGS);
  try {
    process.exitCode = await Promise.race([
      runSoak(stack, options),
      waitForAbort(),
    ]);
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
  }
  await stack.deleteStack();
  // An aborted run continues during the deletion, and can start another process.
  stack.runningProcesses.forEach(child => stack.killProcess(child));
  process.exit();
}

main();
