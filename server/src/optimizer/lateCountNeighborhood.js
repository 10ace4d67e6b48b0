import { Schedule } from './schedule.js';

/**
 * Scores moves by the true objective, for days on which some stop must be late.
 * Time warp spreads lateness over many stops, where a crew would rather miss as
 * few as possible. Late counts do not concatenate, so a move takes linear time.
 */
export class LateCountNeighborhood {
  route = null;

  constructor(problem) {
    this.problem = problem;
    /** By index: the schedule up to and including that index. */
    this.prefixes = Array.from(
      { length: problem.size },
      () => new Schedule(problem),
    );
    // Scratch schedules.
    this.head = new Schedule(problem);
    this.trial = new Schedule(problem);
  }

  load(route) {
    const { prefixes } = this;
    this.route = route;
    for (let index = 1; index < route.length; index += 1) {
      prefixes[index].copyFrom(prefixes[index - 1]).visit(route[index]);
    }
    return prefixes[route.length - 1].score;
  }

  offerMoves(firstIndex, bestMove) {
    for (
      let index = firstIndex + 1;
      index < this.route.length - 1;
      index += 1
    ) {
      this.offerExchanges(firstIndex, index, bestMove);
      this.offerReversal(firstIndex, index, bestMove);
    }
  }

  offerReversal(firstIndex, lastIndex, bestMove) {
    const trial = this.trial.copyFrom(this.prefixes[firstIndex - 1]);
    for (let index = lastIndex; index >= firstIndex; index -= 1) {
      trial.visit(this.route[index]);
    }
    bestMove.offer(
      this.finishTrial(lastIndex, bestMove.score),
      null,
      lastIndex,
    );
  }

  offerExchanges(firstIndex, splitIndex, bestMove) {
    const { route, prefixes, trial } = this;
    const head = this.head.copyFrom(prefixes[firstIndex - 1]);
    for (
      let lastIndex = splitIndex;
      lastIndex < route.length - 1;
      lastIndex += 1
    ) {
      head.visit(route[lastIndex]);
      if (head.score >= bestMove.score) {
        return;
      }
      trial.copyFrom(head);
      for (
        let index = firstIndex;
        index < splitIndex && trial.score < bestMove.score;
        index += 1
      ) {
        trial.visit(route[index]);
      }
      bestMove.offer(
        this.finishTrial(lastIndex, bestMove.score),
        splitIndex,
        lastIndex,
      );
    }
  }

  /**
   * Extends `trial` with the unchanged visits after `lastIndex`. Returns its
   * score, or Infinity as soon as it cannot end below `scoreLimit`.
   */
  finishTrial(lastIndex, scoreLimit) {
    const { route, trial } = this;
    for (let index = lastIndex + 1; index < route.length; index += 1) {
      if (trial.score >= scoreLimit) {
        return Infinity;
      }
      trial.visit(route[index]);
    }
    return trial.score;
  }
}
