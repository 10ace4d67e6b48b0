import { availableParallelism } from 'node:os';
import { MS_PER_MINUTE } from '@dropline/domain';
import { Piscina } from 'piscina';
import { ApiError } from '../http/errors.js';

const MAX_THREAD_COUNT = 4;
// A thread that has already compiled the solver is several times faster.
const IDLE_TIMEOUT_MS = 10 * MS_PER_MINUTE;

/**
 * Runs `solveRoute` on worker threads. They start on demand, and an idle one
 * does not keep the process alive. `timeoutMs` includes the time in the queue.
 */
export function createSolverPool({
  threadCount = Math.min(
    MAX_THREAD_COUNT,
    Math.max(1, availableParallelism() - 1),
  ),
  maxQueueSize = 100,
  timeoutMs = 7000,
} = {}) {
  const pool = new Piscina({
    filename: new URL('./solveRoute.js', import.meta.url).href,
    name: 'solveRoute',
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  async function solveRoute(input) {
    if (pool.queueSize >= maxQueueSize) {
      throw new ApiError('optimizer_busy');
    }
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await pool.run(input, { signal });
    } catch (error) {
      throw signal.aborted ? new ApiError('optimizer_busy') : error;
    }
  }

  return { solveRoute };
}
