import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildAssignment,
  buildCanLine,
  buildCassetteLine,
  buildCoinLine,
  buildLocation,
  getTimestamp,
  TODAY,
  TOMORROW,
} from '../../../../test/factories.js';
import { useTestServer } from '../../../../test/testServer.js';

const LINES = [buildCassetteLine(), buildCoinLine()];
const START = {
  status: 'in_progress',
  doneLineIds: ['cassette', 'coin'],
  discrepancyNote: 'Jam',
};

const server = useTestServer();

function putStop(fields) {
  return server.backOffice.putRecords({
    assignments: [
      buildAssignment({ sequence: 5, cashLoadLines: LINES, ...fields }),
    ],
  });
}

function getStop() {
  return server.backOffice.getAssignment();
}

function patchStop(update) {
  return server.supervisor.patch('/assignments/stop', update);
}

beforeEach(async () => {
  await putStop();
  server.clock.set(getTimestamp('10:05'));
});

it("changes the instructions and keeps the crew's work and updatedAt", async () => {
  const { body } = await patchStop(START);
  server.clock.advance(1000);

  await putStop({ instructions: 'Use the side door' });

  expect(await getStop()).toEqual({
    ...body,
    instructions: 'Use the side door',
  });
});

describe('sequence', () => {
  beforeEach(() =>
    server.collector.post('/assignments/reorder', {
      date: TODAY,
      collectorId: 'collector',
      assignmentIds: ['stop'],
    }),
  );

  it('keeps a reorder when it is sent again', async () => {
    await putStop({ instructions: 'Use the side door' });

    expect((await getStop()).sequence).toBe(1);
  });

  it('applies when it differs from the one last sent', async () => {
    await putStop({ sequence: 6 });

    expect((await getStop()).sequence).toBe(6);
  });

  it('applies when the stop moves to another date', async () => {
    await putStop({ date: TOMORROW });

    expect(
      (await server.backOffice.getAssignment('stop', TOMORROW)).sequence,
    ).toBe(5);
  });
});

describe('collectorId', () => {
  it('keeps a reassignment when it is sent again', async () => {
    await patchStop({ collectorId: 'otherCollector' });

    await putStop();

    expect((await getStop()).collectorId).toBe('otherCollector');
  });

  it('reassigns a pending stop and advances updatedAt', async () => {
    await putStop({ collectorId: 'otherCollector' });

    expect(await getStop()).toMatchObject({
      collectorId: 'otherCollector',
      updatedAt: getTimestamp('10:05'),
    });
  });

  it("is no conflict when it repeats a supervisor's reassignment of a started stop", async () => {
    await patchStop({ collectorId: 'otherCollector' });
    await patchStop(START);

    expect(
      (await putStop({ collectorId: 'otherCollector' })).conflicts,
    ).toEqual([]);
  });
});

describe('a stop that is not pending', () => {
  it.each([
    ['collectorId', 'otherCollector'],
    ['date', TOMORROW],
    ['locationId', 'otherLocation'],
  ])(
    'lists a change of %s as a conflict and applies the rest',
    async (field, value) => {
      await server.backOffice.putRecords({
        locations: [buildLocation({ id: 'otherLocation' })],
      });
      const { body } = await patchStop(START);

      const { conflicts } = await putStop({
        [field]: value,
        specialNotes: 'Ask for Marta',
      });

      expect(conflicts).toMatchObject([
        { assignmentId: 'stop', field, code: 'not_pending' },
      ]);
      expect(await getStop()).toEqual({
        ...body,
        specialNotes: 'Ask for Marta',
      });
    },
  );
});

describe('cash load', () => {
  beforeEach(() => patchStop(START));

  it('clears done only on the changed lines', async () => {
    await putStop({
      cashLoadLines: [buildCassetteLine({ quantity: 150 }), buildCoinLine()],
    });

    expect((await getStop()).cashLoadLines).toMatchObject([
      { quantity: 150, done: false, changedInVersion: 2 },
      { done: true, changedInVersion: 1 },
    ]);
  });

  it.each([
    ['an added line', [...LINES, buildCanLine()], 2],
    ['a removed line', [buildCoinLine()], 2],
    ['a replaced line', [buildCassetteLine(), buildCanLine()], 2],
    ['no lines', [], 2],
    ['the same lines in another order', LINES.toReversed(), 1],
  ])(
    'stores %s with the right cashLoadVersion',
    async (_, cashLoadLines, cashLoadVersion) => {
      await putStop({ cashLoadLines });

      expect(await getStop()).toMatchObject({ cashLoadLines, cashLoadVersion });
    },
  );

  it('stays when the record has no cashLoadLines', async () => {
    await putStop({ cashLoadLines: undefined });

    expect(await getStop()).toMatchObject({
      cashLoadLines: LINES,
      cashLoadVersion: 1,
    });
  });

  it('lists a change to a completed stop as a conflict', async () => {
    const { body } = await patchStop({ status: 'completed' });

    const { conflicts } = await putStop({ cashLoadLines: [] });

    expect(conflicts).toMatchObject([
      { field: 'cashLoadLines', code: 'already_completed' },
    ]);
    expect(await getStop()).toEqual(body);
  });
});
