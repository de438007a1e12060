import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOPBACK_ADDRESS = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 120000;
const POLL_INTERVAL_MS = 100;

const allocatedPorts = new Set();

/** Returns a free port that this process has not returned before. */
export async function findFreePort() {
  const server = net.createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  if (allocatedPorts.has(port)) {
    return findFreePort();
  }
  allocatedPorts.add(port);
  return port;
}

export async function isPortOpen(port) {
  const socket = net.connect(port, LOOPBACK_ADDRESS);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitForPort(port) {
  const deadline = performance.now() + STARTUP_TIMEOUT_MS;
  while (!(await isPortOpen(port))) {
    if (performance.now() > deadline) {
      throw new Error(
        `Port ${port} did not open within ${STARTUP_TIMEOUT_MS} ms.`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
