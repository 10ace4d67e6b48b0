import { describe, expect, it } from 'vitest';
import {
  buildAssignment,
  buildAssignments,
  buildCanLine,
  buildCassetteLine,
  buildCoinLine,
  buildContact,
  buildEquipment,
  buildLocation,
  buildUser,
  getTimestamp,
} from '../../../../test/factories.js';
import { dumpDatabase, useTestServer } from '../../../../test/testServer.js';

const server = useTestServer();

function putBatch(batch) {
  return server.backOffice.put('/backoffice/records', batch);
}

it('changes nothing when the same records are sent again', async () => {
  const batch = {
    users: Object.values(server.users),
    locations: [
      buildLocation({
        alarmCode: '0042',
        hours: { 0: null, 5: { open: '11:00', close: '02:00' } },
      }),
    ],
    equipment: [buildEquipment()],
    contacts: [buildContact()],
    assignments: [
      buildAssignment({
        cashLoadLines: [buildCassetteLine(), buildCanLine(), buildCoinLine()],
      }),
    ],
  };
  await putBatch(batch);
  const expectedDump = await dumpDatabase(server.db);
  server.clock.advance(1000);

  await putBatch(batch);

  expect(await dumpDatabase(server.db)).toBe(expectedDump);
});

it('keeps the version of a load with a quantity of -0.0 that is sent again', async () => {
  const cashLoadLines = [buildCassetteLine({ quantity: 0 })];
  const rawBody = JSON.stringify({
    assignments: [buildAssignment({ cashLoadLines })],
  }).replace('"quantity":0', '"quantity":-0.0');
  await server.backOffice.send('PUT', '/backoffice/records', { rawBody });

  await server.backOffice.send('PUT', '/backoffice/records', { rawBody });

  expect((await server.backOffice.getAssignment()).cashLoadVersion).toBe(1);
});

it('counts created, updated and unchanged records', async () => {
  await putBatch({ assignments: buildAssignments(3) });
  const assignments = buildAssignments(6);
  assignments[0].instructions = 'Use the side door';

  const { body } = await putBatch({ assignments });

  expect(body.counts.assignments).toEqual({
    created: 3,
    updated: 1,
    unchanged: 2,
  });
});

it('stores a batch of 10,000 records', async () => {
  const { body } = await putBatch({
    assignments: buildAssignments(10_000, { date: '2026-01-01' }),
  });

  expect(body.counts.assignments.created).toBe(10_000);
});

it("rejects a reference to another organization's record", async () => {
  const other = await server.addOrganization();
  await other.backOffice.putRecords({
    locations: [buildLocation({ id: 'foreign' })],
  });

  const { body } = await putBatch({
    assignments: [buildAssignment({ locationId: 'foreign' })],
  });

  expect(body.issues).toMatchObject([{ path: 'assignments.0.locationId' }]);
});

it("rejects the id of another stop's line", async () => {
  await putBatch({
    assignments: [buildAssignment({ cashLoadLines: [buildCanLine()] })],
  });

  const { body } = await putBatch({
    assignments: [
      buildAssignment({ id: 'second', cashLoadLines: [buildCanLine()] }),
    ],
  });

  expect(body.issues).toMatchObject([
    { path: 'assignments.0.cashLoadLines.0.id' },
  ]);
});

describe('locations', () => {
  it('stores the alarm code nowhere in plaintext', async () => {
    await putBatch({
      locations: [buildLocation({ alarmCode: '*4827#' })],
      assignments: [buildAssignment()],
    });
    await server.collector.patch(
      '/assignments/stop',
      { status: 'in_progress' },
      { 'Idempotency-Key': 'start' },
    );
    await server.collector.post(
      '/access-logs',
      { id: 'reveal', locationId: 'location', at: getTimestamp('10:00') },
      { 'Idempotency-Key': 'reveal' },
    );

    expect(await dumpDatabase(server.db)).not.toContain('*4827#');
  });

  it('updates a location whose only change is its alarm code', async () => {
    await putBatch({
      locations: [buildLocation({ alarmCode: '1111' })],
      assignments: [buildAssignment()],
    });

    await putBatch({ locations: [buildLocation({ alarmCode: '2222' })] });

    expect((await server.collector.sync()).locations[0].alarmCode).toBe('2222');
  });
});

describe('users', () => {
  it('rejects the ssoSubject of an active user in any organization', async () => {
    const other = await server.addOrganization();

    const { body } = await putBatch({
      users: [buildUser({ ssoSubject: other.users.collector.ssoSubject })],
    });

    expect(body.issues).toMatchObject([{ path: 'users.0.ssoSubject' }]);
  });

  it('moves an ssoSubject from a deactivated user to a new one', async () => {
    const { collector } = server.users;

    const response = await putBatch({
      users: [
        { ...collector, id: 'rehired' },
        { ...collector, active: false },
      ],
    });

    expect(response.status).toBe(200);
  });

  it('keeps two users active when they exchange their ssoSubject', async () => {
    const { collector, otherCollector } = server.users;

    await server.backOffice.putRecords({
      users: [
        { ...collector, ssoSubject: otherCollector.ssoSubject },
        { ...otherCollector, ssoSubject: collector.ssoSubject },
      ],
    });

    expect(
      (await server.supervisor.sync()).users.map(user => user.active),
    ).toEqual([true, true, true]);
  });
});

describe('contacts', () => {
  async function putContact(fields) {
    await server.backOffice.putRecords({
      contacts: [buildContact(fields)],
      assignments: [buildAssignment()],
    });
  }

  async function getContactNames() {
    return (await server.collector.sync()).contacts.map(
      contact => contact.name,
    );
  }

  async function editContactAsCrew() {
    await putContact({ updatedAt: getTimestamp('08:00') });
    await server.collector.patch('/contacts/contact', {
      name: 'Crew',
      updatedAt: getTimestamp('09:00'),
    });
  }

  it.each([
    ['08:30', 'Crew'],
    ['09:00', 'Office'],
    ['09:30', 'Office'],
  ])(
    "resolves an export of %s against a crew's edit of 09:00 as %s",
    async (time, expectedName) => {
      await editContactAsCrew();

      await putContact({ name: 'Office', updatedAt: getTimestamp(time) });

      expect(await getContactNames()).toEqual([expectedName]);
    },
  );

  it.each([undefined, getTimestamp('23:00')])(
    "keeps a crew's edit when a record with updatedAt %s is sent again",
    async updatedAt => {
      await putContact({ updatedAt });
      await server.collector.patch('/contacts/contact', { name: 'Crew' });
      server.clock.advance(1000);

      await putContact({ updatedAt });

      expect(await getContactNames()).toEqual(['Crew']);
    },
  );

  it('applies a changed record without updatedAt', async () => {
    await editContactAsCrew();

    await putContact({ name: 'Office' });

    expect(await getContactNames()).toEqual(['Office']);
  });

  it("accepts a crew's offline edit after an export has repeated their previous one", async () => {
    await editContactAsCrew();
    await putContact({ name: 'Crew' });

    await server.collector.patch('/contacts/contact', {
      name: 'Offline',
      updatedAt: getTimestamp('09:30'),
    });

    expect(await getContactNames()).toEqual(['Offline']);
  });

  it('does not restore a deleted contact', async () => {
    await putContact();
    await server.collector.delete('/contacts/contact');

    await putContact({ name: 'Office' });

    expect(await getContactNames()).toEqual([]);
  });
});
