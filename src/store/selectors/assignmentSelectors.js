import {
  compareBySequence,
  isAssignmentReadOnly,
  isSupervisor,
} from '@dropline/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy, listRecords } from '../records';
import {
  selectAssignmentsById,
  selectRoute,
  selectUserById,
} from './recordSelectors';
import { selectUser } from './sessionSelectors';
import { selectSelectedDate, selectToday } from './timeSelectors';

/** A collector's scope is always their own stops. */
export const selectScope = createSelector(
  [selectUser, state => state.selection.scope],
  (user, scope) =>
    user && !isSupervisor(user) ? { type: 'collector', id: user.id } : scope,
);

/** The name of the selected collector or route, or "Everyone". */
export function selectScopeName(state) {
  const { type, id } = selectScope(state);
  switch (type) {
    case 'collector':
      return selectUserById(state, id)?.name;
    case 'route':
      return selectRoute(state, id)?.name;
    default:
      return 'Everyone';
  }
}

/**
 * @typedef {object} CollectorDay One collector's stops on one date. It remains the same
 * object until one of them changes, so what is derived from it can be cached.
 * @property {string} collectorId
 * @property {object[]} assignments In sequence order, and never empty.
 */

const selectAssignmentList = state => listRecords(selectAssignmentsById(state));

const cachedDaysByFirstAssignment = new WeakMap();

function hasSameItems(first, second) {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

function getOrCreateDay(group) {
  const cached = cachedDaysByFirstAssignment.get(group[0]);
  if (cached && hasSameItems(cached.group, group)) {
    return cached.day;
  }
  const day = {
    collectorId: group[0].collectorId,
    assignments: [...group].sort(compareBySequence),
  };
  cachedDaysByFirstAssignment.set(group[0], { group, day });
  return day;
}

/** Every cached `CollectorDay` of the selected date. */
export const selectCollectorDays = createSelector(
  [selectAssignmentList, selectSelectedDate],
  (assignments, date) => {
    const groups = groupBy(
      assignments.filter(assignment => assignment.date === date),
      ({ collectorId }) => collectorId,
    );
    return Array.from(groups.values(), getOrCreateDay);
  },
);

function listInSequenceOrder(days) {
  return days.flatMap(day => day.assignments).sort(compareBySequence);
}

/** Every cached stop of the selected date, in sequence order. */
export const selectDateAssignments = createSelector(
  [selectCollectorDays],
  listInSequenceOrder,
);

function isInScope(assignment, scope) {
  switch (scope.type) {
    case 'collector':
      return assignment.collectorId === scope.id;
    case 'route':
      return assignment.routeId === scope.id;
    default:
      return true;
  }
}

/** Returns the `CollectorDay` of those stops of `day` that are in `scope`, or `null`. */
const restrictDayToScope = weakMapMemoize((day, scope) => {
  const assignments = day.assignments.filter(item => isInScope(item, scope));
  return assignments.length > 0 ? { ...day, assignments } : null;
});

/** The stops that Stops and Map show, before search and filters, by `CollectorDay`. */
export const selectVisibleDays = createSelector(
  [selectCollectorDays, selectScope],
  (days, scope) =>
    days.map(day => restrictDayToScope(day, scope)).filter(Boolean),
);

/** The stops of `selectVisibleDays`, in sequence order. */
export const selectVisibleAssignments = createSelector(
  [selectVisibleDays],
  listInSequenceOrder,
);

const selectInProgressAssignments = createSelector(
  [selectAssignmentList],
  assignments => assignments.filter(({ status }) => status === 'in_progress'),
);

/** Returns the collector's stop in progress on any date, or `undefined`. */
export function selectInProgressAssignment(state, collectorId) {
  return selectInProgressAssignments(state).find(
    assignment => assignment.collectorId === collectorId,
  );
}

export function selectIsAssignmentReadOnly(state, assignment) {
  return isAssignmentReadOnly(
    selectUser(state),
    assignment,
    selectToday(state),
  );
}
