/** The API did not answer: a network error, a timeout or a foreign response. */
export class UnreachableError extends Error {
  name = 'UnreachableError';
}

/** The API answered with its error body. */
export class ApiError extends Error {
  name = 'ApiError';

  /** @param {{ status: number, code: string, record?: object, retryAfterMs: number }} details */
  constructor({ status, code, record, retryAfterMs }) {
    super(`The API answered ${status} ${code}`);
    this.status = status;
    this.code = code;
    this.record = record;
    this.retryAfterMs = retryAfterMs;
  }
}

/** The server rejected the refresh token. */
export class SessionEndedError extends Error {
  name = 'SessionEndedError';

  /** @param {'expired' | 'deactivated'} reason */
  constructor(reason) {
    super(`The session ended with reason ${reason}`);
    this.reason = reason;
  }
}

/** The phone could not store a response or the new tokens. */
export class StorageError extends Error {
  name = 'StorageError';
}

/** A rejection is final; every other failure of a request is worth a retry. */
export function isRejection(error) {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    ![401, 429].includes(error.status)
  );
}

export function getFailureCode(error) {
  if (error instanceof StorageError) {
    return 'storage_failed';
  }
  return error instanceof UnreachableError ? 'offline' : 'server_error';
}
