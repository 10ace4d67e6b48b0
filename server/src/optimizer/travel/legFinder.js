import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { estimateLeg } from './estimateLeg.js';
import { findRoadLegs, loadValhallaActor } from './roadLegs.js';

// Valhalla runs on Node's four libuv threads, which gzip and DNS also need.
const MAX_CONCURRENT_MATRIX_COUNT = 2;

/**
 * Returns `findLegs(points)`, which resolves to the matrix of
 * `{ distanceMeters, durationSeconds, isEstimate }` between `{ lat, lng }`
 * points. A leg is estimated when there is no graph or no road route, or when
 * Valhalla fails or exceeds `timeoutMs`.
 */
export function createLegFinder({ graphDirectory, logger, timeoutMs = 6000 }) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_MATRIX_COUNT);
  let actorPromise;

  async function tryFindRoadLegs(points) {
    actorPromise ??= loadValhallaActor(graphDirectory);
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const actor = await actorPromise;
      const roadLegs = limitConcurrency(() =>
        signal.aborted ? null : findRoadLegs(actor, points),
      );
      return await pTimeout(roadLegs, { milliseconds: Infinity, signal });
    } catch (error) {
      logger.warn({ error }, 'Road times are unavailable; using estimates');
      return null;
    }
  }

  return async function findLegs(points) {
    const roadLegs = graphDirectory ? await tryFindRoadLegs(points) : null;
    return points.map((from, row) =>
      points.map(
        (to, column) => roadLegs?.[row][column] ?? estimateLeg(from, to),
      ),
    );
  };
}
