import { expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase, runAdminStatement } from '../../test/database.js';
import { getTimestamp, TODAY } from '../../test/factories.js';
import {
  openTransaction,
  waitUntilBlocked,
} from '../../test/openTransaction.js';
import { useTestServer } from '../../test/testServer.js';
import { createLogger } from '../logger.js';
import { createDatabase } from './database.js';
import { lockUserWrites } from './locks.js';
import { migrateDatabase } from './migrate.js';

const server = useTestServer();

function terminateConnections(condition = 'true') {
  return runAdminStatement(`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = '${server.database.name}' and ${condition}`);
}

function setConnectionsAllowed(isAllowed) {
  return runAdminStatement(
    `alter database ${server.database.name} allow_connections ${isAllowed}`,
  );
}

/** Makes this file's database behave as it does during a restart. */
async function startOutage() {
  onTestFinished(() => setConnectionsAllowed(true));
  await setConnectionsAllowed(false);
  await terminateConnections();
}

function startBreak() {
  return server.collector.post(
    '/breaks',
    { id: 'break', startAt: getTimestamp('09:00') },
    { 'Idempotency-Key': 'key' },
  );
}

it.each(['/readyz', `/sync?date=${TODAY}`])(
  'answers %s with 503 during an outage',
  async path => {
    await startOutage();

    expect(await server.collector.get(path)).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });
  },
);

it('stays healthy during an outage', async () => {
  await startOutage();

  expect((await server.anonymous.get('/healthz')).status).toBe(204);
});

it('resumes after an outage', async () => {
  await startOutage();
  await startBreak();

  await setConnectionsAllowed(true);

  expect((await startBreak()).status).toBe(201);
});

it('answers 503 when the connection is lost inside a write, and accepts the retry', async () => {
  const lock = await openTransaction(server.db, tx =>
    lockUserWrites(tx, { orgId: server.orgId, userId: 'collector' }),
  );
  const response = startBreak();
  await waitUntilBlocked(server.db);

  await terminateConnections("wait_event_type = 'Lock'");
  await lock.commit();

  expect((await response).status).toBe(503);
  expect((await startBreak()).status).toBe(201);
});

it('applies the migrations once when several processes start together', async () => {
  const database = await createEmptyDatabase();
  const db = createDatabase(database, createLogger('silent'));
  onTestFinished(async () => {
    await db.$client.end();
    await database.drop();
  });

  const results = await Promise.allSettled(
    [1, 2, 3].map(() => migrateDatabase(db)),
  );

  expect(results.map(result => result.status)).toEqual([
    'fulfilled',
    'fulfilled',
    'fulfilled',
  ]);
});
