import { MS_PER_MINUTE } from '@dropline/domain';
import { expect } from 'vitest';
import { describeContract } from './describeContract.js';

function refreshSession(server, { refreshToken }) {
  return server
    .createClient()
    .send('POST', '/auth/refresh', { body: { refreshToken } });
}

async function getSyncStatus(server, { accessToken }, date) {
  const response = await server
    .createClient(accessToken)
    .send('GET', `/sync?date=${date}`);
  return response.status;
}

describeContract('Sign-in', test => {
  test('returns the user, the organization and both tokens', async ({
    server,
    organization,
  }) => {
    const { id, name, timeZone, dayStartTime, collector } = organization;

    const session = await server.createSession(collector);

    expect(session).toEqual({
      user: {
        id: collector.id,
        name: collector.name,
        role: 'collector',
        active: true,
        orgId: id,
        breakAllowanceMin: 30,
        timeZone,
        lastSeenAt: expect.toBeOneOf([null, expect.any(String)]),
      },
      organization: { id, name, timeZone, dayStartTime },
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
    });
  });

  test('rejects an inactive account with 403', async ({
    server,
    organization,
  }) => {
    const user = await organization.addUser({ active: false });
    const body = await server.createSignInCode(user);

    const response = await server
      .createClient()
      .send('POST', '/auth/session', { body });

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'account_not_authorized' },
    });
  });

  test('rejects a sign-in code that was already used', async ({
    server,
    organization,
  }) => {
    const body = await server.createSignInCode(organization.collector);
    await server.createClient().post('/auth/session', body);

    const response = await server
      .createClient()
      .send('POST', '/auth/session', { body });

    expect(response.status).toBe(401);
  });

  test('rejects an access token after 15 minutes', async ({
    server,
    organization,
  }) => {
    const session = await server.createSession(organization.collector);

    server.clock.advance(15 * MS_PER_MINUTE);

    expect(await getSyncStatus(server, session, organization.today)).toBe(401);
  });

  test('issues a working access token on refresh', async ({
    server,
    organization,
  }) => {
    const session = await server.createSession(organization.collector);
    server.clock.advance(20 * MS_PER_MINUTE);

    const { body: refreshedSession } = await refreshSession(server, session);

    expect(
      await getSyncStatus(server, refreshedSession, organization.today),
    ).toBe(200);
  });

  test('accepts a refresh token again when its response was lost', async ({
    server,
    organization,
  }) => {
    const session = await server.createSession(organization.collector);
    await refreshSession(server, session);

    expect((await refreshSession(server, session)).status).toBe(200);
  });

  test('revokes the session when a superseded refresh token is reused', async ({
    server,
    organization,
  }) => {
    const firstSession = await server.createSession(organization.collector);
    const { body: secondSession } = await refreshSession(server, firstSession);
    const { body: thirdSession } = await refreshSession(server, secondSession);

    await refreshSession(server, firstSession);

    expect((await refreshSession(server, thirdSession)).status).toBe(401);
  });

  test('answers a deactivated user with 401, and the refresh with 403', async ({
    server,
    organization,
  }) => {
    const { collector, today } = organization;
    const session = await server.createSession(collector);

    await organization.putRecords({ users: [{ ...collector, active: false }] });

    expect(await getSyncStatus(server, session, today)).toBe(401);
    expect((await refreshSession(server, session)).status).toBe(403);
  });

  test('revokes the session at sign-out', async ({ server, organization }) => {
    const session = await server.createSession(organization.collector);

    await server.createClient(session.accessToken).delete('/auth/session');

    expect((await refreshSession(server, session)).status).toBe(401);
  });
});

describeContract('Every response', test => {
  test.for([
    { path: '/healthz', expectedStatus: 204 },
    { path: '/sync', expectedStatus: 401 },
    { path: '/unknown', expectedStatus: 404 },
  ])(
    'has the API headers, for $path with $expectedStatus',
    async ({ path, expectedStatus }, { server }) => {
      const { status, headers } = await server.createClient().send('GET', path);

      expect(status).toBe(expectedStatus);
      expect(Object.fromEntries(headers)).toMatchObject({
        'dropline-api-version': '1',
        'cache-control': 'no-store',
        date: expect.stringMatching(/GMT$/),
      });
    },
  );
});
