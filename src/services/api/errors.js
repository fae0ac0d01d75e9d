/**
 * @typedef {object} ApiError
 * @property {import('./generated/types').ErrorResponse['code'] | ClientErrorCode} code
 * @property {number | null} status The HTTP status, or null when no response arrived.
 * @property {boolean} isRetryable Whether the same request can succeed later.
 * @property {Record<string, string>} [fieldErrors] An error code for each refused field.
 * @property {number} [retryAfterSeconds]
 * @property {number} [remainingAttemptCount]
 */

export const HttpStatus = Object.freeze({
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  CONTENT_TOO_LARGE: 413,
  INTERNAL_SERVER_ERROR: 500,
});

/** @enum {string} Codes for failures that carry no error body from the API. */
export const ClientErrorCode = Object.freeze({
  CONNECTION_FAILED: 'connection_failed',
  CONTENT_TOO_LARGE: 'content_too_large',
  SERVER_UNAVAILABLE: 'server_unavailable',
});

/** @returns {ApiError} */
export function createApiError(fetchError, response) {
  if (!response || fetchError.status === 'TIMEOUT_ERROR') {
    return { code: ClientErrorCode.CONNECTION_FAILED, status: null, isRetryable: true };
  }

  const { status } = response;
  if (status === HttpStatus.CONTENT_TOO_LARGE) {
    return { code: ClientErrorCode.CONTENT_TOO_LARGE, status, isRetryable: false };
  }
  if (fetchError.data?.code) {
    return { ...fetchError.data, status, isRetryable: status >= HttpStatus.INTERNAL_SERVER_ERROR };
  }
  return { code: ClientErrorCode.SERVER_UNAVAILABLE, status, isRetryable: true };
}

/** Whether the resource is missing, hidden or closed to the current user. */
export function isUnavailableError(error) {
  return error?.status === HttpStatus.NOT_FOUND || error?.status === HttpStatus.FORBIDDEN;
}
