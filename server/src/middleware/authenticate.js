import {
  getDurationMs,
  isAuthorizedUser,
  MS_PER_MINUTE,
} from '@dropline/domain';
import { updateLastSeenAt } from '../auth/accounts.js';
import { findAccountByAccessToken } from '../auth/sessions.js';
import { ApiError } from '../http/errors.js';
import { findActiveApiKey } from '../organizations/apiKeys.js';
import { createRateLimiter } from './rateLimit.js';

const LAST_SEEN_RESOLUTION_MS = MS_PER_MINUTE;

export function getBearerToken(c) {
  const match = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '');
  if (!match) {
    throw new ApiError('unauthorized');
  }
  return match[1];
}

function isLastSeenOutdated({ lastSeenAt }, now) {
  return (
    lastSeenAt === null ||
    getDurationMs(lastSeenAt, now) >= LAST_SEEN_RESOLUTION_MS
  );
}

/** Requires an active user's access token. Sets `user`, `organization` and `orgId`. */
export function createRequireUser({ db, config }) {
  const countRequest = createRateLimiter(config.rateLimitPerCaller);

  return async function requireUser(c, next) {
    const now = c.get('now');
    const account = await findAccountByAccessToken(db, {
      accessToken: getBearerToken(c),
      now,
    });
    if (!isAuthorizedUser(account?.user)) {
      throw new ApiError('unauthorized');
    }
    const { user, organization } = account;
    c.set('user', user);
    c.set('organization', organization);
    c.set('orgId', organization.id);

    await countRequest(c, JSON.stringify([organization.id, user.id]));
    if (isLastSeenOutdated(user, now)) {
      await updateLastSeenAt(db, user, now);
    }
    await next();
  };
}

/** Requires a back-office API key. Sets `orgId`. */
export function createRequireApiKey({ db, config }) {
  const countRequest = createRateLimiter(config.rateLimitPerCaller);

  return async function requireApiKey(c, next) {
    const apiKey = await findActiveApiKey(db, getBearerToken(c));
    if (!apiKey) {
      throw new ApiError('unauthorized');
    }
    c.set('orgId', apiKey.orgId);
    await countRequest(c, apiKey.id);
    await next();
  };
}
