import {
  autoCloseBreak,
  canAccessCollector,
  compareBySequence,
  isDateInRange,
  isOpenBreak,
  isSupervisor,
} from '@dropline/domain';
import { findRecords, saveRecord } from '../database.js';
import { ApiError } from '../errors.js';

function findAssignments({ database, actor }, date) {
  return findRecords(
    database.assignments,
    assignment =>
      (assignment.date === date &&
        canAccessCollector(actor, assignment.collectorId)) ||
      (assignment.status === 'in_progress' &&
        assignment.collectorId === actor.id),
  ).sort(compareBySequence);
}

function findBreaks({ database, actor, now }, date) {
  database.breaks.forEach(record =>
    saveRecord(database.breaks, autoCloseBreak(record, now)),
  );
  return findRecords(
    database.breaks,
    record =>
      (record.date === date && canAccessCollector(actor, record.userId)) ||
      (isOpenBreak(record) && record.userId === actor.id),
  );
}

function findByField(table, fieldName, values) {
  return findRecords(table, record => values.includes(record[fieldName]));
}

export function getSnapshot(context) {
  const { database, organization, actor, query, now, toWorkDate } = context;
  if (!isDateInRange(query.date, toWorkDate(now))) {
    throw new ApiError('invalid_request', { path: 'date' });
  }

  const assignments = findAssignments(context, query.date);
  const locationIds = assignments.map(({ locationId }) => locationId);
  const locations = findByField(database.locations, 'id', locationIds);
  const contacts = findByField(database.contacts, 'locationId', locationIds);
  const rejectedWrites = findByField(
    database.rejectedWrites,
    'assignmentId',
    assignments.map(({ id }) => id),
  );
  const routeIds = [...assignments, ...locations].map(({ routeId }) => routeId);
  const userIds = [
    actor.id,
    ...[...assignments, ...contacts].map(({ updatedBy }) => updatedBy),
    ...rejectedWrites.map(({ userId }) => userId),
  ];
  const findVisible = (table, ids) =>
    isSupervisor(actor) ? findRecords(table) : findByField(table, 'id', ids);

  return {
    organization,
    assignments: assignments.map(assignment => ({
      ...assignment,
      cashLoadLines: undefined,
    })),
    cashLoadLines: assignments.flatMap(({ cashLoadLines }) => cashLoadLines),
    locations,
    equipment: findByField(database.equipment, 'locationId', locationIds),
    contacts,
    routes: findVisible(database.routes, routeIds),
    breaks: findBreaks(context, query.date),
    users: findVisible(database.users, userIds),
    rejectedWrites,
  };
}
