import {
  autoCloseBreak,
  getAllowanceEndAt,
  isOpenBreak,
} from '@dropline/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectNotificationPermission, selectUser } from './sessionSelectors';
import { selectCurrentMinute } from './timeSelectors';

/** Every cached break, latest first, with the 12-hour auto-close applied. */
export const selectBreaks = createSelector(
  [state => state.records.view.breaks, selectCurrentMinute],
  (breaks, currentMinute) =>
    Object.values(breaks)
      .map(breakRecord => autoCloseBreak(breakRecord, currentMinute))
      .sort((first, second) => (first.startAt < second.startAt ? 1 : -1)),
);

export function selectOpenBreak(state, userId) {
  return selectBreaks(state).find(
    breakRecord => breakRecord.userId === userId && isOpenBreak(breakRecord),
  );
}

/** The timestamp at which the user's open break uses up the allowance, or `null`. */
export const selectAllowanceEndAt = createSelector(
  [selectBreaks, selectUser],
  (breaks, user) => {
    const ownBreaks = breaks.filter(({ userId }) => userId === user?.id);
    const openBreak = ownBreaks.find(isOpenBreak);
    return openBreak
      ? getAllowanceEndAt(user.breakAllowanceMin, openBreak, ownBreaks)
      : null;
  },
);

/** @returns {'unknown' | 'denied' | 'failed' | 'inexact' | 'exact'} */
export function selectLunchReminderState(state) {
  const permission = selectNotificationPermission(state);
  if (!permission) {
    return 'unknown';
  }
  if (!permission.isGranted) {
    return 'denied';
  }
  if (state.device.hasLunchReminderFailed && selectAllowanceEndAt(state)) {
    return 'failed';
  }
  return permission.isExact ? 'exact' : 'inexact';
}
