import {
  MAX_NOTE_LENGTH,
  PRESET_SKIP_REASONS,
  createOtherSkipReason,
  isValidSkipReason,
} from '@dropline/domain';
import * as v from 'valibot';
import { getErrorMessage } from '../../utils/errorMessages';

export const OTHER_CHOICE = 'Other';
export const SKIP_CHOICES = [...PRESET_SKIP_REASONS, OTHER_CHOICE];
export const MAX_OTHER_TEXT_LENGTH =
  MAX_NOTE_LENGTH - createOtherSkipReason('').length;

function toSkipReason({ choice, otherText }) {
  return choice === OTHER_CHOICE ? createOtherSkipReason(otherText) : choice;
}

/** Parses the sheet's `{ choice, otherText }` into a skip reason. */
export const skipSchema = v.pipe(
  v.object({
    choice: v.picklist(SKIP_CHOICES, getErrorMessage('skip_reason_invalid')),
    otherText: v.string(),
  }),
  v.forward(
    v.check(
      fields => isValidSkipReason(toSkipReason(fields)),
      'Say why you are skipping this stop.',
    ),
    ['otherText'],
  ),
  v.transform(toSkipReason),
);
