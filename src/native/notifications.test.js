import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOW = Date.parse('2027-01-12T18:00:00Z');
const REMINDER = {
  id: 'lunch',
  title: 'Lunch is over',
  body: 'You have used your 30 minutes.',
  timestamp: NOW + 60_000,
};

const notifications = createNotifications();

function stubSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  stubSettings();
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('maps the status %s to isGranted %s', async (status, isGranted) => {
  stubSettings({ authorizationStatus: AuthorizationStatus[status] });

  expect(await notifications.getPermission()).toEqual({
    isGranted,
    isExact: true,
  });
});

test('returns the permission that follows the prompt', async () => {
  stubSettings({ authorizationStatus: AuthorizationStatus.NOT_DETERMINED });
  notifee.requestPermission.mockImplementation(async () => stubSettings());

  expect(await notifications.requestPermission()).toMatchObject({
    isGranted: true,
  });
});

test('posts a reminder to the channel that it creates', async () => {
  await notifications.schedule(REMINDER);

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notifee.createTriggerNotification.mock.lastCall[0]).toMatchObject({
    id: 'lunch',
    title: 'Lunch is over',
    android: { channelId: channel.id, smallIcon: 'ic_notification' },
  });
});

test('schedules an exact alarm when it is permitted', async () => {
  await notifications.schedule(REMINDER);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.timestamp,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('still schedules the reminder when exact alarms are denied', async () => {
  stubSettings({ alarm: AndroidNotificationSetting.DISABLED });

  await notifications.schedule(REMINDER);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.timestamp,
  });
});

test('displays a reminder at once when its timestamp has passed', async () => {
  await notifications.schedule({ ...REMINDER, timestamp: NOW - 1 });

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('cancels the pending trigger that has the same id', async () => {
  await notifications.schedule({ ...REMINDER, timestamp: NOW - 1 });

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('lunch');
});

test('applies a cancel after a schedule that is still running', async () => {
  await Promise.all([
    notifications.schedule(REMINDER),
    notifications.cancel('lunch'),
  ]);

  expect(
    notifee.cancelNotification.mock.invocationCallOrder[0],
  ).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

test('rejects when scheduling fails', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(
    new Error('No context'),
  );

  await expect(notifications.schedule(REMINDER)).rejects.toThrow('No context');
});

test('cancels every notification', async () => {
  await notifications.cancelAll();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});

test('opens the exact alarm settings', async () => {
  // The library's own mock omits this method.
  notifee.openAlarmPermissionSettings = jest.fn();

  await notifications.openAlarmSettings();

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
});
