import { expect, test } from 'vitest';
import { createFakeServer } from '../../dev/fakeServer/createFakeServer.js';
import { signInToFakeServer } from '../../dev/signIn/signInToFakeServer.js';
import { createAdjustableClock } from '../support/createAdjustableClock.js';
import {
  createOrganizationRecord,
  createTestOrganization,
} from '../support/testOrganization.js';

const LONG_DELAY_MS = 600_000;

/** Signs a collector with one stop in, then sets `switches`. */
async function setUpFakeServer(switches) {
  const clock = createAdjustableClock();
  const record = createOrganizationRecord(clock);
  const fakeServer = createFakeServer({ organization: record, clock });
  const organization = await createTestOrganization({
    ...fakeServer,
    record,
    clock,
  });
  const { id } = await organization.addAssignment();
  const api = await signInToFakeServer(fakeServer, organization.collector.id);
  Object.assign(fakeServer.switches, switches);
  return {
    fakeServer,
    startAssignment: () =>
      api.send('PATCH', `/assignments/${id}`, {
        body: { status: 'in_progress' },
      }),
  };
}

test('isOffline fails a request with a network error', async () => {
  const { startAssignment } = await setUpFakeServer({ isOffline: true });

  await expect(startAssignment()).rejects.toThrow(TypeError);
});

test('isUnauthorized answers 401', async () => {
  const { startAssignment } = await setUpFakeServer({ isUnauthorized: true });

  expect((await startAssignment()).status).toBe(401);
});

test('isConflicting answers 409 with the stored record', async () => {
  const { startAssignment } = await setUpFakeServer({ isConflicting: true });

  expect(await startAssignment()).toMatchObject({
    status: 409,
    body: { record: { status: 'pending' } },
  });
});

test('an abort rejects a delayed request', async () => {
  const { fakeServer } = await setUpFakeServer({ delayMs: LONG_DELAY_MS });
  const controller = new AbortController();
  const response = fakeServer.fetch(
    new Request('http://localhost/healthz', { signal: controller.signal }),
  );

  controller.abort();

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});
