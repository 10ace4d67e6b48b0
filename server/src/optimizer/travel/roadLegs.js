import { getGreatCircleMeters } from './estimateLeg.js';
import { readGraphConfig } from './routingGraph.js';

const COSTING = 'auto';
/** Valhalla's default would move a stop outside the graph by up to 35 km. */
const MAX_ROAD_DISTANCE_METERS = 1000;
/** Valhalla rejects a matrix that has two points more than 400 km apart. */
const MAX_RADIUS_METERS = 195_000;

export async function loadValhallaActor(graphDirectory) {
  // The package is optional, so it is imported only when a graph is configured.
  const { Actor } = await import('@valhallajs/valhallajs');
  return new Actor(await readGraphConfig(graphDirectory));
}

function toLocation({ lat, lng }) {
  return { lat, lon: lng, search_cutoff: MAX_ROAD_DISTANCE_METERS };
}

async function findPointsNearRoads(actor, points) {
  const matches = await actor.locate({
    locations: points.map(toLocation),
    costing: COSTING,
  });
  return points.filter((_, index) => matches[index].edges?.length > 0);
}

/** Returns the most points that lie within `MAX_RADIUS_METERS` of one of them. */
function findLargestCluster(points) {
  return points
    .map(center =>
      points.filter(
        point => getGreatCircleMeters(center, point) <= MAX_RADIUS_METERS,
      ),
    )
    .reduce(
      (largest, cluster) =>
        cluster.length > largest.length ? cluster : largest,
      [],
    );
}

/**
 * Returns the matrix of legs between `points`, with `null` where there is no
 * road route. One unroutable point would fail Valhalla's whole request, so such
 * points are left out of it.
 */
export async function findRoadLegs(actor, points) {
  const routablePoints = findLargestCluster(
    await findPointsNearRoads(actor, points),
  );
  if (routablePoints.length === 0) {
    return points.map(() => points.map(() => null));
  }
  const locations = routablePoints.map(toLocation);
  const { sources_to_targets: matrix } = await actor.matrix({
    sources: locations,
    targets: locations,
    costing: COSTING,
    units: 'kilometers',
    verbose: false,
  });

  function getLeg(row, column) {
    const durationSeconds = matrix.durations[row]?.[column] ?? null;
    if (durationSeconds === null) {
      return null;
    }
    const distanceMeters = Math.round(matrix.distances[row][column] * 1000);
    return { distanceMeters, durationSeconds, isEstimate: false };
  }

  const indexes = points.map(point => routablePoints.indexOf(point));
  return indexes.map(row => indexes.map(column => getLeg(row, column)));
}
