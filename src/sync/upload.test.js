import {
  buildAssignment,
  buildCassetteLine,
  buildContact,
  buildRecords,
} from '../../test/factories';
import { createApiError } from '../../test/fakes/createFakeConnection';
import {
  advanceTime,
  createTestServer,
  flushPromises,
  signInDevice,
} from '../../test/testDevice';
import {
  completeAssignment,
  reopenAssignment,
  setLineDone,
  skipAssignment,
  startAssignment,
} from '../controllers/assignmentController';
import { startLunch } from '../controllers/breakController';
import {
  addContact,
  deleteContact,
  editContact,
} from '../controllers/contactController';
import { removeWrites, syncNow } from '../controllers/syncController';
import {
  canDiscardWrite,
  selectAssignment,
  selectIsOffline,
  selectLocationContacts,
  selectQueuedWrites,
  selectUnsavedWrites,
} from '../store/selectors';

const MINUTE_MS = 60 * 1000;
const CONTACT_FIELDS = {
  name: 'Joy Lindqvist',
  role: 'owner',
  phone: '217-555-0100',
};

let server;
let device;

beforeEach(async () => {
  server = createTestServer(
    buildRecords({ stopCount: 25, contacts: [buildContact()] }),
  );
  device = await signInDevice(server);
});

const getServerStop = id => server.database.assignments.get(id);
const getDeviceStop = id => device.select(selectAssignment, id);

function answerNextPatch(createResponse) {
  device.services.connection.intercept(/^PATCH/, createResponse);
}

async function startAndComplete(phone, assignmentId) {
  await phone.run(startAssignment(assignmentId));
  await phone.run(completeAssignment(assignmentId, 'Counted twice'));
}

describe('offline writes', () => {
  test('shows a write before it uploads', async () => {
    await device.goOffline();
    await device.run(skipAssignment('stop-1', 'Closed'));

    expect(getDeviceStop('stop-1').status).toBe('skipped');
    expect(getServerStop('stop-1').status).toBe('pending');
  });

  test('keeps the time of an offline completion', async () => {
    await device.goOffline();
    await advanceTime(5 * MINUTE_MS);
    await startAndComplete(device, 'stop-1');
    await advanceTime(95 * MINUTE_MS);
    await device.goOnline();

    expect(getServerStop('stop-1').completedAt).toBe(
      '2027-01-12T16:05:00.000Z',
    );
  });

  test('keeps 3 of 5 done lines when the app is killed', async () => {
    const lineIds = ['a', 'b', 'c', 'd', 'e'];
    server.putRecords({
      assignments: [
        buildAssignment(1, {
          cashLoadLines: lineIds.map(id => buildCassetteLine(id)),
        }),
      ],
    });
    await device.run(syncNow());
    await device.goOffline();
    await device.run(startAssignment('stop-1'));
    await Promise.all(
      ['a', 'c', 'e'].map(id => device.run(setLineDone('stop-1', id, true))),
    );
    await device.restart();

    expect(
      getDeviceStop('stop-1').cashLoadLines.map(line => line.done),
    ).toEqual([true, false, true, false, true]);
  });

  test('uploads a contact that was added and edited as one edited contact', async () => {
    await device.goOffline();
    await device.run(addContact('location-2', CONTACT_FIELDS));
    const [{ id }] = device.select(selectLocationContacts, 'location-2');
    await device.run(
      editContact(id, { ...CONTACT_FIELDS, name: 'Joy Larsen' }),
    );
    await device.goOnline();

    const contacts = [...server.database.contacts.values()].filter(
      contact => contact.locationId === 'location-2',
    );
    expect(contacts).toMatchObject([{ id, name: 'Joy Larsen' }]);
  });

  test('queues one write for a double tap', async () => {
    await device.goOffline();
    await Promise.all([
      device.run(startAssignment('stop-1')),
      device.run(startAssignment('stop-1')),
    ]);

    expect(device.select(selectQueuedWrites)).toHaveLength(1);
  });

  test('fails the action and changes nothing when the queue cannot be stored', async () => {
    jest
      .spyOn(device.services.keyValueStorage, 'setItem')
      .mockRejectedValueOnce(new Error('The disk is full'));

    expect(await device.run(startAssignment('stop-1'))).toEqual({
      errorCode: 'storage_failed',
    });
    expect(getDeviceStop('stop-1').status).toBe('pending');
  });

  test('keeps the objects of the stops that a write does not change', async () => {
    const otherStop = getDeviceStop('stop-2');
    await device.run(startAssignment('stop-1'));

    expect(getDeviceStop('stop-2')).toBe(otherStop);
  });
});

describe('lost responses', () => {
  test('creates one break when the response is lost and the app retries', async () => {
    device.services.connection.loseNextResponse(/^POST \/breaks/);
    await device.run(startLunch());
    await advanceTime(MINUTE_MS);

    expect(server.database.breaks.size).toBe(1);
    expect(device.select(state => state.records.writes)).toEqual([]);
  });

  test('applies a write once when the app is killed during its PATCH', async () => {
    device.services.connection.delayNextResponse(/^PATCH/);
    await device.run(skipAssignment('stop-1', 'Closed'));
    await device.restart();

    expect(getServerStop('stop-1').status).toBe('skipped');
    expect(device.select(state => state.records.writes)).toEqual([]);
  });

  test('ends up pending when a supervisor reopens a stop before the retry of its skip', async () => {
    device.services.connection.loseNextResponse(/^PATCH/);
    await device.run(skipAssignment('stop-1', 'Closed'));
    const supervisorDevice = await signInDevice(server, 'sam');
    await supervisorDevice.run(reopenAssignment('stop-1'));
    await advanceTime(MINUTE_MS);

    expect(getDeviceStop('stop-1').status).toBe('pending');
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
      expect(getServerStop('stop-1').status).toBe('skipped');
    },
  );

  test('treats the server as unreachable after 15 s', async () => {
    server.switches.delayMs = 60 * MINUTE_MS;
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

    expect(getServerStop('stop-1').status).toBe('pending');
  });

  test('downloads while a write waits for its retry', async () => {
    server.deleteAssignment('stop-2');
    answerNextPatch(() => createApiError(500));
    await device.run(skipAssignment('stop-1', 'Closed'));

    expect(getDeviceStop('stop-2')).toBeUndefined();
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

describe('rejections', () => {
  async function skipStopCompletedElsewhere() {
    await device.goOffline();
    await startAndComplete(await signInDevice(server), 'stop-1');
    await advanceTime(MINUTE_MS);
    await device.run(skipAssignment('stop-1', 'Closed'));
    await device.goOnline();
  }

  test('shows the completion when a skip meets a completed stop', async () => {
    await skipStopCompletedElsewhere();

    expect(getDeviceStop('stop-1').status).toBe('completed');
  });

  test('lists a rejected write after a restart', async () => {
    await skipStopCompletedElsewhere();
    await device.restart();

    expect(device.select(selectUnsavedWrites)).toMatchObject([
      { rejectionCode: 'already_completed' },
    ]);
  });

  test('forgets a rejected write once it is dismissed', async () => {
    await skipStopCompletedElsewhere();
    await device.run(removeWrites(device.select(selectUnsavedWrites)));
    await device.restart();

    expect(device.select(selectUnsavedWrites)).toEqual([]);
  });

  test('saves 24 offline completions while another stop is stuck in progress', async () => {
    await device.goOffline();
    const otherDevice = await signInDevice(server);
    await otherDevice.run(startAssignment('stop-25'));
    for (let number = 1; number <= 24; number += 1) {
      await startAndComplete(device, `stop-${number}`);
    }
    await device.goOnline();

    const assignments = [...server.database.assignments.values()];
    expect(
      assignments.filter(({ status }) => status === 'completed'),
    ).toHaveLength(24);
  });
});
