import { expect, it } from 'vitest';
import {
  buildAssignment,
  buildAssignments,
  buildCanLine,
  buildCassetteLine,
  buildContact,
  buildEquipment,
  buildLocation,
  buildRoute,
  getTimestamp,
  TOMORROW,
  YESTERDAY,
} from '../../../test/factories.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

function getIds(records) {
  return records.map(record => record.id);
}

function putStopsOfTwoCollectors() {
  return server.backOffice.putRecords({
    routes: [buildRoute({ id: 'otherRoute' })],
    locations: [buildLocation({ id: 'otherLocation', routeId: 'otherRoute' })],
    equipment: [
      buildEquipment(),
      buildEquipment({ id: 'otherEquipment', locationId: 'otherLocation' }),
    ],
    contacts: [
      buildContact(),
      buildContact({ id: 'otherContact', locationId: 'otherLocation' }),
    ],
    assignments: [
      buildAssignment({ cashLoadLines: [buildCassetteLine()] }),
      buildAssignment({
        id: 'otherStop',
        collectorId: 'otherCollector',
        locationId: 'otherLocation',
        routeId: 'otherRoute',
        cashLoadLines: [buildCanLine()],
      }),
    ],
  });
}

it("gives a collector only their own stops' records", async () => {
  await putStopsOfTwoCollectors();

  expect(await server.collector.sync()).toMatchObject({
    assignments: [{ id: 'stop' }],
    cashLoadLines: [{ id: 'cassette' }],
    locations: [{ id: 'location' }],
    equipment: [{ id: 'equipment' }],
    contacts: [{ id: 'contact' }],
    routes: [{ id: 'route' }],
    users: [{ id: 'collector' }],
  });
});

it("gives a supervisor the organization's stops and users", async () => {
  await putStopsOfTwoCollectors();

  const { assignments, users } = await server.supervisor.sync();

  expect(getIds(assignments)).toEqual(['stop', 'otherStop']);
  expect(getIds(users)).toEqual(['collector', 'otherCollector', 'supervisor']);
});

it('gives nothing of another organization that uses the same ids', async () => {
  await putStopsOfTwoCollectors();
  const other = await server.addOrganization();
  await other.backOffice.putRecords({ assignments: [buildAssignment()] });

  expect(await other.supervisor.sync()).toMatchObject({
    assignments: [{ id: 'stop' }],
    cashLoadLines: [],
    locations: [{ id: 'location' }],
    equipment: [],
    contacts: [],
    routes: [{ orgId: other.orgId }],
  });
});

it('gives a collector the users that their records name', async () => {
  await server.backOffice.putRecords({ assignments: [buildAssignment()] });
  await server.supervisor.patch('/assignments/stop', {
    status: 'in_progress',
  });

  expect(getIds((await server.collector.sync()).users)).toEqual([
    'collector',
    'supervisor',
  ]);
});

it("gives a supervisor everyone's breaks", async () => {
  await server.collector.post('/breaks', {
    id: 'break',
    startAt: getTimestamp('09:50'),
  });

  expect(getIds((await server.supervisor.sync()).breaks)).toEqual(['break']);
});

it("gives a collector nobody else's breaks", async () => {
  await server.collector.post('/breaks', {
    id: 'break',
    startAt: getTimestamp('09:50'),
  });

  expect((await server.otherCollector.sync()).breaks).toEqual([]);
});

it("includes the caller's in-progress stop from another date", async () => {
  await server.backOffice.putRecords({ assignments: buildAssignments(2) });
  await server.collector.patch('/assignments/stop-2', {
    status: 'in_progress',
  });

  expect(getIds((await server.collector.sync(TOMORROW)).assignments)).toEqual([
    'stop-2',
  ]);
});

it("includes the caller's open break from another date", async () => {
  await server.collector.post('/breaks', {
    id: 'break',
    startAt: getTimestamp('23:50', YESTERDAY),
  });

  expect((await server.collector.sync()).breaks).toMatchObject([
    { id: 'break', date: YESTERDAY },
  ]);
});
