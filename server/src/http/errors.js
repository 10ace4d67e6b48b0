import { DOMAIN_ERRORS } from '@dropline/domain';

export const MAX_ISSUE_COUNT = 100;

/** Every error code of the API. A 400 with a `path` names that field. */
export const API_ERRORS = {
  ...DOMAIN_ERRORS,
  invalid_request: { status: 400, message: 'The request is invalid.' },
  idempotency_key_reused: {
    status: 400,
    path: 'Idempotency-Key',
    message: 'Idempotency-Key was already used for a different request.',
  },
  unauthorized: {
    status: 401,
    message: 'The Bearer token is missing, expired or revoked.',
  },
  invalid_sign_in_code: {
    status: 401,
    message: 'code is expired or already used, or does not match codeVerifier.',
  },
  invalid_refresh_token: {
    status: 401,
    message: 'refreshToken is expired or revoked.',
  },
  account_not_authorized: { status: 403, message: 'Account not authorized' },
  not_found: { status: 404, message: 'The route or record does not exist.' },
  already_exists: {
    status: 409,
    message: 'A record with this id already exists.',
  },
  payload_too_large: { status: 413, message: 'The request body is too large.' },
  unsupported_media_type: {
    status: 415,
    message: 'Content-Type must be application/json.',
  },
  rate_limited: {
    status: 429,
    message: 'Too many requests. Retry after the time in Retry-After.',
  },
  internal_error: { status: 500, message: 'The server failed unexpectedly.' },
  optimizer_busy: {
    status: 503,
    message: 'The optimizer has too many requests. Retry later.',
  },
  database_unavailable: {
    status: 503,
    message: 'The database is unavailable. Retry later.',
  },
};

export class ApiError extends Error {
  /**
   * @param {keyof API_ERRORS} code
   * @param {{ message?: string, issues?: object[], record?: object }} [details]
   */
  constructor(
    code,
    { message = API_ERRORS[code].message, issues, record } = {},
  ) {
    super(message);
    this.code = code;
    this.status = API_ERRORS[code].status;
    this.issues = issues ?? [{ path: API_ERRORS[code].path ?? '', message }];
    this.record = record ?? null;
  }

  toResponseBody(requestId) {
    const { code, message, status, issues, record } = this;
    return {
      code,
      message,
      requestId,
      ...(status === 400 && { issues }),
      ...(status === 409 && { record }),
    };
  }
}

/** Creates a 400 from `[{ path, message }]`, where a message continues its path. */
export function createValidationError(issues) {
  const [{ path, message }] = issues;
  return new ApiError('invalid_request', {
    message: `${path || 'The request body'} ${message}.`,
    issues: issues.slice(0, MAX_ISSUE_COUNT),
  });
}
