import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { createConfig } from '../../src/config/createConfig';
import { MINUTE_MS } from '../../src/domain/duration';
import {
  selectBinRefresh,
  selectIsCatalogComplete,
} from '../../src/store/catalog/selectors';
import { createStore as createAppStore } from '../../src/store/createStore';
import { openBin, openWarehouse } from '../../src/store/preferences/slice';
import {
  selectIsSigningIn,
  selectSignInError,
} from '../../src/store/session/selectors';
import { signIn } from '../../src/store/session/slice';
import { selectIsStartupFinished } from '../../src/store/startup/selectors';
import logins from '../seed/logins.json';
import { createMemoryServices } from '../services/createMemoryServices';
import { createHttpAdapter } from './createHttpAdapter';

const WAIT_TIMEOUT_MS = 5 * MINUTE_MS;

/** The real store and sagas on in-memory services, against a real server. Needs runBundled.mjs. */
export class HeadlessDevice {
  constructor({
    serverUrl,
    tenantHost,
    deviceId,
    httpAdapter = createHttpAdapter(),
    createStore = createAppStore,
  }) {
    this.config = createConfig({ serverUrl });
    this.tenantHost = tenantHost;
    this.services = createMemoryServices({ httpAdapter, deviceId });
    this.createStore = createStore;
  }

  /** Starts the app, or restarts it with only what it has stored. */
  async startApp() {
    this.stopApp();
    const { services, config } = this;
    this.store = this.createStore({ services, config });
    await this.waitForState(selectIsStartupFinished);
  }

  stopApp() {
    this.store?.stopSagas();
  }

  select(selector, ...parameters) {
    return selector(this.store.getState(), ...parameters);
  }

  /** Resolves once the sagas wait only for the network or a timer. */
  async dispatch(action) {
    this.store.dispatch(action);
    await flushMicrotasks();
  }

  async waitForState(isReached) {
    let timer;
    let unsubscribe;
    try {
      await new Promise((resolve, reject) => {
        const checkState = () => this.select(isReached) && resolve();
        const message = `Not reached within ${WAIT_TIMEOUT_MS} ms: ${isReached}`;
        timer = setTimeout(() => reject(new Error(message)), WAIT_TIMEOUT_MS);
        unsubscribe = this.store.subscribe(checkState);
        checkState();
      });
    } finally {
      clearTimeout(timer);
      unsubscribe();
    }
    await flushMicrotasks();
  }

  /** Returns the error that Sign-in shows, or null. */
  async signIn(username) {
    const { tenantHost } = this;
    await this.dispatch(
      signIn({ tenantHost, username, password: logins.password }),
    );
    await this.waitForState(state => !selectIsSigningIn(state));
    return this.select(selectSignInError);
  }

  /** Resolves once the offline copy is complete. */
  async openWarehouse(warehouseId) {
    await this.dispatch(openWarehouse(warehouseId));
    await this.waitForState(selectIsCatalogComplete);
  }

  /** Resolves once the request for the bin's stock has ended. */
  async openBin(binId) {
    await this.dispatch(openBin({ binId }));
    await this.waitForState(state => !selectBinRefresh(state).isLoading);
  }
}
