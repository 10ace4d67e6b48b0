import { describe, expect, it } from 'vitest';
import { buildUser } from './factories.js';
import { operations } from './openApi.js';
import {
  createSampleRequest,
  sendRequest,
  storeSampleRecords,
} from './sampleRequests.js';
import { createEmptyOrganization } from './testOrganization.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

// The sample requests name records that belong to `collector`.
const CALLERS = {
  'the collector': () => server.collector,
  'another collector': () => server.otherCollector,
  'a supervisor': () => server.supervisor,
  'an inactive user': getDeactivatedCollector,
  "another organization's supervisor": createForeignSupervisor,
  'an API key': () => server.backOffice,
  'no credentials': () => server.anonymous,
};

// One status for each caller, in the order above.
// prettier-ignore
const EXPECTED_STATUSES = {
  checkHealth:            [204, 204, 204, 204, 204, 204, 204],
  checkReadiness:         [204, 204, 204, 204, 204, 204, 204],
  authorize:              [302, 302, 302, 302, 302, 302, 302],
  handleProviderCallback: [400, 400, 400, 400, 400, 400, 400],
  createSession:          [401, 401, 401, 401, 401, 401, 401],
  refreshSession:         [401, 401, 401, 401, 401, 401, 401],
  revokeSession:          [204, 204, 204, 204, 204, 204, 401],
  getSnapshot:            [200, 200, 200, 401, 200, 401, 401],
  updateAssignment:       [200, 403, 200, 401, 404, 401, 401],
  reorderAssignments:     [200, 403, 200, 401, 404, 401, 401],
  optimizeRoute:          [200, 403, 200, 401, 404, 401, 401],
  createContact:          [201, 403, 201, 401, 404, 401, 401],
  updateContact:          [200, 403, 200, 401, 404, 401, 401],
  deleteContact:          [204, 403, 204, 401, 404, 401, 401],
  startBreak:             [201, 201, 201, 401, 201, 401, 401],
  updateBreak:            [200, 403, 403, 401, 404, 401, 401],
  createAccessLog:        [201, 201, 201, 401, 404, 401, 401],
  importRecords:          [401, 401, 401, 401, 401, 200, 401],
  listAssignments:        [401, 401, 401, 401, 401, 200, 401],
  listEvents:             [401, 401, 401, 401, 401, 200, 401],
  removeAssignment:       [401, 401, 401, 401, 401, 204, 401],
  removeEquipment:        [401, 401, 401, 401, 401, 204, 401],
  removeContact:          [401, 401, 401, 401, 401, 204, 401],
};

async function getDeactivatedCollector() {
  await server.updateUser('collector', { active: false });
  return server.collector;
}

/** This organization shares no id with the sample records. */
async function createForeignSupervisor() {
  const { backOffice, signIn } = await createEmptyOrganization(server);
  await backOffice.putRecords({
    users: [buildUser({ id: 'foreignSupervisor', role: 'supervisor' })],
  });
  return signIn('foreignSupervisor');
}

describe.each(operations)('$method $path', operation => {
  const cases = Object.keys(CALLERS).map((caller, index) => [
    caller,
    EXPECTED_STATUSES[operation.operationId]?.[index],
  ]);

  it.each(cases)('answers %s with %i', async (caller, expectedStatus) => {
    await storeSampleRecords(server);
    const client = await CALLERS[caller]();

    const { status } = await sendRequest(
      client,
      operation,
      createSampleRequest(operation),
    );

    expect(status).toBe(expectedStatus);
  });
});

it('has an operation in openapi.json for every route but the documentation', () => {
  const routes = server.app.routes
    .filter(
      ({ method, path }) => method !== 'ALL' && !/^\/(docs|openapi)/.test(path),
    )
    .map(({ method, path }) => `${method} ${path.replace(':id', '{id}')}`);

  expect(
    new Set(operations.map(({ method, path }) => `${method} ${path}`)),
  ).toEqual(new Set(routes));
});
