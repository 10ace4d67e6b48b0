import { randomUUID } from 'node:crypto';
import moment from 'moment-timezone';
import {
  buildAssignment,
  buildContact,
  buildEquipment,
  buildLocation,
  buildRoute,
  buildUser,
} from './factories.js';

const NOON_HOUR = 12;

/** Picks a time zone in which it is now 12:00 to 12:59, so no test meets midnight. */
export function createOrganizationRecord(clock) {
  // The sign of an Etc/GMT zone is the inverse of its UTC offset.
  const offsetHours = new Date(clock.now()).getUTCHours() - NOON_HOUR;
  return {
    id: randomUUID(),
    name: 'Prairie Gaming Services',
    timeZone: `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`,
    dayStartTime: '00:00',
  };
}

/**
 * Gives an organization a collector, a supervisor and a route, and returns them
 * with functions that add more records through `putRecords(batch)`.
 */
export async function createTestOrganization({ record, clock, putRecords }) {
  const today = moment.tz(clock.now(), record.timeZone).format('YYYY-MM-DD');
  const collector = buildUser({ name: 'Dana Reyes' });
  const supervisor = buildUser({ name: 'Sam Vega', role: 'supervisor' });
  const route = buildRoute();
  const sequencesByDay = new Map();
  await putRecords({ users: [collector, supervisor], routes: [route] });

  function takeNextSequence({ date, collectorId }) {
    const key = `${date}:${collectorId}`;
    sequencesByDay.set(key, (sequencesByDay.get(key) ?? 0) + 1);
    return sequencesByDay.get(key);
  }

  async function addUser(fields) {
    const user = buildUser(fields);
    await putRecords({ users: [user] });
    return user;
  }

  /** Adds a stop at a new location, by default at the end of the collector's day. */
  async function addAssignment(options = {}) {
    const {
      location: locationFields,
      contacts,
      equipment,
      ...fields
    } = options;
    const location = buildLocation({ routeId: route.id, ...locationFields });
    const locationId = location.id;
    const assignment = buildAssignment({
      date: today,
      collectorId: collector.id,
      routeId: location.routeId,
      locationId,
      ...fields,
    });
    assignment.sequence ??= takeNextSequence(assignment);
    await putRecords({
      locations: [location],
      contacts: contacts?.map(item => buildContact({ locationId, ...item })),
      equipment: equipment?.map(item =>
        buildEquipment({ locationId, ...item }),
      ),
      assignments: [assignment],
    });
    return assignment;
  }

  /** Adds one stop for each location's fields, in that order. */
  async function addAssignmentsAt(locations, fields) {
    const assignments = [];
    for (const location of locations) {
      assignments.push(await addAssignment({ location, ...fields }));
    }
    return assignments;
  }

  return {
    ...record,
    today,
    collector,
    supervisor,
    route,
    putRecords,
    addUser,
    addAssignment,
    addAssignmentsAt,
  };
}
