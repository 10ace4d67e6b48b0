import { findBestRoute } from './iteratedLocalSearch.js';
import { LateCountNeighborhood } from './lateCountNeighborhood.js';
import { LocalSearch } from './localSearch.js';
import { createInitialRoute, createProblem } from './problem.js';
import { createRandom } from './random.js';
import { TOLERANCE } from './route.js';
import { scheduleRoute } from './schedule.js';
import { TimeWarpNeighborhood } from './timeWarpNeighborhood.js';

const STRICT_PENALTY = 1e5;
/**
 * Each descent draws one of these time-warp penalties. The best route often just
 * meets a deadline and is surrounded by late routes, which a mild penalty
 * crosses. The strict one finds the routes that a mild one always leaves.
 */
const PENALTIES = [0.6, 2, STRICT_PENALTY];

const DEFAULT_SEARCH = {
  seed: 1,
  maxFailureCount: 20,
  minAgreementCount: 6,
  maxRunCount: 60,
};

function findOnTimeRoute(problem, random, search) {
  const localSearches = PENALTIES.map(
    penalty => new LocalSearch(new TimeWarpNeighborhood(problem, penalty)),
  );
  const strictSearch = localSearches[PENALTIES.indexOf(STRICT_PENALTY)];

  function improveRoute(route, scoreLimit) {
    const localSearch = localSearches[random.nextInteger(PENALTIES.length)];
    const score = localSearch.improve(route);
    const isLate = localSearch.neighborhood.wholeRoute.timeWarp > 0;
    return isLate && score < scoreLimit ? strictSearch.improve(route) : score;
  }

  return findBestRoute(problem, improveRoute, random, search);
}

function findLeastLateRoute(problem, random, search) {
  const localSearch = new LocalSearch(new LateCountNeighborhood(problem));
  const improveRoute = route => localSearch.improve(route);
  return findBestRoute(problem, improveRoute, random, search);
}

/** Prefers `route` on a tie. */
function chooseBetterRoute(problem, route, candidate) {
  const gain =
    scheduleRoute(problem, route).score -
    scheduleRoute(problem, candidate).score;
  return gain > TOLERANCE ? candidate : route;
}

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
  let route = createInitialRoute(problem);

  if (input.durationMatrix.length > 2) {
    route = chooseBetterRoute(
      problem,
      route,
      findOnTimeRoute(problem, random, search),
    );
    if (scheduleRoute(problem, route).score >= problem.latePenalty) {
      route = chooseBetterRoute(
        problem,
        route,
        findLeastLateRoute(problem, random, search),
      );
    }
  }
  return { order: Array.from(route.subarray(1, -1)) };
}
