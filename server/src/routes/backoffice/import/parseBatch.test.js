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
  buildRoute,
  buildUser,
} from '../../../../test/factories.js';
import { useTestServer } from '../../../../test/testServer.js';

const server = useTestServer();

function putBatch(batch) {
  return server.backOffice.put('/backoffice/records', batch);
}

function putRawBatch(rawBody) {
  return server.backOffice.send('PUT', '/backoffice/records', { rawBody });
}

function buildLocationBatch(fields) {
  return { locations: [buildLocation(fields)] };
}

function buildLineBatch(...cashLoadLines) {
  return { assignments: [buildAssignment({ cashLoadLines })] };
}

async function importLocation(fields) {
  await server.backOffice.putRecords({
    ...buildLocationBatch(fields),
    assignments: [buildAssignment()],
  });
  return (await server.collector.sync()).locations[0];
}

async function importLine(line) {
  await server.backOffice.putRecords(buildLineBatch(line));
  return (await server.backOffice.getAssignment()).cashLoadLines[0];
}

describe('what exports contain', () => {
  it('accepts a byte-order mark', async () => {
    expect(
      (await putRawBatch(`\uFEFF${JSON.stringify({ routes: [buildRoute()] })}`))
        .status,
    ).toBe(200);
  });

  it.each([null, '', '  ', undefined])(
    'treats %j as no value for an optional field',
    async value => {
      const fields = {
        hours: value,
        alarmCode: value,
        accessNotes: value,
        timeZone: value,
        serviceDurationMinutes: value,
      };

      expect(await importLocation(fields)).toMatchObject({
        hours: null,
        alarmCode: null,
        accessNotes: null,
        timeZone: 'America/Chicago',
        serviceDurationMinutes: 15,
      });
    },
  );

  it("ignores unknown fields and the crew's fields", async () => {
    await server.backOffice.putRecords({
      exportedAt: 'today',
      assignments: [
        buildAssignment({
          orgId: 'other',
          status: 'completed',
          region: 5,
          cashLoadLines: [buildCassetteLine({ done: true })],
        }),
      ],
    });

    expect(await server.backOffice.getAssignment()).toMatchObject({
      status: 'pending',
      cashLoadLines: [{ done: false }],
    });
  });

  it('accepts children before their parents', async () => {
    const response = await putBatch({
      assignments: [
        buildAssignment({
          locationId: 'new',
          collectorId: 'new',
          routeId: 'new',
        }),
      ],
      locations: [buildLocation({ id: 'new', routeId: 'new' })],
      routes: [buildRoute({ id: 'new' })],
      users: [buildUser({ id: 'new' })],
    });

    expect(response.status).toBe(200);
  });

  it('normalizes opening times', async () => {
    const { hours } = await importLocation({
      hours: {
        1: { open: '9:00', close: '24:00' },
        2: { open: '11:00:00', close: '02:00:00' },
      },
    });

    expect(hours).toEqual({
      1: { open: '09:00', close: '00:00' },
      2: { open: '11:00', close: '02:00' },
    });
  });

  it('keeps a closed weekday apart from an unknown one', async () => {
    expect((await importLocation({ hours: { 0: null, 1: '' } })).hours).toEqual(
      { 0: null },
    );
  });

  it('spells a time zone as the IANA database does', async () => {
    expect(
      (await importLocation({ timeZone: 'america/new_york' })).timeZone,
    ).toBe('America/New_York');
  });
});

describe('cash-load lines', () => {
  it("computes a cassette's value", async () => {
    expect(
      (await importLine(buildCassetteLine({ valueCents: 1 }))).valueCents,
    ).toBe(200_000);
  });

  it('gives a can no value', async () => {
    expect(await importLine(buildCanLine({ valueCents: 5 }))).toMatchObject({
      denomination: 0,
      quantity: 0,
      valueCents: 0,
      unit: null,
      swap: true,
    });
  });

  it("defaults a coin line's unit to roll", async () => {
    expect(await importLine(buildCoinLine({ unit: '' }))).toMatchObject({
      unit: 'roll',
      valueCents: 5000,
    });
  });
});

describe('invalid input', () => {
  it.each([
    ['locations.0.id', buildLocationBatch({ id: 7 })],
    ['locations.0.id', buildLocationBatch({ id: '.' })],
    ['locations.0.name', buildLocationBatch({ name: '' })],
    ['locations.0.lat', buildLocationBatch({ lat: 91 })],
    ['locations.0.lng', buildLocationBatch({ lng: -181 })],
    ['locations.0.lat', buildLocationBatch({ lat: 0, lng: 0 })],
    ['locations.0.timeZone', buildLocationBatch({ timeZone: 'Central' })],
    [
      'locations.0.hours.1.close',
      buildLocationBatch({ hours: { 1: { open: '09:00', close: '25:00' } } }),
    ],
    ['locations.0.hours.mon', buildLocationBatch({ hours: { mon: null } })],
    ['locations.0.routeId', buildLocationBatch({ routeId: 'missing' })],
    ['locations.1.id', { locations: [buildLocation(), buildLocation()] }],
    ['locations.0', { locations: [null] }],
    ['locations', { locations: {} }],
    ['users.0.role', { users: [buildUser({ role: 'Collector' })] }],
    [
      'users.1.ssoSubject',
      {
        users: [
          buildUser({ ssoSubject: 'dana' }),
          buildUser({ id: 'second', ssoSubject: 'Dana' }),
        ],
      },
    ],
    [
      'equipment.0.locationId',
      { equipment: [buildEquipment({ locationId: 'missing' })] },
    ],
    ['contacts.0.phone', { contacts: [buildContact({ phone: '' })] }],
    [
      'assignments.0.date',
      { assignments: [buildAssignment({ date: '2027-02-31' })] },
    ],
    [
      'assignments.0.collectorId',
      { assignments: [buildAssignment({ collectorId: 'missing' })] },
    ],
    [
      'assignments.0.cashLoadLines.0.kind',
      buildLineBatch(buildCanLine({ kind: 'can' })),
    ],
    [
      'assignments.0.cashLoadLines.0.valueCents',
      buildLineBatch(buildCoinLine({ valueCents: null })),
    ],
    [
      'assignments.0.cashLoadLines.0.quantity',
      buildLineBatch(buildCassetteLine({ quantity: 1.5 })),
    ],
    [
      'assignments.0.cashLoadLines.1.id',
      buildLineBatch(buildCanLine(), buildCanLine()),
    ],
  ])('names %s (case %#)', async (path, batch) => {
    expect(await putBatch(batch)).toMatchObject({
      status: 400,
      body: { issues: [{ path }] },
    });
  });

  it('names the record of a numeric alarm code, without its value', async () => {
    const { body } = await putBatch(buildLocationBatch({ alarmCode: 4827 }));

    expect(body.message).toBe(
      'locations.0.alarmCode must be a string, because a number loses its leading zeros (record "location").',
    );
  });

  it('stores no record of the batch', async () => {
    await putBatch({
      assignments: [
        buildAssignment(),
        buildAssignment({ id: 'second', routeId: 'missing' }),
      ],
    });

    expect(await server.backOffice.getAssignments()).toEqual([]);
  });

  it('lists at most 100 issues', async () => {
    expect(
      (await putBatch({ assignments: buildAssignments(500, { date: '' }) }))
        .body.issues,
    ).toHaveLength(100);
  });

  it('rejects text that is not UTF-8', async () => {
    const latin1Body = Buffer.from(
      JSON.stringify({ routes: [buildRoute({ name: 'Café' })] }),
      'latin1',
    );

    expect((await putRawBatch(latin1Body)).body.message).toContain('UTF-8');
  });

  it('rejects an array in place of the batch', async () => {
    expect((await putBatch([buildRoute()])).status).toBe(400);
  });

  it.each([{ Routes: [] }, { records: { routes: [] } }])(
    'rejects %j, which names no collection',
    async batch => {
      const { body } = await putBatch(batch);

      expect(body.message).toMatch(/must contain one of users, routes/);
    },
  );

  it('rejects 10,001 records with 413', async () => {
    expect(
      (
        await putBatch({
          routes: [buildRoute()],
          assignments: buildAssignments(10_000),
        })
      ).status,
    ).toBe(413);
  });
});
