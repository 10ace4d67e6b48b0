import {
  MAX_BREAK_DURATION_MS,
  MS_PER_MINUTE,
  addMilliseconds,
} from '@dropline/domain';
import { expect } from 'vitest';
import { describeContract } from './describeContract.js';

/** Signs the collector in, and starts a break that began 20 minutes ago. */
async function startBreak({ server, organization }) {
  const api = await server.signIn(organization.collector);
  const startAt = server.getTimestamp(-20 * MS_PER_MINUTE);
  const response = await api.send('POST', '/breaks', {
    body: { id: 'break-1', startAt, updatedAt: startAt },
  });
  return { api, startAt, response, path: '/breaks/break-1' };
}

describeContract('Breaks', test => {
  test('starts an open break on the working date', async ({
    server,
    organization,
  }) => {
    const { response, startAt } = await startBreak({ server, organization });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: 'break-1',
      userId: organization.collector.id,
      date: organization.today,
      startAt,
      endAt: null,
      note: null,
      isAutoClosed: false,
      updatedAt: startAt,
    });
  });

  test('rejects a second open break', async ({ server, organization }) => {
    const { api } = await startBreak({ server, organization });

    const response = await api.send('POST', '/breaks', {
      body: { id: 'break-2', startAt: server.getTimestamp() },
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'break_already_open' },
    });
  });

  test('ends a break without a note', async ({ server, organization }) => {
    const { api, path } = await startBreak({ server, organization });
    const endAt = server.getTimestamp();

    expect(await api.patch(path, { endAt })).toMatchObject({
      endAt,
      note: null,
    });
  });

  test('requires a note for an edit', async ({ server, organization }) => {
    const { api, path } = await startBreak({ server, organization });

    const response = await api.send('PATCH', path, {
      body: { startAt: server.getTimestamp(-5 * MS_PER_MINUTE) },
    });

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'break_note_required', issues: [{ path: 'note' }] },
    });
  });

  test('shows a supervisor a break that was auto-closed at 12 hours', async ({
    server,
    organization,
  }) => {
    const { startAt } = await startBreak({ server, organization });
    server.clock.advance(MAX_BREAK_DURATION_MS);
    const supervisorApi = await server.signIn(organization.supervisor);

    const { breaks } = await supervisorApi.get(
      `/sync?date=${organization.today}`,
    );

    expect(breaks).toMatchObject([
      {
        endAt: addMilliseconds(startAt, MAX_BREAK_DURATION_MS),
        isAutoClosed: true,
      },
    ]);
  });
});
