import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  buildApiCommand,
  buildErpCommand,
  buildPreviewCommand,
  buildWorkerCommands,
} from './commands.mjs';
import { createIsolatedEnvironment } from './environment.mjs';
import { DATA_DIRECTORY, PYTHON_EXECUTABLE, ROOT_DIRECTORY } from './paths.mjs';
import { findFreePort, waitForPort } from './ports.mjs';
import { spawnCleanupProcess, spawnProcessGroup } from './processes.mjs';
import { prepareServer, registerTenant } from './python.mjs';

/** The real server on free ports and a temporary database, for end-to-end tests and benchmarks. */
export class IsolatedStack {
  runningProcesses = new Set();

  constructor(environmentOverrides = {}) {
    const name = `tallybin_test_${crypto.randomUUID().slice(0, 8)}`;
    this.directory = path.join(DATA_DIRECTORY, name);
    this.logFile = path.join(this.directory, 'processes.log');
    this.environment = {
      ...createIsolatedEnvironment(name),
      ...environmentOverrides,
    };
  }

  /** Creates the directory and the database, and reserves `apiPort`. */
  async createResources() {
    mkdirSync(this.directory, { recursive: true });
    this.cleanupProcess = spawnCleanupProcess(
      [
        PYTHON_EXECUTABLE,
        '-m',
        'dev.stack.resources',
        'delete',
        this.directory,
      ],
      {
        directory: ROOT_DIRECTORY,
        environment: this.environment,
        output: 'inherit',
      },
    );
    await prepareServer(this.environment);
    this.apiPort = await findFreePort();
    this.apiUrl = `https://localhost:${this.apiPort}`;
    this.environment.TALLYBIN_SERVER_URL = this.apiUrl;
  }

  /** Starts the API at `apiUrl`, and the Celery workers with beat. */
  async startServer() {
    await this.createResources();
    for (const command of buildWorkerCommands(this.directory)) {
      await this.startProcess(command);
    }
    this.apiProcess = await this.startProcess(buildApiCommand(this.apiPort));
  }

  /** Starts an ERP stand-in and registers it as a new tenant. */
  async startErp(environmentOverrides) {
    const port = await findFreePort();
    const tenantHost = `localhost:${port}`;
    const [erpProcess] = await Promise.all([
      this.startProcess(buildErpCommand(port), environmentOverrides),
      registerTenant(tenantHost, this.environment),
    ]);
    return { tenantHost, erpProcess };
  }

  /** Builds the browser preview and serves it at `previewUrl`. */
  async startPreview() {
    // Vite allows one build and one preview per project, but stacks share no directory or port.
    const options = [
      `--outDir=${path.join(this.directory, 'preview')}`,
      '--bypass-lock',
    ];
    await promisify(execFile)(
      'node_modules/.bin/vite',
      ['build', '--config=dev/preview/vite.config.mjs', ...options],
      { env: this.environment },
    );
    const port = await findFreePort();
    await this.startProcess(buildPreviewCommand(port, ['preview', ...options]));
    this.previewUrl = `https://localhost:${port}`;
  }

  async startProcess({ directory, argv, port }, environmentOverrides = {}) {
    const logDescriptor = openSync(this.logFile, 'a');
    const child = spawnProcessGroup(argv, {
      directory,
      environment: { ...this.environment, ...environmentOverrides },
      output: logDescriptor,
    });
    closeSync(logDescriptor);
    this.runningProcesses.add(child);
    child.once('exit', () => this.runningProcesses.delete(child));
    if (port) {
      await this.waitForStartup(child, port);
    }
    return child;
  }

  async waitForStartup(child, port) {
    try {
      await waitForPort(port, () => this.runningProcesses.has(child));
    } catch (error) {
      throw new Error(`${error.message} Log:\n${readFileSync(this.logFile)}`);
    }
  }

  async killProcess(child) {
    if (this.runningProcesses.has(child)) {
      process.kill(-child.pid, 'SIGKILL');
      await once(child, 'exit');
    }
  }

  /**
   * Ends every process and deletes the database, the Redis keys and the directory.
   * The same happens if this process ends first.
   */
  async deleteStack() {
    await Promise.all(
      [...this.runningProcesses].map(child => this.killProcess(child)),
    );
    this.cleanupProcess.stdin.end();
    await once(this.cleanupProcess, 'exit');
  }
}
