import { FakeServer } from '../../dev/testing/FakeServer';
import { createApiClient } from './client';

const NETWORK_ERROR = { code: 'network_error', status: null };
const EXPIRED_RESPONSE = {
  status: 401,
  body: { code: 'session_expired', message: 'Expired.' },
};

/** Sends one request to `handler`. `outcome` resolves to the body or to the error. */
function sendRequest(handler, options) {
  const server = new FakeServer();
  const onTokenRejected = jest.fn();
  server.setHandler('GET /example', handler);
  const outcome = createApiClient({
    serverUrl: 'https://tallybin.example.com',
    httpAdapter: server.handleRequest,
    getToken: () => 'current-token',
    onTokenRejected,
  })
    .sendRequest({
      url: '/example',
      isExpectedBody: body => typeof body === 'object',
      ...options,
    })
    .catch(error => error);
  return { outcome, onTokenRejected };
}

const echoHeaders = ({ headers }) => ({ body: headers });

function createSlowHandler(delayMs) {
  return () =>
    new Promise(resolve => setTimeout(resolve, delayMs, { body: { id: 1 } }));
}

test('sends the current token as a bearer header', async () => {
  const { outcome } = sendRequest(echoHeaders);

  expect(await outcome).toHaveProperty('Authorization', 'Bearer current-token');
});

test('sends no Authorization header for a null token', async () => {
  const { outcome } = sendRequest(echoHeaders, { token: null });

  expect(Object.keys(await outcome)).toEqual(['Accept']);
});

test('a 204 resolves to null', async () => {
  const { outcome } = sendRequest(() => ({ status: 204 }), {
    isExpectedBody: undefined,
  });

  expect(await outcome).toBeNull();
});

test.each([
  ['JSON instead of a list', { body: { captive: true } }, Array.isArray],
  ['JSON instead of a 204', { body: { captive: true } }, undefined],
  ['a 204 instead of a list', { status: 204 }, Array.isArray],
])('%s is a network error', async (_name, response, isExpectedBody) => {
  const { outcome } = sendRequest(() => response, { isExpectedBody });

  expect(await outcome).toMatchObject(NETWORK_ERROR);
});

test("an error has the server's code, message and status", async () => {
  const body = { code: 'unknown_bin', message: 'No such bin.' };

  const { outcome } = sendRequest(() => ({ status: 404, body }));

  expect(await outcome).toMatchObject({
    ...body,
    name: 'ApiError',
    status: 404,
  });
});

test.each([
  [14999, { id: 1 }],
  [15001, NETWORK_ERROR],
])('a response after %i ms gives %j', async (delayMs, expected) => {
  const { outcome } = sendRequest(createSlowHandler(delayMs));

  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await outcome).toMatchObject(expected);
});

test('a dropped connection is a network error', async () => {
  const { outcome } = sendRequest(() => Promise.reject(new Error('Reset.')));

  expect(await outcome).toMatchObject(NETWORK_ERROR);
});

test.each([200, 302, 401, 403, 502, 511])(
  "a captive portal's page with status %i is a network error",
  async status => {
    const { outcome } = sendRequest(() => ({ status, body: '<html>' }));

    expect(await outcome).toMatchObject(NETWORK_ERROR);
  },
);

test.each([
  ['current-token', 1],
  ['earlier-token', 0],
])('a 401 for %s reports %i rejected tokens', async (token, expected) => {
  const { outcome, onTokenRejected } = sendRequest(() => EXPIRED_RESPONSE, {
    token,
  });

  await outcome;

  expect(onTokenRejected).toHaveBeenCalledTimes(expected);
});

test('a 401 with any error code rejects the token', async () => {
  const { outcome, onTokenRejected } = sendRequest(() => ({
    status: 401,
    body: { code: 'not_authenticated', message: 'No token.' },
  }));

  await outcome;

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

test("a proxy's 401 does not reject the token", async () => {
  const { outcome, onTokenRejected } = sendRequest(() => ({
    status: 401,
    body: '<html>',
  }));

  await outcome;

  expect(onTokenRejected).not.toHaveBeenCalled();
});
