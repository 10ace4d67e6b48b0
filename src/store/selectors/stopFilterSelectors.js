import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { createSearchMatcher, toSearchKey } from '../../utils/searchText';
import { compareByName } from '../records';
import {
  selectScope,
  selectVisibleAssignments,
  selectVisibleDays,
} from './assignmentSelectors';
import { REUSE_EQUAL_RESULT } from './memoizeOptions';
import {
  selectLocationsById,
  selectRoutesById,
  selectUsersById,
} from './recordSelectors';

export const selectStopFilters = state => state.stopFilters.applied;
export const selectSearchQuery = state => selectStopFilters(state).query;
export const selectFilterGroups = state => state.stopFilters.selectedGroups;

export function selectActiveFilterCount(state) {
  return Object.values(selectFilterGroups(state)).flat().length;
}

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

/** Gathers what search and filters compare, so that a keystroke only compares. */
const listFilterEntries = weakMapMemoize((day, locations) =>
  day.assignments.map(({ id, collectorId, locationId, status, routeId }) => {
    const { name, accountType, frequency } = locations[locationId];
    const searchKey = toSearchKey(name);
    return {
      id,
      collectorId,
      searchKey,
      accountType,
      frequency,
      status,
      routeId,
    };
  }),
);

const selectNameRanksByUserId = createSelector(
  [selectUsersById],
  users =>
    new Map(
      Object.values(users)
        .sort(compareByName)
        .map(({ id }, rank) => [id, rank]),
    ),
);

/** The entries of the visible stops, by collector name and then by sequence. */
const selectFilterEntries = createSelector(
  [selectVisibleDays, selectLocationsById, selectNameRanksByUserId],
  (days, locations, ranks) => {
    const getRank = day => ranks.get(day.collectorId) ?? ranks.size;
    const entryLists = [...days]
      .sort((first, second) => getRank(first) - getRank(second))
      .map(day => listFilterEntries(day, locations));
    // `flat` is many times slower than `concat` for thousands of entries.
    return [].concat(...entryLists);
  },
);

function isAllowed(selectedValues, value) {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

/** Returns the entries that match `query` and every filter group. */
function filterEntries(entries, query, groups) {
  const { accountType, status, frequency, routeId } = groups;
  const isQueryMatch = createSearchMatcher(query);
  return entries.filter(
    entry =>
      isAllowed(accountType, entry.accountType) &&
      isAllowed(status, entry.status) &&
      isAllowed(frequency, entry.frequency) &&
      isAllowed(routeId, entry.routeId) &&
      isQueryMatch(entry.searchKey),
  );
}

/** The number of stops that the list will have when the filter sheet closes. */
export const selectMatchCount = createSelector(
  [selectFilterEntries, selectSearchQuery, selectFilterGroups],
  (entries, query, groups) => filterEntries(entries, query, groups).length,
);

const selectListedEntries = createSelector(
  [selectFilterEntries, selectStopFilters],
  (entries, { query, groups }) => filterEntries(entries, query, groups),
);

/** The list holds ids, so that a change to a stop renders only its row. */
export const selectListedAssignmentIds = createSelector(
  [selectListedEntries],
  entries => entries.map(({ id }) => id),
  REUSE_EQUAL_RESULT,
);

const selectCollectorIdsByFirstListedId = createSelector(
  [selectListedEntries],
  entries => {
    const firstEntries = entries.filter(
      ({ collectorId }, index) =>
        collectorId !== entries[index - 1]?.collectorId,
    );
    return new Map(
      firstEntries.map(({ id, collectorId }) => [id, collectorId]),
    );
  },
);

/** The collector whose heading precedes the stop in the list, or `undefined`. */
export function selectHeadingCollectorId(state, assignmentId) {
  return selectScope(state).type === 'collector'
    ? undefined
    : selectCollectorIdsByFirstListedId(state).get(assignmentId);
}
