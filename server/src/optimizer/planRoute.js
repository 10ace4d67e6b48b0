import { addMilliseconds } from '@dropline/domain';
import { getOpeningWindow, isClosedAt } from './openingWindows.js';

/** A minute of waiting counts as this many minutes of driving. */
export const WAIT_WEIGHT = 0.8;

const NO_WINDOW = { earliest: 0, latest: Infinity };
const START = { pointIndex: 0, serviceSeconds: 0, window: NO_WINDOW };

function createVisits({ stops, departureTime, shouldUseTimeWindows }) {
  return stops.map((stop, index) => ({
    stop,
    pointIndex: index + 1,
    serviceSeconds: stop.serviceDurationMinutes * 60,
    window: shouldUseTimeWindows
      ? getOpeningWindow(stop, departureTime)
      : NO_WINDOW,
  }));
}

/** Returns the visits as the best open path that begins with `origin`. */
async function orderVisits([origin, ...visits], legs, solveRoute) {
  const nodes = [origin, ...visits];
  const { order } = await solveRoute({
    durationMatrix: nodes.map(from =>
      nodes.map(to =>
        to === origin
          ? 0
          : legs[from.pointIndex][to.pointIndex].durationSeconds,
      ),
    ),
    // The solver starts at time 0, so waiting at the origin counts as service.
    serviceDurations: [
      origin.window.earliest + origin.serviceSeconds,
      ...visits.map(visit => visit.serviceSeconds),
    ],
    timeWindows: [
      null,
      ...visits.map(({ window }) => [window.earliest, window.latest]),
    ],
    waitWeight: WAIT_WEIGHT,
  });
  return [origin, ...order.map(node => nodes[node])];
}

/** Returns the arrivals and the totals of driving `visits` in order. */
function describeOrder(visits, legs, { departureTime, shouldUseTimeWindows }) {
  const toTime = seconds => addMilliseconds(departureTime, seconds * 1000);
  const drivenLegs = visits.map(
    (visit, index) =>
      legs[(visits[index - 1] ?? START).pointIndex][visit.pointIndex],
  );

  let elapsedSeconds = 0;
  const stops = visits.map(({ stop, window, serviceSeconds }, index) => {
    const arrivalSeconds = Math.max(
      elapsedSeconds + drivenLegs[index].durationSeconds,
      window.earliest,
    );
    const arrivalTime = toTime(arrivalSeconds);
    elapsedSeconds = arrivalSeconds + serviceSeconds;
    return {
      assignmentId: stop.assignmentId,
      arrivalTime,
      isClosedOnArrival: shouldUseTimeWindows
        ? window.isClosed || arrivalSeconds > window.latest
        : isClosedAt(stop, arrivalTime),
    };
  });

  const sumLegs = field => drivenLegs.reduce((sum, leg) => sum + leg[field], 0);
  return {
    stops,
    totals: {
      distanceMeters: sumLegs('distanceMeters'),
      drivingDurationSeconds: sumLegs('durationSeconds'),
      finishTime: toTime(elapsedSeconds),
    },
    isEstimate: drivenLegs.some(leg => leg.isEstimate),
  };
}

/**
 * Returns the response of `POST /optimize`.
 *
 * @param {object} request
 * @param {object[]} request.stops In their current order, each `{ assignmentId,
 *   lat, lng, hours, timeZone, serviceDurationMinutes }`.
 * @param {{ lat: number, lng: number }} [request.startPosition] Without it, the
 *   route starts at the first stop, which stays first.
 * @param {string} request.departureTime
 * @param {boolean} request.shouldUseTimeWindows
 */
export async function planRoute(request, { findLegs, solveRoute }) {
  const { stops, startPosition } = request;
  const legs = await findLegs([startPosition ?? stops[0], ...stops]);
  const visits = createVisits(request);
  const bestVisits = startPosition
    ? (await orderVisits([START, ...visits], legs, solveRoute)).slice(1)
    : await orderVisits(visits, legs, solveRoute);

  const best = describeOrder(bestVisits, legs, request);
  const current = describeOrder(visits, legs, request);
  return {
    stops: best.stops,
    totals: best.totals,
    currentOrderTotals: current.totals,
    isEstimate: best.isEstimate || current.isEstimate,
  };
}
