import { distance } from '@turf/distance';

/** Roads are this much longer than the great circle. */
const DETOUR_FACTOR = 1.4;
/** A leg is driven on local streets up to this length, and on highways beyond. */
const LOCAL_DISTANCE_METERS = 5000;
const LOCAL_SPEED_METERS_PER_SECOND = 13;
const HIGHWAY_SPEED_METERS_PER_SECOND = 24;

export function getGreatCircleMeters(from, to) {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** Estimates the drive between two `{ lat, lng }` points without a map. */
export function estimateLeg(from, to) {
  const meters = DETOUR_FACTOR * getGreatCircleMeters(from, to);
  const localMeters = Math.min(meters, LOCAL_DISTANCE_METERS);
  const seconds =
    localMeters / LOCAL_SPEED_METERS_PER_SECOND +
    (meters - localMeters) / HIGHWAY_SPEED_METERS_PER_SECOND;
  return {
    distanceMeters: Math.round(meters),
    durationSeconds: Math.round(seconds),
    isEstimate: true,
  };
}
