import { createLateCountImprover, createOnTimeImprover } from './improvers.js';
import { findBestRoute } from './iteratedLocalSearch.js';
import { createInitialRoute, createProblem } from './problem.js';
import { createRandom } from './random.js';
import { TOLERANCE } from './route.js';
import { scheduleRoute } from './schedule.js';

const DEFAULT_SEARCH = {
  seed: 1,
  /** A run ends after this many consecutive descents without a better route. */
  maxFailureCount: 20,
  /** The search ends when at least this many runs have found its best score. */
  minAgreementCount: 5,
  maxRunCount: 60,
};

/**
 * Orders the nodes 1 to n − 1 for the fewest late arrivals, then for the least
 * driving + `waitWeight` × waiting. The result is deterministic, and is the
 * ascending order unless another one is strictly better.
 *
 * @param {object} input Node 0 is the start, at time 0.
 * @param {number[][]} input.durationMatrix Column 0 is the cost of returning,
 *   all zeros for an open path.
 * @param {number[]} [input.serviceDurations]
 * @param {([number, number] | null)[]} [input.timeWindows] Bounds on the start of
 *   service. The end of node 0's window bounds the return.
 * @param {number} [input.waitWeight]
 * @param {typeof DEFAULT_SEARCH} [search] Benchmarks pass a longer search.
 * @returns {{ order: number[] }}
 */
export function solveRoute(input, search = DEFAULT_SEARCH) {
  const problem = createProblem(input);
  const random = createRandom(search.seed);
  const getScore = route => scheduleRoute(problem, route).score;
  let bestRoute = createInitialRoute(problem);

  function searchWith(improver, maxRunCount) {
    const route = findBestRoute(problem, improver, random, {
      ...search,
      maxRunCount,
    });
    if (getScore(route) < getScore(bestRoute) - TOLERANCE) {
      bestRoute = route;
    }
  }

  if (input.durationMatrix.length > 2) {
    searchWith(createOnTimeImprover(problem, random), search.maxRunCount);
    if (getScore(bestRoute) >= problem.latePenalty) {
      // These runs are several times slower, so they get half the budget.
      searchWith(createLateCountImprover(problem), search.maxRunCount / 2);
    }
  }
  return { order: Array.from(bestRoute.subarray(1, -1)) };
}
