/** Keeps the registration in memory and delivers events to its listeners. */
export class FakePushService {
  registration = null;
  listeners = new Set();

  register(token, warehouseId) {
    this.registration = { token, warehouseId };
  }

  unregister() {
    this.registration = null;
  }

  onMessage(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  deliverEvent(warehouseId, event) {
    if (this.registration?.warehouseId === warehouseId) {
      this.listeners.forEach(listener => listener(event));
    }
  }
}
