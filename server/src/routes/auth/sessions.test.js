import { randomUUID } from 'node:crypto';
import { MS_PER_MINUTE } from '@dropline/domain';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/apiClient.js';
import { buildAssignment, TODAY } from '../../../test/factories.js';
import { dumpDatabase, useTestServer } from '../../../test/testServer.js';
import { MS_PER_DAY } from '../../utils/time.js';

const server = useTestServer();

function postRefresh({ refreshToken }) {
  return server.anonymous.post('/auth/refresh', { refreshToken });
}

async function getSyncStatus({ accessToken }) {
  const client = createApiClient(server.app, accessToken);
  return (await client.get(`/sync?date=${TODAY}`)).status;
}

describe('access token', () => {
  it.each([
    [14, 200],
    [15, 401],
  ])('after %i minutes gets %i', async (minutes, expectedStatus) => {
    server.clock.advance(minutes * MS_PER_MINUTE);

    expect(await getSyncStatus(server.collector)).toBe(expectedStatus);
  });

  it('cannot be replaced by the refresh token', async () => {
    expect(
      await getSyncStatus({ accessToken: server.collector.refreshToken }),
    ).toBe(401);
  });

  it('follows a role change from the next request', async () => {
    await server.backOffice.putRecords({ assignments: [buildAssignment()] });
    await server.updateUser('supervisor', { role: 'collector' });

    expect((await server.supervisor.sync()).assignments).toEqual([]);
  });

  it('gets 401 after the user was deactivated and reactivated', async () => {
    await server.updateUser('collector', { active: false });
    await server.updateUser('collector', { active: true });

    expect(await getSyncStatus(server.collector)).toBe(401);
  });

  it("gets 401 after the user's ssoSubject has changed", async () => {
    await server.updateUser('collector', { ssoSubject: randomUUID() });

    expect(await getSyncStatus(server.collector)).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('returns a valid access token', async () => {
    server.clock.advance(20 * MS_PER_MINUTE);

    const { body } = await postRefresh(server.collector);

    expect(await getSyncStatus(body)).toBe(200);
  });

  it('accepts the same token again after a lost response', async () => {
    await postRefresh(server.collector);

    expect((await postRefresh(server.collector)).status).toBe(200);
  });

  it('accepts the successor from a response that arrived late', async () => {
    const lateResponse = await postRefresh(server.collector);
    await postRefresh(server.collector);

    expect((await postRefresh(lateResponse.body)).status).toBe(200);
  });

  it('revokes the session when a token is reused after its successor', async () => {
    const second = await postRefresh(server.collector);
    const third = await postRefresh(second.body);

    expect((await postRefresh(server.collector)).status).toBe(401);
    expect((await postRefresh(third.body)).status).toBe(401);
    expect(await getSyncStatus(third.body)).toBe(401);
  });

  it('accepts only one of two successors that are presented at once', async () => {
    const successors = [
      await postRefresh(server.collector),
      await postRefresh(server.collector),
    ];

    const responses = await Promise.all(
      successors.map(({ body }) => postRefresh(body)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 401,
    ]);
  });

  it('rejects a token after 30 idle days', async () => {
    server.clock.advance(30 * MS_PER_DAY);

    expect((await postRefresh(server.collector)).body.code).toBe(
      'invalid_refresh_token',
    );
  });

  it('keeps a session that is in use beyond 30 days', async () => {
    server.clock.advance(29 * MS_PER_DAY);
    const { body } = await postRefresh(server.collector);
    server.clock.advance(29 * MS_PER_DAY);

    expect((await postRefresh(body)).status).toBe(200);
  });

  it('rejects a deactivated user with 403', async () => {
    await server.updateUser('collector', { active: false });

    expect(await postRefresh(server.collector)).toMatchObject({
      status: 403,
      body: { code: 'account_not_authorized' },
    });
  });
});

describe('DELETE /auth/session', () => {
  it('revokes both tokens', async () => {
    await server.collector.delete('/auth/session');

    expect(await getSyncStatus(server.collector)).toBe(401);
    expect((await postRefresh(server.collector)).status).toBe(401);
  });

  it('takes an expired access token', async () => {
    server.clock.advance(MS_PER_DAY);

    await server.collector.delete('/auth/session');

    expect((await postRefresh(server.collector)).status).toBe(401);
  });

  it("leaves the user's other sessions valid", async () => {
    const otherSession = await server.signIn('collector');

    await server.collector.delete('/auth/session');

    expect(await getSyncStatus(otherSession)).toBe(200);
  });
});

it('stores no token or API key in plaintext', async () => {
  const dump = await dumpDatabase(server.db);

  expect(dump).toContain(server.orgId);
  expect(dump).not.toContain(server.collector.accessToken);
  expect(dump).not.toContain(server.collector.refreshToken);
  expect(dump).not.toContain(server.backOffice.apiKey);
});
