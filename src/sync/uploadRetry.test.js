import { MS_PER_MINUTE } from '@dropline/domain';
import { buildContact, buildRecords } from '../../test/factories';
import { createApiError } from '../../test/fakes/createFakeConnection';
import {
  advanceTime,
  createTestServer,
  flushPromises,
  signInDevice,
} from '../../test/testDevice';
import {
  reopenAssignment,
  skipAssignment,
} from '../controllers/assignmentController';
import { startLunch } from '../controllers/breakController';
import { deleteContact } from '../controllers/contactController';
import { syncNow } from '../controllers/syncController';
import {
  canDiscardWrite,
  selectAssignment,
  selectIsOffline,
  selectLocationContacts,
  selectQueuedWrites,
} from '../store/selectors';

let server;
let device;

beforeEach(async () => {
  server = createTestServer(buildRecords({ contacts: [buildContact()] }));
  device = await signInDevice(server);
});

const getServerAssignment = id => server.database.assignments.get(id);
const getDeviceAssignment = id => device.select(selectAssignment, id);

function answerNextPatch(createResponse) {
  device.services.connection.intercept(/^PATCH/, createResponse);
}

describe('lost responses', () => {
  test('creates one break when the response is lost and the app retries', async () => {
    device.services.connection.loseNextResponse(/^POST \/breaks/);
    await device.run(startLunch());
    await advanceTime(MS_PER_MINUTE);

    expect(server.database.breaks.size).toBe(1);
    expect(device.select(state => state.records.writes)).toEqual([]);
  });

  test('applies a write once when the app is killed during its PATCH', async () => {
    device.services.connection.delayNextResponse(/^PATCH/);
    await device.run(skipAssignment('stop-1', 'Closed'));
    await device.restart();

    expect(getServerAssignment('stop-1').status).toBe('skipped');
    expect(device.select(state => state.records.writes)).toEqual([]);
  });

  test('ends up pending when a supervisor reopens a stop before the retry of its skip', async () => {
    device.services.connection.loseNextResponse(/^PATCH/);
    await device.run(skipAssignment('stop-1', 'Closed'));
    const supervisorDevice = await signInDevice(server, 'sam');
    await supervisorDevice.run(reopenAssignment('stop-1'));
    await advanceTime(MS_PER_MINUTE);

    expect(getDeviceAssignment('stop-1').status).toBe('pending');
  });

  test('keeps a contact deleted when an older download arrives', async () => {
    const deliverDownload =
      device.services.connection.delayNextResponse(/^GET \/sync/);
    const sync = device.run(syncNow());
    await flushPromises();
    await device.run(deleteContact('contact-1'));
    deliverDownload();
    await sync;

    expect(device.select(selectLocationContacts, 'location-1')).toEqual([]);
  });
});

describe('failures that keep the write', () => {
  test.each([
    ['a 429', () => createApiError(429)],
    ['a 503', () => createApiError(503)],
    ['a Wi-Fi login page', () => new Response('<html>Log in</html>')],
    ['an empty 200 from a proxy', () => new Response(null)],
    [
      'a 403 from a proxy',
      () => Response.json({ code: 'blocked' }, { status: 403 }),
    ],
  ])(
    'uploads the write on the retry after %s',
    async (description, createResponse) => {
      answerNextPatch(createResponse);
      await device.run(skipAssignment('stop-1', 'Closed'));
      expect(device.select(selectQueuedWrites)).toHaveLength(1);

      await advanceTime(1000);
      expect(getServerAssignment('stop-1').status).toBe('skipped');
    },
  );

  test('treats the server as unreachable after 15 s', async () => {
    server.switches.delayMs = 60 * MS_PER_MINUTE;
    await device.run(skipAssignment('stop-1', 'Closed'));
    await advanceTime(14999);
    expect(device.select(selectIsOffline)).toBe(false);

    await advanceTime(1);
    expect(device.select(selectIsOffline)).toBe(true);
  });

  test('waits for Retry-After before the retry', async () => {
    answerNextPatch(() => createApiError(429, { 'Retry-After': '30' }));
    await device.run(skipAssignment('stop-1', 'Closed'));
    await advanceTime(29000);

    expect(getServerAssignment('stop-1').status).toBe('pending');
  });

  test('downloads while a write waits for its retry', async () => {
    server.deleteAssignment('stop-2');
    answerNextPatch(() => createApiError(500));
    await device.run(skipAssignment('stop-1', 'Closed'));

    expect(getDeviceAssignment('stop-2')).toBeUndefined();
  });

  test.each([
    [4, false],
    [5, true],
  ])(
    'after %i responses with status 500, canDiscardWrite is %s',
    async (failureCount, expected) => {
      await device.goOffline();
      await device.run(skipAssignment('stop-1', 'Closed'));
      device.services.connection.isOffline = false;
      for (let attempt = 0; attempt < failureCount; attempt += 1) {
        answerNextPatch(() => createApiError(500));
        await device.run(syncNow());
      }

      expect(canDiscardWrite(device.select(selectQueuedWrites)[0])).toBe(
        expected,
      );
    },
  );
});
