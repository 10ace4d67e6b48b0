import { DATE_RANGE_DAYS, addDays } from '@dropline/domain';
import moment from 'moment-timezone';
import { TEST_LOGINS } from '../signIn/testLogins.js';
import { LOCATION_PROFILES } from './locationProfiles.js';
import { LOCATIONS_BY_ROUTE } from './locationsByRoute.js';
import {
  ACCESS_NOTES,
  CONTACT_NAMES,
  INSTRUCTIONS,
  MACHINE_MODELS,
  SPECIAL_NOTES,
} from './texts.js';

export const DEMO_ORGANIZATION = {
  id: 'prairie-gaming',
  name: 'Prairie Gaming Services',
  timeZone: 'America/Chicago',
  dayStartTime: '00:00',
};

const USERS = [
  ...TEST_LOGINS,
  { login: 'marcus', name: 'Marcus Bell' },
  { login: 'priya', name: 'Priya Nair' },
  { login: 'tom', name: 'Tom Kowalski' },
].map(({ login, name }) => ({
  id: login,
  ssoSubject: login,
  name,
  role: login === 'supervisor' ? 'supervisor' : 'collector',
  active: login !== 'inactive',
  breakAllowanceMin: 30,
}));

const ROUTES = [
  { id: 'north-loop', name: 'North Loop', collectorId: 'collector' },
  { id: 'lakeside', name: 'Lakeside', collectorId: 'marcus' },
  { id: 'i-55-south', name: 'I-55 South', collectorId: 'priya' },
  { id: 'downtown', name: 'Downtown', collectorId: 'tom' },
];

const CASSETTES = [
  { position: 'A', denomination: 100, quantity: 150 },
  { position: 'B', denomination: 500, quantity: 150 },
  { position: 'C', denomination: 2000, quantity: 50 },
  { position: 'D', denomination: 10_000, quantity: 25 },
];
const COIN = {
  position: 'Hopper',
  denomination: 25,
  quantity: 5,
  valueCents: 5000,
};

// Older than any edit in the app, so that loading the data again undoes none.
const CONTACT_UPDATED_AT = '2025-01-06T15:00:00.000Z';
const DAILY_LOCATION_COUNT = 10;

const DEMO_LOCATIONS = ROUTES.flatMap(route =>
  LOCATIONS_BY_ROUTE[route.id].map(
    ([name, address, lat, lng, profileName], indexInRoute) => ({
      id: `${route.id}-${indexInRoute + 1}`,
      route,
      indexInRoute,
      details: { name, address: `${address}, IL`, lat, lng },
      profile: LOCATION_PROFILES[profileName],
    }),
  ),
).map((location, index) => ({ ...location, index }));

function pickItem(items, index) {
  return items[index % items.length];
}

function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

function createLocation({ id, index, route, details, profile }) {
  return {
    id,
    ...details,
    routeId: route.id,
    accountType: profile.accountType,
    frequency: profile.frequency,
    hours: profile.hours,
    alarmCode:
      profile.accountType === 'truck_stop'
        ? null
        : String((index * 1913 + 1001) % 10_000).padStart(4, '0'),
    accessNotes: pickItem(ACCESS_NOTES, index),
    serviceDurationMinutes: 10 + profile.machineCount,
  };
}

function createEquipment({ id, index, profile }) {
  return createRange(profile.machineCount).map(machineIndex => ({
    id: `${id}-machine-${machineIndex + 1}`,
    locationId: id,
    name: `Machine ${machineIndex + 1}`,
    makeModel: pickItem(MACHINE_MODELS, index + machineIndex),
    serial: `SN-${480_000 + index * 731 + machineIndex * 17}`,
    assetTag: `PG-${1000 + index * 10 + machineIndex}`,
  }));
}

function createContacts({ id, index }) {
  const roles = ['gm', 'owner', 'key_personnel'].slice(0, (index + 1) % 4);
  return roles.map((role, roleIndex) => {
    const lineNumber = 100 + ((index * 3 + roleIndex) % 100);
    return {
      id: `${id}-${role}`,
      locationId: id,
      name: pickItem(CONTACT_NAMES, index + roleIndex),
      role,
      phone: `(217) 555-0${lineNumber}`,
      email: role === 'gm' ? `manager@${id}.example` : null,
      notes: role === 'key_personnel' ? 'Holds the gaming room key.' : null,
      updatedAt: CONTACT_UPDATED_AT,
    };
  });
}

function createCashLoadLines({ index, profile }, assignmentId) {
  const { size, machineCount } = profile;
  const cassetteCount = size > 1 ? CASSETTES.length : 2 + (index % 2);
  return [
    ...CASSETTES.slice(0, cassetteCount).map(cassette => ({
      ...cassette,
      kind: 'cassette',
      quantity: cassette.quantity * size,
    })),
    ...createRange(machineCount).map(machineIndex => ({
      kind: 'validator_can',
      position: `Machine ${machineIndex + 1}`,
      swap: machineIndex % 3 !== 2,
    })),
    ...(size > 1 ? [{ ...COIN, kind: 'coin' }] : []),
  ].map((line, lineIndex) => ({
    ...line,
    id: `${assignmentId}-line-${lineIndex + 1}`,
  }));
}

/** The first locations of a route are visited daily, and the others in turns. */
function isScheduled({ indexInRoute }, date) {
  const dayOfYear = moment(date).dayOfYear();
  return (
    indexInRoute < DAILY_LOCATION_COUNT || (indexInRoute + dayOfYear) % 2 === 0
  );
}

function createAssignments(route, date) {
  return DEMO_LOCATIONS.filter(
    location => location.route === route && isScheduled(location, date),
  ).map((location, sequenceIndex) => {
    const id = `${date}-${location.id}`;
    return {
      id,
      date,
      locationId: location.id,
      collectorId: route.collectorId,
      routeId: route.id,
      sequence: sequenceIndex + 1,
      instructions: pickItem(INSTRUCTIONS, location.index),
      specialNotes: pickItem(SPECIAL_NOTES, location.index),
      cashLoadLines: createCashLoadLines(location, id),
    };
  });
}

export function getDemoDate(epochMs) {
  return moment.tz(epochMs, DEMO_ORGANIZATION.timeZone).format('YYYY-MM-DD');
}

/**
 * Returns a body for `PUT /backoffice/records` with stops for `today` ±7 days.
 * A date's records do not depend on `today`, so a later load only adds dates.
 */
export function createDemoRecords(today) {
  const dates = createRange(2 * DATE_RANGE_DAYS + 1).map(index =>
    addDays(today, index - DATE_RANGE_DAYS),
  );
  return {
    users: USERS,
    routes: ROUTES.map(({ id, name }) => ({ id, name })),
    locations: DEMO_LOCATIONS.map(createLocation),
    equipment: DEMO_LOCATIONS.flatMap(createEquipment),
    contacts: DEMO_LOCATIONS.flatMap(createContacts),
    assignments: dates.flatMap(date =>
      ROUTES.flatMap(route => createAssignments(route, date)),
    ),
  };
}
