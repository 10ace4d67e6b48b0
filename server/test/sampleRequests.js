import {
  buildAssignment,
  buildCanLine,
  buildCassetteLine,
  buildCoinLine,
  buildContact,
  buildEquipment,
  buildLocation,
  buildRoute,
  buildUser,
  getTimestamp,
  TODAY,
} from './factories.js';
import { createAuthorizeRequest } from './identityProvider.js';

const NOW = getTimestamp('10:00');

export const SAMPLE_SECRETS = {
  alarmCode: '*4827#',
  contactName: 'Marta Ruiz',
  phone: '(217) 555-0142',
  email: 'marta@example.com',
  notes: 'Keeps the spare key',
};

const { alarmCode, contactName, ...contactDetails } = SAMPLE_SECRETS;
const contact = buildContact({ name: contactName, ...contactDetails });

function createBatch() {
  return {
    users: [buildUser({ id: 'newUser' })],
    routes: [buildRoute()],
    locations: [
      buildLocation({
        alarmCode,
        hours: { 1: { open: '09:00', close: '17:00' } },
      }),
    ],
    equipment: [buildEquipment()],
    contacts: [contact],
    assignments: [
      buildAssignment({
        cashLoadLines: [buildCassetteLine(), buildCanLine(), buildCoinLine()],
      }),
      buildAssignment({ id: 'secondStop', sequence: 2 }),
    ],
  };
}

/** Stores the records that the sample requests name. `collector` owns them. */
export async function storeSampleRecords({ backOffice, collector }) {
  await backOffice.putRecords(createBatch());
  await collector.post('/breaks', {
    id: 'break',
    startAt: getTimestamp('09:00'),
    updatedAt: getTimestamp('09:00'),
  });
  await collector.patch('/breaks/break', { endAt: getTimestamp('09:20') });
}

// One well-formed request for each operationId of openapi.json.
const SAMPLE_REQUESTS = {
  checkHealth: () => ({}),
  checkReadiness: () => ({}),
  authorize: () => ({
    query: Object.fromEntries(
      new URLSearchParams(createAuthorizeRequest().url.split('?')[1]),
    ),
  }),
  handleProviderCallback: () => ({
    query: { state: 'unknown-state', code: 'unknown-code' },
  }),
  createSession: () => ({
    body: { code: 'unknown-code', codeVerifier: 'unknown-verifier' },
  }),
  refreshSession: () => ({ body: { refreshToken: 'unknown-token' } }),
  revokeSession: () => ({}),
  getSnapshot: () => ({ query: { date: TODAY } }),
  updateAssignment: () => ({
    id: 'stop',
    body: { status: 'skipped', skipReason: 'Closed', doneLineIds: ['coin'] },
  }),
  reorderAssignments: () => ({
    body: {
      date: TODAY,
      collectorId: 'collector',
      assignmentIds: ['secondStop', 'stop'],
    },
  }),
  optimizeRoute: () => ({
    body: {
      assignmentIds: ['stop', 'secondStop'],
      startPosition: { lat: 39.7, lng: -89.6 },
    },
  }),
  createContact: () => ({ body: { ...contact, id: 'newContact' } }),
  updateContact: () => ({ id: 'contact', body: contactDetails }),
  deleteContact: () => ({ id: 'contact' }),
  startBreak: () => ({ body: { id: 'newBreak', startAt: NOW } }),
  updateBreak: () => ({
    id: 'break',
    body: { endAt: getTimestamp('09:15'), note: 'Ended earlier' },
  }),
  createAccessLog: () => ({
    body: { id: 'reveal', locationId: 'location', at: NOW },
  }),
  importRecords: () => ({ body: createBatch() }),
  listAssignments: () => ({ query: { date: TODAY } }),
  listEvents: () => ({}),
  removeAssignment: () => ({ id: 'stop' }),
  removeEquipment: () => ({ id: 'equipment' }),
  removeContact: () => ({ id: 'contact' }),
};

/** Returns `{ id?, query?, body? }`. */
export function createSampleRequest({ operationId }) {
  if (!SAMPLE_REQUESTS[operationId]) {
    throw new Error(`SAMPLE_REQUESTS has no request for ${operationId}`);
  }
  return structuredClone(SAMPLE_REQUESTS[operationId]());
}

export function sendRequest(
  client,
  { method, path },
  { id = '', query, ...options },
) {
  const url = path.replace('{id}', () => encodeURIComponent(id.toWellFormed()));
  return client.send(method, `${url}?${new URLSearchParams(query)}`, options);
}

/** Returns the client whose credential the operation takes. */
export function getAuthorizedClient(server, { security }) {
  return security[0]?.apiKey ? server.backOffice : server.collector;
}
