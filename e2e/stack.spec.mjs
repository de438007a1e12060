import { spawn } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { IsolatedStack } from '../dev/stack/IsolatedStack.mjs';
import { findFreePort, isPortOpen, waitForPort } from '../dev/stack/ports.mjs';

test('a process that exits before its port opens fails with its log', async () => {
  const stack = new IsolatedStack();
  try {
    await stack.startServer();

    const startup = stack.startProcess({
      argv: ['echo', 'Address already in use'],
      port: await findFreePort(),
    });

    await expect(startup).rejects.toThrow(
      /exited before it opened port.*Address already in use/s,
    );
  } finally {
    await stack.deleteStack();
  }
});

test('a process group ends when the run that started it is killed', async () => {
  const port = await findFreePort();
  const script = `
    import { spawnProcessGroup } from './dev/stack/processes.mjs';
    const server = "net.createServer().listen(${port}, '127.0.0.1')";
    spawnProcessGroup([process.execPath, '-e', server], { output: 'ignore' });`;
  const run = spawn(process.execPath, ['--input-type=module', '-e', script]);
  await waitForPort(port);

  run.kill('SIGKILL');

  await expect.poll(() => isPortOpen(port)).toBe(false);
});
