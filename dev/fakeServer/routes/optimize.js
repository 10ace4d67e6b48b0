import {
  MAX_OPTIMIZE_STOP_COUNT,
  MIN_OPTIMIZE_STOP_COUNT,
  MS_PER_MINUTE,
  PLANNED_DEPARTURE_TIME,
  canAccessCollector,
  getLocalDateTimeOnWorkDate,
  getOpeningStatus,
  toTimestamp,
} from '@dropline/domain';
import moment from 'moment-timezone';
import { ApiError, getOrThrow } from '../errors.js';
import { toLocalDateTime } from '../toLocalDateTime.js';

const METERS_PER_DEGREE = 111_195;
const SPEED_METERS_PER_SECOND = 11;

function getDistanceMeters(from, to) {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return (
    METERS_PER_DEGREE *
    Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale)
  );
}

function orderByNearestNeighbor(stops, position) {
  if (stops.length === 0) {
    return [];
  }
  const [nearest, ...rest] = [...stops].sort(
    (first, second) =>
      getDistanceMeters(position, first) - getDistanceMeters(position, second),
  );
  return [nearest, ...orderByNearestNeighbor(rest, nearest)];
}

function scheduleRoute(stops, { startPosition, departureTime }) {
  let timeMs = Date.parse(departureTime);
  let distanceMeters = 0;
  const arrivals = stops.map((stop, index) => {
    const meters = getDistanceMeters(stops[index - 1] ?? startPosition, stop);
    const arrivalMs = timeMs + (meters / SPEED_METERS_PER_SECOND) * 1000;
    const localArrival = toLocalDateTime(arrivalMs, stop.timeZone);
    distanceMeters += meters;
    timeMs = arrivalMs + stop.serviceDurationMinutes * MS_PER_MINUTE;
    return {
      assignmentId: stop.assignmentId,
      arrivalTime: toTimestamp(arrivalMs),
      isClosedOnArrival:
        getOpeningStatus(stop.hours, localArrival).state === 'closed',
    };
  });
  return {
    stops: arrivals,
    totals: {
      distanceMeters: Math.round(distanceMeters),
      drivingDurationSeconds: Math.round(
        distanceMeters / SPEED_METERS_PER_SECOND,
      ),
      finishTime: toTimestamp(timeMs),
    },
  };
}

function findPendingStops({ database, actor, body }) {
  const assignments = body.assignmentIds.map(id =>
    getOrThrow(database.assignments, id),
  );
  if (
    !assignments.every(({ collectorId }) =>
      canAccessCollector(actor, collectorId),
    )
  ) {
    throw new ApiError('not_assigned');
  }
  return assignments
    .filter(({ status }) => status === 'pending')
    .map(({ id, locationId }) => ({
      ...database.locations.get(locationId),
      assignmentId: id,
    }));
}

function getDefaultDepartureTime({
  database,
  organization,
  body,
  now,
  toWorkDate,
}) {
  const { date, collectorId } = database.assignments.get(body.assignmentIds[0]);
  if (date === toWorkDate(now)) {
    return now;
  }
  const localDateTime = getLocalDateTimeOnWorkDate(
    date,
    PLANNED_DEPARTURE_TIME,
    organization.dayStartTime,
  );
  return moment
    .tz(localDateTime, database.users.get(collectorId).timeZone)
    .toISOString();
}

/** Orders by distance alone, and never waits for a location to open. */
export function optimizeRoute(context) {
  const stops = findPendingStops(context);
  if (
    stops.length < MIN_OPTIMIZE_STOP_COUNT ||
    stops.length > MAX_OPTIMIZE_STOP_COUNT
  ) {
    throw new ApiError('stop_count_out_of_range');
  }
  const start = {
    startPosition: context.body.startPosition ?? stops[0],
    departureTime:
      context.body.departureTime ?? getDefaultDepartureTime(context),
  };
  const current = scheduleRoute(stops, start);
  const proposed = scheduleRoute(
    orderByNearestNeighbor(stops, start.startPosition),
    start,
  );
  const isShorter =
    proposed.totals.distanceMeters < current.totals.distanceMeters;
  return {
    ...(isShorter ? proposed : current),
    currentOrderTotals: current.totals,
    isEstimate: true,
  };
}
