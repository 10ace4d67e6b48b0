import { isDatabaseUnavailableError } from '../db/errors.js';
import { ApiError } from './errors.js';

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  return new ApiError(
    isDatabaseUnavailableError(error)
      ? 'database_unavailable'
      : 'internal_error',
  );
}

/** Answers any thrown error in the API's error format. */
export function handleError(error, c) {
  const apiError = toApiError(error);
  if (apiError.status === 401) {
    c.header('WWW-Authenticate', 'Bearer');
  }
  c.set('errorCode', apiError.code);
  return c.json(apiError.toResponseBody(c.get('requestId')), apiError.status);
}

export function handleNotFound(c) {
  return handleError(new ApiError('not_found'), c);
}
