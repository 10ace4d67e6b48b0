import { getDoneLineIds } from '@dropline/domain';
import {
  selectAssignment,
  selectClientTimestamp,
  selectLocation,
} from '../store/selectors';
import { submitWrite, submitWrites } from './syncController';

/** `createUpdate(assignment)` returns the PATCH body, or `null` for no change. */
function createUpdateDraft(
  { state, deviceTimeMs },
  assignmentId,
  createUpdate,
) {
  const assignment = selectAssignment(state, assignmentId);
  if (!assignment) {
    return { errorCode: 'not_found' };
  }
  const update = createUpdate(assignment);
  return (
    update && {
      type: 'updateAssignment',
      payload: { assignmentId, update },
      subject: selectLocation(state, assignment.locationId).name,
      updatedAt: selectClientTimestamp(state, deviceTimeMs, assignment),
    }
  );
}

function updateAssignment(assignmentId, createUpdate) {
  return submitWrite((state, deviceTimeMs) =>
    createUpdateDraft({ state, deviceTimeMs }, assignmentId, createUpdate),
  );
}

/** Repeating a status change, as a double tap does, queues nothing. */
function changeStatus(assignmentId, status, createFields = () => ({})) {
  return updateAssignment(assignmentId, assignment =>
    assignment.status === status
      ? null
      : { status, ...createFields(assignment) },
  );
}

function getDoneFields({ cashLoadLines, cashLoadVersion }) {
  return { doneLineIds: getDoneLineIds(cashLoadLines), cashLoadVersion };
}

export function startAssignment(assignmentId) {
  return changeStatus(assignmentId, 'in_progress');
}

export function setLineDone(assignmentId, lineId, isDone) {
  return updateAssignment(
    assignmentId,
    ({ cashLoadLines, cashLoadVersion }) => {
      if (
        !cashLoadLines.some(line => line.id === lineId && line.done !== isDone)
      ) {
        return null;
      }
      const nextLines = cashLoadLines.map(line =>
        line.id === lineId ? { ...line, done: isDone } : line,
      );
      return getDoneFields({ cashLoadLines: nextLines, cashLoadVersion });
    },
  );
}

export function saveDiscrepancyNote(assignmentId, discrepancyNote) {
  return updateAssignment(assignmentId, assignment =>
    discrepancyNote.trim() === (assignment.discrepancyNote ?? '')
      ? null
      : { discrepancyNote },
  );
}

/**
 * A completion repeats the start time, the done lines and the note, so that it
 * succeeds even if the server rejected the writes that first carried them.
 */
export function completeAssignment(assignmentId, discrepancyNote) {
  return changeStatus(assignmentId, 'completed', assignment => ({
    ...getDoneFields(assignment),
    startedAt: assignment.startedAt ?? undefined,
    discrepancyNote: discrepancyNote ?? assignment.discrepancyNote ?? undefined,
  }));
}

export function skipAssignment(assignmentId, skipReason) {
  return changeStatus(assignmentId, 'skipped', assignment => ({
    skipReason,
    ...(assignment.status === 'in_progress' && getDoneFields(assignment)),
  }));
}

export function reopenAssignment(assignmentId) {
  return changeStatus(assignmentId, 'pending');
}

/**
 * Reassigns in the given order. A stop that can no longer move does not hold back
 * the others. Resolves to `{ reassignedCount }` and the first `errorCode`, if any.
 */
export function reassignAssignments(assignmentIds, collectorId) {
  const createUpdate = assignment =>
    assignment.collectorId === collectorId ? null : { collectorId };
  return async dispatch => {
    const { errorCodes } = await dispatch(
      submitWrites((state, deviceTimeMs) =>
        assignmentIds.map(id =>
          createUpdateDraft({ state, deviceTimeMs }, id, createUpdate),
        ),
      ),
    );
    return {
      reassignedCount: assignmentIds.length - errorCodes.length,
      errorCode: errorCodes[0],
    };
  };
}

/** `assignmentIds` are the pending stops of one collector's day in their new order. */
export function reorderDay({ date, collectorId, assignmentIds }) {
  return submitWrite((state, deviceTimeMs) => ({
    type: 'reorderAssignments',
    payload: { date, collectorId, assignmentIds },
    updatedAt: selectClientTimestamp(state, deviceTimeMs),
  }));
}
