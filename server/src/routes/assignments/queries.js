import { getDoneLineIds } from '@dropline/domain';
import { and, eq, getTableColumns, max, ne, sql } from 'drizzle-orm';
import { matchAnyKey, matchKey, matchAnyValue } from '../../db/database.js';
import {
  createPlaceholders,
  definePreparedQuery,
} from '../../db/preparedQueries.js';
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

const KEY_PLACEHOLDERS = createPlaceholders('orgId', 'id');

const selectLines = definePreparedQuery('select_cash_load_lines', tx =>
  tx
    .select(lineColumns)
    .from(cashLoadLines)
    .where(
      and(
        eq(lineOrgId, sql.placeholder('orgId')),
        matchAnyValue(
          cashLoadLines.assignmentId,
          sql.placeholder('assignmentIds'),
        ),
      ),
    )
    .orderBy(lineIndex),
);

/** Returns `rows` with their `cashLoadLines` nested, in the back office's order. */
export async function attachCashLoadLines(tx, orgId, rows) {
  const linesByAssignmentId = new Map(rows.map(row => [row.id, []]));
  const assignmentIds = [...linesByAssignmentId.keys()];
  const lines = await selectLines(tx, { orgId, assignmentIds });
  for (const line of lines) {
    linesByAssignmentId.get(line.assignmentId).push(line);
  }
  return rows.map(row => ({
    ...row,
    cashLoadLines: linesByAssignmentId.get(row.id),
  }));
}

function buildLockQuery(tx, condition) {
  return tx
    .select(assignmentColumns)
    .from(assignments)
    .where(condition)
    .orderBy(assignments.id)
    .for('no key update', { noWait: true });
}

const lockAssignmentRow = definePreparedQuery('lock_assignment', tx =>
  buildLockQuery(tx, matchKey(assignments, KEY_PLACEHOLDERS)),
);

function matchCollectorDay({ orgId, collectorId, date }) {
  return and(
    eq(assignmentOrgId, orgId),
    eq(assignments.date, date),
    eq(assignments.collectorId, collectorId),
  );
}

/** Locks and returns one assignment with its lines, or undefined. */
export async function lockAssignment(tx, key) {
  const rows = await lockAssignmentRow(tx, key);
  const [assignment] = await attachCashLoadLines(tx, key.orgId, rows);
  return assignment;
}

/** Locks and returns the assignments of `{ orgId, collectorId, date }`. */
export async function lockCollectorDay(tx, day) {
  const rows = await buildLockQuery(tx, matchCollectorDay(day));
  return attachCashLoadLines(tx, day.orgId, rows);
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
    .where(matchCollectorDay(day));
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

const updateCrewFields = definePreparedQuery('update_assignment', tx =>
  tx
    .update(assignments)
    .set(
      createPlaceholders(
        'collectorId',
        'sequence',
        'status',
        'skipReason',
        'discrepancyNote',
        'startedAt',
        'completedAt',
        'updatedAt',
        'updatedBy',
      ),
    )
    .where(matchKey(assignments, KEY_PLACEHOLDERS)),
);

const updateDoneFlags = definePreparedQuery('update_done_flags', tx => {
  const isDone = matchAnyValue(
    cashLoadLines.id,
    sql.placeholder('doneLineIds'),
  );
  return tx
    .update(cashLoadLines)
    .set({ done: isDone })
    .where(
      and(
        eq(lineOrgId, sql.placeholder('orgId')),
        eq(cashLoadLines.assignmentId, sql.placeholder('id')),
        sql`${cashLoadLines.done} <> (${isDone})`,
      ),
    );
});

/** Stores the fields that a crew can change, and the `done` flags. */
export async function saveAssignment(tx, orgId, assignment) {
  await updateCrewFields(tx, { ...assignment, orgId });
  await updateDoneFlags(tx, {
    orgId,
    id: assignment.id,
    doneLineIds: getDoneLineIds(assignment.cashLoadLines),
  });
}

/** Numbers the assignments from 1, in the order of `ids`. */
export async function saveSequences(tx, { orgId, ids }) {
  await tx
    .update(assignments)
    .set({
      sequence: sql`array_position(${sql.param(ids)}::text[], ${assignments.id})`,
    })
    .where(matchAnyKey(assignments, { orgId, ids }));
}
