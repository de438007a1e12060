/** A connection that a test switches. While online, it passes requests to `onlineAdapter`. */
export class FakeNetwork {
  isOnline = true;
  listeners = new Set();

  constructor(onlineAdapter) {
    this.httpAdapter = request =>
      this.isOnline
        ? onlineAdapter(request)
        : Promise.reject(new Error('FakeNetwork.isOnline is false.'));
  }

  subscribe(listener) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setIsOnline(isOnline) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
