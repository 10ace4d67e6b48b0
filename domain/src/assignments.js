import { getDoneLineIds, setDoneLines } from './cashLoad.js';
import {
  canAccessCollector,
  isAssignmentReadOnly,
  isAuthorizedUser,
  isSupervisor,
} from './permissions.js';
import { isValidSkipReason } from './skipReasons.js';
import { trimToNull } from './text.js';
import { getEarlierTimestamp, isStaleWrite } from './timestamps.js';

export const CASH_LOAD_CHANGED_NOTE =
  'The cash load changed after this stop was downloaded.';

const NEXT_STATUSES = {
  pending: ['in_progress', 'skipped'],
  in_progress: ['completed', 'skipped'],
  completed: ['pending'],
  skipped: ['pending'],
};

export function isFinishedStatus(status) {
  return status === 'completed' || status === 'skipped';
}

export function isCompletionRuleMet(cashLoadLines, discrepancyNote) {
  return (
    cashLoadLines.every(line => line.done) ||
    trimToNull(discrepancyNote) !== null
  );
}

/** A completion carries `startedAt`, so it succeeds after a rejected start. */
function isCompletionWithStart(assignment, update) {
  return (
    assignment.status === 'pending' &&
    update.status === 'completed' &&
    Boolean(update.startedAt)
  );
}

function hasOutdatedCashLoad(assignment, update) {
  const version = update.cashLoadVersion ?? assignment.cashLoadVersion;
  return version < assignment.cashLoadVersion;
}

function findPermissionError(assignment, update, context) {
  const { actor, updatedAt, toWorkDate } = context;
  if (!canAccessCollector(actor, assignment.collectorId)) {
    return 'not_assigned';
  }
  const isSupervisorRequired =
    update.collectorId !== undefined || update.status === 'pending';
  if (isSupervisorRequired && !isSupervisor(actor)) {
    return 'supervisor_required';
  }
  const actionAt = isCompletionWithStart(assignment, update)
    ? getEarlierTimestamp(update.startedAt, updatedAt)
    : updatedAt;
  if (isAssignmentReadOnly(actor, assignment, toWorkDate(actionAt))) {
    return 'date_read_only';
  }
  return null;
}

function findConflictError(assignment, update, context) {
  if (assignment.status === 'completed' && isFinishedStatus(update.status)) {
    return 'already_completed';
  }
  const isFirstWrite = assignment.updatedBy === null;
  if (!isFirstWrite && isStaleWrite(assignment, context.updatedAt)) {
    return 'stale_write';
  }
  const isAllowedStatus =
    update.status === undefined ||
    NEXT_STATUSES[assignment.status].includes(update.status) ||
    isCompletionWithStart(assignment, update);
  if (!isAllowedStatus) {
    return 'invalid_transition';
  }
  if (update.status === 'in_progress' && context.hasOtherStopInProgress) {
    return 'another_stop_in_progress';
  }
  return null;
}

function findFieldError(assignment, update) {
  const hasValidSkipReason =
    update.status === 'skipped'
      ? isValidSkipReason(update.skipReason)
      : trimToNull(update.skipReason) === null;
  if (!hasValidSkipReason) {
    return 'skip_reason_invalid';
  }
  const isWorkInProgress =
    update.status !== 'pending' &&
    (assignment.status === 'in_progress' || update.status !== undefined);
  const hasWorkFields =
    update.doneLineIds !== undefined || update.discrepancyNote !== undefined;
  if (hasWorkFields && !isWorkInProgress) {
    return 'not_in_progress';
  }
  const hasUnknownLine = update.doneLineIds?.some(
    lineId => !assignment.cashLoadLines.some(line => line.id === lineId),
  );
  if (hasUnknownLine && !hasOutdatedCashLoad(assignment, update)) {
    return 'unknown_line';
  }
  return null;
}

function reassignAssignment(
  assignment,
  update,
  { newCollector, nextSequence },
) {
  const { collectorId, status, doneLineIds, discrepancyNote } = update;
  if (
    [status, doneLineIds, discrepancyNote].some(value => value !== undefined)
  ) {
    return { errorCode: 'reassignment_not_alone' };
  }
  if (assignment.status !== 'pending') {
    return { errorCode: 'not_pending' };
  }
  if (!isAuthorizedUser(newCollector)) {
    return { errorCode: 'unknown_collector' };
  }
  if (collectorId === assignment.collectorId) {
    return { record: assignment };
  }
  return { record: { ...assignment, collectorId, sequence: nextSequence } };
}

function applyWorkFields(assignment, update) {
  return {
    ...assignment,
    cashLoadLines: setDoneLines(
      assignment.cashLoadLines,
      update.doneLineIds ?? getDoneLineIds(assignment.cashLoadLines),
      update.cashLoadVersion ?? assignment.cashLoadVersion,
    ),
    discrepancyNote:
      update.discrepancyNote === undefined
        ? assignment.discrepancyNote
        : trimToNull(update.discrepancyNote),
  };
}

function completeAssignment(assignment, update, updatedAt) {
  const discrepancyNote = hasOutdatedCashLoad(assignment, update)
    ? [assignment.discrepancyNote, CASH_LOAD_CHANGED_NOTE]
        .filter(Boolean)
        .join('\n')
    : assignment.discrepancyNote;
  if (!isCompletionRuleMet(assignment.cashLoadLines, discrepancyNote)) {
    return { errorCode: 'completion_blocked' };
  }
  return {
    record: {
      ...assignment,
      status: 'completed',
      discrepancyNote,
      startedAt:
        assignment.startedAt ??
        getEarlierTimestamp(update.startedAt, updatedAt),
      completedAt: updatedAt,
    },
  };
}

function reopenAssignment(assignment) {
  return {
    ...assignment,
    status: 'pending',
    cashLoadLines: setDoneLines(
      assignment.cashLoadLines,
      [],
      assignment.cashLoadVersion,
    ),
    skipReason: null,
    discrepancyNote: null,
    startedAt: null,
    completedAt: null,
  };
}

function applyStatus(assignment, update, updatedAt) {
  switch (update.status) {
    case 'in_progress':
      return {
        record: { ...assignment, status: 'in_progress', startedAt: updatedAt },
      };
    case 'completed':
      return completeAssignment(assignment, update, updatedAt);
    case 'skipped':
      return {
        record: {
          ...assignment,
          status: 'skipped',
          skipReason: update.skipReason.trim(),
        },
      };
    case 'pending':
      return { record: reopenAssignment(assignment) };
    default:
      return { record: assignment };
  }
}

function applyFields(assignment, update, context) {
  if (update.collectorId !== undefined) {
    return reassignAssignment(assignment, update, context);
  }
  const errorCode = findFieldError(assignment, update);
  if (errorCode) {
    return { errorCode };
  }
  return applyStatus(
    applyWorkFields(assignment, update),
    update,
    context.updatedAt,
  );
}

/**
 * Applies the body of `PATCH /assignments/:id`.
 *
 * @param assignment The stored assignment, with its `cashLoadLines`.
 * @param update The request body.
 * @param {import('./permissions.js').WriteContext & {
 *   hasOtherStopInProgress?: boolean,
 *   newCollector?: object,
 *   nextSequence?: number,
 * }} context A start reads `hasOtherStopInProgress`, which describes the
 *   assignment's collector. A reassignment reads the user `newCollector` and
 *   `nextSequence`, the sequence after that user's last stop of the date.
 * @returns {{ record: object } | { errorCode: string }}
 */
export function applyAssignmentUpdate(assignment, update, context) {
  const errorCode =
    findPermissionError(assignment, update, context) ??
    findConflictError(assignment, update, context);
  if (errorCode) {
    return { errorCode };
  }
  const result = applyFields(assignment, update, context);
  if (result.errorCode) {
    return result;
  }
  const { actor, updatedAt } = context;
  return { record: { ...result.record, updatedAt, updatedBy: actor.id } };
}

/**
 * Builds the `context` fields that `applyAssignmentUpdate` reads from other
 * records, for callers that hold all assignments in memory.
 */
export function getAssignmentUpdateContext(assignment, update, assignments) {
  const sequences = assignments
    .filter(
      other =>
        other.collectorId === update.collectorId &&
        other.date === assignment.date,
    )
    .map(other => other.sequence);
  return {
    hasOtherStopInProgress: assignments.some(
      other =>
        other.status === 'in_progress' &&
        other.collectorId === assignment.collectorId &&
        other.id !== assignment.id,
    ),
    nextSequence: Math.max(0, ...sequences) + 1,
  };
}
