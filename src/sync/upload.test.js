import { MS_PER_MINUTE } from '@dropline/domain';
import {
  buildAssignment,
  buildCassetteLine,
  buildRecords,
} from '../../test/factories';
import {
  advanceTime,
  createTestServer,
  signInDevice,
} from '../../test/testDevice';
import {
  completeAssignment,
  setLineDone,
  skipAssignment,
  startAssignment,
} from '../controllers/assignmentController';
import { addContact, editContact } from '../controllers/contactController';
import { removeWrites, syncNow } from '../controllers/syncController';
import {
  selectAssignment,
  selectLocationContacts,
  selectQueuedWrites,
  selectUnsavedWrites,
} from '../store/selectors';

const CONTACT_FIELDS = {
  name: 'Joy Lindqvist',
  role: 'owner',
  phone: '217-555-0100',
};

let server;
let device;

beforeEach(async () => {
  server = createTestServer(buildRecords({ stopCount: 25 }));
  device = await signInDevice(server);
});

const getServerAssignment = id => server.database.assignments.get(id);
const getDeviceAssignment = id => device.select(selectAssignment, id);

async function startAndComplete(targetDevice, assignmentId) {
  await targetDevice.run(startAssignment(assignmentId));
  await targetDevice.run(completeAssignment(assignmentId, 'Counted twice'));
}

describe('offline writes', () => {
  test('shows a write before it uploads', async () => {
    await device.goOffline();
    await device.run(skipAssignment('stop-1', 'Closed'));

    expect(getDeviceAssignment('stop-1').status).toBe('skipped');
    expect(getServerAssignment('stop-1').status).toBe('pending');
  });

  test('keeps the time of an offline completion', async () => {
    await device.goOffline();
    await advanceTime(5 * MS_PER_MINUTE);
    await startAndComplete(device, 'stop-1');
    await advanceTime(95 * MS_PER_MINUTE);
    await device.goOnline();

    expect(getServerAssignment('stop-1').completedAt).toBe(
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
      getDeviceAssignment('stop-1').cashLoadLines.map(line => line.done),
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
    expect(getDeviceAssignment('stop-1').status).toBe('pending');
  });

  test('keeps the objects of the stops that a write does not change', async () => {
    const otherStop = getDeviceAssignment('stop-2');
    await device.run(startAssignment('stop-1'));

    expect(getDeviceAssignment('stop-2')).toBe(otherStop);
  });
});

describe('rejections', () => {
  async function skipStopCompletedElsewhere() {
    await device.goOffline();
    await startAndComplete(await signInDevice(server), 'stop-1');
    await advanceTime(MS_PER_MINUTE);
    await device.run(skipAssignment('stop-1', 'Closed'));
    await device.goOnline();
  }

  test('shows the completion when a skip meets a completed stop', async () => {
    await skipStopCompletedElsewhere();

    expect(getDeviceAssignment('stop-1').status).toBe('completed');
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
