import { beforeEach, expect, it } from 'vitest';
import {
  createAssignment,
  createAssignments,
  createLocation,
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
      createLocation({ id, lat: LATITUDES[id] }),
    ),
    assignments: CURRENT_ORDER.map((id, index) =>
      createAssignment({ id, locationId: id, sequence: index + 1, ...fields }),
    ),
  });
}

function updateFirstLocation(fields) {
  return server.backOffice.putRecords({
    locations: [createLocation({ id: 'a', ...fields })],
  });
}

function optimize(fields, client = server.collector) {
  return client.post('/optimize', { assignmentIds: CURRENT_ORDER, ...fields });
}

function getOrder({ body }) {
  return body.stops.map(stop => stop.assignmentId);
}

function getFirstArrivalTime({ body }) {
  return body.stops[0].arrivalTime;
}

async function optimizeStopCount(count) {
  const assignments = createAssignments(count);
  await server.backOffice.putRecords({ assignments });
  return optimize({ assignmentIds: assignments.map(({ id }) => id) });
}

beforeEach(() => storeStops());

it('proposes the shortest order from the first stop', async () => {
  expect(getOrder(await optimize())).toEqual(['a', 'b', 'c', 'd']);
});

it('starts from startPosition', async () => {
  const response = await optimize({ startPosition: { lat: 40, lng: -89.65 } });

  expect(getOrder(response)).toEqual(['d', 'c', 'b', 'a']);
});

it('takes assignmentIds as the current order, not the stored sequence', async () => {
  const { body } = await optimize({ assignmentIds: ['a', 'b', 'c', 'd'] });

  expect(body.currentOrderTotals).toEqual(body.totals);
});

it('labels the figures as estimates without a routing graph', async () => {
  expect((await optimize()).body.isEstimate).toBe(true);
});

it('stores nothing', async () => {
  const expected = await server.backOffice.getAssignments();

  await optimize();

  expect(await server.backOffice.getAssignments()).toEqual(expected);
});

it('leaves out a stop that is not pending', async () => {
  await server.collector.patch('/assignments/a', { status: 'in_progress' });

  expect(getOrder(await optimize())).toEqual(['c', 'b', 'd']);
});

it("departs now for today's stops", async () => {
  expect(getFirstArrivalTime(await optimize())).toBe(getTimestamp('10:00'));
});

it('departs at departureTime', async () => {
  const departureTime = getTimestamp('13:30');

  expect(getFirstArrivalTime(await optimize({ departureTime }))).toBe(
    departureTime,
  );
});

it("departs at 08:00 in the collector's time zone on a future date", async () => {
  await storeStops({ date: TOMORROW });
  await server.updateUser('collector', { timeZone: 'America/Denver' });

  const response = await optimize({}, server.supervisor);

  expect(getFirstArrivalTime(response)).toBe(getTimestamp('09:00', TOMORROW));
});

it("follows opening hours by default, in the organization's time zone", async () => {
  await updateFirstLocation({
    hours: { 2: { open: '11:00', close: '22:00' } },
  });

  expect(getFirstArrivalTime(await optimize())).toBe(getTimestamp('11:00'));
});

it("prefers the location's own time zone", async () => {
  await updateFirstLocation({
    hours: { 2: { open: '11:00', close: '22:00' } },
    timeZone: 'America/Denver',
  });

  expect(getFirstArrivalTime(await optimize())).toBe(getTimestamp('12:00'));
});

it('does not wait when shouldUseTimeWindows is false', async () => {
  await updateFirstLocation({
    hours: { 2: { open: '11:00', close: '22:00' } },
  });

  const response = await optimize({ shouldUseTimeWindows: false });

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
  const { body } = await optimize({ assignmentIds: ['a', 'b', 'a'] });

  expect(body.message).toBe('assignmentIds must not repeat an id.');
});

it('rejects an unknown id', async () => {
  expect(
    (await optimize({ assignmentIds: ['a', 'b', 'unknown'] })).status,
  ).toBe(404);
});

it.each([
  ['dates', { date: TOMORROW }],
  ['collectors', { collectorId: 'otherCollector' }],
])('rejects the stops of two %s', async (_, fields) => {
  await server.backOffice.putRecords({
    assignments: [createAssignment({ id: 'other', ...fields })],
  });

  const { body } = await optimize(
    { assignmentIds: ['a', 'other'] },
    server.supervisor,
  );

  expect(body.message).toBe(
    'assignmentIds must belong to one collector and one date.',
  );
});
