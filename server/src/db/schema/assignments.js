import {
  ASSIGNMENT_STATUSES,
  CASH_LOAD_LINE_KINDS,
  COIN_UNITS,
} from '@dropline/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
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
import { definePrimaryKey, defineReference, isoTimestamp } from './columns.js';
import { locations, routes } from './locations.js';
import { users } from './organizations.js';

export const assignmentStatus = pgEnum(
  'assignment_status',
  ASSIGNMENT_STATUSES,
);
export const cashLoadKind = pgEnum('cash_load_kind', CASH_LOAD_LINE_KINDS);
export const coinUnit = pgEnum('coin_unit', COIN_UNITS);

export const assignments = pgTable(
  'assignments',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    date: date().notNull(),
    locationId: text().notNull(),
    collectorId: text().notNull(),
    routeId: text().notNull(),
    sequence: integer().notNull(),
    status: assignmentStatus().notNull(),
    instructions: text(),
    specialNotes: text(),
    skipReason: text(),
    discrepancyNote: text(),
    startedAt: isoTimestamp(),
    completedAt: isoTimestamp(),
    updatedAt: isoTimestamp().notNull(),
    updatedBy: text(),
    cashLoadVersion: integer().notNull(),
    // The values that the back office last sent. Sending them again must not
    // undo a reorder or a reassignment.
    exportedSequence: integer().notNull(),
    exportedCollectorId: text().notNull(),
  },
  table => [
    definePrimaryKey(table),
    defineReference('assignments_location', table, table.locationId, locations),
    defineReference('assignments_collector', table, table.collectorId, users),
    defineReference('assignments_route', table, table.routeId, routes),
    defineReference('assignments_updated_by', table, table.updatedBy, users),
    index('assignments_by_date').on(table.date, table.orgId, table.collectorId),
    index('assignments_by_location').on(
      table.locationId,
      table.orgId,
      table.collectorId,
    ),
    uniqueIndex('assignments_one_in_progress_per_collector')
      .on(table.collectorId, table.orgId)
      .where(sql`${table.status} = 'in_progress'`),
    check(
      'assignments_skipped_has_reason',
      sql`${table.status} <> 'skipped' or ${table.skipReason} is not null`,
    ),
    check(
      'assignments_completed_has_time',
      sql`${table.status} <> 'completed' or ${table.completedAt} is not null`,
    ),
  ],
);

export const cashLoadLines = pgTable(
  'cash_load_lines',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    assignmentId: text().notNull(),
    lineIndex: integer().notNull(),
    kind: cashLoadKind().notNull(),
    position: text(),
    denomination: integer().notNull(),
    quantity: integer().notNull(),
    unit: coinUnit(),
    valueCents: bigint({ mode: 'number' }).notNull(),
    swap: boolean().notNull(),
    done: boolean().notNull(),
    changedInVersion: integer().notNull(),
  },
  table => [
    definePrimaryKey(table),
    defineReference(
      'cash_load_lines_assignment',
      table,
      table.assignmentId,
      assignments,
    ).onDelete('cascade'),
    index('cash_load_lines_by_assignment').on(table.assignmentId, table.orgId),
    check(
      'cash_load_lines_not_negative',
      sql`least(${table.denomination}, ${table.quantity}, ${table.valueCents}) >= 0`,
    ),
    check(
      'cash_load_lines_cassette_value',
      sql`${table.kind} <> 'cassette' or ${table.valueCents} = ${table.denomination}::bigint * ${table.quantity}`,
    ),
  ],
);
