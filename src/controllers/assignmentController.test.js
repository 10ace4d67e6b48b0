import { createTestServer, signInDevice } from '../../test/testDevice';
import { selectVisibleAssignments } from '../store/selectors';
import { reassignAssignments } from './assignmentController';

const ASSIGNMENT_IDS = ['stop-3', 'stop-1', 'stop-2'];

let device;

beforeEach(async () => {
  device = await signInDevice(createTestServer(), 'sam');
  await device.goOffline();
});

function getIdsAssignedTo(userId) {
  return device
    .select(selectVisibleAssignments)
    .filter(({ collectorId }) => collectorId === userId)
    .map(({ id }) => id);
}

test('reassigns several stops in the given order', async () => {
  await device.run(reassignAssignments(ASSIGNMENT_IDS, 'marcus'));

  expect(getIdsAssignedTo('marcus')).toEqual(ASSIGNMENT_IDS);
});

test('reassigns the other stops when one write cannot be stored', async () => {
  jest
    .spyOn(device.services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('The disk is full'));

  const result = await device.run(
    reassignAssignments(ASSIGNMENT_IDS, 'marcus'),
  );

  expect(result).toEqual({ reassignedCount: 2, errorCode: 'storage_failed' });
  expect(getIdsAssignedTo('dana')).toEqual(['stop-3']);
});
