import { isAuthorizedUser } from '@dropline/domain';
import { Hono } from 'hono';
import { findActiveAccountBySubject } from '../../auth/accounts.js';
import {
  createSession,
  refreshSession,
  revokeSession,
} from '../../auth/sessions.js';
import { consumeSignInCode } from '../../auth/signIns.js';
import { ApiError } from '../../http/errors.js';
import { describeOperation } from '../../http/openapi.js';
import { getBearerToken } from '../../middleware/authenticate.js';
import { validateJson } from '../../middleware/validate.js';
import {
  createSessionSchema,
  refreshSessionSchema,
  sessionSchema,
} from './schemas.js';

const createOperation = describeOperation({
  operationId: 'createSession',
  tags: ['Sign-in'],
  summary: 'Exchange a sign-in code for tokens',
  description:
    'An inactive, unknown or wrong-role account gets 403 `account_not_authorized`.',
  response: { status: 200, description: 'The session.', schema: sessionSchema },
  errorStatuses: [401, 403, 429, 500, 503],
});

const refreshOperation = describeOperation({
  operationId: 'refreshSession',
  tags: ['Sign-in'],
  summary: 'Exchange a refresh token for new tokens',
  description:
    'A refresh token and its successors stay valid until one successor is presented. Reuse after that revokes the session.',
  response: { status: 200, description: 'The session.', schema: sessionSchema },
  errorStatuses: [401, 403, 429, 500, 503],
});

const revokeOperation = describeOperation({
  operationId: 'revokeSession',
  tags: ['Sign-in'],
  summary: 'Sign out',
  description: 'The access token may have expired.',
  securityScheme: 'accessToken',
  response: { status: 204, description: 'The session no longer exists.' },
});

export function createSessionRoutes({ config, db }) {
  async function handleCreate(c) {
    const now = c.get('now');
    const signInCode = await consumeSignInCode(db, {
      ...c.req.valid('json'),
      now,
    });
    if (!signInCode) {
      throw new ApiError('invalid_sign_in_code');
    }
    const account = await findActiveAccountBySubject(db, {
      ssoSubject: signInCode.ssoSubject,
      // Emails, user names and object ids are case-insensitive; `sub` is not.
      isCaseSensitive: config.oidcSubjectClaim === 'sub',
    });
    if (!isAuthorizedUser(account?.user)) {
      throw new ApiError('account_not_authorized');
    }
    const { orgId, id: userId } = account.user;
    const tokens = await createSession(db, { orgId, userId, now });
    return c.json({ ...account, ...tokens });
  }

  async function handleRefresh(c) {
    const { errorCode, account, tokens } = await refreshSession(db, {
      ...c.req.valid('json'),
      now: c.get('now'),
    });
    if (errorCode) {
      throw new ApiError(errorCode);
    }
    return c.json({ ...account, ...tokens });
  }

  async function handleRevoke(c) {
    await revokeSession(db, getBearerToken(c));
    return c.body(null, 204);
  }

  return new Hono()
    .post(
      '/session',
      createOperation,
      validateJson(createSessionSchema),
      handleCreate,
    )
    .post(
      '/refresh',
      refreshOperation,
      validateJson(refreshSessionSchema),
      handleRefresh,
    )
    .delete('/session', revokeOperation, handleRevoke);
}
