import {
  MS_PER_MINUTE,
  getLaterTimestamp,
  isDateInRange,
  toTimestamp,
} from '@dropline/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { toWorkDate } from '../../utils/time';
import { selectOrganization, selectUser } from './sessionSelectors';

export const selectClockOffsetMs = state => state.device.clockOffsetMs;

/**
 * Returns the corrected time for the device time `deviceTimeMs`. With `record`,
 * it is never earlier than that record's last change.
 */
export function selectClientTimestamp(state, deviceTimeMs, record) {
  const timestamp = toTimestamp(deviceTimeMs + selectClockOffsetMs(state));
  return record ? getLaterTimestamp(timestamp, record.updatedAt) : timestamp;
}

const toMinuteTimestamp = lruMemoize(minuteCount =>
  toTimestamp(minuteCount * MS_PER_MINUTE),
);

/** Returns the corrected time as a timestamp that changes once a minute. */
export function selectCurrentMinute({ device }) {
  return toMinuteTimestamp(
    Math.floor((device.deviceTimeMs + device.clockOffsetMs) / MS_PER_MINUTE),
  );
}

export const selectToday = createSelector(
  [selectCurrentMinute, selectUser, selectOrganization],
  (currentMinute, user, organization) =>
    user && toWorkDate(currentMinute, { user, organization }),
);

export const selectSelectedDate = createSelector(
  [state => state.selection.date, selectToday],
  (date, today) => (date && isDateInRange(date, today) ? date : today),
);
