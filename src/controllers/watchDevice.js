import { MS_PER_MINUTE } from '@dropline/domain';
import { appStateChanged, deviceTimeRead } from '../store/deviceSlice';
import {
  selectClockOffsetMs,
  selectIsAppActive,
  selectSession,
  selectToday,
} from '../store/selectors';
import { connectionChanged } from '../store/syncSlice';
import { refreshNotificationPermission } from './notificationController';
import { launchApp } from './sessionController';
import { syncNow } from './syncController';

const SYNC_INTERVAL_MS = 60 * 1000;

/** Calls `callback` after each `getDelayMs()`. Returns the function that stops it. */
function startRepeatingTimer(clock, getDelayMs, callback) {
  let timer;
  function scheduleNext() {
    timer = clock.setTimeout(() => {
      scheduleNext();
      callback();
    }, getDelayMs());
  }
  scheduleNext();
  return () => clock.clearTimeout(timer);
}

/**
 * Follows the clock, the connection and the app state, and syncs when they call
 * for it. Returns the function that stops it.
 */
export function watchDevice(
  { dispatch, getState },
  { clock, network, appState },
) {
  let hasBeenInBackground = false;

  function getDelayToNextMinuteMs() {
    return (
      MS_PER_MINUTE -
      ((clock.now() + selectClockOffsetMs(getState())) % MS_PER_MINUTE)
    );
  }

  function handleNewMinute() {
    const previousDate = selectToday(getState());
    dispatch(deviceTimeRead(clock.now()));
    if (selectToday(getState()) !== previousDate) {
      dispatch(syncNow());
    }
  }

  function handleSyncInterval() {
    if (selectIsAppActive(getState())) {
      dispatch(syncNow());
    }
  }

  /** Only a response clears the offline state, since a network can lack internet. */
  function handleNetworkChange(isOnline) {
    dispatch(isOnline ? syncNow() : connectionChanged({ isOffline: true }));
  }

  /** A sheet or a system prompt makes the app inactive, which calls for no sync. */
  function handleAppStateChange(nextAppState) {
    dispatch(deviceTimeRead(clock.now()));
    dispatch(appStateChanged(nextAppState));
    if (nextAppState !== 'active') {
      hasBeenInBackground ||= nextAppState === 'background';
      return;
    }
    dispatch(refreshNotificationPermission());
    if (selectSession(getState()).status === 'launch_failed') {
      dispatch(launchApp());
    } else if (hasBeenInBackground) {
      dispatch(syncNow());
    }
    hasBeenInBackground = false;
  }

  dispatch(deviceTimeRead(clock.now()));
  dispatch(refreshNotificationPermission());
  const stopFunctions = [
    startRepeatingTimer(clock, getDelayToNextMinuteMs, handleNewMinute),
    startRepeatingTimer(clock, () => SYNC_INTERVAL_MS, handleSyncInterval),
    network.subscribe(handleNetworkChange),
    appState.subscribe(handleAppStateChange),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
