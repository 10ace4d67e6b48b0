import { createSession } from '../src/auth/sessions.js';
import { createApiKey } from '../src/organizations/apiKeys.js';
import { createOrganization } from '../src/organizations/organizations.js';
import { createApiClient } from './apiClient.js';
import { buildLocation, buildRoute, buildUser, TODAY } from './factories.js';

async function getBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status !== 200) {
    throw new Error(
      `expected status 200, received ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}

function createBackOfficeClient(app, apiKey) {
  const client = createApiClient(app, apiKey);
  async function getAssignments(date = TODAY) {
    return (await getBody(client.get(`/backoffice/assignments?date=${date}`)))
      .assignments;
  }
  return {
    ...client,
    apiKey,
    getAssignments,
    putRecords: batch => getBody(client.put('/backoffice/records', batch)),
    getAssignment: async (id = 'stop', date = TODAY) =>
      (await getAssignments(date)).find(assignment => assignment.id === id),
    getEvents: async () =>
      (await getBody(client.get('/backoffice/events?limit=1000'))).events,
  };
}

/** Creates an organization with no records: `{ orgId, backOffice, signIn }`. */
export async function createEmptyOrganization({ app, db, clock }, fields) {
  const getNow = () => new Date(clock.now()).toISOString();
  const { id: orgId } = await createOrganization(db, {
    name: 'Prairie Gaming',
    timeZone: 'America/Chicago',
    ...fields,
  });
  const { apiKey } = await createApiKey(db, {
    orgId,
    name: 'Tests',
    now: getNow(),
  });

  async function signIn(userId) {
    const tokens = await createSession(db, { orgId, userId, now: getNow() });
    const client = createApiClient(app, tokens.accessToken);
    return {
      ...client,
      ...tokens,
      sync: (date = TODAY) => getBody(client.get(`/sync?date=${date}`)),
    };
  }

  return { orgId, backOffice: createBackOfficeClient(app, apiKey), signIn };
}

/**
 * Creates an organization with one route and one location, and clients for its
 * back office and its signed-in `collector`, `otherCollector` and `supervisor`.
 */
export async function createTestOrganization(server, fields) {
  const { orgId, backOffice, signIn } = await createEmptyOrganization(
    server,
    fields,
  );
  const users = {
    collector: buildUser(),
    otherCollector: buildUser({ id: 'otherCollector', name: 'Marcus Bell' }),
    supervisor: buildUser({
      id: 'supervisor',
      name: 'Sam Vega',
      role: 'supervisor',
    }),
  };
  await backOffice.putRecords({
    users: Object.values(users),
    routes: [buildRoute()],
    locations: [buildLocation()],
  });

  return {
    orgId,
    users,
    backOffice,
    signIn,
    updateUser: (userId, changes) =>
      backOffice.putRecords({ users: [{ ...users[userId], ...changes }] }),
    collector: await signIn('collector'),
    otherCollector: await signIn('otherCollector'),
    supervisor: await signIn('supervisor'),
  };
}
