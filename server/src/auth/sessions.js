import {
  addMilliseconds,
  isAuthorizedUser,
  MS_PER_MINUTE,
} from '@dropline/domain';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { matchAnyValue, runTransaction } from '../db/database.js';
import { definePreparedQuery } from '../db/preparedQueries.js';
import {
  organizations,
  sessions,
  sessionTokens,
  users,
} from '../db/schema/index.js';
import { MS_PER_DAY } from '../utils/time.js';
import { computeHash, generateToken } from '../utils/tokens.js';
import { accountColumns, findAccount } from './accounts.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;
export const REFRESH_TOKEN_LIFETIME_MS = 30 * MS_PER_DAY;

async function issueTokens(tx, { sessionId, parentTokenHash, now }) {
  const accessToken = generateToken('dla');
  const refreshToken = generateToken('dlr');
  await tx.insert(sessionTokens).values({
    accessTokenHash: computeHash(accessToken),
    refreshTokenHash: computeHash(refreshToken),
    parentTokenHash,
    sessionId,
    issuedAt: now,
  });
  return { accessToken, refreshToken };
}

/** Starts a session and returns its first `{ accessToken, refreshToken }`. */
export function createSession(db, { orgId, userId, now }) {
  const expiresAt = addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS);
  return runTransaction(db, async tx => {
    const [session] = await tx
      .insert(sessions)
      .values({ orgId, userId, expiresAt })
      .returning();
    return issueTokens(tx, {
      sessionId: session.id,
      parentTokenHash: null,
      now,
    });
  });
}

async function lockSession(tx, { refreshToken, now }) {
  const [row] = await tx
    .select({ session: sessions, token: sessionTokens })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .where(
      and(
        eq(sessionTokens.refreshTokenHash, computeHash(refreshToken)),
        gt(
          sessionTokens.issuedAt,
          addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS),
        ),
      ),
    )
    .for('update', { of: sessions });
  return row ?? {};
}

/**
 * The token that was presented last stays valid, with all of its successors,
 * until one of them is presented. A lost response therefore signs nobody out.
 */
function isTokenCurrent(token, { lastPresentedTokenHash }) {
  return (
    token.refreshTokenHash === lastPresentedTokenHash ||
    token.parentTokenHash === lastPresentedTokenHash
  );
}

/**
 * Rotates a refresh token. Reuse of a superseded token revokes the session.
 * Returns `{ account, tokens }` or `{ errorCode }`.
 */
export function refreshSession(db, { refreshToken, now }) {
  return runTransaction(db, async tx => {
    const { session, token } = await lockSession(tx, { refreshToken, now });
    if (!session) {
      return { errorCode: 'invalid_refresh_token' };
    }
    if (!isTokenCurrent(token, session)) {
      await tx.delete(sessions).where(eq(sessions.id, session.id));
      return { errorCode: 'invalid_refresh_token' };
    }
    const account = await findAccount(tx, session);
    if (!isAuthorizedUser(account.user)) {
      return { errorCode: 'account_not_authorized' };
    }

    await tx
      .update(sessions)
      .set({
        lastPresentedTokenHash: token.refreshTokenHash,
        expiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS),
      })
      .where(eq(sessions.id, session.id));
    const tokens = await issueTokens(tx, {
      sessionId: session.id,
      parentTokenHash: token.refreshTokenHash,
      now,
    });
    return { account, tokens };
  });
}

/** Revokes the session that issued `accessToken`, even if the token has expired. */
export async function revokeSession(db, accessToken) {
  const sessionIds = db
    .select({ id: sessionTokens.sessionId })
    .from(sessionTokens)
    .where(eq(sessionTokens.accessTokenHash, computeHash(accessToken)));
  await db.delete(sessions).where(inArray(sessions.id, sessionIds));
}

export async function revokeUserSessions(db, { orgId, userIds }) {
  await db
    .delete(sessions)
    .where(
      and(eq(sessions.orgId, orgId), matchAnyValue(sessions.userId, userIds)),
    );
}

const selectAccountByToken = definePreparedQuery('select_account', db =>
  db
    .select(accountColumns)
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .innerJoin(
      users,
      and(eq(users.orgId, sessions.orgId), eq(users.id, sessions.userId)),
    )
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(
      and(
        eq(sessionTokens.accessTokenHash, sql.placeholder('accessTokenHash')),
        gt(sessionTokens.issuedAt, sql.placeholder('minIssuedAt')),
      ),
    ),
);

/** Returns undefined unless `accessToken` is valid at `now`. */
export async function findAccountByAccessToken(db, { accessToken, now }) {
  const [account] = await selectAccountByToken(db, {
    accessTokenHash: computeHash(accessToken),
    minIssuedAt: addMilliseconds(now, -ACCESS_TOKEN_LIFETIME_MS),
  });
  return account;
}
