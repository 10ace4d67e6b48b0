import { addDays, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@dropline/domain';
import moment from 'moment-timezone';
import * as v from 'valibot';
import { findTimeZoneName } from '../utils/time.js';

const MAX_ID_LENGTH = 128;
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;
const TIME_OF_DAY = /^([01]?\d|2[0-3]):[0-5]\d(:00)?$/;

// Valibot's default messages quote the received value, which may be a secret.
v.setGlobalMessage(describeIssue);
v.setGlobalConfig({ abortPipeEarly: true });

function describeIssue({ kind, type, input, expected }) {
  if (kind !== 'schema') {
    return 'is invalid';
  }
  if (input === undefined) {
    return 'is required';
  }
  if (type === 'string' && typeof input === 'number') {
    return 'must be a string, because a number loses its leading zeros';
  }
  return type === 'picklist' || type === 'variant'
    ? `must be one of ${expected}`
    : `must be of type ${expected.toLowerCase()}`;
}

/** PostgreSQL can store neither a NUL character nor a lone surrogate. */
function isStorableText(text) {
  return text.isWellFormed() && !text.includes('\0');
}

/** URL parsers resolve `.` and `..` as path segments, even when encoded. */
function isUsableId(id) {
  return !/^(\s*|\.\.?)$|\p{Cc}/u.test(id);
}

/** `Date` reads an impossible day, such as February 30, as a day of the next month. */
function isSupportedDate(text) {
  return SUPPORTED_YEAR.test(text) && addDays(text, 0) === text;
}

function isSupportedTimestamp(text) {
  return (
    SUPPORTED_YEAR.test(text) &&
    moment.utc(text, moment.ISO_8601, true).isValid()
  );
}

export function defineText(maxLength) {
  return v.pipe(
    v.string(),
    v.maxLength(maxLength, `must have at most ${maxLength} characters`),
    v.check(isStorableText, 'must be valid Unicode without NUL characters'),
  );
}

export function defineRequiredText(maxLength) {
  return v.pipe(
    defineText(maxLength),
    v.trim(),
    v.nonEmpty('must not be blank'),
  );
}

export function defineInteger(min, max) {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.number(),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

/** Stops at the first invalid item, so a huge invalid array is cheap to reject. */
export function defineArray(itemSchema, maxLength) {
  return v.config(
    v.pipe(
      v.array(itemSchema),
      v.maxLength(maxLength, `must have at most ${maxLength} items`),
    ),
    { abortEarly: true },
  );
}

function defineCoordinate(limit) {
  const message = `must be from -${limit} to ${limit}`;
  return v.pipe(
    v.number(),
    v.minValue(-limit, message),
    v.maxValue(limit, message),
  );
}

export const latitudeSchema = defineCoordinate(90);
export const longitudeSchema = defineCoordinate(180);
export const nameSchema = defineRequiredText(MAX_NAME_LENGTH);
export const noteSchema = defineText(MAX_NOTE_LENGTH);

export const idSchema = v.pipe(
  defineText(MAX_ID_LENGTH),
  v.check(
    isUsableId,
    'must not be blank, "." or "..", or contain control characters',
  ),
);

export const idParamSchema = v.object({ id: idSchema });

export const dateSchema = v.pipe(
  v.string(),
  v.isoDate('must be a date in the format YYYY-MM-DD'),
  v.check(isSupportedDate, 'must be a real date in the years 1900 to 2999'),
);

/** Accepts any UTC offset, and returns the `toISOString()` format. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp('must be an ISO 8601 timestamp, such as 2027-01-15T14:30:00Z'),
  v.check(
    isSupportedTimestamp,
    'must be a real time in the years 1900 to 2999',
  ),
  v.transform(text => moment.utc(text, moment.ISO_8601).toISOString()),
);

export const clientTimestampSchema = v.optional(
  v.pipe(
    timestampSchema,
    v.description(
      "When the user acted. It defaults to the server's time and is capped at it.",
    ),
  ),
);

/** Accepts `9:00` and `09:00:00`, and returns `HH:mm`. */
export const timeOfDaySchema = v.pipe(
  v.string(),
  v.regex(TIME_OF_DAY, 'must be a 24-hour time in the format HH:mm'),
  v.transform(text => text.split(':', 2).join(':').padStart(5, '0')),
);

export const timeZoneSchema = v.pipe(
  v.string(),
  v.transform(text => findTimeZoneName(text.trim())),
  v.check(
    name => name !== null,
    'must be an IANA time zone, such as America/Chicago',
  ),
);
