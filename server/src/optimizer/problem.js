/** Exceeds the driving + `waitWeight` × waiting of every route. */
function getCostUpperBound({ durationMatrix, timeWindows, waitWeight }) {
  const maxDriving = durationMatrix.reduce(
    (sum, row) => sum + Math.max(...row),
    0,
  );
  const earliestTimes = timeWindows?.map(window => window?.[0] ?? 0) ?? [];
  return maxDriving + waitWeight * Math.max(0, ...earliestTimes) + 1;
}

/**
 * Converts the solver's input to flat typed arrays.
 *
 * A route is an Int32Array `[0, ...stops, endNode]`. `endNode` is a copy of
 * node 0 that carries the return's deadline, so that closed tours and open
 * paths need no special case.
 */
export function createProblem({
  durationMatrix,
  serviceDurations,
  timeWindows,
  waitWeight = 0,
}) {
  const endNode = durationMatrix.length;
  const size = endNode + 1;
  const problem = {
    size,
    waitWeight,
    latePenalty: getCostUpperBound({ durationMatrix, timeWindows, waitWeight }),
    durations: new Float64Array(size * size),
    serviceDurations: new Float64Array(size),
    earliestTimes: new Float64Array(size),
    latestTimes: new Float64Array(size),
  };

  durationMatrix.forEach((row, node) => {
    problem.durations.set([...row, row[0]], node * size);
    problem.serviceDurations[node] = serviceDurations?.[node] ?? 0;
    problem.earliestTimes[node] = timeWindows?.[node]?.[0] ?? 0;
    problem.latestTimes[node] = timeWindows?.[node]?.[1] ?? Infinity;
  });

  problem.latestTimes[endNode] = problem.latestTimes[0];
  problem.earliestTimes[0] = 0;
  problem.latestTimes[0] = 0;
  return problem;
}

export function getDuration(problem, fromNode, toNode) {
  return problem.durations[fromNode * problem.size + toNode];
}

/** Returns the route that visits the nodes in ascending order. */
export function createInitialRoute(problem) {
  return Int32Array.from({ length: problem.size }, (_, node) => node);
}
