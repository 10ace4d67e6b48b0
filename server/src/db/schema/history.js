import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { assignmentStatus } from './assignments.js';
import {
  defineOrgFirstPrimaryKey,
  definePrimaryKey,
  defineReference,
  isoTimestamp,
} from './columns.js';
import { locations } from './locations.js';
import { defineOrgIdColumn, users } from './organizations.js';

export const accessLogs = pgTable(
  'access_logs',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    userId: text().notNull(),
    locationId: text().notNull(),
    at: isoTimestamp().notNull(),
  },
  table => [
    definePrimaryKey(table),
    defineReference('access_logs_user', table, table.userId, users),
    defineReference('access_logs_location', table, table.locationId, locations),
  ],
);

export const rejectedWrites = pgTable(
  'rejected_writes',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    // No foreign key: the back office may have deleted the assignment.
    assignmentId: text().notNull(),
    userId: text().notNull(),
    status: assignmentStatus().notNull(),
    code: text().notNull(),
    skipReason: text(),
    discrepancyNote: text(),
    updatedAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull(),
  },
  table => [
    definePrimaryKey(table),
    defineReference('rejected_writes_user', table, table.userId, users),
    index('rejected_writes_by_assignment').on(table.assignmentId, table.orgId),
  ],
);

export const events = pgTable(
  'events',
  {
    orgId: defineOrgIdColumn(),
    id: bigint({ mode: 'bigint' }).generatedAlwaysAsIdentity(),
    type: text().notNull(),
    actorId: text(),
    occurredAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull(),
    record: json().notNull(),
  },
  table => [defineOrgFirstPrimaryKey(table)],
);

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    orgId: text().notNull(),
    userId: text().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    responseStatus: integer().notNull(),
    responseBody: json(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.userId, table.key] }),
    defineReference('idempotency_records_user', table, table.userId, users),
    index('idempotency_records_by_age').on(table.createdAt),
  ],
);
