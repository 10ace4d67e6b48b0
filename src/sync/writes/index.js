import { filterRecords, listRecords, putRecords } from '../../store/records';
import { toWorkDate } from '../../utils/time';
import { createAccessLog } from './accessLogWrites';
import { reorderAssignments, updateAssignment } from './assignmentWrites';
import { startBreak, updateBreak } from './breakWrites';
import { createContact, deleteContact, updateContact } from './contactWrites';

/**
 * The keys and the payloads are part of the stored format. Each type defines:
 * - `applyRule(records, payload, context)`: predicts the server's answer with the
 *   domain rule, as `{ record }` or `{ errorCode }`.
 * - `createRequest(payload, updatedAt)`: the HTTP request.
 * - `storeResult(records, result, payload)`: stores a predicted or real answer.
 * - `storeConflict(records, record)`: stores a 409's `record`; it defaults to
 *   `storeResult`.
 */
const WRITE_TYPES = {
  updateAssignment,
  reorderAssignments,
  createContact,
  updateContact,
  deleteContact,
  startBreak,
  updateBreak,
  createAccessLog,
};

export function createWriteRequest({ id, type, payload, updatedAt }) {
  return {
    ...WRITE_TYPES[type].createRequest(payload, updatedAt),
    headers: { 'Idempotency-Key': id },
  };
}

export function storeWriteResult(records, { type, payload }, result) {
  return WRITE_TYPES[type].storeResult(records, result, payload);
}

export function storeWriteConflict(records, { type }, record) {
  const { storeConflict, storeResult } = WRITE_TYPES[type];
  return (storeConflict ?? storeResult)(records, record);
}

/** Returns `{ records }` with the write applied, or the rule's `{ errorCode }`. */
export function applyWrite(records, write, session) {
  const { errorCode, record } = WRITE_TYPES[write.type].applyRule(
    records,
    write.payload,
    {
      actor: session.user,
      updatedAt: write.updatedAt,
      toWorkDate: timestamp => toWorkDate(timestamp, session),
    },
  );
  return errorCode
    ? { errorCode }
    : { records: storeWriteResult(records, write, record) };
}

/**
 * Returns `records` with only the stops that the rules of `writes` can read or change.
 * Each write copies the stops that it is given, and a supervisor has thousands.
 */
export function pickAffectedRecords(records, writes) {
  const collectorIds = new Set(
    writes.flatMap(({ payload }) => [
      payload.collectorId,
      payload.update?.collectorId,
      records.assignments[payload.assignmentId]?.collectorId,
    ]),
  );
  return filterRecords(records, 'assignments', ({ collectorId }) =>
    collectorIds.has(collectorId),
  );
}

/** Returns `affectedRecords` with the stops that `pickAffectedRecords` left in `records`. */
export function mergeAffectedRecords(records, affectedRecords) {
  return putRecords(
    { ...affectedRecords, assignments: records.assignments },
    'assignments',
    listRecords(affectedRecords.assignments),
  );
}

/**
 * Applies the queued writes on top of the snapshot. A write that the snapshot
 * already contains or contradicts has no effect; the server decides its result.
 */
export function applyQueuedWrites(snapshot, writes, session) {
  const queuedWrites = writes.filter(write => write.rejectionCode === null);
  if (queuedWrites.length === 0) {
    return snapshot;
  }
  const affectedRecords = queuedWrites.reduce(
    (records, write) => applyWrite(records, write, session).records ?? records,
    pickAffectedRecords(snapshot, queuedWrites),
  );
  return mergeAffectedRecords(snapshot, affectedRecords);
}
