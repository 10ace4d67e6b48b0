import { isFinishedStatus } from '@dropline/domain';
import { createSelector } from '@reduxjs/toolkit';
import { compareByName, groupBy } from '../records';
import { selectDateAssignments, selectScope } from './assignmentSelectors';
import { selectRoutesById, selectUsersById } from './recordSelectors';
import { selectActiveCollectors } from './stopDetailSelectors';

/**
 * @typedef {object} ScopeEntry One choice of a supervisor's switcher.
 * @property {{ type: string, id?: string }} scope The payload of `scopeSelected`.
 * @property {string} name
 * @property {object[]} assignments Its stops on the selected date.
 */

export function countFinished(assignments) {
  return assignments.filter(({ status }) => isFinishedStatus(status)).length;
}

/** Returns the entries of `records` by name, those with stops first. */
function createEntries(type, records, assignmentsById) {
  return records
    .map(({ id, name }) => ({
      scope: { type, id },
      name,
      assignments: assignmentsById.get(id) ?? [],
    }))
    .sort(
      (first, second) =>
        (second.assignments.length > 0) - (first.assignments.length > 0) ||
        compareByName(first, second),
    );
}

export const selectEveryoneEntry = createSelector(
  [selectDateAssignments],
  assignments => ({
    scope: { type: 'everyone' },
    name: 'Everyone',
    assignments,
  }),
);

/** The active collectors, and any other user who has stops or is selected. */
export const selectCollectorEntries = createSelector(
  [selectDateAssignments, selectUsersById, selectActiveCollectors, selectScope],
  (assignments, users, activeCollectors, scope) => {
    const days = groupBy(assignments, ({ collectorId }) => collectorId);
    const activeIds = new Set(activeCollectors.map(({ id }) => id));
    const isListed = ({ id }) =>
      activeIds.has(id) ||
      days.has(id) ||
      (scope.type === 'collector' && scope.id === id);
    return createEntries(
      'collector',
      Object.values(users).filter(isListed),
      days,
    );
  },
);

export const selectRouteEntries = createSelector(
  [selectDateAssignments, selectRoutesById],
  (assignments, routes) =>
    createEntries(
      'route',
      Object.values(routes),
      groupBy(assignments, ({ routeId }) => routeId),
    ),
);
