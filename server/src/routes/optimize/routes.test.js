import { beforeEach, expect, it } from 'vitest';
import {
  buildAssignment,
  buildAssignments,
  buildLocation,
  getTimestamp,
  TOMORROW,
} from '../../../test/factories.js';
import { useTestServer } from '../../../test/testServer.js';

// Each stop has its own location, and their order from south to north is a, b, c, d.
const LATITUDES = { a: 39.8, c: 39.9, b: 39.85, d: 39.95 };
const CURRENT_ORDER = Object.keys(LATITUDES);

const server = useTestServer();

function storeStops(fields) {
  return server.backOffice.putRecords({
    locations: CURRENT_ORDER.map(id =>
      buildLocation({ id, lat: LATITUDES[id] }),
    ),
    assignments: CURRENT_ORDER.map((id, index) =>
      buildAssignment({ id, locationId: id, sequence: index + 1, ...fields }),
    ),
  });
}

function updateFirstLocation(fields) {
  return server.backOffice.putRecords({
    locations: [buildLocation({ id: 'a', ...fields })],
  });
}

function postOptimize(fields, client = server.collector) {
  return client.post('/optimize', { assignmentIds: CURRENT_ORDER, ...fields });
}

function getOrder({ body }) {
  return body.stops.map(stop => stop.assignmentId);
}

function getFirstArrivalTime({ body }) {
  return body.stops[0].arrivalTime;
}

async function optimizeStopCount(count) {
  const assignments = buildAssignments(count);
  await server.backOffice.putRecords({ assignments });
  return postOptimize({ assignmentIds: assignments.map(({ id }) => id) });
}

beforeEach(() => storeStops());

it('proposes the shortest order from the first stop', async () => {
  expect(getOrder(await postOptimize())).toEqual(['a', 'b', 'c', 'd']);
});

it('starts from startPosition', async () => {
  const response = await postOptimize({
    startPosition: { lat: 40, lng: -89.65 },
  });

  expect(getOrder(response)).toEqual(['d', 'c', 'b', 'a']);
});

it('takes assignmentIds as the current order, not the stored sequence', async () => {
  const { body } = await postOptimize({ assignmentIds: ['a', 'b', 'c', 'd'] });

  expect(body.currentOrderTotals).toEqual(body.totals);
});

it('labels the figures as estimates without a routing graph', async () => {
  expect((await postOptimize()).body.isEstimate).toBe(true);
});

it('stores nothing', async () => {
  const expected = await server.backOffice.getAssignments();

  await postOptimize();

  expect(await server.backOffice.getAssignments()).toEqual(expected);
});

it('leaves out a stop that is not pending', async () => {
  await server.collector.patch('/assignments/a', { status: 'in_progress' });

  expect(getOrder(await postOptimize())).toEqual(['c', 'b', 'd']);
});

it("departs now for today's stops", async () => {
  expect(getFirstArrivalTime(await postOptimize())).toBe(getTimestamp('10:00'));
});

it('departs at departureTime', async () => {
  const departureTime = getTimestamp('13:30');

  expect(getFirstArrivalTime(await postOptimize({ departureTime }))).toBe(
    departureTime,
  );
});

it("departs at 08:00 in the collector's time zone on a future date", async () => {
  await storeStops({ date: TOMORROW });
  await server.updateUser('collector', { timeZone: 'America/Denver' });

  const response = await postOptimize({}, server.supervisor);

  expect(getFirstArrivalTime(response)).toBe(getTimestamp('09:00', TOMORROW));
});

it("follows opening hours by default, in the organization's time zone", async () => {
  await updateFirstLocation({
    hours: { 2: { open: '11:00', close: '22:00' } },
  });

  expect(getFirstArrivalTime(await postOptimize())).toBe(getTimestamp('11:00'));
});

it("prefers the location's own time zone", async () => {
  await updateFirstLocation({
    hours: { 2: { open: '11:00', close: '22:00' } },
    timeZone: 'America/Denver',
  });

  expect(getFirstArrivalTime(await postOptimize())).toBe(getTimestamp('12:00'));
});

it('does not wait when shouldUseTimeWindows is false', async () => {
  await updateFirstLocation({
    hours: { 2: { open: '11:00', close: '22:00' } },
  });

  const response = await postOptimize({ shouldUseTimeWindows: false });

  expect(getFirstArrivalTime(response)).toBe(getTimestamp('10:00'));
});

it.each([2, 25])('orders %i stops', async count => {
  expect((await optimizeStopCount(count)).body.stops).toHaveLength(count);
});

it.each([0, 1, 26])('rejects %i stops', async count => {
  expect(await optimizeStopCount(count)).toMatchObject({
    status: 400,
    body: { code: 'stop_count_out_of_range' },
  });
});

it('rejects a repeated id', async () => {
  const { body } = await postOptimize({ assignmentIds: ['a', 'b', 'a'] });

  expect(body.message).toBe('assignmentIds must not repeat an id.');
});

it('rejects an unknown id', async () => {
  expect(
    (await postOptimize({ assignmentIds: ['a', 'b', 'unknown'] })).status,
  ).toBe(404);
});

it.each([
  ['dates', { date: TOMORROW }],
  ['collectors', { collectorId: 'otherCollector' }],
])('rejects the stops of two %s', async (_, fields) => {
  await server.backOffice.putRecords({
    assignments: [buildAssignment({ id: 'other', ...fields })],
  });

  const { body } = await postOptimize(
    { assignmentIds: ['a', 'other'] },
    server.supervisor,
  );

  expect(body.message).toBe(
    'assignmentIds must belong to one collector and one date.',
  );
});
