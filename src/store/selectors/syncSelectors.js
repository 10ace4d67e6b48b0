import {
  MS_PER_HOUR,
  addDays,
  getDurationMs,
  isDateInRange,
  isOpenBreak,
} from '@dropline/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from './sessionSelectors';
import {
  selectCurrentMinute,
  selectSelectedDate,
  selectToday,
} from './timeSelectors';

const MAX_REVEAL_SYNC_AGE_MS = 72 * MS_PER_HOUR;
const DISCARDABLE_SERVER_ERROR_COUNT = 5;

const selectWrites = state => state.records.writes;

export const selectSync = state => state.sync;
export const selectIsOffline = state => state.sync.isOffline;

export const selectQueuedWrites = createSelector([selectWrites], writes =>
  writes.filter(write => write.rejectionCode === null),
);

/** This phone's writes that the server rejected, until the user dismisses them. */
export const selectUnsavedWrites = createSelector([selectWrites], writes =>
  writes.filter(write => write.rejectionCode !== null),
);

const selectQueuedAssignmentIds = createSelector(
  [selectQueuedWrites],
  writes => new Set(writes.map(write => write.payload.assignmentId)),
);

export function selectHasQueuedWrite(state, assignmentId) {
  return selectQueuedAssignmentIds(state).has(assignmentId);
}

/** A write that keeps crashing the server would block the queue forever. */
export function canDiscardWrite(write) {
  return write.serverErrorCount >= DISCARDABLE_SERVER_ERROR_COUNT;
}

/** When the selected date was last downloaded, or `undefined`. */
export function selectDateSyncedAt(state) {
  return state.records.view.days[selectSelectedDate(state)]?.syncedAt;
}

/** @returns {'ready' | 'loading' | 'not_downloaded' | 'failed'} */
export function selectDateLoadState(state) {
  if (selectDateSyncedAt(state)) {
    return 'ready';
  }
  if (state.sync.isOffline) {
    return 'not_downloaded';
  }
  return state.sync.hasDownloadFailed ? 'failed' : 'loading';
}

/** Setting the device clock back does not extend the 72 hours. */
export function selectCanRevealAlarmCode(state) {
  const { lastSyncAt } = state.sync;
  if (!lastSyncAt) {
    return false;
  }
  const syncAgeMs = getDurationMs(lastSyncAt, selectCurrentMinute(state));
  return -MS_PER_HOUR < syncAgeMs && syncAgeMs <= MAX_REVEAL_SYNC_AGE_MS;
}

/**
 * The dates that a full sync downloads. They include those of the user's stop in
 * progress and of each open break. Until the phone sees them end, they block new
 * ones, and a break would show as auto-closed.
 */
export function selectSyncDates(state) {
  const today = selectToday(state);
  const userId = selectUser(state).id;
  const { assignments, breaks } = state.records.snapshot;
  const unfinishedRecords = [
    ...Object.values(assignments).filter(
      record =>
        record.collectorId === userId && record.status === 'in_progress',
    ),
    ...Object.values(breaks).filter(isOpenBreak),
  ];
  const dates = [
    selectSelectedDate(state),
    today,
    addDays(today, 1),
    ...unfinishedRecords.map(record => record.date),
  ];
  return [...new Set(dates)].filter(date => isDateInRange(date, today));
}
