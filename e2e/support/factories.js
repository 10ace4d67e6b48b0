import { randomUUID } from 'node:crypto';

// Records in the format of PUT /backoffice/records.

export function buildUser(fields) {
  const id = fields?.id ?? randomUUID();
  return {
    id,
    ssoSubject: id,
    name: 'Marcus Bell',
    role: 'collector',
    active: true,
    breakAllowanceMin: 30,
    ...fields,
  };
}

export function buildRoute(fields) {
  return { id: randomUUID(), name: 'North Loop', ...fields };
}

export function buildLocation(fields) {
  return {
    id: randomUUID(),
    name: 'The Copper Kettle',
    accountType: 'bar',
    frequency: 'weekly',
    address: '418 N 5th St, Springfield, IL',
    lat: 39.8171,
    lng: -89.6498,
    ...fields,
  };
}

/** The same opening interval on every weekday. */
export function buildHours(open, close) {
  const week = [0, 1, 2, 3, 4, 5, 6].map(weekday => [weekday, { open, close }]);
  return Object.fromEntries(week);
}

export function buildEquipment(fields) {
  return {
    id: randomUUID(),
    name: 'Machine 1',
    makeModel: 'Northstar Upright 27',
    serial: 'SN-480017',
    assetTag: 'PG-1001',
    ...fields,
  };
}

export function buildContact(fields) {
  return {
    id: randomUUID(),
    name: 'Marta Okafor',
    role: 'gm',
    phone: '(217) 555-0142',
    ...fields,
  };
}

export function buildCassetteLine(fields) {
  return {
    id: randomUUID(),
    kind: 'cassette',
    position: 'A',
    denomination: 2000,
    quantity: 100,
    ...fields,
  };
}

export function buildCanLine(fields) {
  return {
    id: randomUUID(),
    kind: 'validator_can',
    position: 'Machine 1',
    swap: true,
    ...fields,
  };
}

export function buildCoinLine(fields) {
  return {
    id: randomUUID(),
    kind: 'coin',
    position: 'Hopper',
    denomination: 25,
    quantity: 5,
    valueCents: 5000,
    ...fields,
  };
}

export function buildAssignment(fields) {
  return {
    id: randomUUID(),
    instructions: 'Refill the redemption terminal.',
    cashLoadLines: [],
    ...fields,
  };
}
