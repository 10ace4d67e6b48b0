import {
  applyAssignmentUpdate,
  applyReorder,
  getAssignmentUpdateContext,
} from '@dropline/domain';
import { listRecords, putRecords } from '../../store/records';

/**
 * A write's response lacks locations and routes, so a new stop, or a stop's new
 * location or route, waits for the next download.
 */
function putKnownAssignments(records, assignments) {
  const knownAssignments = assignments
    .filter(({ id }) => records.assignments[id])
    .map(assignment => {
      const { locationId, routeId } = records.assignments[assignment.id];
      return { ...assignment, locationId, routeId };
    });
  return putRecords(records, 'assignments', knownAssignments);
}

export const updateAssignment = {
  applyRule(records, { assignmentId, update }, context) {
    const assignment = records.assignments[assignmentId];
    if (!assignment) {
      return { errorCode: 'not_found' };
    }
    return applyAssignmentUpdate(assignment, update, {
      ...context,
      ...getAssignmentUpdateContext(
        assignment,
        update,
        listRecords(records.assignments),
      ),
      newCollector: records.users[update.collectorId],
    });
  },
  createRequest: ({ assignmentId, update }, updatedAt) => ({
    method: 'PATCH',
    path: '/assignments/{id}',
    params: { path: { id: assignmentId } },
    body: { ...update, updatedAt },
  }),
  storeResult: (records, assignment) =>
    putKnownAssignments(records, [assignment]),
};

export const reorderAssignments = {
  applyRule(records, payload, context) {
    const dayAssignments = listRecords(records.assignments).filter(
      ({ date, collectorId }) =>
        date === payload.date && collectorId === payload.collectorId,
    );
    const { errorCode, records: assignments } = applyReorder(
      dayAssignments,
      payload,
      context,
    );
    return { errorCode, record: { assignments } };
  },
  createRequest: (payload, updatedAt) => ({
    method: 'POST',
    path: '/assignments/reorder',
    body: { ...payload, updatedAt },
  }),
  storeResult: (records, { assignments }) =>
    putKnownAssignments(records, assignments),
};
