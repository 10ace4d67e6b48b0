import {
  CONTACT_ROLES,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
  hasContactMethod,
  isValidEmail,
  isValidPhone,
} from '@dropline/domain';
import * as v from 'valibot';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatInteger } from '../../utils/formatNumber';

function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(
      maxLength,
      `Use at most ${formatInteger(maxLength)} characters.`,
    ),
  );
}

function checkUnlessEmpty(isValid, message) {
  return v.check(text => text === '' || isValid(text), message);
}

const contactSchema = v.pipe(
  v.object({
    name: v.pipe(
      createTextSchema(MAX_NAME_LENGTH),
      v.nonEmpty('Enter a name.'),
    ),
    role: v.picklist(CONTACT_ROLES),
    phone: v.pipe(
      createTextSchema(MAX_PHONE_LENGTH),
      checkUnlessEmpty(isValidPhone, 'Enter a number like (217) 555-0142.'),
    ),
    email: v.pipe(
      createTextSchema(MAX_EMAIL_LENGTH),
      checkUnlessEmpty(isValidEmail, 'Enter an email like name@example.com.'),
    ),
    notes: createTextSchema(MAX_NOTE_LENGTH),
  }),
  v.check(hasContactMethod, getErrorMessage('contact_method_required')),
);

/**
 * Returns the first message for each invalid field, or `null` if `fields` are
 * valid. The key `contactMethod` holds the message that phone and email share.
 */
export function findContactErrors(fields) {
  const { issues } = v.safeParse(contactSchema, fields);
  if (!issues) {
    return null;
  }
  const errors = {};
  for (const issue of issues) {
    errors[v.getDotPath(issue) ?? 'contactMethod'] ??= issue.message;
  }
  return errors;
}
