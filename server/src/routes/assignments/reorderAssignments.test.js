import { beforeEach, expect, it } from 'vitest';
import { buildAssignments, TODAY, YESTERDAY } from '../../../test/factories.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

function postReorder(assignmentIds, fields) {
  return server.collector.post('/assignments/reorder', {
    date: TODAY,
    collectorId: 'collector',
    assignmentIds,
    ...fields,
  });
}

async function getStoredOrder() {
  const assignments = await server.backOffice.getAssignments();
  return assignments.map(({ id, sequence }) => `${sequence}:${id}`);
}

beforeEach(() =>
  server.backOffice.putRecords({ assignments: buildAssignments(3) }),
);

it('numbers the day from 1 in the new order', async () => {
  await postReorder(['stop-3', 'stop-1', 'stop-2']);

  expect(await getStoredOrder()).toEqual(['1:stop-3', '2:stop-1', '3:stop-2']);
});

it('keeps the index of a stop that is not pending', async () => {
  await server.collector.patch('/assignments/stop-2', {
    status: 'in_progress',
  });

  await postReorder(['stop-2', 'stop-3', 'stop-1']);

  expect(await getStoredOrder()).toEqual(['1:stop-3', '2:stop-2', '3:stop-1']);
});

it("returns the collector's whole day", async () => {
  const { body } = await postReorder(['stop-3', 'unknown']);

  expect(body.assignments).toEqual(await server.backOffice.getAssignments());
});

it('does not advance updatedAt', async () => {
  const { updatedAt } = await server.backOffice.getAssignment('stop-3');
  server.clock.advance(1000);

  await postReorder(['stop-3']);

  expect(await server.backOffice.getAssignment('stop-3')).toMatchObject({
    updatedAt,
    updatedBy: null,
  });
});

it('records the new order as an event', async () => {
  await postReorder(['stop-2']);

  expect(await server.backOffice.getEvents()).toMatchObject([
    {
      type: 'assignments.reordered',
      record: {
        date: TODAY,
        collectorId: 'collector',
        assignmentIds: ['stop-2', 'stop-1', 'stop-3'],
      },
    },
  ]);
});

it("rejects a collector's reorder of a past date", async () => {
  expect((await postReorder([], { date: YESTERDAY })).body.code).toBe(
    'date_read_only',
  );
});
