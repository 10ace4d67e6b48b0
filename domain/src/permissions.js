import { USER_ROLES } from './constants.js';

/**
 * The author and the time of a write.
 *
 * @typedef {object} WriteContext
 * @property {{ id: string, role: string }} actor
 * @property {string} updatedAt The client timestamp of the write.
 * @property {(timestamp: string) => string} toWorkDate Converts a timestamp to
 *   the actor's working date.
 */

export function isAuthorizedUser(user) {
  return user?.active === true && USER_ROLES.includes(user.role);
}

export function isSupervisor(user) {
  return user.role === 'supervisor';
}

export function canAccessCollector(user, collectorId) {
  return isSupervisor(user) || user.id === collectorId;
}

export function isDateReadOnly(user, date, today) {
  return !isSupervisor(user) && date < today;
}

/** A stop left in progress overnight can still be finished. */
export function isAssignmentReadOnly(user, assignment, today) {
  return (
    assignment.status !== 'in_progress' &&
    isDateReadOnly(user, assignment.date, today)
  );
}
