import {
  compareBySequence,
  isAssignmentReadOnly,
  isSupervisor,
} from '@dropline/domain';
import { createSelector } from '@reduxjs/toolkit';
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

/** Every cached stop of the selected date, in sequence order. */
export const selectDateAssignments = createSelector(
  [selectAssignmentsById, selectSelectedDate],
  (assignments, date) =>
    Object.values(assignments)
      .filter(assignment => assignment.date === date)
      .sort(compareBySequence),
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

/** The stops that Stops and Map show, before search and filters. */
export const selectVisibleAssignments = createSelector(
  [selectDateAssignments, selectScope],
  (assignments, scope) =>
    assignments.filter(assignment => isInScope(assignment, scope)),
);

const selectInProgressAssignments = createSelector(
  [selectAssignmentsById],
  assignments =>
    Object.values(assignments).filter(({ status }) => status === 'in_progress'),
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
