import { getOpeningStatus, isFinishedStatus } from '@dropline/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { createSearchMatcher, toSearchKey } from '../../utils/searchText';
import { toLocalDateTime } from '../../utils/time';
import { selectVisibleAssignments } from './assignmentSelectors';
import { REUSE_EQUAL_RESULT } from './memoizeOptions';
import { selectLocationsById, selectRoutesById } from './recordSelectors';
import { selectCurrentMinute, selectToday } from './timeSelectors';

const CACHED_TIME_ZONE_COUNT = 8;

export const selectStopFilters = state => state.stopFilters;
export const selectSearchQuery = state => state.stopFilters.query;
export const selectFilterGroups = state => state.stopFilters.groups;

export function selectActiveFilterCount(state) {
  return Object.values(selectFilterGroups(state)).flat().length;
}

const selectSearchKeysByLocationId = createSelector(
  [selectLocationsById],
  locations =>
    new Map(
      Object.values(locations).map(({ id, name }) => [id, toSearchKey(name)]),
    ),
);

/** Gathers what search and filters compare, so that a keystroke only compares. */
const selectFilterEntries = createSelector(
  [selectVisibleAssignments, selectLocationsById, selectSearchKeysByLocationId],
  (assignments, locations, searchKeys) =>
    assignments.map(assignment => ({
      assignment,
      searchKey: searchKeys.get(assignment.locationId),
      accountType: locations[assignment.locationId].accountType,
      frequency: locations[assignment.locationId].frequency,
      status: assignment.status,
      routeId: assignment.routeId,
    })),
);

/** The visible stops that match the search and every filter group. */
export const selectFilteredAssignments = createSelector(
  [selectFilterEntries, selectStopFilters],
  (entries, { query, groups }) => {
    const isQueryMatch = createSearchMatcher(query);
    const activeGroups = Object.keys(groups).filter(
      group => groups[group].length > 0,
    );
    const isGroupMatch = entry =>
      activeGroups.every(group => groups[group].includes(entry[group]));
    return entries
      .filter(entry => isQueryMatch(entry.searchKey) && isGroupMatch(entry))
      .map(entry => entry.assignment);
  },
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

/** The progress of the visible stops, whatever the search and filters. */
export const selectDayProgress = createSelector(
  [selectVisibleAssignments],
  assignments => {
    const statuses = assignments.map(({ status }) => status);
    const doneCount = statuses.filter(isFinishedStatus).length;
    return { statuses, doneCount, stopCount: statuses.length };
  },
  REUSE_EQUAL_RESULT,
);

/**
 * The stop in progress, or else today's first pending stop. A list that mixes
 * collectors has none.
 */
export const selectCurrentAssignmentId = createSelector(
  [selectVisibleAssignments, selectToday],
  (assignments, today) => {
    if (new Set(assignments.map(({ collectorId }) => collectorId)).size > 1) {
      return undefined;
    }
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
