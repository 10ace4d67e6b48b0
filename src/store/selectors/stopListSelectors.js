import { ASSIGNMENT_STATUSES, getOpeningStatus } from '@dropline/domain';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { createSearchMatcher, toSearchKey } from '../../utils/searchText';
import { toLocalDateTime } from '../../utils/time';
import { groupBy } from '../records';
import {
  selectVisibleAssignments,
  selectVisibleDays,
} from './assignmentSelectors';
import { REUSE_EQUAL_RESULT } from './memoizeOptions';
import { selectLocationsById, selectRoutesById } from './recordSelectors';
import { selectCurrentMinute, selectToday } from './timeSelectors';

const CACHED_TIME_ZONE_COUNT = 8;

function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export const selectStopFilters = state => state.stopFilters.applied;
export const selectSearchQuery = state => selectStopFilters(state).query;
export const selectFilterGroups = state => state.stopFilters.selectedGroups;

export function selectActiveFilterCount(state) {
  return Object.values(selectFilterGroups(state)).flat().length;
}

/** Gathers what search and filters compare, so that a keystroke only compares. */
const listFilterEntries = weakMapMemoize((day, locations) =>
  day.assignments.map(({ id, locationId, status, routeId }) => {
    const { name, accountType, frequency } = locations[locationId];
    const searchKey = toSearchKey(name);
    return { id, searchKey, accountType, frequency, status, routeId };
  }),
);

function isAllowed(selectedValues, value) {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

/** Returns a predicate on filter entries that requires `query` and every group. */
function createEntryMatcher(
  query,
  { accountType, status, frequency, routeId },
) {
  const isQueryMatch = createSearchMatcher(query);
  return entry =>
    isAllowed(accountType, entry.accountType) &&
    isAllowed(status, entry.status) &&
    isAllowed(frequency, entry.frequency) &&
    isAllowed(routeId, entry.routeId) &&
    isQueryMatch(entry.searchKey);
}

const listMatchingIds = weakMapMemoize((entries, isMatch) =>
  entries.filter(isMatch).map(({ id }) => id),
);

function createMatchingIdsSelector(selectGroups) {
  const selectMatcher = createSelector(
    [selectSearchQuery, selectGroups],
    createEntryMatcher,
    { memoize: lruMemoize },
  );
  return createSelector(
    [selectVisibleDays, selectLocationsById, selectMatcher],
    (days, locations, isMatch) =>
      new Map(
        days.map(day => [
          day.collectorId,
          listMatchingIds(listFilterEntries(day, locations), isMatch),
        ]),
      ),
  );
}

function countIds(idsByCollectorId) {
  return sumBy([...idsByCollectorId.values()], ids => ids.length);
}

/** Maps the collector of each visible day to the ids of their stops in the list. */
export const selectMatchingIdsByCollectorId = createMatchingIdsSelector(
  state => selectStopFilters(state).groups,
);

export const selectMatchCount = createSelector(
  [selectMatchingIdsByCollectorId],
  countIds,
);

/** The number of stops that the list will have when the filter sheet closes. */
export const selectMatchCountOfSelection = createSelector(
  [createMatchingIdsSelector(selectFilterGroups)],
  countIds,
);

/** The routes of the visible stops, and any route that is still selected. */
export const selectFilterRoutes = createSelector(
  [
    selectVisibleAssignments,
    selectRoutesById,
    state => selectFilterGroups(state).routeId,
  ],
  (assignments, routes, selectedRouteIds) => {
    const routeIds = new Set(assignments.map(({ routeId }) => routeId));
    return Object.values(routes)
      .filter(({ id }) => routeIds.has(id) || selectedRouteIds.includes(id))
      .sort((first, second) => first.name.localeCompare(second.name));
  },
);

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

/** The domain's opening status of `location` now, in its own time zone. */
export function selectOpeningStatus(state, { hours, timeZone }) {
  return getOpeningStatus(
    hours,
    toCachedLocalDateTime(selectCurrentMinute(state), timeZone),
  );
}
