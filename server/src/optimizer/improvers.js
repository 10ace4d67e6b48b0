import { LateCountNeighborhood } from './lateCountNeighborhood.js';
import { LocalSearch } from './localSearch.js';
import { TimeWarpNeighborhood } from './timeWarpNeighborhood.js';

/**
 * @typedef {object} Improver
 * @property {(route: Int32Array, scoreLimit: number) => number} improveRoute
 *   Improves `route` in place and returns its score. It may give up early on a
 *   route whose score cannot get below `scoreLimit`.
 * @property {(bestScore: number) => boolean} hasTightDeadlines Whether a route
 *   that is slightly late beats `bestScore`.
 */

const STRICT_PENALTY = 1e5;
/**
 * Each descent draws one of these time-warp penalties. The best route often just
 * meets a deadline and is surrounded by late routes, which a mild penalty
 * crosses. The strict one finds the routes that a mild one always leaves.
 */
const PENALTIES = [0.3, 0.6, 1.5, 4, STRICT_PENALTY];

/** @returns {Improver} One that aims at a route with no late arrival. */
export function createOnTimeImprover(problem, random) {
  const localSearches = PENALTIES.map(
    penalty => new LocalSearch(new TimeWarpNeighborhood(problem, penalty)),
  );
  const strictSearch = localSearches[PENALTIES.indexOf(STRICT_PENALTY)];
  let lowestLateScore = Infinity;

  function improveRoute(route, scoreLimit) {
    const localSearch = localSearches[random.nextInteger(PENALTIES.length)];
    const score = localSearch.improve(route);
    const isLate = localSearch.neighborhood.wholeRoute.timeWarp > 0;
    if (!isLate || score >= scoreLimit) {
      return score;
    }
    lowestLateScore = Math.min(lowestLateScore, score);
    return strictSearch.improve(route);
  }

  return {
    improveRoute,
    hasTightDeadlines: bestScore => lowestLateScore < bestScore,
  };
}

/** @returns {Improver} One that aims at the fewest late arrivals. */
export function createLateCountImprover(problem) {
  const localSearch = new LocalSearch(new LateCountNeighborhood(problem));
  return {
    improveRoute: route => localSearch.improve(route),
    hasTightDeadlines: () => false,
  };
}
