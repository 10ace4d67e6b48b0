// The records of a collector's route, with the text lengths of a real export.
import { createHash } from 'node:crypto';
import { WEEKDAY_KEYS } from '../../src/schemas/records.js';
import * as factories from '../factories.js';

export const STOPS_PER_COLLECTOR = 25;

export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

/** Repeatable text that compresses badly, so that gzip sizes are not understated. */
function generateText(seed, length) {
  return createHash('shake256', { outputLength: length })
    .update(seed)
    .digest('base64url')
    .slice(0, length);
}

function createLocation(id, routeId, index) {
  return factories.buildLocation({
    id,
    routeId,
    name: `Tavern ${generateText(`${id} name`, 10)}`,
    address: `${generateText(`${id} address`, 14)} St, Springfield, IL 62701`,
    lat: 39.8 + index / 997,
    lng: -89.65 - index / 991,
    hours: Object.fromEntries(
      WEEKDAY_KEYS.map(key => [key, { open: '11:00', close: '02:00' }]),
    ),
    alarmCode: generateText(`${id} code`, 6),
    accessNotes: `Use the side door. ${generateText(`${id} notes`, 40)}`,
  });
}

function createMachines({ id: locationId }) {
  return createRange(3).map(index =>
    factories.buildEquipment({
      id: `${locationId}-machine-${index}`,
      locationId,
      name: `Terminal ${index + 1}`,
      makeModel: 'Spielo prodiGi Vu',
      serial: generateText(`${locationId} serial ${index}`, 10),
      assetTag: generateText(`${locationId} tag ${index}`, 6),
    }),
  );
}

function createContacts({ id: locationId }) {
  return createRange(2).map(index =>
    factories.buildContact({
      id: `${locationId}-contact-${index}`,
      locationId,
      name: generateText(`${locationId} contact ${index}`, 14),
      email: `${generateText(`${locationId} email ${index}`, 8)}@example.com`,
    }),
  );
}

export function createCollectorAssignments(collectorId, date) {
  return createRange(STOPS_PER_COLLECTOR).map(index => {
    const id = `${date}-${collectorId}-${index}`;
    return factories.buildAssignment({
      id,
      date,
      collectorId,
      locationId: `${collectorId}-location-${index}`,
      routeId: `${collectorId}-route`,
      sequence: index + 1,
      instructions: `Refill the kiosk. ${generateText(id, 30)}`,
      cashLoadLines: [
        factories.buildCassetteLine({ id: `${id}-1`, quantity: 100 + index }),
        factories.buildCanLine({ id: `${id}-2` }),
        factories.buildCoinLine({ id: `${id}-3` }),
      ],
    });
  });
}

/** Returns a back-office batch with one collector and their day. */
export function createCollectorBatch(collectorId, date) {
  const assignments = createCollectorAssignments(collectorId, date);
  const locations = assignments.map(({ locationId, routeId }, index) =>
    createLocation(locationId, routeId, index),
  );
  return {
    users: [factories.buildUser({ id: collectorId })],
    routes: [factories.buildRoute({ id: assignments[0].routeId })],
    locations,
    equipment: locations.flatMap(createMachines),
    contacts: locations.flatMap(createContacts),
    assignments,
  };
}
