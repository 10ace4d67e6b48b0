import { gt } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { assignments, events } from '../../src/db/schema/index.js';
import { listAssignmentsByDate } from '../../src/routes/assignments/queries.js';
import { sendRequest } from '../harness/httpClient.js';
import { startPostgresCluster } from '../harness/postgresCluster.js';
import { createRange } from '../harness/records.js';
import { seedDatabase } from '../harness/seed.js';
import { startServerProcess } from '../harness/serverProcess.js';
import { runCrashScenario } from './scenario.js';

const DATASET = { collectorCount: 30, historyDayCount: 0 };
const FAULT_ROUND_COUNT = 4;

let cluster;
let organization;
let processes = [];
let run;
let storedEvents;

function getCollectorHistory(collectorId) {
  return {
    writes: run.acknowledgedWrites.filter(
      write => write.collectorId === collectorId,
    ),
    writeEvents: storedEvents.filter(event => event.actorId === collectorId),
  };
}

/** Counts the writes that committed before the attempt that was answered. */
function countLostResponses() {
  return organization.collectors.flatMap(({ id }) => {
    const { writes, writeEvents } = getCollectorHistory(id);
    return writes.filter(
      (write, index) => writeEvents[index]?.receivedAt < write.sentAt,
    );
  }).length;
}

beforeAll(async () => {
  cluster = await startPostgresCluster();
  organization = await seedDatabase(cluster.databaseUrl, DATASET);
  processes = await Promise.all(
    createRange(2 + FAULT_ROUND_COUNT).map(() =>
      startServerProcess(cluster.databaseUrl),
    ),
  );
  run = await runCrashScenario({
    cluster,
    organization,
    servers: processes.slice(0, 2),
    spareServers: processes.slice(2),
  });
  storedEvents = await organization.db.select().from(events).orderBy(events.id);
  console.info({
    acknowledgedWriteCount: run.acknowledgedWrites.length,
    lostResponseCount: countLostResponses(),
    failureCounts: run.failureCounts,
  });
});

afterAll(async () => {
  await Promise.all(processes.map(server => server.kill()));
  await organization?.db.$client.end();
  cluster?.remove();
});

it('fails requests only with 503 or a connection error', () => {
  expect(Object.keys(run.failureCounts)).toEqual(['503', 'connection error']);
});

it('accepts every write after retries', () => {
  const statuses = run.acknowledgedWrites.map(write => write.status);

  expect(new Set(statuses)).toEqual(new Set([200]));
});

it('applies each acknowledged write exactly once, in order', () => {
  for (const { id } of organization.collectors) {
    const { writes, writeEvents } = getCollectorHistory(id);

    expect(writeEvents.map(event => event.record)).toEqual(
      writes.map(write => write.body),
    );
  }
});

it('stores each assignment as it was last acknowledged', async () => {
  const { db, orgId, today } = organization;

  const stored = await listAssignmentsByDate(db, { orgId, date: today });

  expect(new Map(stored.map(record => [record.id, record]))).toEqual(
    new Map(run.acknowledgedWrites.map(({ body }) => [body.id, body])),
  );
});

it('stores every acknowledged batch', async () => {
  const stored = await organization.db
    .select()
    .from(assignments)
    .where(gt(assignments.date, organization.today));

  expect(stored.map(({ id }) => id).sort()).toEqual(
    run.acknowledgedImports.map(({ id }) => id).sort(),
  );
});

it('gives a reader of the feed every event exactly once', () => {
  expect(run.followedEvents.map(event => event.id)).toEqual(
    storedEvents.map(event => String(event.id)),
  );
});

it('reconnects both processes without a restart', async () => {
  const responses = await Promise.all(
    run.servers.map(server => sendRequest(server, { path: '/readyz' })),
  );

  expect(responses.map(response => response.status)).toEqual([204, 204]);
});
