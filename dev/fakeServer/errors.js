import { DOMAIN_ERRORS } from '@dropline/domain';

const ERRORS = {
  ...DOMAIN_ERRORS,
  invalid_request: { status: 400, message: 'The request is invalid.' },
  unauthorized: { status: 401, message: 'The credential is not valid.' },
  invalid_sign_in_code: { status: 401, message: 'code is not valid.' },
  invalid_refresh_token: { status: 401, message: 'refreshToken is not valid.' },
  account_not_authorized: {
    status: 403,
    message: 'The account is not authorized.',
  },
  not_found: { status: 404, message: 'The record does not exist.' },
};

export class ApiError extends Error {
  constructor(code, { record = null, path = ERRORS[code].path } = {}) {
    const { status, message } = ERRORS[code];
    super(message);
    this.status = status;
    this.body = {
      code,
      message,
      requestId: 'fake-server',
      ...(status === 400 && { issues: [{ path, message }] }),
      ...(status === 409 && { record }),
    };
  }
}

export function getOrThrow(table, id) {
  if (!table.has(id)) {
    throw new ApiError('not_found');
  }
  return table.get(id);
}

/** Returns a domain rule's result, or throws its error with the stored record. */
export function unwrapResult(result, storedRecord) {
  if (result.errorCode) {
    throw new ApiError(result.errorCode, { record: storedRecord });
  }
  return result;
}
