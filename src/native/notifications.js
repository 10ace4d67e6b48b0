import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  description: 'When your lunch is over, and when work is waiting to sync.',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// Notifee rejects a trigger whose timestamp has passed when it validates it.
const MINIMUM_TRIGGER_DELAY_MS = 1000;

function toPermission({ authorizationStatus, android }) {
  return {
    isGranted: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    isExact: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function getPermission() {
  return toPermission(await notifee.getNotificationSettings());
}

async function requestPermission() {
  await notifee.requestPermission();
  return getPermission();
}

function buildNotification({ id, title, body }) {
  return {
    id,
    title,
    body,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Without the exact alarm permission, alarmManager schedules nothing. */
function buildTrigger(timestamp, isExact) {
  const trigger = { type: TriggerType.TIMESTAMP, timestamp };
  if (!isExact) {
    return trigger;
  }
  return {
    ...trigger,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  };
}

async function schedule({ timestamp, ...content }) {
  const notification = buildNotification(content);
  await notifee.createChannel(CHANNEL);
  await notifee.cancelTriggerNotification(content.id);
  const { isExact } = await getPermission();

  if (timestamp - Date.now() < MINIMUM_TRIGGER_DELAY_MS) {
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(
    notification,
    buildTrigger(timestamp, isExact),
  );
}

/** Notifee warns at each background delivery unless a handler is registered. */
export function ignoreBackgroundNotificationEvents() {
  notifee.onBackgroundEvent(async () => {});
}

export function createNotifications() {
  // schedule() takes several native calls, and a cancel must not overtake it.
  const mutex = new Mutex();

  return {
    getPermission,
    requestPermission,
    schedule: reminder => mutex.runExclusive(() => schedule(reminder)),
    cancel: id => mutex.runExclusive(() => notifee.cancelNotification(id)),
    cancelAll: () => mutex.runExclusive(() => notifee.cancelAllNotifications()),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
