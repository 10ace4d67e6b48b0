import {
  ACCOUNT_TYPES,
  COIN_UNITS,
  getLineValueCents,
  hasContactMethod,
  MAX_NAME_LENGTH,
  VISIT_FREQUENCIES,
} from '@dropline/domain';
import * as v from 'valibot';
import { userRole } from '../../../db/schema/index.js';
import { contactEntries } from '../../../schemas/contactFields.js';
import {
  dateSchema,
  defineArray,
  defineInteger,
  defineRequiredText,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timeOfDaySchema,
  timestampSchema,
  timeZoneSchema,
} from '../../../schemas/fields.js';
import { defineRecord, WEEKDAY_KEYS } from '../../../schemas/records.js';
import { MAX_LINES_PER_ASSIGNMENT } from '../../assignments/schemas.js';

// `parseBatch` turns a blank string into an absent field before these apply.

const MAX_SUBJECT_LENGTH = 255;
const MAX_ADDRESS_LENGTH = 500;
const MAX_LONG_TEXT_LENGTH = 10_000;
const MAX_SEQUENCE = 1_000_000;
const MAX_DENOMINATION_CENTS = 1_000_000;
const MAX_QUANTITY = 1_000_000;
const MAX_VALUE_CENTS = 1_000_000_000;
const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_BREAK_ALLOWANCE_MINUTES = 30;
const DEFAULT_SERVICE_DURATION_MINUTES = 15;

const optionalShortText = v.nullish(defineRequiredText(MAX_NAME_LENGTH), null);
const optionalLongText = v.nullish(
  defineRequiredText(MAX_LONG_TEXT_LENGTH),
  null,
);
const optionalTimeZone = v.nullish(timeZoneSchema, null);

const userSchema = v.object({
  id: idSchema,
  name: nameSchema,
  role: v.picklist(userRole.enumValues),
  active: v.boolean(),
  ssoSubject: defineRequiredText(MAX_SUBJECT_LENGTH),
  breakAllowanceMin: v.nullish(
    defineInteger(0, MINUTES_PER_DAY),
    DEFAULT_BREAK_ALLOWANCE_MINUTES,
  ),
  timeZone: optionalTimeZone,
});

const routeSchema = v.object({ id: idSchema, name: nameSchema });

const closeTimeSchema = v.pipe(
  v.string(),
  v.transform(time => time.replace(/^24:00/, '00:00')),
  timeOfDaySchema,
);

const hoursSchema = v.strictObject(
  v.entriesFromList(
    WEEKDAY_KEYS,
    v.nullish(v.object({ open: timeOfDaySchema, close: closeTimeSchema })),
  ),
  'must be a weekday from "0" (Sunday) to "6", or an object with those keys',
);

const locationSchema = v.pipe(
  v.object({
    id: idSchema,
    name: nameSchema,
    accountType: v.picklist(ACCOUNT_TYPES),
    frequency: v.picklist(VISIT_FREQUENCIES),
    routeId: idSchema,
    address: defineRequiredText(MAX_ADDRESS_LENGTH),
    lat: latitudeSchema,
    lng: longitudeSchema,
    hours: v.nullish(hoursSchema, null),
    alarmCode: optionalShortText,
    accessNotes: optionalLongText,
    timeZone: optionalTimeZone,
    serviceDurationMinutes: v.nullish(
      defineInteger(0, MINUTES_PER_DAY),
      DEFAULT_SERVICE_DURATION_MINUTES,
    ),
  }),
  v.forward(
    v.check(
      ({ lat, lng }) => lat !== 0 || lng !== 0,
      'and lng must not both be 0, which marks a failed geocode',
    ),
    ['lat'],
  ),
);

const equipmentSchema = v.object({
  id: idSchema,
  locationId: idSchema,
  name: nameSchema,
  makeModel: optionalShortText,
  serial: optionalShortText,
  assetTag: optionalShortText,
});

const contactSchema = v.pipe(
  v.object({
    id: idSchema,
    locationId: idSchema,
    ...contactEntries,
    updatedAt: v.nullish(timestampSchema, null),
  }),
  v.forward(v.check(hasContactMethod, 'or email is required'), ['phone']),
);

const denominationSchema = defineInteger(1, MAX_DENOMINATION_CENTS);
const quantitySchema = defineInteger(0, MAX_QUANTITY);

const cashLoadLineSchema = v.pipe(
  v.variant('kind', [
    v.object({
      kind: v.literal('cassette'),
      id: idSchema,
      position: nameSchema,
      denomination: denominationSchema,
      quantity: quantitySchema,
      swap: v.nullish(v.boolean(), false),
    }),
    v.object({
      kind: v.literal('validator_can'),
      id: idSchema,
      position: nameSchema,
      swap: v.boolean(),
    }),
    v.object({
      kind: v.literal('coin'),
      id: idSchema,
      position: optionalShortText,
      denomination: denominationSchema,
      quantity: quantitySchema,
      unit: v.nullish(v.picklist(COIN_UNITS), 'roll'),
      valueCents: defineInteger(0, MAX_VALUE_CENTS),
    }),
  ]),
  v.transform(line => ({
    denomination: 0,
    quantity: 0,
    unit: null,
    swap: false,
    ...line,
    valueCents: getLineValueCents(line),
  })),
);

const assignmentSchema = v.object({
  id: idSchema,
  date: dateSchema,
  locationId: idSchema,
  collectorId: idSchema,
  routeId: idSchema,
  sequence: defineInteger(0, MAX_SEQUENCE),
  instructions: optionalLongText,
  specialNotes: optionalLongText,
  cashLoadLines: v.nullish(
    defineArray(cashLoadLineSchema, MAX_LINES_PER_ASSIGNMENT),
    null,
  ),
});

/** The schema of one record of each collection, parents before children. */
export const RECORD_SCHEMAS = {
  users: userSchema,
  routes: routeSchema,
  locations: locationSchema,
  equipment: equipmentSchema,
  contacts: contactSchema,
  assignments: assignmentSchema,
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS);

export const batchSchema = v.pipe(
  v.object(
    Object.fromEntries(
      COLLECTION_NAMES.map(name => [
        name,
        v.nullish(v.array(RECORD_SCHEMAS[name])),
      ]),
    ),
  ),
  v.metadata({ ref: 'Batch' }),
);

const countsSchema = defineRecord(
  'ImportCounts',
  v.entriesFromList(
    ['created', 'updated', 'unchanged'],
    v.pipe(v.number(), v.integer()),
  ),
);

export const batchResultSchema = defineRecord('BatchResult', {
  counts: v.strictObject(v.entriesFromList(COLLECTION_NAMES, countsSchema)),
  conflicts: v.array(
    v.strictObject({
      assignmentId: v.string(),
      field: v.picklist(['collectorId', 'date', 'locationId', 'cashLoadLines']),
      code: v.picklist(['not_pending', 'already_completed']),
      message: v.string(),
    }),
  ),
});
