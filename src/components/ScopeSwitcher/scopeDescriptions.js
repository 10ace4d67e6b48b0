import { MS_PER_MINUTE, getDurationMs } from '@dropline/domain';
import {
  selectAssignmentRejections,
  selectCurrentMinute,
  selectDateLoadState,
  selectLocation,
  selectOpenBreak,
  selectRoutesById,
  selectScope,
  selectScopeName,
  selectSelectedDate,
  selectToday,
  selectUser,
  selectUserById,
  selectUsersById,
  selectVisibleAssignments,
} from '../../store/selectors';
import { formatTimestamp } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';

/** After this long without contact, a collector's progress may be out of date. */
const STALE_CONTACT_MS = 15 * MS_PER_MINUTE;
const MAX_LISTED_NAME_COUNT = 2;

function listIds(assignments, field) {
  return [...new Set(assignments.map(assignment => assignment[field]))];
}

/** Returns "North Loop, Lakeside", or "3 routes" for a longer list. */
function formatNames(ids, recordsById, noun) {
  return ids.length > MAX_LISTED_NAME_COUNT
    ? formatCount(ids.length, noun)
    : ids.map(id => recordsById[id]?.name).join(', ');
}

function selectRouteNames(state, assignments) {
  const routeIds = listIds(assignments, 'routeId');
  return formatNames(routeIds, selectRoutesById(state), 'route');
}

/** The scope's name, with the routes of a selected collector. */
export function selectScopeTitle(state) {
  return joinParts(
    selectScopeName(state),
    selectScope(state).type === 'collector' &&
      selectRouteNames(state, selectVisibleAssignments(state)),
  );
}

function selectStopSummary(state, { scope, assignments }, listType) {
  if (assignments.length === 0) {
    return selectDateLoadState(state) === 'ready'
      ? 'No stops'
      : 'Not downloaded';
  }
  if (scope.type === 'everyone') {
    const field = listType === 'route' ? 'routeId' : 'collectorId';
    return formatCount(listIds(assignments, field).length, listType);
  }
  if (scope.type === 'route') {
    const collectorIds = listIds(assignments, 'collectorId');
    return formatNames(collectorIds, selectUsersById(state), 'collector');
  }
  const current = assignments.find(({ status }) => status === 'in_progress');
  return current
    ? `At ${selectLocation(state, current.locationId)?.name}`
    : selectRouteNames(state, assignments);
}

function selectProblemTags(state, assignments) {
  const discrepancyCount = assignments.filter(
    ({ discrepancyNote }) => discrepancyNote,
  ).length;
  const rejectedCount = assignments.filter(
    ({ id }) => selectAssignmentRejections(state, id).length > 0,
  ).length;
  return [
    discrepancyCount > 0 &&
      formatCount(discrepancyCount, 'discrepancy', 'discrepancies'),
    rejectedCount > 0 && `${rejectedCount} not saved`,
  ]
    .filter(Boolean)
    .map(label => ({ label, tone: 'danger' }));
}

/** A recent contact is a `detail` of the subtitle, and any other state is a `tag`. */
function selectContactState(state, { active, lastSeenAt }) {
  if (!active) {
    return { tag: { label: 'Inactive', tone: 'danger' } };
  }
  if (!lastSeenAt) {
    return { tag: { label: 'Not seen yet', tone: 'neutral' } };
  }
  const { timeZone } = selectUser(state);
  const time = formatTimestamp(lastSeenAt, timeZone, selectToday(state));
  const ageMs = getDurationMs(lastSeenAt, selectCurrentMinute(state));
  return ageMs >= STALE_CONTACT_MS
    ? { tag: { label: `Last seen ${time}`, tone: 'neutral' } }
    : { detail: `Seen ${time}` };
}

function selectLunchTag(state, userId) {
  const isToday = selectSelectedDate(state) === selectToday(state);
  return (
    isToday &&
    selectOpenBreak(state, userId) && { label: 'On lunch', tone: 'warning' }
  );
}

/** Returns the `{ subtitle, tags }` of a `ScopeEntry`. */
export function selectEntryDescription(state, entry, listType) {
  const summary = selectStopSummary(state, entry, listType);
  const problemTags = selectProblemTags(state, entry.assignments);
  const collector =
    entry.scope.type === 'collector' && selectUserById(state, entry.scope.id);
  if (!collector) {
    return { subtitle: summary, tags: problemTags };
  }
  const { detail, tag } = selectContactState(state, collector);
  return {
    subtitle: joinParts(summary, detail),
    tags: [selectLunchTag(state, collector.id), ...problemTags, tag].filter(
      Boolean,
    ),
  };
}
