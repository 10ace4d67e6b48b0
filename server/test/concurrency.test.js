import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { lockBackOfficeWrites } from '../src/db/locks.js';
import {
  buildAssignment,
  buildAssignments,
  buildContact,
  getTimestamp,
  TODAY,
} from './factories.js';
import { openTransaction, waitUntilBlocked } from './openTransaction.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

async function getSortedStatuses(requests) {
  return (await Promise.all(requests)).map(response => response.status).sort();
}

async function addSupervisors(count) {
  const users = Array.from({ length: count }, (_, index) => ({
    ...server.users.supervisor,
    id: `supervisor-${index}`,
    ssoSubject: `${server.orgId}-${index}`,
  }));
  await server.backOffice.putRecords({ users });
  return Promise.all(users.map(user => server.signIn(user.id)));
}

function updateStopWithoutCommit() {
  return openTransaction(server.db, tx =>
    tx.execute(
      sql`update assignments set status = 'in_progress' where org_id = ${server.orgId}`,
    ),
  );
}

it("starts only one of a collector's stops", async () => {
  await server.backOffice.putRecords({ assignments: buildAssignments(4) });
  const clients = await addSupervisors(4);

  const statuses = await getSortedStatuses(
    clients.map((client, index) =>
      client.patch(`/assignments/stop-${index + 1}`, { status: 'in_progress' }),
    ),
  );

  expect(statuses).toEqual([200, 409, 409, 409]);
});

it('accepts only one completion of a stop', async () => {
  await server.backOffice.putRecords({ assignments: [buildAssignment()] });
  const clients = await addSupervisors(3);

  const statuses = await getSortedStatuses(
    clients.map(client =>
      client.patch('/assignments/stop', {
        status: 'completed',
        startedAt: getTimestamp('09:00'),
      }),
    ),
  );

  expect(statuses).toEqual([200, 409, 409]);
});

it("opens only one of a user's breaks", async () => {
  const statuses = await getSortedStatuses(
    ['a', 'b', 'c'].map(id =>
      server.collector.post('/breaks', { id, startAt: getTimestamp('09:00') }),
    ),
  );

  expect(statuses).toEqual([201, 409, 409]);
});

it('gives stops that are reassigned at once distinct sequences', async () => {
  await server.backOffice.putRecords({ assignments: buildAssignments(4) });
  const clients = await addSupervisors(4);

  await Promise.all(
    clients.map((client, index) =>
      client.patch(`/assignments/stop-${index + 1}`, {
        collectorId: 'otherCollector',
      }),
    ),
  );

  expect(
    (await server.backOffice.getAssignments()).map(stop => stop.sequence),
  ).toEqual([1, 2, 3, 4]);
});

it('does not make a batch wait for a stop that it leaves unchanged', async () => {
  const batch = { assignments: [buildAssignment()] };
  await server.backOffice.putRecords(batch);
  const crewWrite = await updateStopWithoutCommit();

  const { counts } = await server.backOffice.putRecords(batch);
  await crewWrite.commit();

  expect(counts.assignments.unchanged).toBe(1);
});

it('keeps a status that commits while a batch is running', async () => {
  await server.backOffice.putRecords({ assignments: [buildAssignment()] });
  const crewWrite = await updateStopWithoutCommit();

  const result = server.backOffice.putRecords({
    assignments: [buildAssignment({ instructions: 'New' })],
  });
  await waitUntilBlocked(server.db);
  await crewWrite.commit();
  await result;

  expect(await server.backOffice.getAssignment()).toMatchObject({
    status: 'in_progress',
    instructions: 'New',
  });
});

it('serves a user whose row a batch has locked', async () => {
  const batch = await openTransaction(server.db, tx =>
    tx.execute(
      sql`update users set name = 'New' where org_id = ${server.orgId}`,
    ),
  );

  const response = await server.collector.post('/breaks', {
    id: 'break',
    startAt: getTimestamp('09:00'),
  });
  await batch.commit();

  expect(response.status).toBe(201);
});

it('serves the crews while more batches wait than the pool has connections', async () => {
  const lock = await openTransaction(server.db, tx =>
    lockBackOfficeWrites(tx, server.orgId),
  );
  const batches = Array.from({ length: 20 }, () =>
    server.backOffice.putRecords({}),
  );
  await waitUntilBlocked(server.db);

  const response = await server.collector.get(`/sync?date=${TODAY}`);
  await lock.commit();
  await Promise.all(batches);

  expect(response.status).toBe(200);
});

describe.each([
  {
    table: 'assignments',
    path: '/assignments/stop',
    body: { collectorId: 'otherCollector' },
  },
  { table: 'contacts', path: '/contacts/contact', body: { name: 'New' } },
])(
  'more writes than connections wait for locked $table',
  ({ table, path, body }) => {
    let batch;
    let writes;

    beforeEach(async () => {
      await server.backOffice.putRecords({
        assignments: [buildAssignment()],
        contacts: [buildContact()],
      });
      const clients = await addSupervisors(20);
      batch = await openTransaction(server.db, tx =>
        tx.execute(sql`select from ${sql.identifier(table)} for no key update`),
      );
      writes = clients.map(client => client.patch(path, body));
      return async () => {
        await batch.commit();
        await Promise.all(writes);
      };
    });

    it("serves another user's write meanwhile", async () => {
      const response = await server.collector.post('/breaks', {
        id: 'break',
        startAt: getTimestamp('09:00'),
      });

      expect(response.status).toBe(201);
    });

    it('applies the writes once the lock is released', async () => {
      await server.collector.sync();

      await batch.commit();

      expect(new Set(await getSortedStatuses(writes))).toEqual(new Set([200]));
    });
  },
);

it('has no deadlock between reorders, reassignments, batches and the feed', async () => {
  const stops = buildAssignments(8);
  await server.backOffice.putRecords({
    assignments: stops,
    contacts: [buildContact()],
  });
  const [first, second, third] = await addSupervisors(3);
  const assignmentIds = stops.map(stop => stop.id).reverse();
  const statuses = [];

  for (const [index, { id }] of stops.entries()) {
    const name = `Round ${index}`;
    statuses.push(
      ...(await getSortedStatuses([
        server.backOffice.put('/backoffice/records', {
          users: Object.values(server.users).map(user => ({ ...user, name })),
          contacts: [buildContact({ name })],
          assignments: stops
            .toReversed()
            .map(stop => ({ ...stop, instructions: name })),
        }),
        server.collector.post('/assignments/reorder', {
          date: TODAY,
          collectorId: 'collector',
          assignmentIds,
        }),
        server.supervisor.patch('/contacts/contact', { name }),
        first.patch(`/assignments/${id}`, { collectorId: 'otherCollector' }),
        second.patch(`/assignments/${assignmentIds[index]}`, {
          collectorId: 'collector',
        }),
        third.post('/assignments/reorder', {
          date: TODAY,
          collectorId: 'otherCollector',
          assignmentIds,
        }),
        server.backOffice.get('/backoffice/events'),
      ])),
    );
  }

  expect(new Set(statuses)).toEqual(new Set([200]));
});
