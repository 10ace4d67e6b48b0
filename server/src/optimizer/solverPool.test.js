import { expect, it } from 'vitest';
import { generateDay } from '../../benchmarks/optimizerDays.js';
import { solveRoute } from './solveRoute.js';
import { createSolverPool } from './solverPool.js';

const DAY = generateDay({ seed: 1, hasHours: true });
const LONG_TIMEOUT_MS = 50_000;

it('returns the order that solveRoute returns', async () => {
  const pool = createSolverPool({ timeoutMs: LONG_TIMEOUT_MS });

  expect(await pool.solveRoute(DAY)).toEqual(solveRoute(DAY));
});

it('leaves the event loop free while it solves', async () => {
  const pool = createSolverPool({ timeoutMs: LONG_TIMEOUT_MS });
  const events = [];

  setImmediate(() => events.push('other work'));
  await pool.solveRoute(DAY);
  events.push('solved');

  expect(events).toEqual(['other work', 'solved']);
});

it('rejects a request when the queue is full', async () => {
  const pool = createSolverPool({
    threadCount: 1,
    maxQueueSize: 1,
    timeoutMs: LONG_TIMEOUT_MS,
  });

  const results = await Promise.allSettled(
    [DAY, DAY, DAY].map(pool.solveRoute),
  );

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { reason: { code: 'optimizer_busy' } },
  ]);
});

it('rejects a request that exceeds the timeout', async () => {
  const pool = createSolverPool({ timeoutMs: 1 });

  await expect(pool.solveRoute(DAY)).rejects.toMatchObject({
    code: 'optimizer_busy',
  });
});
