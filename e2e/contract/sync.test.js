import { addDays } from '@dropline/domain';
import { expect } from 'vitest';
import {
  buildCanLine,
  buildCassetteLine,
  buildCoinLine,
} from '../support/factories.js';
import { describeContract } from './describeContract.js';

const TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:]{8}\.\d{3}Z$/);

async function downloadToday(
  { server, organization },
  user = organization.collector,
) {
  const api = await server.signIn(user);
  return api.get(`/sync?date=${organization.today}`);
}

function getIds(records) {
  return records.map(record => record.id).sort();
}

describeContract('GET /sync', test => {
  test('returns an assignment with its defaults', async ({
    server,
    organization,
  }) => {
    const assignment = await organization.addAssignment();

    const { assignments } = await downloadToday({ server, organization });

    expect(assignments).toEqual([
      {
        ...assignment,
        cashLoadLines: undefined,
        status: 'pending',
        specialNotes: null,
        skipReason: null,
        discrepancyNote: null,
        startedAt: null,
        completedAt: null,
        updatedAt: TIMESTAMP,
        updatedBy: null,
        cashLoadVersion: 1,
      },
    ]);
  });

  test('returns the cash-load lines in order, with their defaults', async ({
    server,
    organization,
  }) => {
    const [cassette, can, coin] = [
      buildCassetteLine(),
      buildCanLine(),
      buildCoinLine(),
    ];
    const { id } = await organization.addAssignment({
      cashLoadLines: [cassette, can, coin],
    });

    const { cashLoadLines } = await downloadToday({ server, organization });

    const defaults = {
      assignmentId: id,
      unit: null,
      swap: false,
      done: false,
      changedInVersion: 1,
    };
    expect(cashLoadLines).toEqual([
      { ...defaults, ...cassette, valueCents: 200_000 },
      { ...defaults, ...can, denomination: 0, quantity: 0, valueCents: 0 },
      { ...defaults, ...coin, unit: 'roll' },
    ]);
  });

  test('returns a location with its defaults', async ({
    server,
    organization,
  }) => {
    const { locationId } = await organization.addAssignment({
      location: { alarmCode: '0427' },
    });

    const { locations } = await downloadToday({ server, organization });

    expect(locations).toMatchObject([
      {
        id: locationId,
        alarmCode: '0427',
        accessNotes: null,
        hours: null,
        timeZone: organization.timeZone,
        serviceDurationMinutes: 15,
        updatedAt: TIMESTAMP,
      },
    ]);
  });

  test("returns the location's contacts, equipment and route", async ({
    server,
    organization,
  }) => {
    await organization.addAssignment({
      contacts: [{ name: 'Len Whitaker' }],
      equipment: [{ name: 'Machine 4' }],
    });

    expect(await downloadToday({ server, organization })).toMatchObject({
      contacts: [
        {
          name: 'Len Whitaker',
          email: null,
          notes: null,
          updatedAt: TIMESTAMP,
          updatedBy: null,
        },
      ],
      equipment: [{ name: 'Machine 4' }],
      routes: [organization.route],
    });
  });

  test("hides other collectors' records from a collector", async ({
    server,
    organization,
  }) => {
    const otherCollector = await organization.addUser();
    await organization.addAssignment({
      collectorId: otherCollector.id,
      contacts: [{}],
    });

    expect(await downloadToday({ server, organization })).toMatchObject({
      assignments: [],
      locations: [],
      contacts: [],
      users: [{ id: organization.collector.id }],
    });
  });

  test("gives a supervisor the organization's day", async ({
    server,
    organization,
  }) => {
    const { collector, supervisor } = organization;
    const assignment = await organization.addAssignment();

    const snapshot = await downloadToday({ server, organization }, supervisor);

    expect(getIds(snapshot.assignments)).toEqual([assignment.id]);
    expect(getIds(snapshot.users)).toEqual(getIds([collector, supervisor]));
  });

  test("includes the caller's in-progress stop from another date", async ({
    server,
    organization,
  }) => {
    const { id } = await organization.addAssignment();
    const api = await server.signIn(organization.collector);
    await api.patch(`/assignments/${id}`, { status: 'in_progress' });

    const { assignments } = await api.get(
      `/sync?date=${addDays(organization.today, 1)}`,
    );

    expect(getIds(assignments)).toEqual([id]);
  });

  test('rejects a date more than 7 days away', async ({
    server,
    organization,
  }) => {
    const api = await server.signIn(organization.collector);

    const response = await api.send(
      'GET',
      `/sync?date=${addDays(organization.today, 8)}`,
    );

    expect(response).toMatchObject({
      status: 400,
      body: { issues: [{ path: 'date' }] },
    });
  });
});

describeContract('Records that the back office sends again', test => {
  test('keep the cash-load version when the load is unchanged', async ({
    server,
    organization,
  }) => {
    const assignment = await organization.addAssignment({
      cashLoadLines: [buildCassetteLine()],
    });

    await organization.putRecords({ assignments: [assignment] });

    const { assignments } = await downloadToday({ server, organization });
    expect(assignments).toMatchObject([{ cashLoadVersion: 1 }]);
  });

  test('clear done only on the lines that changed', async ({
    server,
    organization,
  }) => {
    const [cassette, can] = [buildCassetteLine(), buildCanLine()];
    const assignment = await organization.addAssignment({
      cashLoadLines: [cassette, can],
    });
    const api = await server.signIn(organization.collector);
    await api.patch(`/assignments/${assignment.id}`, {
      status: 'in_progress',
      doneLineIds: [cassette.id, can.id],
    });

    await organization.putRecords({
      assignments: [
        { ...assignment, cashLoadLines: [{ ...cassette, quantity: 50 }, can] },
      ],
    });

    expect(await downloadToday({ server, organization })).toMatchObject({
      assignments: [{ status: 'in_progress', cashLoadVersion: 2 }],
      cashLoadLines: [
        { done: false, changedInVersion: 2 },
        { done: true, changedInVersion: 1 },
      ],
    });
  });

  test('do not undo a reassignment', async ({ server, organization }) => {
    const assignment = await organization.addAssignment();
    const newCollector = await organization.addUser();
    const api = await server.signIn(organization.supervisor);
    await api.patch(`/assignments/${assignment.id}`, {
      collectorId: newCollector.id,
    });

    await organization.putRecords({ assignments: [assignment] });

    const { assignments } = await downloadToday(
      { server, organization },
      newCollector,
    );
    expect(getIds(assignments)).toEqual([assignment.id]);
  });
});
