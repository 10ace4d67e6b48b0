import { perturbRoute, shuffleRoute } from './perturbation.js';
import { createInitialRoute } from './problem.js';
import { TOLERANCE } from './route.js';
import { scheduleRoute } from './schedule.js';

/** A run also continues from a route that is worse than its best by this share of the driving. */
const ACCEPTANCE_RATIO = 0.02;
/** With tight deadlines, many runs can agree on a route that is not the best. */
const TIGHT_DEADLINE_AGREEMENT_FACTOR = 8;

/** Perturbs and improves one random route until `search.maxFailureCount` descents in a row fail. */
function runFromRandomRoute(problem, improver, random, search) {
  let current = shuffleRoute(createInitialRoute(problem), random);
  let best = { route: current, score: Infinity };
  let scoreLimit = Infinity;
  let failureCount = 0;

  while (failureCount < search.maxFailureCount) {
    const route = perturbRoute(current, random);
    const score = improver.improveRoute(route, scoreLimit);
    failureCount += 1;
    if (score < scoreLimit) {
      current = route;
    }
    if (score < best.score - TOLERANCE) {
      best = { route, score };
      scoreLimit =
        score + ACCEPTANCE_RATIO * scheduleRoute(problem, route).driving;
      failureCount = 0;
    }
  }
  return best;
}

/**
 * Repeats independent runs until enough of them agree on the best score. Each
 * run that disagrees shows a harder day and raises the number required.
 *
 * @param {import('./improvers.js').Improver} improver
 */
export function findBestRoute(problem, improver, random, search) {
  let best = { route: null, score: Infinity };
  let agreementCount = 0;

  for (let runCount = 1; runCount <= search.maxRunCount; runCount += 1) {
    const result = runFromRandomRoute(problem, improver, random, search);
    if (result.score < best.score - TOLERANCE) {
      best = result;
      agreementCount = 1;
    } else if (result.score <= best.score + TOLERANCE) {
      agreementCount += 1;
    }
    const disagreementCount = runCount - agreementCount;
    const factor = improver.hasTightDeadlines(best.score)
      ? TIGHT_DEADLINE_AGREEMENT_FACTOR
      : 1;
    if (
      agreementCount >=
      factor * search.minAgreementCount + disagreementCount / 2
    ) {
      break;
    }
  }
  return best.route;
}
