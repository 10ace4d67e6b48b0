import { USER_ROLES } from '@dropline/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import {
  defineOrgFirstPrimaryKey,
  definePrimaryKey,
  defineReference,
  isoTimestamp,
} from './columns.js';

// `other` is for staff whom the back office lists but who may not use the app.
export const userRole = pgEnum('user_role', [...USER_ROLES, 'other']);

export const organizations = pgTable('organizations', {
  id: text().primaryKey(),
  name: text().notNull(),
  timeZone: text().notNull(),
  dayStartTime: text().notNull().default('00:00'),
});

export function defineOrgIdColumn() {
  return text()
    .notNull()
    .references(() => organizations.id);
}

export const users = pgTable(
  'users',
  {
    orgId: defineOrgIdColumn(),
    id: text().notNull(),
    name: text().notNull(),
    role: userRole().notNull(),
    active: boolean().notNull(),
    ssoSubject: text().notNull(),
    breakAllowanceMin: integer().notNull(),
    timeZone: text(),
    lastSeenAt: isoTimestamp(),
  },
  table => [
    defineOrgFirstPrimaryKey(table),
    // Sign-in names no organization, so a subject is unique across all of them.
    uniqueIndex('users_active_sso_subject')
      .on(sql`lower(${table.ssoSubject})`)
      .where(sql`${table.active}`),
  ],
);

export const breaks = pgTable(
  'breaks',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    userId: text().notNull(),
    date: date().notNull(),
    startAt: isoTimestamp().notNull(),
    endAt: isoTimestamp(),
    note: text(),
    isAutoClosed: boolean().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  table => [
    definePrimaryKey(table),
    defineReference('breaks_user', table, table.userId, users),
    index('breaks_by_date').on(table.date, table.orgId, table.userId),
    uniqueIndex('breaks_one_open_per_user')
      .on(table.userId, table.orgId)
      .where(sql`${table.endAt} is null`),
    check('breaks_end_after_start', sql`${table.endAt} >= ${table.startAt}`),
  ],
);
