// Records in the shape of `PUT /backoffice/records`. Each test starts on
// Tuesday 12 January 2027 at 10:00 in the organization's time zone.
export const TEST_NOW = '2027-01-12T16:00:00.000Z';
export const YESTERDAY = '2027-01-11';
export const TODAY = '2027-01-12';
export const TOMORROW = '2027-01-13';

export function buildOrganization(overrides) {
  return {
    id: 'org-1',
    name: 'Prairie State Gaming',
    timeZone: 'America/Chicago',
    dayStartTime: '00:00',
    ...overrides,
  };
}

export function buildUser(overrides) {
  return {
    id: 'dana',
    name: 'Dana Reyes',
    role: 'collector',
    active: true,
    breakAllowanceMin: 30,
    ...overrides,
  };
}

export function buildRoute(overrides) {
  return { id: 'route-1', name: 'North Loop', ...overrides };
}

/** Location `number` is "Location <number>", north of the one before it. */
export function buildLocation(number, overrides) {
  return {
    id: `location-${number}`,
    name: `Location ${number}`,
    accountType: 'restaurant',
    frequency: 'weekly',
    routeId: 'route-1',
    address: `${number} Main St, Springfield`,
    lat: 39.8 + number / 100,
    lng: -89.65,
    alarmCode: '4827',
    ...overrides,
  };
}

export function buildCassetteLine(id, overrides) {
  return {
    id,
    kind: 'cassette',
    position: 'A',
    denomination: 2000,
    quantity: 100,
    ...overrides,
  };
}

export function buildCoinLine(id, overrides) {
  return {
    id,
    kind: 'coin',
    position: 'Hopper',
    denomination: 25,
    quantity: 5,
    valueCents: 5000,
    ...overrides,
  };
}

export function buildCanLine(id, overrides) {
  return {
    id,
    kind: 'validator_can',
    position: 'Machine 1',
    swap: true,
    ...overrides,
  };
}

/** Stop `number` is Dana's today at location `number`, with a $2,050.00 load. */
export function buildAssignment(number, overrides) {
  return {
    id: `stop-${number}`,
    date: TODAY,
    locationId: `location-${number}`,
    collectorId: 'dana',
    routeId: 'route-1',
    sequence: number,
    instructions: 'Refill the redemption terminal.',
    cashLoadLines: [
      buildCassetteLine(`cassette-${number}`),
      buildCoinLine(`coin-${number}`),
    ],
    ...overrides,
  };
}

export function buildContact(overrides) {
  return {
    id: 'contact-1',
    locationId: 'location-1',
    name: 'Marta Okafor',
    role: 'gm',
    phone: '(217) 555-0142',
    ...overrides,
  };
}

/** The collectors Dana and Marcus, the supervisor Sam, and Dana's stops. */
export function buildRecords({ stopCount = 3, ...overrides } = {}) {
  const numbers = Array.from({ length: stopCount }, (_, index) => index + 1);
  return {
    users: [
      buildUser(),
      buildUser({ id: 'marcus', name: 'Marcus Bell' }),
      buildUser({ id: 'sam', name: 'Sam Vega', role: 'supervisor' }),
    ],
    routes: [buildRoute()],
    locations: numbers.map(number => buildLocation(number)),
    assignments: numbers.map(number => buildAssignment(number)),
    ...overrides,
  };
}
