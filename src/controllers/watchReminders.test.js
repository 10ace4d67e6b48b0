import { MS_PER_MINUTE } from '@dropline/domain';
import {
  advanceTime,
  createTestServer,
  signInDevice,
} from '../../test/testDevice';
import { selectBreaks } from '../store/selectors';
import { skipAssignment } from './assignmentController';
import { editBreak, endLunch, startLunch } from './breakController';
import { syncNow } from './syncController';

let device;
let scheduled;

beforeEach(async () => {
  device = await signInDevice(createTestServer());
  ({ scheduled } = device.services.notifications);
});

const getLunchReminderTime = () =>
  new Date(scheduled.get('lunch-allowance').timestamp)
    .toISOString()
    .slice(11, 16);

async function takeLunch(minuteCount) {
  await device.run(startLunch());
  await advanceTime(minuteCount * MS_PER_MINUTE);
  await device.run(endLunch());
}

describe('lunch reminder', () => {
  test('is scheduled for the moment the allowance runs out', async () => {
    await takeLunch(10);
    await device.run(startLunch());

    expect(getLunchReminderTime()).toBe('16:30');
  });

  test('is cancelled at End lunch', async () => {
    await takeLunch(10);

    expect(scheduled.size).toBe(0);
  });

  test('is rescheduled after an edit', async () => {
    await takeLunch(10);
    const [earlierBreak] = device.select(selectBreaks);
    await device.run(startLunch());
    await device.run(
      editBreak(earlierBreak.id, {
        endAt: '2027-01-12T16:04:00.000Z',
        note: 'Forgot to end it',
      }),
    );

    expect(getLunchReminderTime()).toBe('16:36');
  });

  test('shows at once when the allowance is already spent', async () => {
    await takeLunch(35);
    await device.run(startLunch());

    expect(scheduled.get('lunch-allowance').timestamp).toBeLessThanOrEqual(
      Date.now(),
    );
  });

  test('does not show again at a launch after it was due', async () => {
    await device.run(startLunch());
    await advanceTime(31 * MS_PER_MINUTE);
    scheduled.clear();
    await device.restart();

    expect(scheduled.size).toBe(0);
  });

  test('follows a change of the device clock', async () => {
    await device.run(startLunch());
    device.services.clock.skewMs = -60 * MS_PER_MINUTE;
    await device.run(syncNow());

    expect(getLunchReminderTime()).toBe('15:30');
  });
});

describe('upload reminder', () => {
  async function leaveWithQueuedWrite() {
    await device.goOffline();
    await device.run(skipAssignment('stop-1', 'Closed'));
    await device.setAppState('background');
  }

  test('is scheduled on leaving the app with a write queued', async () => {
    await leaveWithQueuedWrite();

    expect([...scheduled.keys()]).toEqual(['queued-writes']);
  });

  test('is not scheduled with an empty queue', async () => {
    await device.setAppState('background');

    expect(scheduled.size).toBe(0);
  });

  test('is cancelled when the queue uploads in the background', async () => {
    await leaveWithQueuedWrite();
    await device.goOnline();

    expect(scheduled.size).toBe(0);
  });
});
