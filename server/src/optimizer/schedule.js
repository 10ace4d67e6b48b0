import { getDuration } from './problem.js';
import { TOLERANCE } from './route.js';

/**
 * Follows a route from its start in real time: unlike time warp, a late arrival
 * delays every later visit. `score` is the solver's objective: driving +
 * `waitWeight` × waiting + `latePenalty` for each late arrival. That penalty
 * exceeds any route's cost, so the number of late arrivals decides first.
 */
export class Schedule {
  node = 0;
  departureTime = NaN;
  driving = NaN;
  penalties = NaN;

  constructor(problem) {
    this.problem = problem;
    this.departureTime = problem.serviceDurations[0];
    this.driving = 0;
    this.penalties = 0;
  }

  get score() {
    return this.driving + this.penalties;
  }

  copyFrom(other) {
    this.node = other.node;
    this.departureTime = other.departureTime;
    this.driving = other.driving;
    this.penalties = other.penalties;
    return this;
  }

  visit(node) {
    const { problem } = this;
    const leg = getDuration(problem, this.node, node);
    let time = this.departureTime + leg;
    if (time < problem.earliestTimes[node]) {
      this.penalties +=
        problem.waitWeight * (problem.earliestTimes[node] - time);
      time = problem.earliestTimes[node];
    } else if (time > problem.latestTimes[node] + TOLERANCE) {
      this.penalties += problem.latePenalty;
    }
    this.node = node;
    this.driving += leg;
    this.departureTime = time + problem.serviceDurations[node];
  }
}

export function scheduleRoute(problem, route) {
  const schedule = new Schedule(problem);
  route.subarray(1).forEach(node => schedule.visit(node));
  return schedule;
}
