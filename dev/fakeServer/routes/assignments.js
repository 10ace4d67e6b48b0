import {
  applyAssignmentUpdate,
  applyReorder,
  getAssignmentUpdateContext,
  isFinishedStatus,
} from '@dropline/domain';
import { findRecords, saveRecord } from '../database.js';
import { getOrThrow, unwrapResult } from '../errors.js';

function recordRejectedWrite(context, code) {
  const { database, id, body, actor, updatedAt, now } = context;
  saveRecord(database.rejectedWrites, {
    id: `rejected-write-${database.rejectedWrites.size + 1}`,
    assignmentId: id,
    userId: actor.id,
    status: body.status,
    code,
    skipReason: body.skipReason ?? null,
    discrepancyNote: body.discrepancyNote ?? null,
    updatedAt,
    receivedAt: now,
  });
}

export function updateAssignment(context) {
  const { database, id, body } = context;
  const assignment = getOrThrow(database.assignments, id);
  const result = applyAssignmentUpdate(assignment, body, {
    ...context,
    ...getAssignmentUpdateContext(
      assignment,
      body,
      findRecords(database.assignments),
    ),
    newCollector: database.users.get(body.collectorId),
  });
  if (result.errorCode && isFinishedStatus(body.status)) {
    recordRejectedWrite(context, result.errorCode);
  }
  const { record } = unwrapResult(result, assignment);
  return saveRecord(database.assignments, record);
}

export function reorderDay(context) {
  const { database, body } = context;
  const assignments = findRecords(
    database.assignments,
    ({ date, collectorId }) =>
      date === body.date && collectorId === body.collectorId,
  );
  const { records } = unwrapResult(applyReorder(assignments, body, context));
  records.forEach(record => saveRecord(database.assignments, record));
  return { assignments: records };
}
