import {
  CONTACT_ROLES,
  isValidEmail,
  isValidPhone,
  MAX_EMAIL_LENGTH,
  MAX_PHONE_LENGTH,
} from '@dropline/domain';
import * as v from 'valibot';
import { defineText, nameSchema, noteSchema } from './fields.js';

function defineContactMethod(maxLength, isValid, message) {
  return v.nullish(
    v.pipe(
      defineText(maxLength),
      v.check(text => text.trim() === '' || isValid(text), message),
    ),
  );
}

/** The fields of a contact that both the crews and the back office send. */
export const contactEntries = {
  name: nameSchema,
  role: v.picklist(CONTACT_ROLES),
  phone: defineContactMethod(
    MAX_PHONE_LENGTH,
    isValidPhone,
    'must be a phone number of 7 to 15 digits, with an optional extension',
  ),
  email: defineContactMethod(
    MAX_EMAIL_LENGTH,
    isValidEmail,
    'must be an email address',
  ),
  notes: v.nullish(noteSchema),
};
