import { buildApiCommand } from '../stack/commands.mjs';
import { findFreePort } from '../stack/ports.mjs';

/** Two API processes on one database, so that no guarantee can depend on a process's memory. */
export class ApiProcesses {
  isRestarting = false;

  constructor(stack) {
    this.stack = stack;
  }

  /** Returns the URL of each process. */
  async startServer() {
    await this.stack.startServer();
    const secondPort = await findFreePort();
    this.ports = [this.stack.apiPort, secondPort];
    this.processes = [this.stack.apiProcess, await this.startApi(secondPort)];
    return this.ports.map(port => `https://localhost:${port}`);
  }

  startApi(port) {
    return this.stack.startProcess(buildApiCommand(port));
  }

  /** Sends SIGKILL to both and starts them again. Returns false if a restart is in progress. */
  async restartProcesses() {
    if (this.isRestarting) {
      return false;
    }
    this.isRestarting = true;
    await Promise.all(
      this.processes.map(child => this.stack.killProcess(child)),
    );
    this.processes = await Promise.all(
      this.ports.map(port => this.startApi(port)),
    );
    this.isRestarting = false;
    return true;
  }
}
