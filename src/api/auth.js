import { ApiError, NETWORK_ERROR_CODE } from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LoginRequest']} credentials
 * @returns {Promise<Schemas['Session']>}
 */
export async function postLogin(client, credentials) {
  const session = await client.sendRequest({
    method: 'POST',
    url: '/auth/login',
    data: credentials,
    token: null,
  });
  // A captive portal can respond with JSON of its own.
  if (typeof session?.token !== 'string') {
    throw new ApiError({
      code: NETWORK_ERROR_CODE,
      message: 'The sign-in response lacks a token.',
    });
  }
  return session;
}

export function postLogout(client, token) {
  return client.sendRequest({ method: 'POST', url: '/auth/logout', token });
}
