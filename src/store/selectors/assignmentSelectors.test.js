import { buildTeamRecords } from '../../../test/supervisorHelpers';
import { createTestServer, signInDevice } from '../../../test/testDevice';
import {
  reassignAssignments,
  startAssignment,
} from '../../controllers/assignmentController';
import { selectVisibleDays } from './assignmentSelectors';

let device;

beforeEach(async () => {
  device = await signInDevice(createTestServer(buildTeamRecords()), 'sam');
  // Fills the cache, which each test's write must then keep or invalidate.
  device.select(selectVisibleDays);
});

function getDay(collectorId) {
  return device
    .select(selectVisibleDays)
    .find(day => day.collectorId === collectorId);
}

test('a write keeps the day object of every other collector', async () => {
  const previousDay = getDay('marcus');

  await device.run(startAssignment('stop-2'));

  expect(getDay('marcus')).toBe(previousDay);
});

test('a day includes an update to an assignment other than its first', async () => {
  await device.run(startAssignment('stop-2'));

  expect(getDay('dana').assignments.map(({ status }) => status)).toEqual([
    'pending',
    'in_progress',
    'pending',
  ]);
});

test('a day omits its last assignment after that is reassigned', async () => {
  await device.run(reassignAssignments(['stop-3'], 'marcus'));

  expect(getDay('dana').assignments.map(({ id }) => id)).toEqual([
    'stop-1',
    'stop-2',
  ]);
});
