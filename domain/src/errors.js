/**
 * Every `errorCode` that a rule can return, with its HTTP status, a message for
 * API clients and, for a 400, the `path` of the field at fault.
 */
export const DOMAIN_ERRORS = {
  completion_blocked: {
    status: 400,
    path: 'discrepancyNote',
    message: 'discrepancyNote is required unless every cash-load line is done.',
  },
  skip_reason_invalid: {
    status: 400,
    path: 'skipReason',
    message:
      'skipReason goes with status "skipped" and must be "Closed", "No access", "Rescheduled" or "Other: <text>".',
  },
  unknown_line: {
    status: 400,
    path: 'doneLineIds',
    message:
      'doneLineIds contains an id that is not a line of this assignment.',
  },
  unknown_collector: {
    status: 400,
    path: 'collectorId',
    message: 'collectorId must be an active user of the organization.',
  },
  reassignment_not_alone: {
    status: 400,
    path: 'collectorId',
    message:
      'collectorId cannot be combined with status, doneLineIds or discrepancyNote.',
  },
  stop_count_out_of_range: {
    status: 400,
    path: 'assignmentIds',
    message: 'assignmentIds must hold from 2 to 25 pending assignments.',
  },
  contact_method_required: {
    status: 400,
    path: 'phone',
    message: 'A contact requires phone or email.',
  },
  break_note_required: {
    status: 400,
    path: 'note',
    message: 'note is required to edit a break.',
  },
  break_ends_before_start: {
    status: 400,
    path: 'endAt',
    message: 'endAt must be after startAt.',
  },
  break_in_future: {
    status: 400,
    path: 'endAt',
    message: 'startAt and endAt must not be in the future.',
  },
  break_too_long: {
    status: 400,
    path: 'endAt',
    message: 'endAt must be at most 12 hours after startAt.',
  },
  break_date_changed: {
    status: 400,
    path: 'startAt',
    message: 'startAt must stay on the date of the break.',
  },
  not_assigned: {
    status: 403,
    message: 'The record belongs to another user.',
  },
  supervisor_required: {
    status: 403,
    message: 'This change requires the supervisor role.',
  },
  date_read_only: {
    status: 403,
    message: 'The date of the record is in the past and is read-only.',
  },
  already_completed: {
    status: 409,
    message: 'The assignment is already completed.',
  },
  invalid_transition: {
    status: 409,
    message: 'The assignment cannot move from its current status to status.',
  },
  another_stop_in_progress: {
    status: 409,
    message: 'The collector already has an assignment in progress.',
  },
  not_in_progress: {
    status: 409,
    message:
      'doneLineIds and discrepancyNote require an assignment that is in progress.',
  },
  not_pending: {
    status: 409,
    message: 'The assignment is not pending.',
  },
  stale_write: {
    status: 409,
    message: 'The stored record has a later updatedAt than the write.',
  },
  break_already_open: {
    status: 409,
    message: 'The user already has an open break.',
  },
  break_overlaps: {
    status: 409,
    message: 'The break overlaps another break of the user.',
  },
};
