import { createSelector } from '@reduxjs/toolkit';
import { compareByName, groupBy } from '../records';

const EMPTY_LIST = [];

export const selectAssignmentsById = state => state.records.view.assignments;
export const selectLocationsById = state => state.records.view.locations;
export const selectRoutesById = state => state.records.view.routes;
export const selectUsersById = state => state.records.view.users;

export const selectAssignment = (state, id) => selectAssignmentsById(state)[id];
export const selectLocation = (state, id) => selectLocationsById(state)[id];
export const selectRoute = (state, id) => selectRoutesById(state)[id];
export const selectUserById = (state, id) => selectUsersById(state)[id];
export const selectContact = (state, id) => state.records.view.contacts[id];
export const selectBreak = (state, id) => state.records.view.breaks[id];

/** Creates `(state, key) => records` for the records whose `field` is `key`. */
function createGroupSelector(collectionName, field) {
  const selectGroups = createSelector(
    [state => state.records.view[collectionName]],
    collection => groupBy(Object.values(collection), record => record[field]),
  );
  return (state, key) => selectGroups(state).get(key) ?? EMPTY_LIST;
}

function createSortedByNameSelector(selectGroup) {
  return createSelector([selectGroup], group => [...group].sort(compareByName));
}

export const selectLocationContacts = createSortedByNameSelector(
  createGroupSelector('contacts', 'locationId'),
);
export const selectLocationEquipment = createSortedByNameSelector(
  createGroupSelector('equipment', 'locationId'),
);

/** The completions and skips that the server rejected for a stop, from any phone. */
export const selectAssignmentRejections = createGroupSelector(
  'rejectedWrites',
  'assignmentId',
);

export const selectChangeNotices = createSelector(
  [state => state.records.view.notices],
  notices => Object.values(notices),
);
