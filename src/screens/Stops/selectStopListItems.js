import { createSelector } from '@reduxjs/toolkit';
import { compareByName, groupBy } from '../../store/records';
import {
  REUSE_EQUAL_RESULT,
  selectFilteredAssignments,
  selectScope,
  selectUsersById,
} from '../../store/selectors';

/** A heading is `{ collectorId }`, and every other item is an assignment's id. */
export function isHeading(item) {
  return typeof item !== 'string';
}

const selectHeadings = createSelector(
  [selectUsersById],
  users =>
    Object.values(users)
      .sort(compareByName)
      .map(({ id }) => ({ collectorId: id })),
  REUSE_EQUAL_RESULT,
);

function getIds(assignments) {
  return assignments.map(({ id }) => id);
}

/**
 * The matching stops, under a heading per collector unless the scope is one
 * collector. The items are ids, so that a change to a stop renders only its row.
 */
export const selectStopListItems = createSelector(
  [selectFilteredAssignments, selectScope, selectHeadings],
  (assignments, scope, headings) => {
    if (scope.type === 'collector') {
      return getIds(assignments);
    }
    const groups = groupBy(assignments, ({ collectorId }) => collectorId);
    const items = [];
    for (const heading of headings) {
      if (groups.has(heading.collectorId)) {
        items.push(heading, ...getIds(groups.get(heading.collectorId)));
      }
    }
    return items;
  },
  REUSE_EQUAL_RESULT,
);
