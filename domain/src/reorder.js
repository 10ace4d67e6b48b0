import { canAccessCollector, isDateReadOnly } from './permissions.js';

/** Orders by `sequence`; the id breaks a tie the same way on every device. */
export function compareBySequence(first, second) {
  return first.sequence - second.sequence || (first.id < second.id ? -1 : 1);
}

/**
 * Moves the pending assignments of one collector's day among the indexes that
 * pending assignments hold, then numbers the day from 1. Ids that are not
 * pending are ignored, and pending assignments missing from `assignmentIds`
 * follow in their existing order.
 */
export function reorderAssignments(assignments, assignmentIds) {
  const currentOrder = [...assignments].sort(compareBySequence);
  const pendingById = new Map(
    currentOrder
      .filter(assignment => assignment.status === 'pending')
      .map(assignment => [assignment.id, assignment]),
  );
  const pendingOrder = [...new Set([...assignmentIds, ...pendingById.keys()])]
    .filter(id => pendingById.has(id))
    .map(id => pendingById.get(id));

  return currentOrder.map((assignment, index) => ({
    ...(assignment.status === 'pending' ? pendingOrder.shift() : assignment),
    sequence: index + 1,
  }));
}

/**
 * Applies the body of `POST /assignments/reorder`.
 *
 * @param assignments All assignments of `collectorId` on `date`.
 * @param {import('./permissions.js').WriteContext} context
 * @returns {{ records: object[] } | { errorCode: string }}
 */
export function applyReorder(
  assignments,
  { date, collectorId, assignmentIds },
  context,
) {
  const { actor, updatedAt, toWorkDate } = context;
  if (!canAccessCollector(actor, collectorId)) {
    return { errorCode: 'not_assigned' };
  }
  if (isDateReadOnly(actor, date, toWorkDate(updatedAt))) {
    return { errorCode: 'date_read_only' };
  }
  return { records: reorderAssignments(assignments, assignmentIds) };
}
