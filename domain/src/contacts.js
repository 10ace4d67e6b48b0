import { MAX_PHONE_LENGTH } from './constants.js';
import { isSupervisor } from './permissions.js';
import { trimToNull } from './text.js';
import { isStaleWrite } from './timestamps.js';

const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 15;
const PHONE_PATTERN =
  /^(\(?\+?[\d\s()./\u2010-\u2015-]+)(?:[,;\s]*(?:x|ext\.?|extension|[#,;])[:\s]*(\d{1,8}))?$/i;
// Phone books wrap a copied number in invisible text-direction marks.
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const EMAIL_PATTERN = /^[^\s@,;<>()]+@[^\s@,;<>().]+(\.[^\s@,;<>().]+)+$/;

/**
 * Returns the digits to dial for a phone number as people write it, with an
 * extension after a pause (`2175550142,12`), or `null` for an invalid number.
 */
export function getDialString(phone) {
  const text = phone.replace(DIRECTION_MARK_PATTERN, '').trim();
  // The pattern takes quadratic time on a long run of spaces.
  const match = text.length <= MAX_PHONE_LENGTH && PHONE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, number, extension] = match;
  const isInternational = number.includes('+');
  // "+44 (0)20 …" marks a trunk prefix that is not dialed after a country code.
  const digits = (isInternational ? number.replace('(0)', '') : number).replace(
    /\D/g,
    '',
  );
  if (
    digits.length < MIN_PHONE_DIGIT_COUNT ||
    digits.length > MAX_PHONE_DIGIT_COUNT
  ) {
    return null;
  }
  return `${isInternational ? '+' : ''}${digits}${extension ? `,${extension}` : ''}`;
}

export function isValidPhone(phone) {
  return getDialString(phone) !== null;
}

export function isValidEmail(email) {
  return EMAIL_PATTERN.test(email.trim());
}

export function hasContactMethod({ phone, email }) {
  return trimToNull(phone) !== null || trimToNull(email) !== null;
}

export function normalizeContactFields({ name, role, phone, email, notes }) {
  return {
    name: name.trim(),
    role,
    phone: trimToNull(phone),
    email: trimToNull(email?.toLowerCase()),
    notes: trimToNull(notes),
  };
}

/**
 * @typedef {import('./permissions.js').WriteContext & {
 *   hasAssignmentAtLocation: boolean,
 * }} ContactContext `hasAssignmentAtLocation` is true when the actor has a stop
 *   at the contact's location on any date.
 */

function canChangeContacts({ actor, hasAssignmentAtLocation }) {
  return isSupervisor(actor) || hasAssignmentAtLocation;
}

/**
 * Applies the body of `POST /contacts`.
 *
 * @param {ContactContext} context
 * @returns {{ record: object } | { errorCode: string }}
 */
export function applyContactCreate(fields, context) {
  if (!canChangeContacts(context)) {
    return { errorCode: 'not_assigned' };
  }
  if (!hasContactMethod(fields)) {
    return { errorCode: 'contact_method_required' };
  }
  return {
    record: {
      id: fields.id,
      locationId: fields.locationId,
      ...normalizeContactFields(fields),
      updatedAt: context.updatedAt,
      updatedBy: context.actor.id,
    },
  };
}

function findChangeError(contact, context) {
  if (!canChangeContacts(context)) {
    return 'not_assigned';
  }
  return isStaleWrite(contact, context.updatedAt) ? 'stale_write' : null;
}

/**
 * Applies the body of `PATCH /contacts/:id`.
 *
 * @param {ContactContext} context
 * @returns {{ record: object } | { errorCode: string }}
 */
export function applyContactUpdate(contact, update, context) {
  const errorCode = findChangeError(contact, context);
  if (errorCode) {
    return { errorCode };
  }
  const { id, locationId } = contact;
  return applyContactCreate({ ...contact, ...update, id, locationId }, context);
}

/**
 * Checks `DELETE /contacts/:id`. `record` is the contact to delete.
 *
 * @param {ContactContext} context
 * @returns {{ record: object } | { errorCode: string }}
 */
export function applyContactDelete(contact, context) {
  const errorCode = findChangeError(contact, context);
  if (errorCode) {
    return { errorCode };
  }
  const { actor, updatedAt } = context;
  return { record: { ...contact, updatedAt, updatedBy: actor.id } };
}
