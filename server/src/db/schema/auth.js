import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineReference, isoTimestamp } from './columns.js';
import { defineOrgIdColumn, users } from './organizations.js';

export const apiKeys = pgTable('api_keys', {
  id: text().primaryKey(),
  orgId: defineOrgIdColumn(),
  name: text().notNull(),
  keyHash: text().notNull().unique('api_keys_key_hash'),
  createdAt: isoTimestamp().notNull(),
  revokedAt: isoTimestamp(),
});

// The two sign-in tables precede the user's identification, so they alone have
// no organization.

/** A sign-in between `GET /auth/authorize` and `GET /auth/callback`. */
export const signInRequests = pgTable('sign_in_requests', {
  providerStateHash: text().primaryKey(),
  providerNonce: text().notNull(),
  providerCodeVerifier: text().notNull(),
  appRedirectUri: text().notNull(),
  appState: text().notNull(),
  appCodeChallenge: text().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** A sign-in between `GET /auth/callback` and `POST /auth/session`. */
export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  appCodeChallenge: text().notNull(),
  ssoSubject: text(),
  expiresAt: isoTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: text().notNull(),
    userId: text().notNull(),
    lastPresentedTokenHash: text(),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [
    defineReference('sessions_user', table, table.userId, users),
    index('sessions_by_user').on(table.userId, table.orgId),
  ],
);

/** One row for each pair of tokens that a session has issued. */
export const sessionTokens = pgTable(
  'session_tokens',
  {
    refreshTokenHash: text().primaryKey(),
    accessTokenHash: text()
      .notNull()
      .unique('session_tokens_access_token_hash'),
    parentTokenHash: text(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    issuedAt: isoTimestamp().notNull(),
  },
  table => [
    index('session_tokens_by_session').on(table.sessionId),
    index('session_tokens_by_age').on(table.issuedAt),
  ],
);
