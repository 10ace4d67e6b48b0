import { test as baseTest } from 'vitest';
import { signInWithoutBrowser } from '../../dev/signIn/signInWithoutBrowser.js';
import { createApiClient } from '../../dev/stack/createApiClient.js';
import { probePort } from '../../dev/stack/ports.js';
import { startBackend } from '../../dev/stack/startBackend.js';
import { createTestDatabase } from '../../server/test/database.js';
import { createAdjustableClock } from './createAdjustableClock.js';
import {
  createOrganizationRecord,
  createTestOrganization,
} from './testOrganization.js';

async function startTestBackend() {
  const database = await createTestDatabase();
  const [api, identityProvider, preview] = await Promise.all(
    [0, 0, 0].map(probePort),
  );
  const ports = { api, identityProvider, preview };
  const clock = createAdjustableClock();
  const backend = await startBackend({
    databaseUrl: database.databaseUrl,
    ports,
    clock,
    env: { LOG_LEVEL: 'error' },
  });

  async function close() {
    await backend.close();
    await database.drop();
  }
  return { ...backend, ports, clock, close };
}

/** Vitest's `test`, with the real server for each file and an organization for each test. */
export const test = baseTest.extend({
  backend: [
    // Vitest requires a destructuring pattern, even an empty one.
    async ({}, provide) => {
      const backend = await startTestBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'file' },
  ],

  async organization({ backend }, provide) {
    const { apiUrl, clock } = backend;
    clock.reset();
    const record = createOrganizationRecord(clock);
    const token = await backend.provisionOrganization(record);
    const backOffice = createApiClient({ apiUrl, token });
    const organization = await createTestOrganization({
      record,
      clock,
      putRecords: batch => backOffice.put('/backoffice/records', batch),
    });
    await provide({ ...organization, backOffice });
  },

  async backOffice({ organization }, provide) {
    const { backOffice, today } = organization;

    async function getAssignments(date = today) {
      const body = await backOffice.get(`/backoffice/assignments?date=${date}`);
      return body.assignments;
    }

    async function getAssignment({ id, date }) {
      const assignments = await getAssignments(date);
      return assignments.find(assignment => assignment.id === id);
    }

    async function getEvents(type) {
      const { events } = await backOffice.get('/backoffice/events');
      return events.filter(event => event.type === type);
    }

    await provide({ ...backOffice, getAssignments, getAssignment, getEvents });
  },

  async signInToApi({ backend: { apiUrl } }, provide) {
    await provide(user =>
      signInWithoutBrowser({ apiUrl, login: user.ssoSubject }),
    );
  },

  async queryRows({ backend }, provide) {
    await provide(async (sql, parameters) => {
      const { rows } = await backend.pool.query(sql, parameters);
      return rows;
    });
  },
});
