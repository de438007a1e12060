import { randomInt } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOPBACK_ADDRESS = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 120000;
const POLL_INTERVAL_MS = 100;
// The kernel can give any port from 32768 on to another socket before a server binds it.
const MIN_PORT = 20000;
const MIN_EPHEMERAL_PORT = 32768;

/** Binds the UDP port of the same number, as a lock that concurrent test runs also respect. */
async function reservePort(port) {
  const socket = dgram.createSocket('udp4').unref();
  try {
    await once(socket.bind(port, LOOPBACK_ADDRESS), 'listening');
    return true;
  } catch {
    socket.close();
    return false;
  }
}

/** Returns a free TCP port, which stays reserved until this process ends. */
export async function findFreePort() {
  const port = randomInt(MIN_PORT, MIN_EPHEMERAL_PORT);
  const isFree = (await reservePort(port)) && !(await isPortOpen(port));
  return isFree ? port : findFreePort();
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

export async function waitForPort(port, isProcessRunning = () => true) {
  const deadline = performance.now() + STARTUP_TIMEOUT_MS;
  while (!(await isPortOpen(port))) {
    if (!isProcessRunning()) {
      throw new Error(`The process exited before it opened port ${port}.`);
    }
    if (performance.now() > deadline) {
      throw new Error(
        `Port ${port} did not open within ${STARTUP_TIMEOUT_MS} ms.`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
