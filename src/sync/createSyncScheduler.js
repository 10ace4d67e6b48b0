import { Mutex } from 'async-mutex';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60 * 1000;

/** Jitter keeps the phones of one depot from retrying at the same moment. */
function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Runs one sync at a time, so an older download cannot undo an acknowledged
 * write, and retries a failed one with backoff.
 *
 * @param {object} options
 * @param {(dates: string[]) => Promise<{ errorCode?: string, retryAfterMs?: number }>} options.runSync
 * @param {() => string[]} options.getRetryDates
 */
export function createSyncScheduler({ clock, runSync, getRetryDates }) {
  const mutex = new Mutex();
  const requestedDates = new Set();
  let nextRun = null;
  let retryTimer = null;
  let failureCount = 0;
  let isStopped = false;

  function cancelRetry() {
    clock.clearTimeout(retryTimer);
    retryTimer = null;
  }

  function scheduleRetry(retryAfterMs = 0) {
    const delayMs = Math.max(retryAfterMs, getRetryDelayMs(failureCount));
    failureCount += 1;
    retryTimer = clock.setTimeout(() => requestSync(getRetryDates()), delayMs);
  }

  async function runRequestedSync() {
    const dates = [...requestedDates];
    requestedDates.clear();
    nextRun = null;
    cancelRetry();
    if (isStopped) {
      return {};
    }
    const { errorCode, retryAfterMs } = await runSync(dates);
    if (!errorCode) {
      failureCount = 0;
    } else if (!isStopped) {
      scheduleRetry(retryAfterMs);
    }
    return { errorCode };
  }

  /** Requests made during a run share the next run. */
  function requestSync(dates) {
    dates.forEach(date => requestedDates.add(date));
    nextRun ??= mutex.runExclusive(runRequestedSync);
    return nextRun;
  }

  function stop() {
    isStopped = true;
    cancelRetry();
  }

  return { requestSync, isAwaitingRetry: () => retryTimer !== null, stop };
}
