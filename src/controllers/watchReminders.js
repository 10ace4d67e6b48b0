import { MS_PER_MINUTE } from '@dropline/domain';
import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { lunchReminderUpdated } from '../store/deviceSlice';
import {
  selectAllowanceEndAt,
  selectClockOffsetMs,
  selectIsSignedIn,
  selectNotificationPermission,
  selectQueuedWrites,
} from '../store/selectors';

const UPLOAD_REMINDER_DELAY_MS = 15 * MS_PER_MINUTE;

const LUNCH_REMINDER = {
  id: 'lunch-allowance',
  title: 'Lunch time is up',
  body: 'You’ve used today’s break allowance. Open Dropline to end lunch.',
};

const UPLOAD_REMINDER = {
  id: 'queued-writes',
  title: 'Your work hasn’t synced yet',
  body: 'Open Dropline when you have signal to send it to the office.',
};

/** A changed permission schedules the reminder again, in the way it allows. */
function selectLunchSchedule(state) {
  const endAt = selectAllowanceEndAt(state);
  return (
    endAt && {
      deviceTimeMs: Date.parse(endAt) - selectClockOffsetMs(state),
      permission: selectNotificationPermission(state),
    }
  );
}

function selectIsUploadReminderNeeded(state) {
  return (
    state.device.appState === 'background' &&
    selectQueuedWrites(state).length > 0
  );
}

/** Calls `onChange(value, previousValue)` while signed in; the first `previousValue` is `undefined`. */
function watchSelector(store, selectValue, onChange) {
  let value;
  return store.subscribe(() => {
    const state = store.getState();
    const previousValue = value;
    value = selectIsSignedIn(state) ? selectValue(state) : undefined;
    if (value !== undefined && !isEqual(value, previousValue)) {
      onChange(value, previousValue);
    }
  });
}

/**
 * Keeps the operating system's scheduled notifications in step with the store,
 * whichever action or download changed it. Returns the function that stops it.
 */
export function watchReminders(store, { notifications, clock }) {
  const mutex = new Mutex();

  /** Resolves with `false` if the operating system call fails. */
  function setReminder(reminder, timestamp) {
    return mutex
      .runExclusive(() =>
        timestamp === null
          ? notifications.cancel(reminder.id)
          : notifications.schedule({ ...reminder, timestamp }),
      )
      .then(
        () => true,
        () => false,
      );
  }

  async function updateLunchReminder(schedule, previousSchedule) {
    const isDue = candidate =>
      Boolean(candidate) && candidate.deviceTimeMs <= clock.now();
    const isAlreadyShown =
      isDue(schedule) &&
      (previousSchedule === undefined || isDue(previousSchedule));
    if (!isAlreadyShown) {
      const isSet = await setReminder(
        LUNCH_REMINDER,
        schedule?.deviceTimeMs ?? null,
      );
      store.dispatch(lunchReminderUpdated({ hasFailed: !isSet }));
    }
  }

  function updateUploadReminder(isNeeded) {
    setReminder(
      UPLOAD_REMINDER,
      isNeeded ? clock.now() + UPLOAD_REMINDER_DELAY_MS : null,
    );
  }

  const unsubscribers = [
    watchSelector(store, selectLunchSchedule, updateLunchReminder),
    watchSelector(store, selectIsUploadReminderNeeded, updateUploadReminder),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
