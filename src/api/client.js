import axios from 'axios';

import { SECOND_MS } from '../domain/duration';
import { ApiError, NETWORK_ERROR_CODE } from './ApiError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

function createNetworkError(message) {
  return new ApiError({ code: NETWORK_ERROR_CODE, message });
}

/** Returns an `isExpectedBody` predicate for an object that has `fieldName`. */
export function createFieldCheck(fieldName) {
  return body => body[fieldName] !== undefined;
}

function readResponseBody({ status, data }, isExpectedBody) {
  if (status === 204 && !isExpectedBody) {
    return null;
  }
  if (status < 300 && data && isExpectedBody?.(data)) {
    return data;
  }
  if (status >= 400 && typeof data?.code === 'string') {
    throw new ApiError({ code: data.code, message: data.message, status });
  }
  // A captive portal or a proxy responded instead of our server.
  throw createNetworkError(`The response with status ${status} is not ours.`);
}

/**
 * Creates a client whose `sendRequest(axiosConfig)` resolves to the response body
 * or rejects with an `ApiError`. A successful response must pass `axiosConfig.isExpectedBody`,
 * or be a 204 if there is none, because a captive portal can respond with JSON of its own.
 */
export function createApiClient({
  serverUrl,
  httpAdapter,
  getToken,
  onTokenRejected,
}) {
  const http = axios.create({
    baseURL: serverUrl,
    adapter: httpAdapter,
    allowAbsoluteUrls: false,
    validateStatus: null,
  });
  http.interceptors.response.use(null, error => {
    throw createNetworkError(error.message);
  });

  async function sendRequest({
    token = getToken(),
    headers,
    isExpectedBody,
    ...request
  }) {
    // On Android, axios's own timeout can cover only the connection attempt.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await http.request({
        ...request,
        headers: { ...headers, Authorization: token && `Bearer ${token}` },
        signal: controller.signal,
      });
      return readResponseBody(response, isExpectedBody);
    } catch (error) {
      if (error.status === 401 && token === getToken()) {
        onTokenRejected();
      }
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return { sendRequest };
}
