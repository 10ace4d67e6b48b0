import { getDuration } from './problem.js';

/**
 * Summarizes consecutive visits so that two summaries concatenate in constant
 * time (Vidal, Crainic, Gendreau and Prins, 2013). A late arrival is moved back
 * to its deadline, and the difference accumulates as `timeWarp`.
 *
 * Segments are overwritten in place because the search builds millions.
 */
export class Segment {
  firstNode = 0;
  lastNode = 0;
  driving = NaN;
  waiting = NaN;
  timeWarp = NaN;
  /** Driving + service + waiting - timeWarp. */
  duration = NaN;
  /** Starting before `earliestStart` adds waiting. */
  earliestStart = NaN;
  /** Starting after `latestStart` adds time warp. */
  latestStart = NaN;

  setToNode(problem, node) {
    this.firstNode = node;
    this.lastNode = node;
    this.driving = 0;
    this.waiting = 0;
    this.timeWarp = 0;
    this.duration = problem.serviceDurations[node];
    this.earliestStart = problem.earliestTimes[node];
    this.latestStart = problem.latestTimes[node];
    return this;
  }

  /** Sets this segment to `head` followed by `tail`; either may be `this`. */
  setToConcatenation(problem, head, tail) {
    const leg = getDuration(problem, head.lastNode, tail.firstNode);
    const offset = head.duration + leg;
    const earliest = tail.earliestStart - offset;
    const latest = tail.latestStart - offset;
    const waiting = getExcess(earliest, head.latestStart);
    const timeWarp = getExcess(head.earliestStart, latest);

    this.firstNode = head.firstNode;
    this.lastNode = tail.lastNode;
    this.driving = head.driving + leg + tail.driving;
    this.waiting = head.waiting + waiting + tail.waiting;
    this.timeWarp = head.timeWarp + timeWarp + tail.timeWarp;
    this.duration = offset + waiting - timeWarp + tail.duration;
    this.earliestStart =
      (earliest > head.earliestStart ? earliest : head.earliestStart) - waiting;
    this.latestStart =
      (latest < head.latestStart ? latest : head.latestStart) + timeWarp;
    return this;
  }
}

export function getExcess(value, limit) {
  return value > limit ? value - limit : 0;
}
