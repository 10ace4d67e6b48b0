import { toTimestamp } from '@dropline/domain';
import { test as baseTest, describe } from 'vitest';
import { createFakeServer } from '../../dev/fakeServer/createFakeServer.js';
import { requestSignInCode } from '../../dev/signIn/signInWithoutBrowser.js';
import { createApiClient } from '../../dev/stack/createApiClient.js';
import { createAdjustableClock } from '../support/createAdjustableClock.js';
import { test as serverTest } from '../support/serverTest.js';
import {
  createOrganizationRecord,
  createTestOrganization,
} from '../support/testOrganization.js';

/** What a contract test sees of either server. */
function createServerDriver({ connection, clock, createSignInCode }) {
  const createClient = token => createApiClient({ ...connection, token });

  async function createSession(user) {
    return createClient().post('/auth/session', await createSignInCode(user));
  }

  return {
    clock,
    createClient,
    createSignInCode,
    createSession,
    signIn: async user => createClient((await createSession(user)).accessToken),
    getTimestamp: (offsetMs = 0) => toTimestamp(clock.now() + offsetMs),
  };
}

const realServerTest = serverTest.extend({
  async server({ backend: { apiUrl, clock } }, provide) {
    await provide(
      createServerDriver({
        connection: { apiUrl },
        clock,
        createSignInCode: user =>
          requestSignInCode({ apiUrl, login: user.ssoSubject }),
      }),
    );
  },
});

const fakeServerTest = baseTest.extend({
  // Vitest requires a destructuring pattern, even an empty one.
  async backend({}, provide) {
    const clock = createAdjustableClock();
    const record = createOrganizationRecord(clock);
    const fakeServer = createFakeServer({ organization: record, clock });
    await provide({ ...fakeServer, clock, record });
  },

  async organization({ backend }, provide) {
    await provide(await createTestOrganization(backend));
  },

  async server({ backend }, provide) {
    await provide(
      createServerDriver({
        connection: { apiUrl: 'http://localhost', fetch: backend.fetch },
        clock: backend.clock,
        createSignInCode: user => backend.createSignInCode(user.id),
      }),
    );
  },
});

/** Calls `defineTests(test)` for each server, with the fixtures `server` and `organization`. */
export function describeContract(title, defineTests) {
  describe(`${title}, on the real server`, () => defineTests(realServerTest));
  describe(`${title}, on the fake server`, () => defineTests(fakeServerTest));
}
