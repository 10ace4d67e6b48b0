import {
  exchangeSegments,
  hashRoute,
  reverseSegment,
  TOLERANCE,
} from './route.js';

/** The best move found so far among those that start at one index. */
class BestMove {
  score = NaN;
  /** `null` for a reversal. */
  splitIndex = null;
  lastIndex = 0;

  offer(score, splitIndex, lastIndex) {
    if (score < this.score - TOLERANCE) {
      this.score = score;
      this.splitIndex = splitIndex;
      this.lastIndex = lastIndex;
    }
  }

  apply(route, firstIndex) {
    if (this.splitIndex === null) {
      reverseSegment(route, firstIndex, this.lastIndex);
    } else {
      exchangeSegments(route, firstIndex, this.splitIndex, this.lastIndex);
    }
  }
}

/**
 * Applies reversals (2-opt) and segment exchanges until none lowers the score.
 *
 * The `neighborhood` defines the score. Its `load(route)` returns the route's
 * score, and its `offerMoves(firstIndex, bestMove)` scores the moves of the
 * loaded route that start at `firstIndex`.
 */
export class LocalSearch {
  bestMove = new BestMove();
  /** Most descents end at a known optimum, which needs no second proof. */
  localOptimumHashes = new Set();

  constructor(neighborhood) {
    this.neighborhood = neighborhood;
  }

  /** Improves `route` in place and returns its score. */
  improve(route) {
    const { neighborhood, bestMove, localOptimumHashes } = this;
    const startIndexCount = route.length - 3;
    let score = neighborhood.load(route);
    let hash = hashRoute(route);
    let failureCount = 0;
    let firstIndex = 0;

    while (failureCount < startIndexCount && !localOptimumHashes.has(hash)) {
      firstIndex = (firstIndex % startIndexCount) + 1;
      bestMove.score = score;
      neighborhood.offerMoves(firstIndex, bestMove);
      failureCount += 1;
      if (bestMove.score < score) {
        bestMove.apply(route, firstIndex);
        const previousScore = score;
        score = neighborhood.load(route);
        hash = hashRoute(route);
        if (score >= previousScore) {
          // The gain was a rounding error, and following it could cycle.
          break;
        }
        failureCount = 0;
      }
    }
    localOptimumHashes.add(hash);
    return score;
  }
}
