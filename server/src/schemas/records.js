// The records that responses contain. These schemas produce openapi.json, and
// the tests validate every response against that file.
import {
  ACCOUNT_TYPES,
  ASSIGNMENT_STATUSES,
  CASH_LOAD_LINE_KINDS,
  COIN_UNITS,
  CONTACT_ROLES,
  VISIT_FREQUENCIES,
} from '@dropline/domain';
import * as v from 'valibot';
import { userRole } from '../db/schema/index.js';

export const WEEKDAY_KEYS = ['0', '1', '2', '3', '4', '5', '6'];

const text = v.string();
const nullableText = v.nullable(text);
const integer = v.pipe(v.number(), v.integer());
const date = v.pipe(v.string(), v.isoDate());
const timestamp = v.pipe(v.string(), v.isoTimestamp());

/** Defines a named schema, which appears once under `components`. */
export function defineRecord(ref, entries) {
  return v.pipe(v.strictObject(entries), v.metadata({ ref }));
}

export const organizationSchema = defineRecord('Organization', {
  id: text,
  name: text,
  timeZone: text,
  dayStartTime: text,
});

export const userSchema = defineRecord('User', {
  id: text,
  name: text,
  role: v.picklist(userRole.enumValues),
  active: v.boolean(),
  orgId: text,
  breakAllowanceMin: integer,
  timeZone: text,
  lastSeenAt: v.nullable(timestamp),
});

export const routeSchema = defineRecord('Route', {
  id: text,
  name: text,
  orgId: text,
});

const dayHoursSchema = defineRecord('DayHours', { open: text, close: text });

const hoursSchema = v.pipe(
  v.strictObject(v.entriesFromList(WEEKDAY_KEYS, v.nullish(dayHoursSchema))),
  v.description(
    '0 is Sunday. A null weekday is closed; an absent one is unknown.',
  ),
);

export const locationSchema = defineRecord('Location', {
  id: text,
  name: text,
  accountType: v.picklist(ACCOUNT_TYPES),
  frequency: v.picklist(VISIT_FREQUENCIES),
  routeId: text,
  address: text,
  lat: v.number(),
  lng: v.number(),
  hours: v.nullable(hoursSchema),
  alarmCode: nullableText,
  accessNotes: nullableText,
  timeZone: text,
  serviceDurationMinutes: integer,
  updatedAt: timestamp,
});

export const equipmentSchema = defineRecord('Equipment', {
  id: text,
  locationId: text,
  name: text,
  makeModel: nullableText,
  serial: nullableText,
  assetTag: nullableText,
});

export const contactSchema = defineRecord('Contact', {
  id: text,
  locationId: text,
  name: text,
  role: v.picklist(CONTACT_ROLES),
  phone: nullableText,
  email: nullableText,
  notes: nullableText,
  updatedAt: timestamp,
  updatedBy: nullableText,
});

export const cashLoadLineSchema = defineRecord('CashLoadLine', {
  id: text,
  assignmentId: text,
  kind: v.picklist(CASH_LOAD_LINE_KINDS),
  position: nullableText,
  denomination: integer,
  quantity: integer,
  unit: v.nullable(v.picklist(COIN_UNITS)),
  valueCents: integer,
  swap: v.boolean(),
  done: v.boolean(),
  changedInVersion: integer,
});

export const assignmentWithoutLinesSchema = defineRecord(
  'AssignmentWithoutLines',
  {
    id: text,
    date,
    locationId: text,
    collectorId: text,
    routeId: text,
    sequence: integer,
    status: v.picklist(ASSIGNMENT_STATUSES),
    instructions: nullableText,
    specialNotes: nullableText,
    skipReason: nullableText,
    discrepancyNote: nullableText,
    startedAt: v.nullable(timestamp),
    completedAt: v.nullable(timestamp),
    updatedAt: timestamp,
    updatedBy: nullableText,
    cashLoadVersion: integer,
  },
);

export const assignmentSchema = defineRecord('Assignment', {
  ...assignmentWithoutLinesSchema.entries,
  cashLoadLines: v.array(cashLoadLineSchema),
});

export const assignmentListSchema = defineRecord('AssignmentList', {
  assignments: v.array(assignmentSchema),
});

export const breakSchema = defineRecord('Break', {
  id: text,
  userId: text,
  date,
  startAt: timestamp,
  endAt: v.nullable(timestamp),
  note: nullableText,
  isAutoClosed: v.boolean(),
  updatedAt: timestamp,
});

export const accessLogSchema = defineRecord('AccessLog', {
  id: text,
  userId: text,
  locationId: text,
  at: timestamp,
});

export const rejectedWriteSchema = defineRecord('RejectedWrite', {
  id: text,
  assignmentId: text,
  userId: text,
  status: v.picklist(['completed', 'skipped']),
  code: text,
  skipReason: nullableText,
  discrepancyNote: nullableText,
  updatedAt: timestamp,
  receivedAt: timestamp,
});

function defineEvent(types, record) {
  return v.strictObject({
    id: text,
    type: v.picklist(types),
    actorId: nullableText,
    occurredAt: timestamp,
    receivedAt: timestamp,
    record,
  });
}

export const eventSchema = v.pipe(
  v.union([
    defineEvent(
      [
        'assignment.status_changed',
        'assignment.reassigned',
        'assignment.updated',
      ],
      assignmentSchema,
    ),
    defineEvent(
      ['assignments.reordered'],
      v.strictObject({ date, collectorId: text, assignmentIds: v.array(text) }),
    ),
    defineEvent(
      ['assignment.write_rejected'],
      v.strictObject({
        ...rejectedWriteSchema.entries,
        doneLineIds: v.nullable(v.array(text)),
      }),
    ),
    defineEvent(
      ['contact.created', 'contact.updated', 'contact.deleted'],
      contactSchema,
    ),
    defineEvent(
      ['break.started', 'break.ended', 'break.edited', 'break.auto_closed'],
      breakSchema,
    ),
    defineEvent(['alarm_code.revealed'], accessLogSchema),
    defineEvent(
      ['write.rejected'],
      v.strictObject({ method: text, path: text, code: text }),
    ),
  ]),
  v.metadata({ ref: 'Event' }),
);
