import {
  ACCOUNT_TYPES,
  CONTACT_ROLES,
  VISIT_FREQUENCIES,
} from '@dropline/domain';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import {
  defineOrgFirstPrimaryKey,
  definePrimaryKey,
  defineReference,
  isoTimestamp,
} from './columns.js';
import { defineOrgIdColumn, users } from './organizations.js';

export const accountType = pgEnum('account_type', ACCOUNT_TYPES);
export const visitFrequency = pgEnum('visit_frequency', VISIT_FREQUENCIES);
export const contactRole = pgEnum('contact_role', CONTACT_ROLES);

export const routes = pgTable(
  'routes',
  {
    orgId: defineOrgIdColumn(),
    id: text().notNull(),
    name: text().notNull(),
  },
  table => [defineOrgFirstPrimaryKey(table)],
);

export const locations = pgTable(
  'locations',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    name: text().notNull(),
    accountType: accountType().notNull(),
    frequency: visitFrequency().notNull(),
    routeId: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    hours: jsonb(),
    encryptedAlarmCode: text(),
    accessNotes: text(),
    timeZone: text(),
    serviceDurationMinutes: integer().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  table => [
    definePrimaryKey(table),
    defineReference('locations_route', table, table.routeId, routes),
    check(
      'locations_coordinates_in_range',
      sql`abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`,
    ),
  ],
);

export const equipment = pgTable(
  'equipment',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    locationId: text().notNull(),
    name: text().notNull(),
    makeModel: text(),
    serial: text(),
    assetTag: text(),
  },
  table => [
    definePrimaryKey(table),
    defineReference('equipment_location', table, table.locationId, locations),
    index('equipment_by_location').on(table.locationId, table.orgId),
  ],
);

export const contacts = pgTable(
  'contacts',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    locationId: text().notNull(),
    name: text().notNull(),
    role: contactRole().notNull(),
    phone: text(),
    email: text(),
    notes: text(),
    updatedAt: isoTimestamp().notNull(),
    updatedBy: text(),
    // A deleted contact keeps its row, so that the next export cannot restore it.
    deletedAt: isoTimestamp(),
    // The hash of the fields that the back office last sent.
    exportedHash: text(),
  },
  table => [
    definePrimaryKey(table),
    defineReference('contacts_location', table, table.locationId, locations),
    defineReference('contacts_updated_by', table, table.updatedBy, users),
    index('contacts_by_location').on(table.locationId, table.orgId),
    check(
      'contacts_phone_or_email',
      sql`${table.phone} is not null or ${table.email} is not null`,
    ),
  ],
);
