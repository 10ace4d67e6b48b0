import {
  CONTACT_ROLES,
  canAccessCollector,
  isAuthorizedUser,
  isFinishedStatus,
  isSupervisor,
} from '@dropline/domain';
import { createSelector } from '@reduxjs/toolkit';
import { compareByName } from '../records';
import {
  selectAssignment,
  selectAssignmentsById,
  selectChangeNotices,
  selectLocationContacts,
  selectUserById,
  selectUsersById,
} from './recordSelectors';
import { selectUser } from './sessionSelectors';
import { selectUnsavedWrites } from './syncSelectors';

/** Returns `undefined` once the stop is removed or belongs to another collector. */
export function selectAccessibleAssignment(state, assignmentId) {
  const user = selectUser(state);
  const assignment = selectAssignment(state, assignmentId);
  return user && assignment && canAccessCollector(user, assignment.collectorId)
    ? assignment
    : undefined;
}

export function selectAssignmentNotice(state, assignmentId, type) {
  return selectChangeNotices(state).find(
    notice => notice.assignmentId === assignmentId && notice.type === type,
  );
}

export const selectAssignmentUnsavedWrites = createSelector(
  [selectUnsavedWrites, (state, assignmentId) => assignmentId],
  (writes, assignmentId) =>
    writes.filter(write => write.payload.assignmentId === assignmentId),
);

export function selectUserName(state, userId) {
  return selectUserById(state, userId)?.name ?? 'Someone';
}

/** The non-empty `{ role, contacts }` groups of a location, in role order. */
export const selectContactGroups = createSelector(
  [selectLocationContacts],
  contacts =>
    CONTACT_ROLES.map(role => ({
      role,
      contacts: contacts.filter(contact => contact.role === role),
    })).filter(group => group.contacts.length > 0),
);

export const selectContactsInRoleOrder = createSelector(
  [selectContactGroups],
  groups => groups.flatMap(group => group.contacts),
);

/** The person to call from the door: the first in role order, preferring one with a phone. */
export function selectMainContact(state, locationId) {
  const contacts = selectContactsInRoleOrder(state, locationId);
  return contacts.find(contact => contact.phone) ?? contacts[0];
}

export const selectActiveCollectors = createSelector([selectUsersById], users =>
  Object.values(users)
    .filter(user => isAuthorizedUser(user) && !isSupervisor(user))
    .sort(compareByName),
);

/** Maps each collector's id to the number of their unfinished stops on `date`. */
export const selectRemainingStopCounts = createSelector(
  [selectAssignmentsById, (state, date) => date],
  (assignments, date) => {
    const counts = new Map();
    for (const assignment of Object.values(assignments)) {
      const { collectorId, status } = assignment;
      if (assignment.date === date && !isFinishedStatus(status)) {
        counts.set(collectorId, (counts.get(collectorId) ?? 0) + 1);
      }
    }
    return counts;
  },
);
