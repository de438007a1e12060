import logins from '../../seed/logins.json';
import { WAREHOUSES } from '../fixtures';

const TOKEN_LIFETIME_MS = 12 * 60 * 60 * 1000;

function listWarehouses(user) {
  return WAREHOUSES.filter(({ code }) => user.warehouseCodes.includes(code));
}

/** Returns the entry of logins.json for which the request's token was issued. */
export function findRequestUser({ headers }) {
  return logins.users.find(({ username }) =>
    headers.Authorization.endsWith(`:${username}`),
  );
}

export function addAccountRoutes(server) {
  server.setHandler('POST /auth/login', ({ body }) => {
    const user = logins.users.find(
      ({ username }) => username === body.username,
    );
    if (!user || body.password !== logins.password) {
      return {
        status: 401,
        body: { code: 'invalid_credentials', message: 'Refused.' },
      };
    }
    return {
      body: {
        token: `token-${server.requests.length}:${user.username}`,
        signedInAt: new Date(),
        expiresAt: new Date(Date.now() + TOKEN_LIFETIME_MS),
        userId: user.username,
        displayName: user.displayName,
        roles: user.roles,
        language: 'en',
        warehouses: listWarehouses(user),
      },
    };
  });
  server.setHandler('POST /auth/logout', () => ({ status: 204 }));
  server.setHandler('GET /warehouses', request => ({
    body: listWarehouses(findRequestUser(request)),
  }));
}
