import { createSelector } from '@reduxjs/toolkit';
import { compareByName, groupBy } from '../../store/records';
import {
  selectFilteredAssignments,
  selectScope,
  selectUsersById,
} from '../../store/selectors';

/** A heading is a collector's id, and every other item is an assignment. */
export function isHeading(item) {
  return typeof item === 'string';
}

const selectUsersByName = createSelector([selectUsersById], users =>
  Object.values(users).sort(compareByName),
);

/**
 * `(state, filters)` returns the matching stops. Unless the scope is one
 * collector, they are grouped under a heading per collector.
 */
export const selectStopListItems = createSelector(
  [selectFilteredAssignments, selectScope, selectUsersByName],
  (assignments, scope, users) => {
    if (scope.type === 'collector') {
      return assignments;
    }
    const groups = groupBy(assignments, ({ collectorId }) => collectorId);
    return users
      .filter(({ id }) => groups.has(id))
      .flatMap(({ id }) => [id, ...groups.get(id)]);
  },
);
