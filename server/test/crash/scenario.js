import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '@dropline/domain';
import { vi } from 'vitest';
import { sendRequest } from '../harness/httpClient.js';
import { createCollectorAssignments } from '../harness/records.js';
import { createBatchRequest, createStopWrites } from '../harness/requests.js';

const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 600;
const PROGRESS_POLLING = { timeout: 120_000, interval: 10 };

/** Alternates between the processes, as a load balancer does, until one answers. */
async function sendUntilAnswered(run, request, firstServerIndex) {
  const { servers, failureCounts } = run;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const server = servers[(firstServerIndex + attempt) % servers.length];
    const sentAt = new Date().toISOString();
    const { status, bytes } = await sendRequest(server, request).catch(() => ({
      status: 'connection error',
    }));
    if (bytes && status < 500) {
      return { status, body: JSON.parse(bytes), sentAt };
    }
    failureCounts[status] = (failureCounts[status] ?? 0) + 1;
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`${request.path} failed ${MAX_ATTEMPT_COUNT} times`);
}

async function uploadWrites(run, { collectorId, writes }) {
  for (const [index, write] of writes.entries()) {
    const response = await sendUntilAnswered(run, write, index);
    run.acknowledgedWrites.push({ collectorId, ...response });
  }
}

async function sendBatches(run, { apiKey, collectors, today }) {
  for (let index = 1; run.isUploading; index += 1) {
    const date = addDays(today, index);
    const assignments = createCollectorAssignments(collectors[0].id, date);
    const request = createBatchRequest(apiKey, { assignments });
    await sendUntilAnswered(run, request, index);
    run.acknowledgedImports.push(...assignments);
    await sleep(RETRY_DELAY_MS);
  }
}

/** Follows the cursor until a page that was requested after the uploads is empty. */
async function followEvents(run, { apiKey }) {
  let cursor = '';
  let isAtEndOfFeed = false;
  while (!isAtEndOfFeed) {
    const isUploadingAtRequest = run.isUploading;
    const path = `/backoffice/events?limit=1000&cursor=${cursor}`;
    const { body } = await sendUntilAnswered(run, { path, token: apiKey }, 0);
    run.followedEvents.push(...body.events);
    cursor = body.nextCursor;
    isAtEndOfFeed = !isUploadingAtRequest && body.events.length === 0;
    await sleep(RETRY_DELAY_MS);
  }
}

/** The second process is never replaced, so it must reconnect by itself. */
async function injectFaults(run, { cluster, spareServers, writeCount }) {
  // Two faults a round, and a margin so that the last one interrupts writes too.
  const writesPerFault = writeCount / (3 * spareServers.length);
  function waitForProgress() {
    const expectedCount = run.acknowledgedWrites.length + writesPerFault;
    return vi.waitUntil(
      () => run.acknowledgedWrites.length >= expectedCount,
      PROGRESS_POLLING,
    );
  }

  for (const spareServer of spareServers) {
    await waitForProgress();
    await run.servers[0].kill();
    run.servers[0] = spareServer;
    await waitForProgress();
    await cluster.restartImmediately();
  }
}

/**
 * Every collector uploads a day's writes, while the back office sends batches
 * and reads the feed. For each of `spareServers`, the first of the two `servers`
 * is killed and replaced, and then PostgreSQL is restarted.
 */
export async function runCrashScenario({
  cluster,
  organization,
  servers,
  spareServers,
}) {
  const run = {
    servers: [...servers],
    isUploading: true,
    failureCounts: {},
    acknowledgedWrites: [],
    acknowledgedImports: [],
    followedEvents: [],
  };
  const queues = organization.collectors.map(collector => ({
    collectorId: collector.id,
    writes: collector.assignments.flatMap(assignment =>
      createStopWrites(collector, assignment, organization.now),
    ),
  }));
  const writeCount = queues.flatMap(queue => queue.writes).length;

  await Promise.all([
    Promise.all(queues.map(queue => uploadWrites(run, queue))).finally(() => {
      run.isUploading = false;
    }),
    sendBatches(run, organization),
    followEvents(run, organization),
    injectFaults(run, { cluster, spareServers, writeCount }),
  ]);
  return run;
}
