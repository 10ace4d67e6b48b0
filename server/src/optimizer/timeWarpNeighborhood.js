import { getDuration } from './problem.js';
import { getExcess, Segment } from './segment.js';

/**
 * Scores moves as driving + `waitWeight` × waiting + `penalty` × time warp.
 * A move rearranges whole segments, so its score takes constant time.
 */
export class TimeWarpNeighborhood {
  route = null;
  // Scratch segments, extended one visit at a time while moves are enumerated.
  head = new Segment();
  forward = new Segment();
  backward = new Segment();

  constructor(problem, penalty) {
    const createSegments = () =>
      Array.from({ length: problem.size }, (_, node) =>
        new Segment().setToNode(problem, node),
      );
    this.problem = problem;
    this.penalty = penalty;
    /** By node: that node alone. */
    this.visits = createSegments();
    /** By index: the route up to and including that index. */
    this.prefixes = createSegments();
    /** By index: the route from that index on. */
    this.suffixes = createSegments();
  }

  get wholeRoute() {
    return this.prefixes[this.problem.size - 1];
  }

  load(route) {
    const { problem, visits, prefixes, suffixes } = this;
    this.route = route;
    for (let index = 1; index < route.length; index += 1) {
      const visit = visits[route[index]];
      prefixes[index].setToConcatenation(problem, prefixes[index - 1], visit);
    }
    for (let index = route.length - 2; index > 1; index -= 1) {
      const visit = visits[route[index]];
      suffixes[index].setToConcatenation(problem, visit, suffixes[index + 1]);
    }
    return this.wholeRoute.driving + this.getPenalties(this.wholeRoute);
  }

  offerMoves(firstIndex, bestMove) {
    const { problem, route, visits, suffixes, forward, backward } = this;
    const prefix = this.prefixes[firstIndex - 1];
    forward.setToNode(problem, route[firstIndex]);
    backward.setToNode(problem, route[firstIndex]);

    for (let index = firstIndex + 1; index < route.length - 1; index += 1) {
      this.offerExchanges(firstIndex, index, bestMove);
      const visit = visits[route[index]];
      forward.setToConcatenation(problem, forward, visit);
      backward.setToConcatenation(problem, visit, backward);
      const score = this.scoreRoute(prefix, backward, suffixes[index + 1]);
      bestMove.offer(score, null, index);
    }
  }

  /** Offers each way to postpone `forward`, which is `[firstIndex, splitIndex)`. */
  offerExchanges(firstIndex, splitIndex, bestMove) {
    const { problem, route, forward, wholeRoute } = this;
    const prefix = this.prefixes[firstIndex - 1];
    const sharedLowerBound =
      wholeRoute.driving +
      this.getPenalties(prefix) -
      getDuration(problem, prefix.lastNode, forward.firstNode) -
      getDuration(problem, forward.lastNode, route[splitIndex]) +
      getDuration(problem, prefix.lastNode, route[splitIndex]);
    let head = prefix;
    let nextIndex = splitIndex;

    for (let index = splitIndex; index < route.length - 1; index += 1) {
      const lowerBound =
        sharedLowerBound -
        getDuration(problem, route[index], route[index + 1]) +
        getDuration(problem, route[index], forward.firstNode) +
        getDuration(problem, forward.lastNode, route[index + 1]);
      if (lowerBound >= bestMove.score) {
        continue;
      }
      for (; nextIndex <= index; nextIndex += 1) {
        const visit = this.visits[route[nextIndex]];
        head = this.head.setToConcatenation(problem, head, visit);
      }
      const timeWarp =
        head.timeWarp + getExcess(head.duration, forward.latestStart);
      if (timeWarp > wholeRoute.timeWarp) {
        // Postponing `forward` further only adds more time warp.
        return;
      }
      const score = this.scoreRoute(head, forward, this.suffixes[index + 1]);
      bestMove.offer(score, splitIndex, index);
    }
  }

  getPenalties(segment) {
    return (
      this.problem.waitWeight * segment.waiting +
      this.penalty * segment.timeWarp
    );
  }

  /** `head` starts at time 0, so its duration is the time at which it ends. */
  scoreRoute(head, middle, tail) {
    const { problem } = this;
    const firstLeg = getDuration(problem, head.lastNode, middle.firstNode);
    const secondLeg = getDuration(problem, middle.lastNode, tail.firstNode);
    const middleArrival = head.duration + firstLeg;
    const middleWaiting = getExcess(middle.earliestStart, middleArrival);
    const middleTimeWarp = getExcess(middleArrival, middle.latestStart);
    const tailArrival =
      middleArrival +
      middleWaiting -
      middleTimeWarp +
      middle.duration +
      secondLeg;
    const waiting =
      head.waiting +
      middle.waiting +
      tail.waiting +
      middleWaiting +
      getExcess(tail.earliestStart, tailArrival);
    const timeWarp =
      head.timeWarp +
      middle.timeWarp +
      tail.timeWarp +
      middleTimeWarp +
      getExcess(tailArrival, tail.latestStart);
    const driving =
      head.driving + firstLeg + middle.driving + secondLeg + tail.driving;
    return driving + problem.waitWeight * waiting + this.penalty * timeWarp;
  }
}
