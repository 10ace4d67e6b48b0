import { ASSIGNMENT_STATUSES, getOpeningStatus } from '@dropline/domain';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { toLocalDateTime } from '../../utils/time';
import { groupBy } from '../records';
import { selectVisibleDays } from './assignmentSelectors';
import { REUSE_EQUAL_RESULT } from './memoizeOptions';
import { selectCurrentMinute, selectToday } from './timeSelectors';

const CACHED_TIME_ZONE_COUNT = 8;

function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

const groupByStatus = weakMapMemoize(day =>
  groupBy(day.assignments, ({ status }) => status),
);

/** The progress of the visible stops, whatever the search and filters. */
export const selectDayProgress = createSelector(
  [selectVisibleDays],
  days => {
    const dayGroups = days.map(day => groupByStatus(day));
    const countByStatus = Object.fromEntries(
      ASSIGNMENT_STATUSES.map(status => [
        status,
        sumBy(dayGroups, groups => groups.get(status)?.length ?? 0),
      ]),
    );
    return {
      countByStatus,
      doneCount: countByStatus.completed + countByStatus.skipped,
      stopCount: sumBy(days, day => day.assignments.length),
    };
  },
  REUSE_EQUAL_RESULT,
);

/**
 * The stop in progress, or else today's first pending stop. A list that mixes
 * collectors has none.
 */
export const selectCurrentAssignmentId = createSelector(
  [selectVisibleDays, selectToday],
  (days, today) => {
    if (days.length !== 1) {
      return undefined;
    }
    const [{ assignments }] = days;
    const current =
      assignments.find(({ status }) => status === 'in_progress') ??
      assignments.find(
        ({ status, date }) => status === 'pending' && date === today,
      );
    return current?.id;
  },
);

const toCachedLocalDateTime = lruMemoize(toLocalDateTime, {
  maxSize: CACHED_TIME_ZONE_COUNT,
});

/** Caches each location's status for `minute`, because rows select it after every action. */
const createOpeningStatusGetter = lruMemoize(minute =>
  weakMapMemoize(({ hours, timeZone }) =>
    getOpeningStatus(hours, toCachedLocalDateTime(minute, timeZone)),
  ),
);

/** The domain's opening status of `location` now, in its own time zone. */
export function selectOpeningStatus(state, location) {
  return createOpeningStatusGetter(selectCurrentMinute(state))(location);
}
