/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LoginRequest']} credentials
 * @returns {Promise<Schemas['Session']>}
 */
export function postLogin(client, credentials) {
  return client.sendRequest({
    method: 'POST',
    url: '/auth/login',
    data: credentials,
    token: null,
    isExpectedBody: ({ token }) => typeof token === 'string',
  });
}

export function postLogout(client, token) {
  return client.sendRequest({ method: 'POST', url: '/auth/logout', token });
}
