import { buildErpCommand } from '../stack/commands.mjs';
import { findFreePort } from '../stack/ports.mjs';
import { registerTenant } from '../stack/python.mjs';
import { ApiProcesses } from './ApiProcesses';
import { buildClockedApp } from './clockedApp';
import { ErpControl } from './ErpControl';
import { FaultSchedule } from './FaultSchedule';
import { FaultyErpProxy } from './FaultyErpProxy';
import { Operator } from './Operator';

export const DEVICE_COUNT = 20;
// Items, bins and stock rows. They are few, so that devices often work on the same line.
const GENERATED_SIZES = '32,80,1280';
// A run continues for at most this many further bookings while a fault has not occurred.
const MAX_EXTRA_BOOKINGS = 3000;
const PROGRESS_INTERVAL_MS = 15000;

async function startFaultyErp(stack, { seed, faults, apiProcesses }) {
  const port = await findFreePort();
  await stack.startProcess(buildErpCommand(port), {
    DEV_ERP_GENERATED: `${GENERATED_SIZES},${seed}`,
  });
  const erpUrl = `https://localhost:${port}`;
  const erp = new ErpControl(erpUrl);
  await erp.prepareErp();

  const proxy = new FaultyErpProxy({ erpUrl, erp, faults, apiProcesses });
  const tenantHost = await proxy.startProxy();
  await registerTenant(tenantHost, stack.environment);
  return { erp, tenantHost };
}

/** Lets operators enter at least `bookingCount` bookings, and waits until every outbox is empty. */
export async function simulateShift(stack, { seed, bookingCount }) {
  const faults = new FaultSchedule(seed);
  const apiProcesses = new ApiProcesses(stack);
  const serverUrls = await apiProcesses.startServer();
  const { erp, tenantHost } = await startFaultyErp(stack, {
    seed,
    faults,
    apiProcesses,
  });
  const loadApp = await buildClockedApp();
  const context = { seed, serverUrls, tenantHost, loadApp, erp, faults };
  const operators = Array.from(
    { length: DEVICE_COUNT },
    (_value, index) => new Operator(index + 1, context),
  );
  const listEntries = () => operators.flatMap(({ log }) => log.entries);

  function isEnoughEntered() {
    const isFaultMissing = faults.listMissingFaults().length > 0;
    const extraCount = isFaultMissing ? MAX_EXTRA_BOOKINGS : 0;
    return listEntries().length >= bookingCount + extraCount;
  }

  async function runOperator(operator) {
    while (!isEnoughEntered()) {
      await operator.workOnNextBin();
    }
  }

  // The first device waits for the server's catalog import, which the others need not poll.
  await operators[0].startShift();
  await Promise.all(operators.slice(1).map(operator => operator.startShift()));
  const progressTimer = setInterval(
    () => console.log(`${listEntries().length} bookings entered`),
    PROGRESS_INTERVAL_MS,
  );
  await Promise.all(operators.map(runOperator));
  clearInterval(progressTimer);
  faults.isActive = false;
  await Promise.all(operators.map(operator => operator.endShift()));

  return {
    entries: listEntries(),
    movements: await erp.listMovements(),
    faults,
  };
}
