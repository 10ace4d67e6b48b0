import { addMilliseconds } from '@dropline/domain';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { getTimestamp } from '../test/factories.js';
import { useTestServer } from '../test/testServer.js';
import { createSignInCode, saveSignInRequest } from './auth/signIns.js';
import {
  idempotencyRecords,
  sessions,
  sessionTokens,
  signInCodes,
  signInRequests,
} from './db/schema/index.js';
import { runMaintenance } from './maintenance.js';
import { MS_PER_DAY } from './utils/time.js';

const NOW = getTimestamp('10:00');

const server = useTestServer();

function runAfterDays(dayCount) {
  return runMaintenance(server.db, addMilliseconds(NOW, dayCount * MS_PER_DAY));
}

function countRows(table) {
  return server.db.$count(table, table.orgId && eq(table.orgId, server.orgId));
}

it('deletes expired sign-in requests and codes', async () => {
  const fields = { appCodeChallenge: 'challenge', now: NOW };
  await createSignInCode(server.db, fields);
  await saveSignInRequest(server.db, {
    ...fields,
    providerState: 'state',
    providerNonce: 'nonce',
    providerCodeVerifier: 'verifier',
    appRedirectUri: 'app:/callback',
    appState: 'state',
  });

  await runAfterDays(1);

  expect([
    await countRows(signInRequests),
    await countRows(signInCodes),
  ]).toEqual([0, 0]);
});

it.each([
  [29, 3],
  [31, 0],
])('after %i idle days keeps %i sessions', async (dayCount, expectedCount) => {
  await runAfterDays(dayCount);

  expect(await countRows(sessions)).toBe(expectedCount);
});

it('deletes the expired tokens of a session that is in use', async () => {
  server.clock.advance(20 * MS_PER_DAY);
  await server.anonymous.post('/auth/refresh', {
    refreshToken: server.collector.refreshToken,
  });

  await runAfterDays(31);

  expect(await countRows(sessionTokens)).toBe(1);
});

it.each([
  [179, 1],
  [181, 0],
])(
  'after %i days keeps %i idempotency records',
  async (dayCount, expectedCount) => {
    await server.collector.post(
      '/access-logs',
      { id: 'reveal', locationId: 'location', at: NOW },
      { 'Idempotency-Key': 'key' },
    );

    await runAfterDays(dayCount);

    expect(await countRows(idempotencyRecords)).toBe(expectedCount);
  },
);

it('closes an overdue break', async () => {
  await server.collector.post('/breaks', { id: 'break', startAt: NOW });

  await runAfterDays(1);

  expect((await server.backOffice.getEvents()).at(-1).type).toBe(
    'break.auto_closed',
  );
});
