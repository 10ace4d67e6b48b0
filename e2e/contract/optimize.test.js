import { addDays } from '@dropline/domain';
import moment from 'moment-timezone';
import { expect } from 'vitest';
import { buildHours } from '../support/factories.js';
import { describeContract } from './describeContract.js';

const LONGITUDE = -89.65;

/** Adds a stop at each location, and requests their best order. */
async function optimizeLocations({ server, organization }, locations, options) {
  const assignments = await organization.addAssignmentsAt(
    locations.map(location => ({ lng: LONGITUDE, ...location })),
  );
  const assignmentIds = assignments.map(assignment => assignment.id);
  const api = await server.signIn(organization.collector);
  const response = await api.send('POST', '/optimize', {
    body: { assignmentIds, ...options },
  });
  const order = response.body.stops?.map(stop =>
    assignmentIds.indexOf(stop.assignmentId),
  );
  return { ...response, order };
}

describeContract('POST /optimize', test => {
  const POOR_ORDER = [{ lat: 39.8 }, { lat: 39.9 }, { lat: 39.85 }];

  test('keeps the first stop first when there is no start position', async ({
    server,
    organization,
  }) => {
    const { order } = await optimizeLocations(
      { server, organization },
      POOR_ORDER,
    );

    expect(order).toEqual([0, 2, 1]);
  });

  test('starts from the start position', async ({ server, organization }) => {
    const startPosition = { lat: 39.95, lng: LONGITUDE };

    const { order } = await optimizeLocations(
      { server, organization },
      POOR_ORDER,
      { startPosition },
    );

    expect(order).toEqual([1, 2, 0]);
  });

  test('departs at 08:00 on a future date', async ({
    server,
    organization,
  }) => {
    const date = addDays(organization.today, 1);
    const assignments = await organization.addAssignmentsAt(POOR_ORDER, {
      date,
    });
    const api = await server.signIn(organization.collector);

    const { stops } = await api.post('/optimize', {
      assignmentIds: assignments.map(({ id }) => id),
    });

    expect(stops[0].arrivalTime).toBe(
      moment.tz(`${date}T08:00`, organization.timeZone).toISOString(),
    );
  });

  test('returns estimated totals for both orders', async ({
    server,
    organization,
  }) => {
    const { body } = await optimizeLocations(
      { server, organization },
      POOR_ORDER,
    );

    const totals = {
      distanceMeters: expect.any(Number),
      drivingDurationSeconds: expect.any(Number),
      finishTime: expect.any(String),
    };
    expect(body).toEqual({
      stops: expect.any(Array),
      totals,
      currentOrderTotals: totals,
      isEstimate: true,
    });
  });

  test('proposes a shorter order than a poor one', async ({
    server,
    organization,
  }) => {
    const { body } = await optimizeLocations(
      { server, organization },
      POOR_ORDER,
    );

    expect(body.totals.distanceMeters).toBeLessThan(
      body.currentOrderTotals.distanceMeters,
    );
  });

  test('flags a stop that has closed for the day', async ({
    server,
    organization,
  }) => {
    const locations = [
      { lat: 39.8 },
      { lat: 39.9, hours: buildHours('06:00', '10:00') },
    ];

    const { body } = await optimizeLocations(
      { server, organization },
      locations,
    );

    expect(body.stops).toMatchObject([
      { isClosedOnArrival: false },
      { isClosedOnArrival: true },
    ]);
  });

  test('rejects a single stop', async ({ server, organization }) => {
    const response = await optimizeLocations({ server, organization }, [{}]);

    expect(response).toMatchObject({
      status: 400,
      body: { issues: [{ path: 'assignmentIds' }] },
    });
  });
});
