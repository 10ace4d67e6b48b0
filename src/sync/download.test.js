import { MS_PER_HOUR, MS_PER_MINUTE } from '@dropline/domain';
import {
  TODAY,
  TOMORROW,
  YESTERDAY,
  buildAssignment,
  buildCassetteLine,
  buildOrganization,
  buildRecords,
  buildUser,
} from '../../test/factories';
import {
  advanceTime,
  createTestServer,
  signInDevice,
  runOnOtherDevice,
} from '../../test/testDevice';
import { logAlarmCodeReveal } from '../controllers/alarmCodeController';
import {
  completeAssignment,
  skipAssignment,
  startAssignment,
} from '../controllers/assignmentController';
import { openDate, syncNow } from '../controllers/syncController';
import {
  selectAssignment,
  selectDateLoadState,
  selectIsOffline,
  selectLocation,
  selectToday,
  selectVisibleAssignments,
} from '../store/selectors';

let server;
let device;

beforeEach(async () => {
  server = createTestServer();
  device = await signInDevice(server);
});

/** Moves every clock without running the timers in between, like a suspended app. */
async function resumeAfter(durationMs) {
  await device.setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await device.setAppState('active');
}

describe('when the app syncs', () => {
  const triggers = {
    'on reconnect': () => device.goOnline(),
    'on foreground': () => resumeAfter(0),
    'after 60 s': () => advanceTime(MS_PER_MINUTE),
    'after a write': () => device.run(startAssignment('stop-1')),
  };

  test.each(Object.keys(triggers))('downloads %s', async triggerName => {
    server.deleteAssignment('stop-3');
    await triggers[triggerName]();

    expect(device.select(selectVisibleAssignments)).toHaveLength(2);
  });

  test('does not download when a sheet or a system prompt closes', async () => {
    server.deleteAssignment('stop-3');
    await device.setAppState('inactive');
    await device.setAppState('active');

    expect(device.select(selectVisibleAssignments)).toHaveLength(3);
  });

  test('does not poll in the background', async () => {
    await device.setAppState('background');
    server.deleteAssignment('stop-3');
    await advanceTime(5 * MS_PER_MINUTE);

    expect(device.select(selectVisibleAssignments)).toHaveLength(3);
  });

  test('syncs on request when the network reports offline but the API answers', async () => {
    device.services.network.emit(false);

    expect(await device.run(syncNow())).toEqual({});
    expect(device.select(selectIsOffline)).toBe(false);
  });
});

describe('cached dates', () => {
  test.each([
    [TOMORROW, 'ready'],
    [YESTERDAY, 'not_downloaded'],
  ])('offline, %s is %s', async (date, expectedState) => {
    await device.goOffline();
    await device.run(openDate(date));

    expect(device.select(selectDateLoadState)).toBe(expectedState);
  });

  test('keeps a date that was opened', async () => {
    await device.run(openDate(YESTERDAY));
    await device.goOffline();
    await device.restart();
    await device.run(openDate(YESTERDAY));

    expect(device.select(selectDateLoadState)).toBe('ready');
  });

  test('deletes the locations of dates more than 7 days ago', async () => {
    await resumeAfter(8 * 24 * MS_PER_HOUR);

    expect(
      [...device.services.encryptedCache.entries.values()].join(),
    ).not.toContain('4827');
  });

  test('deletes the location of a removed stop', async () => {
    server.deleteAssignment('stop-3');
    await device.run(syncNow());

    expect(device.select(selectLocation, 'location-3')).toBeUndefined();
  });

  test("deletes other collectors' stops when a supervisor becomes a collector", async () => {
    const supervisorDevice = await signInDevice(server, 'sam');
    server.putRecords({ users: [buildUser({ id: 'sam', role: 'collector' })] });
    await supervisorDevice.run(openDate(YESTERDAY));

    expect(supervisorDevice.select(selectAssignment, 'stop-1')).toBeUndefined();
  });

  test("starts a stop after another device finished yesterday's stop in progress", async () => {
    server.putRecords({
      assignments: [buildAssignment(2, { id: 'next-stop', date: TOMORROW })],
    });
    await device.run(startAssignment('stop-1'));
    await resumeAfter(24 * MS_PER_HOUR);
    await runOnOtherDevice(server, [
      completeAssignment('stop-1', 'Finished late'),
    ]);
    await device.run(syncNow());

    expect(await device.run(startAssignment('next-stop'))).toEqual({});
  });
});

describe.each(['constructor', '__proto__'])('a stop with the id %s', id => {
  const getStopIds = () =>
    device.select(selectVisibleAssignments).map(stop => stop.id);

  beforeEach(async () => {
    server.putRecords({ assignments: [buildAssignment(1, { id })] });
    await device.run(syncNow());
  });

  test('is cached', async () => {
    await device.goOffline();
    await device.restart();

    expect(getStopIds()).toContain(id);
  });

  test('leaves the cache when it is removed', async () => {
    server.deleteAssignment(id);
    await device.run(syncNow());
    await device.goOffline();
    await device.restart();

    expect(getStopIds()).not.toContain(id);
  });
});

test('reports storage_failed when a download cannot be stored', async () => {
  server.putRecords({
    assignments: [buildAssignment(1, { instructions: 'Use the rear door.' })],
  });
  jest.spyOn(device.services.encryptedCache, 'set').mockImplementation(() => {
    throw new Error('The disk is full');
  });

  expect(await device.run(syncNow())).toEqual({ errorCode: 'storage_failed' });
});

describe('time', () => {
  test('ignores a Date header that is not a date', async () => {
    device.services.connection.intercept(/^GET \/sync/, async sendRequest => {
      const response = await sendRequest();
      response.headers.set('Date', 'unknown');
      return response;
    });
    await device.run(syncNow());

    expect(device.select(selectToday)).toBe(TODAY);
  });

  test("moves to the next day at midnight in the user's time zone", async () => {
    await resumeAfter(14 * MS_PER_HOUR - MS_PER_MINUTE);
    expect(device.select(selectToday)).toBe(TODAY);

    await advanceTime(MS_PER_MINUTE);
    expect(device.select(selectToday)).toBe(TOMORROW);
  });

  test('stays on the previous date until dayStartTime', async () => {
    const nightServer = createTestServer(
      buildRecords(),
      buildOrganization({ dayStartTime: '11:00' }),
    );

    expect((await signInDevice(nightServer)).select(selectToday)).toBe(
      YESTERDAY,
    );
  });

  test("corrects a slow device clock with the server's Date header, also after a restart", async () => {
    device.services.clock.skewMs = -2 * MS_PER_HOUR;
    await device.run(syncNow());
    await device.goOffline();
    await device.restart();
    await device.run(startAssignment('stop-1'));

    expect(device.select(selectAssignment, 'stop-1').startedAt).toBe(
      '2027-01-12T16:00:00.000Z',
    );
  });

  test('never stamps a write earlier than the previous write to its record', async () => {
    await device.goOffline();
    await device.run(startAssignment('stop-1'));
    device.services.clock.skewMs = -MS_PER_HOUR;
    await device.run(skipAssignment('stop-1', 'Closed'));

    expect(device.select(selectAssignment, 'stop-1').updatedAt).toBe(
      '2027-01-12T16:00:00.000Z',
    );
  });

  test('accepts a write made on its day and uploaded two days later', async () => {
    await device.goOffline();
    await device.run(skipAssignment('stop-1', 'Closed'));
    await resumeAfter(48 * MS_PER_HOUR);
    await device.goOnline();

    expect(server.database.assignments.get('stop-1').status).toBe('skipped');
  });

  test('accepts an offline completion after the back office edited the cash load', async () => {
    await device.goOffline();
    await device.run(startAssignment('stop-1'));
    await device.run(completeAssignment('stop-1', 'Counted twice'));
    await advanceTime(MS_PER_MINUTE);
    server.putRecords({
      assignments: [
        buildAssignment(1, { cashLoadLines: [buildCassetteLine('new-line')] }),
      ],
    });
    await device.goOnline();

    expect(server.database.assignments.get('stop-1').status).toBe('completed');
  });

  test.each([
    [72, undefined],
    [73, 'sync_required'],
    [-2, 'sync_required'],
  ])(
    '%i hours after the last sync, a reveal gives errorCode %s',
    async (hourCount, expectedErrorCode) => {
      await device.goOffline();
      await resumeAfter(hourCount * MS_PER_HOUR);

      expect(
        (await device.run(logAlarmCodeReveal('location-1'))).errorCode,
      ).toBe(expectedErrorCode);
    },
  );
});
