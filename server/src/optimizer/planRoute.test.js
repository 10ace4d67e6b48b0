import { describe, expect, it } from 'vitest';
import { getTimestamp, TOMORROW } from '../../test/factories.js';
import { planRoute } from './planRoute.js';
import { solveRoute } from './solveRoute.js';

/** The stops lie on a line, and `lat` is their distance from 0 in minutes. */
function findLegs(points) {
  return points.map(from =>
    points.map(to => ({
      durationSeconds: Math.abs(from.lat - to.lat) * 60,
      distanceMeters: Math.abs(from.lat - to.lat) * 1000,
      isEstimate: Boolean(from.isUnroutable || to.isUnroutable),
    })),
  );
}

function buildStop(assignmentId, lat, fields) {
  return {
    assignmentId,
    lat,
    hours: null,
    timeZone: 'America/Chicago',
    serviceDurationMinutes: 15,
    ...fields,
  };
}

function buildDailyHours(open, close) {
  return { hours: { ...Array(7).fill({ open, close }) } };
}

function planStops(stops, fields) {
  const request = {
    stops,
    startPosition: { lat: 0 },
    departureTime: getTimestamp('10:00'),
    shouldUseTimeWindows: true,
    ...fields,
  };
  return planRoute(request, { findLegs, solveRoute });
}

function getOrder({ stops }) {
  return stops.map(stop => stop.assignmentId);
}

function getClosedIds({ stops }) {
  return getOrder({ stops: stops.filter(stop => stop.isClosedOnArrival) });
}

describe('without opening hours', () => {
  const stops = [
    buildStop('far', 30),
    buildStop('near', 10),
    buildStop('middle', 20),
  ];

  it('starts from the start position', async () => {
    expect(getOrder(await planStops(stops))).toEqual(['near', 'middle', 'far']);
  });

  it('keeps the first stop first without a start position', async () => {
    const result = await planStops(stops, { startPosition: undefined });

    expect(getOrder(result)).toEqual(['far', 'middle', 'near']);
  });

  it('adds driving and service up to each arrival', async () => {
    const result = await planStops(stops);

    expect(result.stops.map(stop => stop.arrivalTime)).toEqual(
      ['10:10', '10:35', '11:00'].map(time => getTimestamp(time)),
    );
  });

  it('totals both orders', async () => {
    expect(await planStops(stops)).toMatchObject({
      totals: {
        distanceMeters: 30_000,
        drivingDurationSeconds: 1800,
        finishTime: getTimestamp('11:15'),
      },
      currentOrderTotals: {
        distanceMeters: 60_000,
        drivingDurationSeconds: 3600,
        finishTime: getTimestamp('11:45'),
      },
    });
  });

  it('flags no stop as closed', async () => {
    expect(getClosedIds(await planStops(stops))).toEqual([]);
  });

  it('keeps the current order of stops at one address', async () => {
    const result = await planStops(
      ['c', 'a', 'b'].map(id => buildStop(id, 10)),
    );

    expect(getOrder(result)).toEqual(['c', 'a', 'b']);
  });

  it('is an estimate when one leg is', async () => {
    const result = await planStops([
      ...stops,
      buildStop('island', 40, { isUnroutable: true }),
    ]);

    expect(result.isEstimate).toBe(true);
  });
});

describe('following opening hours', () => {
  const near = buildStop('near', 10);

  it('drives farther to arrive before closing', async () => {
    const result = await planStops([
      near,
      buildStop('far', 30, buildDailyHours('06:00', '10:40')),
    ]);

    expect(getOrder(result)).toEqual(['far', 'near']);
  });

  it('drives farther to avoid a long wait', async () => {
    const result = await planStops([
      buildStop('near', 10, buildDailyHours('12:00', '22:00')),
      buildStop('far', 30),
    ]);

    expect(getOrder(result)).toEqual(['far', 'near']);
  });

  it('waits when that costs less than the detour', async () => {
    const result = await planStops([
      buildStop('far', 30),
      buildStop('near', 10, buildDailyHours('10:32', '22:00')),
    ]);

    expect(result.stops[0]).toEqual({
      assignmentId: 'near',
      arrivalTime: getTimestamp('10:32'),
      isClosedOnArrival: false,
    });
  });

  it('counts the wait at a fixed first stop toward later arrivals', async () => {
    const stops = [
      buildStop('first', 0, buildDailyHours('12:00', '22:00')),
      near,
      buildStop('far', 30, buildDailyHours('06:00', '12:50')),
    ];

    const result = await planStops(stops, { startPosition: undefined });

    expect(getOrder(result)).toEqual(['first', 'far', 'near']);
  });

  it('flags only the stop that cannot be reached in time', async () => {
    const result = await planStops([
      near,
      buildStop('far', 30, buildDailyHours('06:00', '10:20')),
    ]);

    expect(getClosedIds(result)).toEqual(['far']);
  });

  it('flags an arrival at the closing time', async () => {
    const result = await planStops([
      near,
      buildStop('far', 30, buildDailyHours('06:00', '10:30')),
    ]);

    expect(getClosedIds(result)).toEqual(['far']);
  });

  it('flags a stop that is closed for the day, without a detour for it', async () => {
    const result = await planStops([
      buildStop('far', 30, { hours: { 2: null } }),
      near,
    ]);

    expect(result.stops).toMatchObject([
      { assignmentId: 'near', isClosedOnArrival: false },
      { assignmentId: 'far', isClosedOnArrival: true },
    ]);
  });

  it("uses the previous day's interval after midnight", async () => {
    const hours = { 2: { open: '11:00', close: '02:00' }, 3: null };

    const result = await planStops([near, buildStop('far', 30, { hours })], {
      departureTime: getTimestamp('01:20', TOMORROW),
    });

    expect(getOrder(result)).toEqual(['far', 'near']);
  });

  it('does not close a 24-hour location at midnight', async () => {
    const result = await planStops(
      [near, buildStop('far', 30, buildDailyHours('00:00', '00:00'))],
      {
        departureTime: getTimestamp('23:50'),
      },
    );

    expect(getClosedIds(result)).toEqual([]);
  });

  it("reads the hours in the location's time zone", async () => {
    const fields = {
      ...buildDailyHours('10:00', '22:00'),
      timeZone: 'America/Denver',
    };

    const result = await planStops([near, buildStop('far', 30, fields)]);

    expect(result.stops[1].arrivalTime).toBe(getTimestamp('11:00'));
  });

  it('waits for the opening across a change to daylight saving time', async () => {
    const result = await planStops(
      [near, buildStop('far', 30, buildDailyHours('06:00', '22:00'))],
      {
        departureTime: '2027-03-14T07:00:00.000Z',
      },
    );

    expect(result.stops[1].arrivalTime).toBe('2027-03-14T11:00:00.000Z');
  });
});

describe('ignoring opening hours', () => {
  const stops = [
    buildStop('far', 30),
    buildStop('near', 10, buildDailyHours('12:00', '22:00')),
  ];

  it('minimizes driving and never waits', async () => {
    const result = await planStops(stops, { shouldUseTimeWindows: false });

    expect(result.stops[0]).toMatchObject({
      assignmentId: 'near',
      arrivalTime: getTimestamp('10:10'),
    });
  });

  it('still flags a stop that is closed on arrival', async () => {
    const result = await planStops(stops, { shouldUseTimeWindows: false });

    expect(getClosedIds(result)).toEqual(['near']);
  });
});
