import { describe, expect, it } from 'vitest';
import { getTimestamp, YESTERDAY } from '../../../test/factories.js';
import { useTestServer } from '../../../test/testServer.js';
import { closeOverdueBreaks } from './autoClose.js';

const LAST_NIGHT = getTimestamp('21:00', YESTERDAY);

const server = useTestServer();

function startBreak(id, startAt) {
  return server.collector.post('/breaks', { id, startAt, updatedAt: startAt });
}

function endBreak(id, endAt) {
  return server.collector.patch(`/breaks/${id}`, { endAt, updatedAt: endAt });
}

async function takeBreak(id, startTime, endTime) {
  await startBreak(id, getTimestamp(startTime));
  await endBreak(id, getTimestamp(endTime));
}

async function getEventTypes() {
  return (await server.backOffice.getEvents()).map(event => event.type);
}

describe('start and end', () => {
  it('stores both client timestamps', async () => {
    await takeBreak('lunch', '09:00', '09:20');

    expect((await server.collector.sync()).breaks).toMatchObject([
      {
        userId: 'collector',
        startAt: getTimestamp('09:00'),
        endAt: getTimestamp('09:20'),
        note: null,
      },
    ]);
  });

  it("dates a break by its start in the user's time zone", async () => {
    expect((await startBreak('lunch', LAST_NIGHT)).body.date).toBe(YESTERDAY);
  });

  it('rejects a second open break with the open one', async () => {
    await startBreak('first', getTimestamp('09:00'));

    expect(
      (await startBreak('second', getTimestamp('09:10'))).body,
    ).toMatchObject({ code: 'break_already_open', record: { id: 'first' } });
  });

  it("does not reveal another user's break through its id", async () => {
    await startBreak('lunch', getTimestamp('09:00'));

    const { body } = await server.otherCollector.post('/breaks', {
      id: 'lunch',
      startAt: getTimestamp('09:30'),
    });

    expect(body).toMatchObject({ code: 'already_exists', record: null });
  });
});

describe('edit', () => {
  it('stores the new time and the note', async () => {
    await takeBreak('lunch', '09:00', '09:40');

    await server.collector.patch('/breaks/lunch', {
      endAt: getTimestamp('09:25'),
      note: 'Forgot to end it',
    });

    expect((await server.collector.sync()).breaks).toMatchObject([
      { endAt: getTimestamp('09:25'), note: 'Forgot to end it' },
    ]);
  });

  it('requires a note', async () => {
    await takeBreak('lunch', '09:00', '09:40');

    const { body } = await server.collector.patch('/breaks/lunch', {
      endAt: getTimestamp('09:25'),
    });

    expect(body.issues).toMatchObject([{ path: 'note' }]);
  });

  it("rejects an overlap with the previous date's break", async () => {
    await startBreak('night', getTimestamp('23:50', YESTERDAY));
    await endBreak('night', getTimestamp('00:20'));
    await takeBreak('lunch', '01:00', '01:10');

    const { body } = await server.collector.patch('/breaks/lunch', {
      startAt: getTimestamp('00:10'),
      note: 'Earlier',
    });

    expect(body.code).toBe('break_overlaps');
  });

  it('has its own event type', async () => {
    await takeBreak('lunch', '09:00', '09:40');
    await server.collector.patch('/breaks/lunch', { note: 'Long line' });

    expect(await getEventTypes()).toEqual([
      'break.started',
      'break.ended',
      'break.edited',
    ]);
  });
});

describe('auto-close', () => {
  it('closes an overdue break at 12 hours, with one event from concurrent jobs', async () => {
    await startBreak('night', LAST_NIGHT);

    await Promise.all(
      [1, 2].map(() => closeOverdueBreaks(server.db, getTimestamp('10:00'))),
    );

    expect(await server.backOffice.getEvents()).toMatchObject([
      { type: 'break.started' },
      {
        type: 'break.auto_closed',
        actorId: null,
        record: { endAt: getTimestamp('09:00'), isAutoClosed: true },
      },
    ]);
  });

  it('leaves a break of exactly 12 hours open', async () => {
    await startBreak('night', LAST_NIGHT);

    await closeOverdueBreaks(server.db, getTimestamp('09:00'));

    expect(await getEventTypes()).toEqual(['break.started']);
  });

  it('closes an overdue break when the next one starts', async () => {
    await startBreak('night', LAST_NIGHT);

    await startBreak('lunch', getTimestamp('09:30'));

    expect(await getEventTypes()).toEqual([
      'break.started',
      'break.auto_closed',
      'break.started',
    ]);
  });

  it('is replaced by an end that was made offline within the 12 hours', async () => {
    const endAt = getTimestamp('21:30', YESTERDAY);
    await startBreak('night', LAST_NIGHT);
    await closeOverdueBreaks(server.db, getTimestamp('10:00'));

    await endBreak('night', endAt);

    expect((await server.collector.sync(YESTERDAY)).breaks).toMatchObject([
      { endAt, isAutoClosed: false },
    ]);
  });
});
