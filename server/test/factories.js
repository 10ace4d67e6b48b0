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

export function createUser(fields) {
  return {
    id: 'collector',
    name: 'Dana Reyes',
    role: 'collector',
    active: true,
    ssoSubject: randomUUID(),
    ...fields,
  };
}

export function createRoute(fields) {
  return { id: 'route', name: 'North Loop', ...fields };
}

export function createLocation(fields) {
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

export function createEquipment(fields) {
  return {
    id: 'equipment',
    locationId: 'location',
    name: 'Terminal 1',
    ...fields,
  };
}

export function createContact(fields) {
  return {
    id: 'contact',
    locationId: 'location',
    name: 'Marta Ruiz',
    role: 'gm',
    phone: '(217) 555-0142',
    ...fields,
  };
}

export function createCassette(fields) {
  return {
    id: 'cassette',
    kind: 'cassette',
    position: 'A',
    denomination: 2000,
    quantity: 100,
    ...fields,
  };
}

export function createCan(fields) {
  return {
    id: 'can',
    kind: 'validator_can',
    position: 'Terminal 1',
    swap: true,
    ...fields,
  };
}

export function createCoin(fields) {
  return {
    id: 'coin',
    kind: 'coin',
    denomination: 25,
    quantity: 5,
    valueCents: 5000,
    ...fields,
  };
}

export function createAssignment(fields) {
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

/** Creates `stop-1`, `stop-2` and so on, in sequence. */
export function createAssignments(count, fields) {
  return Array.from({ length: count }, (_, index) =>
    createAssignment({
      id: `stop-${index + 1}`,
      sequence: index + 1,
      ...fields,
    }),
  );
}
