import {
  MAX_OPTIMIZE_STOP_COUNT,
  MIN_OPTIMIZE_STOP_COUNT,
} from '@dropline/domain';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const ERROR_MESSAGES = {
  already_completed: 'Stop already completed by another device.',
  another_stop_in_progress: 'Finish your current stop first.',
  break_already_open: 'You are already on lunch.',
  break_date_changed: 'A break has to stay on the day it started.',
  break_ends_before_start: 'The end has to be after the start.',
  break_in_future: 'A break can’t be in the future.',
  break_note_required: 'Add a note that explains the change.',
  break_overlaps: 'That time overlaps another break.',
  break_too_long: 'A break can’t be longer than 12 hours.',
  completion_blocked: 'Tick every line or add a discrepancy note.',
  contact_method_required: 'Enter a phone number or an email.',
  date_read_only: 'That day has passed and can’t be changed.',
  invalid_transition: 'This stop’s status has already changed.',
  not_assigned: 'This stop is no longer assigned to you.',
  not_found: 'It was removed by someone else.',
  not_in_progress: 'This stop isn’t in progress.',
  not_pending: 'This stop is no longer pending.',
  offline: 'No connection. Check your signal and try again.',
  optimize_failed: "Couldn't optimize – try again.",
  preview_outdated: 'The pending stops changed. Optimize again.',
  server_error: 'The server had a problem. Try again in a moment.',
  skip_reason_invalid: 'Choose a reason for skipping.',
  stale_write: 'Someone else changed it after you did.',
  storage_failed:
    'Couldn’t save on this phone. Free up some storage and try again.',
  supervisor_required: 'Only a supervisor can do that.',
  sync_required: 'This phone hasn’t synced lately. Sync to see the code.',
  too_few_stops: `Optimize needs at least ${MIN_OPTIMIZE_STOP_COUNT} pending stops.`,
  too_many_stops: `Optimize takes up to ${MAX_OPTIMIZE_STOP_COUNT} pending stops.`,
  unknown_collector: 'That collector’s account is no longer active.',
  unknown_line: 'The cash load has changed. Check it again.',
  unreadable_write:
    'This phone couldn’t read it. Check your stops and redo what is missing.',
};

export function getErrorMessage(errorCode) {
  return ERROR_MESSAGES[errorCode] ?? FALLBACK_MESSAGE;
}

/** Explains why the server rejected a write. Trying again would not help. */
export function getRejectionMessage(errorCode) {
  return ERROR_MESSAGES[errorCode] ?? 'The server didn’t accept this change.';
}
