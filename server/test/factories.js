// Records as the back office sends them. Their default ids refer to each other.
import { randomUUID } from 'node:crypto';

/** A Tuesday. The test clock starts at 10:00 on this date in America/Chicago. */
export const TODAY = '2027-01-12';
export const YESTERDAY = '2027-01-11';
export const TOMORROW = '2027-01-13';

/** Returns the timestamp of a local time in January in America/Chicago. */
export function getTimestamp(time, date = TODAY) {
  return new Date(`${date}T${time}:00-06:00`).toISOString();
}

export function buildUser(fields) {
  return {
    id: 'collector',
    name: 'Dana Reyes',
    role: 'collector',
    active: true,
    ssoSubject: randomUUID(),
    ...fields,
  };
}

export function buildRoute(fields) {
  return { id: 'route', name: 'North Loop', ...fields };
}

export function buildLocation(fields) {
  return {
    id: 'location',
    name: 'Northside Tap',
    accountType: 'bar',
    frequency: 'weekly',
    routeId: 'route',
    address: '12 Elm St, Springfield, IL',
    lat: 39.8,
    lng: -89.65,
    ...fields,
  };
}

export function buildEquipment(fields) {
  return {
    id: 'equipment',
    locationId: 'location',
    name: 'Terminal 1',
    ...fields,
  };
}

export function buildContact(fields) {
  return {
    id: 'contact',
    locationId: 'location',
    name: 'Marta Ruiz',
    role: 'gm',
    phone: '(217) 555-0142',
    ...fields,
  };
}

export function buildCassetteLine(fields) {
  return {
    id: 'cassette',
    kind: 'cassette',
    position: 'A',
    denomination: 2000,
    quantity: 100,
    ...fields,
  };
}

export function buildCanLine(fields) {
  return {
    id: 'can',
    kind: 'validator_can',
    position: 'Terminal 1',
    swap: true,
    ...fields,
  };
}

export function buildCoinLine(fields) {
  return {
    id: 'coin',
    kind: 'coin',
    denomination: 25,
    quantity: 5,
    valueCents: 5000,
    ...fields,
  };
}

export function buildAssignment(fields) {
  return {
    id: 'stop',
    date: TODAY,
    locationId: 'location',
    collectorId: 'collector',
    routeId: 'route',
    sequence: 1,
    ...fields,
  };
}

/** Builds `stop-1`, `stop-2` and so on, in sequence. */
export function buildAssignments(count, fields) {
  return Array.from({ length: count }, (_, index) =>
    buildAssignment({
      id: `stop-${index + 1}`,
      sequence: index + 1,
      ...fields,
    }),
  );
}
