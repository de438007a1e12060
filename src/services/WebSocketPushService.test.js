import { WebSocketPushService } from './WebSocketPushService';

let sockets;
let events;
let service;

class FakeWebSocket {
  close = jest.fn();

  constructor(url, protocols) {
    Object.assign(this, { url, protocols, createdAt: Date.now() });
    sockets.push(this);
  }

  receiveEvent(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  receiveClose(code = 1006) {
    this.onclose?.({ code });
  }
}

function measureReconnectDelay() {
  const closedAt = Date.now();
  sockets.at(-1).receiveClose();
  jest.advanceTimersToNextTimer();
  return sockets.at(-1).createdAt - closedAt;
}

beforeEach(() => {
  sockets = [];
  events = [];
  global.WebSocket = FakeWebSocket;
  jest.spyOn(Math, 'random').mockReturnValue(1);
  service = new WebSocketPushService({ serverUrl: 'https://example.com/api' });
  service.onMessage(event => events.push(event));
  service.register('token-1', 'W 1');
});

afterEach(() => {
  Math.random.mockRestore();
});

test('the token is a subprotocol and not part of the URL', () => {
  expect(sockets).toMatchObject([
    {
      url: 'wss://example.com/api/warehouses/W%201/events',
      protocols: ['bearer', 'token-1'],
    },
  ]);
});

test('listeners receive every event except heartbeats', () => {
  sockets[0].receiveEvent({ type: 'connected' });
  sockets[0].receiveEvent({ type: 'heartbeat' });

  expect(events).toEqual([{ type: 'connected' }]);
});

test('the reconnect delay doubles up to 30 s', () => {
  const delays = Array.from({ length: 6 }, measureReconnectDelay);

  expect(delays).toEqual([2000, 4000, 8000, 16000, 30000, 30000]);
});

test('jitter shortens the reconnect delay by up to half', () => {
  Math.random.mockReturnValue(0);

  expect(measureReconnectDelay()).toBe(1000);
});

test('a heartbeat resets the reconnect delay', () => {
  measureReconnectDelay();

  sockets.at(-1).receiveEvent({ type: 'heartbeat' });

  expect(measureReconnectDelay()).toBe(2000);
});

test('a handshake without a response is repeated', () => {
  jest.advanceTimersByTime(17000);

  expect(sockets).toHaveLength(2);
});

test('a connection without heartbeats is replaced', () => {
  sockets[0].receiveEvent({ type: 'connected' });

  jest.advanceTimersByTime(52000);

  expect(sockets).toHaveLength(2);
});

test('heartbeats keep an idle connection open', () => {
  for (let index = 0; index < 10; index++) {
    sockets[0].receiveEvent({ type: 'heartbeat' });
    jest.advanceTimersByTime(30000);
  }

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test.each([
  [4401, 'sessionExpired'],
  [4403, 'permissionDenied'],
])('close code %i emits %s instead of reconnecting', (code, type) => {
  sockets[0].receiveClose(code);

  expect(events).toEqual([{ type }]);
  expect(jest.getTimerCount()).toBe(0);
});

test('unregister cancels a scheduled reconnect', () => {
  sockets[0].receiveClose();

  service.unregister();

  expect(jest.getTimerCount()).toBe(0);
});

test("a replaced connection's events are ignored", () => {
  service.register('token-1', 'W 2');

  sockets[0].receiveEvent({ type: 'connected' });

  expect(events).toEqual([]);
});

test('a handshake that completes after unregister is closed again', () => {
  service.unregister();

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalledTimes(2);
});
