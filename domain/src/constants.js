export const USER_ROLES = ['collector', 'supervisor'];
export const ACCOUNT_TYPES = [
  'bar',
  'restaurant',
  'truck_stop',
  'casino',
  'other',
];
export const VISIT_FREQUENCIES = [
  'daily',
  'weekly',
  'biweekly',
  'monthly',
  'on_call',
];
export const ASSIGNMENT_STATUSES = [
  'pending',
  'in_progress',
  'completed',
  'skipped',
];
export const CASH_LOAD_LINE_KINDS = ['cassette', 'validator_can', 'coin'];
export const COIN_UNITS = ['roll', 'bag'];
export const CONTACT_ROLES = ['gm', 'owner', 'key_personnel', 'other'];

/** The app can open dates up to this many days before and after today. */
export const DATE_RANGE_DAYS = 7;
export const MIN_OPTIMIZE_STOP_COUNT = 2;
export const MAX_OPTIMIZE_STOP_COUNT = 25;
/** The optimizer assumes this departure for a date other than today. */
export const PLANNED_DEPARTURE_TIME = '08:00';

// Limits on text that crews type. The app's forms and the API share them.
export const MAX_NAME_LENGTH = 200;
export const MAX_PHONE_LENGTH = 50;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NOTE_LENGTH = 2000;
