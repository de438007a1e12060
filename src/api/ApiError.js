export const NETWORK_ERROR_CODE = 'network_error';

/** A failed request. `status` is null if our server did not respond. */
export class ApiError extends Error {
  constructor({ code, message, status = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** Returns the fields of `error` that the store keeps and `formatError` shows. */
export function serializeError({ code, message }) {
  return { code, message };
}
