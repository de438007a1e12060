import { SECOND_MS } from '../domain/duration';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
// The server sends a heartbeat every 30 s.
const IDLE_TIMEOUT_MS = 50 * SECOND_MS;
const FIRST_RECONNECT_DELAY_MS = 2 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

// After these close codes, reconnecting with the same registration cannot succeed.
const EVENT_TYPES_BY_CLOSE_CODE = {
  4401: 'sessionExpired',
  4403: 'permissionDenied',
};

// The jitter spreads a warehouse's reconnections after a server restart.
function calculateReconnectDelay(failureCount) {
  const maxDelay = Math.min(
    FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (maxDelay * (1 + Math.random())) / 2;
}

function discardSocket(socket) {
  socket.onmessage = null;
  socket.onclose = null;
  // React Native on Android ignores close() during the handshake.
  socket.onopen = () => socket.close();
  socket.close();
}

/** The `PushService` that receives a warehouse's events over the server's WebSocket. */
export class WebSocketPushService {
  listeners = new Set();
  socket = null;
  // Holds the timeout of the current socket, or the delay before the next one.
  timer = null;
  failureCount = 0;

  constructor({ serverUrl }) {
    this.baseUrl = serverUrl.replace(/^https:/i, 'wss:');
  }

  /** Connects at once, replacing any previous connection. */
  register(token, warehouseId) {
    this.unregister();
    this.failureCount = 0;
    this.openSocket({ token, warehouseId });
  }

  unregister() {
    clearTimeout(this.timer);
    if (this.socket) {
      discardSocket(this.socket);
      this.socket = null;
    }
  }

  onMessage(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openSocket(registration) {
    const { token, warehouseId } = registration;
    const reconnect = () => this.scheduleReconnect(registration);

    // Unlike a URL, a subprotocol does not appear in access logs.
    this.socket = new WebSocket(
      `${this.baseUrl}/warehouses/${encodeURIComponent(warehouseId)}/events`,
      ['bearer', token],
    );
    this.restartTimer(reconnect, CONNECT_TIMEOUT_MS);

    this.socket.onmessage = ({ data }) => {
      // A half-open connection reports no close, so only the timeout detects it.
      this.restartTimer(reconnect, IDLE_TIMEOUT_MS);
      const event = JSON.parse(data);
      if (event.type === 'heartbeat') {
        // A connection that fails before its first heartbeat continues the backoff.
        this.failureCount = 0;
      } else {
        this.emitEvent(event);
      }
    };
    this.socket.onclose = ({ code }) => {
      const type = EVENT_TYPES_BY_CLOSE_CODE[code];
      if (type) {
        this.unregister();
        this.emitEvent({ type });
      } else {
        reconnect();
      }
    };
  }

  scheduleReconnect(registration) {
    this.unregister();
    this.restartTimer(
      () => this.openSocket(registration),
      calculateReconnectDelay(this.failureCount),
    );
    this.failureCount += 1;
  }

  restartTimer(callback, delayMs) {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  emitEvent(event) {
    this.listeners.forEach(listener => listener(event));
  }
}
