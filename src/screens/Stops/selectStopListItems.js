import { createSelector } from '@reduxjs/toolkit';
import { compareByName } from '../../store/records';
import {
  REUSE_EQUAL_RESULT,
  selectMatchingIdsByCollectorId,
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

/**
 * The matching stops, under a heading per collector unless the scope is one
 * collector. The items are ids, so that a change to a stop renders only its row.
 */
export const selectStopListItems = createSelector(
  [selectMatchingIdsByCollectorId, selectScope, selectHeadings],
  (idsByCollectorId, scope, headings) => {
    if (scope.type === 'collector') {
      return idsByCollectorId.get(scope.id) ?? [];
    }
    const items = [];
    for (const heading of headings) {
      const ids = idsByCollectorId.get(heading.collectorId);
      if (ids?.length > 0) {
        items.push(heading, ...ids);
      }
    }
    return items;
  },
  REUSE_EQUAL_RESULT,
);
