import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { createSearchMatcher, toSearchKey } from '../../utils/searchText';
import { compareByName } from '../records';
import {
  selectScope,
  selectVisibleAssignments,
  selectVisibleDays,
} from './assignmentSelectors';
import { REUSE_EQUAL_RESULT } from './memoizeOptions';
import {
  selectAssignment,
  selectLocationsById,
  selectRoutesById,
  selectUsersById,
} from './recordSelectors';

export const selectStopFilters = state => state.stopFilters.applied;
export const selectSearchQuery = state => selectStopFilters(state).query;
export const selectSelectedFilterGroups = state =>
  state.stopFilters.selectedGroups;

export function selectActiveFilterCount(state) {
  return Object.values(selectSelectedFilterGroups(state)).flat().length;
}

/** The routes of the visible stops, and any route that is still selected. */
export const selectFilterRoutes = createSelector(
  [
    selectVisibleAssignments,
    selectRoutesById,
    state => selectSelectedFilterGroups(state).routeId,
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
  day.assignments.map(({ id, locationId, status, routeId }) => {
    const { name, accountType, frequency } = locations[locationId];
    const searchKey = toSearchKey(name);
    return { id, searchKey, accountType, frequency, status, routeId };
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

const selectDaysByCollectorName = createSelector(
  [selectVisibleDays, selectNameRanksByUserId],
  (days, ranks) => {
    const getRank = day => ranks.get(day.collectorId) ?? ranks.size;
    return [...days].sort((first, second) => getRank(first) - getRank(second));
  },
);

function isAllowed(selectedValues, value) {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

function isGroupMatch(entry, { accountType, status, frequency, routeId }) {
  return (
    isAllowed(accountType, entry.accountType) &&
    isAllowed(status, entry.status) &&
    isAllowed(frequency, entry.frequency) &&
    isAllowed(routeId, entry.routeId)
  );
}

// Both steps are cached by day, so that a write filters only its own day again.
const filterByGroups = weakMapMemoize((entries, groups) =>
  entries.filter(entry => isGroupMatch(entry, groups)),
);
const listMatchingIds = weakMapMemoize((entries, isQueryMatch) =>
  entries.filter(entry => isQueryMatch(entry.searchKey)).map(({ id }) => id),
);

const selectQueryMatcher = createSelector(
  [selectSearchQuery],
  createSearchMatcher,
  { memoize: lruMemoize },
);

/** Creates a selector of each visible day's matching ids, in the order of the list. */
function createIdListsSelector(selectGroups) {
  const selectEntryLists = createSelector(
    [selectDaysByCollectorName, selectLocationsById, selectGroups],
    (days, locations, groups) =>
      days.map(day =>
        filterByGroups(listFilterEntries(day, locations), groups),
      ),
  );
  return createSelector(
    [selectEntryLists, selectQueryMatcher],
    (entryLists, isQueryMatch) =>
      entryLists.map(entries => listMatchingIds(entries, isQueryMatch)),
  );
}

/** The number of stops that the list will have when the filter sheet closes. */
export const selectMatchCount = createSelector(
  [createIdListsSelector(selectSelectedFilterGroups)],
  idLists => idLists.reduce((count, ids) => count + ids.length, 0),
);

const selectListedIdLists = createIdListsSelector(
  state => selectStopFilters(state).groups,
);

/** The list holds ids, so that a change to a stop renders only its row. */
export const selectListedAssignmentIds = createSelector(
  [selectListedIdLists],
  // `flat` is many times slower than `concat` for thousands of ids.
  idLists => [].concat(...idLists),
  REUSE_EQUAL_RESULT,
);

const selectFirstListedIds = createSelector(
  [selectListedIdLists],
  idLists => new Set(idLists.map(ids => ids[0])),
);

/** The collector whose heading precedes the stop in the list, or `undefined`. */
export function selectHeadingCollectorId(state, assignmentId) {
  const hasHeading =
    selectScope(state).type !== 'collector' &&
    selectFirstListedIds(state).has(assignmentId);
  return hasHeading
    ? selectAssignment(state, assignmentId).collectorId
    : undefined;
}
