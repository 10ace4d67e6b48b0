import { getDoneLineIds } from '@dropline/domain';
import { and, eq, getTableColumns, max, ne, sql } from 'drizzle-orm';
import { hasAnyKey, hasKey, isAnyOf } from '../../db/database.js';
import { assignments, cashLoadLines } from '../../db/schema/index.js';

const {
  orgId: assignmentOrgId,
  exportedSequence,
  exportedCollectorId,
  ...assignmentColumns
} = getTableColumns(assignments);
const {
  orgId: lineOrgId,
  lineIndex,
  ...lineColumns
} = getTableColumns(cashLoadLines);

/** Returns `rows` with their `cashLoadLines` nested, in the back office's order. */
export async function attachCashLoadLines(tx, orgId, rows) {
  const linesByAssignmentId = new Map(rows.map(row => [row.id, []]));
  const lines = await tx
    .select(lineColumns)
    .from(cashLoadLines)
    .where(
      and(
        eq(lineOrgId, orgId),
        isAnyOf(cashLoadLines.assignmentId, [...linesByAssignmentId.keys()]),
      ),
    )
    .orderBy(lineIndex);
  for (const line of lines) {
    linesByAssignmentId.get(line.assignmentId).push(line);
  }
  return rows.map(row => ({
    ...row,
    cashLoadLines: linesByAssignmentId.get(row.id),
  }));
}

async function lockAssignmentsWhere(tx, orgId, condition) {
  const rows = await tx
    .select(assignmentColumns)
    .from(assignments)
    .where(condition)
    .orderBy(assignments.id)
    .for('no key update');
  return attachCashLoadLines(tx, orgId, rows);
}

function isInCollectorDay({ orgId, collectorId, date }) {
  return and(
    eq(assignmentOrgId, orgId),
    eq(assignments.date, date),
    eq(assignments.collectorId, collectorId),
  );
}

/** Locks and returns one assignment with its lines, or undefined. */
export async function lockAssignment(tx, key) {
  const [assignment] = await lockAssignmentsWhere(
    tx,
    key.orgId,
    hasKey(assignments, key),
  );
  return assignment;
}

/** Locks and returns the assignments of `{ orgId, collectorId, date }`. */
export function lockCollectorDay(tx, day) {
  return lockAssignmentsWhere(tx, day.orgId, isInCollectorDay(day));
}

export async function listAssignmentsByDate(tx, { orgId, date }) {
  const rows = await tx
    .select(assignmentColumns)
    .from(assignments)
    .where(and(eq(assignmentOrgId, orgId), eq(assignments.date, date)))
    .orderBy(assignments.collectorId, assignments.sequence, assignments.id);
  return attachCashLoadLines(tx, orgId, rows);
}

export async function getNextSequence(tx, day) {
  const [{ lastSequence }] = await tx
    .select({ lastSequence: max(assignments.sequence) })
    .from(assignments)
    .where(isInCollectorDay(day));
  return (lastSequence ?? 0) + 1;
}

export async function hasOtherStopInProgress(tx, orgId, { id, collectorId }) {
  const count = await tx.$count(
    assignments,
    and(
      eq(assignmentOrgId, orgId),
      eq(assignments.collectorId, collectorId),
      eq(assignments.status, 'in_progress'),
      ne(assignments.id, id),
    ),
  );
  return count > 0;
}

/** Stores the fields that a crew can change, and the `done` flags. */
export async function saveAssignment(tx, orgId, assignment) {
  const {
    id,
    collectorId,
    sequence,
    status,
    skipReason,
    discrepancyNote,
    startedAt,
    completedAt,
    updatedAt,
    updatedBy,
  } = assignment;
  await tx
    .update(assignments)
    .set({
      collectorId,
      sequence,
      status,
      skipReason,
      discrepancyNote,
      startedAt,
      completedAt,
      updatedAt,
      updatedBy,
    })
    .where(hasKey(assignments, { orgId, id }));

  const isDone = isAnyOf(
    cashLoadLines.id,
    getDoneLineIds(assignment.cashLoadLines),
  );
  await tx
    .update(cashLoadLines)
    .set({ done: isDone })
    .where(
      and(
        eq(lineOrgId, orgId),
        eq(cashLoadLines.assignmentId, id),
        sql`${cashLoadLines.done} <> (${isDone})`,
      ),
    );
}

/** Numbers the assignments from 1, in the order of `ids`. */
export async function saveSequences(tx, { orgId, ids }) {
  await tx
    .update(assignments)
    .set({
      sequence: sql`array_position(${sql.param(ids)}::text[], ${assignments.id})`,
    })
    .where(hasAnyKey(assignments, { orgId, ids }));
}
