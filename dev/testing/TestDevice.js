import { createConfig } from '../../src/config/createConfig';
import { createStore } from '../../src/store/createStore';
import { openBin, openWarehouse } from '../../src/store/preferences/slice';
import { signIn } from '../../src/store/session/slice';
import logins from '../seed/logins.json';
import { createMemoryServices } from '../services/createMemoryServices';
import { FakeServer } from './FakeServer';
import { BIN_B07, WAREHOUSES } from './fixtures';

export const TENANT_HOST = 'erp.example.com';

/** The real store and sagas on in-memory services. Each async method lets the sagas finish. */
export class TestDevice {
  config = createConfig({ serverUrl: 'https://tallybin.example.com' });

  constructor(server = new FakeServer()) {
    this.server = server;
    this.services = createMemoryServices({ httpAdapter: server.handleRequest });
    server.pushServices.push(this.services.push);
  }

  /** Starts the app, or restarts it with only what it has stored. */
  async startApp() {
    this.store?.stopSagas();
    this.store = createStore({ services: this.services, config: this.config });
    await this.advanceTime(0);
  }

  async advanceTime(milliseconds) {
    await jest.advanceTimersByTimeAsync(milliseconds);
  }

  async dispatch(action) {
    this.store.dispatch(action);
    await this.advanceTime(0);
  }

  select(selector, ...parameters) {
    return selector(this.store.getState(), ...parameters);
  }

  async signIn(username, tenantHost = TENANT_HOST) {
    await this.dispatch(
      signIn({ tenantHost, username, password: logins.password }),
    );
  }

  async setIsOnline(isOnline) {
    this.services.network.setIsOnline(isOnline);
    await this.advanceTime(0);
  }
}

/** Starts a device, by default with `operator` in bin B-07. Pass null to omit a step. */
export async function startDevice({
  server,
  username = 'operator',
  warehouseId = username && WAREHOUSES[0].id,
  binId = warehouseId && BIN_B07.id,
} = {}) {
  const device = new TestDevice(server);
  await device.startApp();
  if (username) {
    await device.signIn(username);
  }
  if (warehouseId) {
    await device.dispatch(openWarehouse(warehouseId));
  }
  if (binId) {
    await device.dispatch(openBin({ binId }));
  }
  return device;
}
