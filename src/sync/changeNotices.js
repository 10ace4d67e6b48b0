import {
  compareBySequence,
  getUndeliveredCents,
  setDoneLines,
} from '@dropline/domain';
import { groupBy, listRecords } from '../store/records';

/**
 * @typedef {object} ChangeNotice
 * @property {string} id A later notice of the same change replaces the earlier.
 * @property {'added' | 'removed' | 'cash_load_changed' | 'details_changed' | 'status_changed' | 'order_changed'} type
 * @property {string} date
 * @property {string} [assignmentId] Absent for `order_changed`.
 * @property {string} [locationName] Absent for `order_changed`.
 * @property {number} [returnCents] For `removed`: the cash to bring back.
 * @property {string} [status] For `status_changed`: the new status.
 */

const DETAIL_FIELDS = ['instructions', 'specialNotes', 'locationId'];

function createNotice(type, assignment, records, details) {
  const isMembershipChange = type === 'added' || type === 'removed';
  return {
    id: `${assignment.date}/${isMembershipChange ? 'membership' : type}/${assignment.id}`,
    type,
    date: assignment.date,
    assignmentId: assignment.id,
    locationName: records.locations[assignment.locationId].name,
    ...details,
  };
}

/** A line marked done is delivered, even if the server rejected that write. */
function getReturnCents(assignment, writes) {
  const lastUpdate = writes
    .filter(
      ({ payload }) =>
        payload.assignmentId === assignment.id && payload.update.doneLineIds,
    )
    .map(({ payload }) => payload.update)
    .pop();
  const lines = lastUpdate
    ? setDoneLines(
        assignment.cashLoadLines,
        lastUpdate.doneLineIds,
        assignment.cashLoadVersion,
      )
    : assignment.cashLoadLines;
  return getUndeliveredCents(lines);
}

function findFieldChangeTypes(before, after, userId) {
  return [
    before.cashLoadVersion !== after.cashLoadVersion && 'cash_load_changed',
    DETAIL_FIELDS.some(field => before[field] !== after[field]) &&
      'details_changed',
    before.status !== after.status &&
      after.updatedBy !== userId &&
      'status_changed',
  ].filter(Boolean);
}

function findOrderNotices(keptAssignments, previous) {
  const getOrder = assignments =>
    [...assignments].sort(compareBySequence).map(({ id }) => id);
  return [...groupBy(keptAssignments, assignment => assignment.date)]
    .filter(([, assignments]) => {
      const orderBefore = getOrder(
        assignments.map(({ id }) => previous.assignments[id]),
      );
      return getOrder(assignments).some(
        (id, index) => id !== orderBefore[index],
      );
    })
    .map(([date]) => ({
      id: `${date}/order_changed`,
      type: 'order_changed',
      date,
    }));
}

/**
 * Lists what changed between two snapshots in the user's own stops, from today
 * on. The first download of a date changes nothing that the user has seen.
 *
 * @returns {ChangeNotice[]}
 */
export function findChangeNotices(previous, next, { userId, today, writes }) {
  const getOwnAssignments = records =>
    listRecords(records.assignments).filter(
      ({ collectorId, date }) =>
        collectorId === userId && date >= today && previous.days[date],
    );
  const isOnSameDayIn = (records, { id, collectorId, date }) =>
    records.assignments[id]?.collectorId === collectorId &&
    records.assignments[id].date === date;

  const ownAssignments = getOwnAssignments(next);
  const kept = ownAssignments.filter(assignment =>
    isOnSameDayIn(previous, assignment),
  );
  const added = ownAssignments.filter(
    assignment => !isOnSameDayIn(previous, assignment),
  );
  const removed = getOwnAssignments(previous).filter(
    assignment => !isOnSameDayIn(next, assignment),
  );

  return [
    ...removed.map(assignment =>
      createNotice('removed', assignment, previous, {
        returnCents: getReturnCents(assignment, writes),
      }),
    ),
    ...added.map(assignment => createNotice('added', assignment, next)),
    ...kept.flatMap(assignment =>
      findFieldChangeTypes(
        previous.assignments[assignment.id],
        assignment,
        userId,
      ).map(type =>
        createNotice(type, assignment, next, { status: assignment.status }),
      ),
    ),
    ...findOrderNotices(kept, previous),
  ];
}
