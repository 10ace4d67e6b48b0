import { getHoursOnDate, isFinishedStatus } from '@dropline/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  selectAssignment,
  selectAssignmentRejections,
  selectCurrentAssignmentId,
  selectHasQueuedWrite,
  selectLocation,
  selectOpeningStatus,
  selectRoute,
  selectToday,
  selectUser,
  selectUserById,
} from '../../store/selectors';
import {
  formatCashLoadSummary,
  formatDayHours,
  formatOpeningStatus,
  joinParts,
} from '../../utils/formatText';
import { ACCOUNT_TYPE_LABELS, STATUS_LABELS } from '../../utils/labels';

/** `selectStopRow` runs for each mounted row after every action. */
const formatCachedCashLoadSummary = weakMapMemoize(formatCashLoadSummary);

function selectHoursTexts(state, { date }, location) {
  const dayHours = getHoursOnDate(location.hours, date);
  if (date !== selectToday(state)) {
    return { hours: formatDayHours(dayHours), closedNow: null };
  }
  const openingStatus = selectOpeningStatus(state, location);
  if (openingStatus.state === 'closed') {
    return {
      hours: dayHours ? formatDayHours(dayHours) : null,
      closedNow: 'Closed now',
    };
  }
  // A location without hours today can still be open from the night before.
  const hours = dayHours
    ? formatDayHours(dayHours)
    : formatOpeningStatus(openingStatus);
  return { hours, closedNow: null };
}

function selectRejectionWarning(state, assignment) {
  const rejections = selectAssignmentRejections(state, assignment.id);
  // A completion matters most, because its cash has moved.
  const rejection =
    rejections.find(({ status }) => status === 'completed') ?? rejections[0];
  if (!rejection) {
    return null;
  }
  const author =
    rejection.userId === selectUser(state).id
      ? 'You'
      : (selectUserById(state, rejection.userId)?.name ?? 'Someone');
  return `${author} ${rejection.status} this stop, but it wasn’t saved. Check before loading cash.`;
}

/**
 * Everything that a row shows, as values that compare shallowly. Returns `null`
 * for a row that outlives its records by one render.
 */
export function selectStopRow(state, id) {
  const assignment = selectAssignment(state, id);
  const location = selectLocation(state, assignment?.locationId);
  if (!location) {
    return null;
  }
  const { status, sequence, routeId } = assignment;
  const texts = {
    routeAndType: joinParts(
      selectRoute(state, routeId)?.name,
      ACCOUNT_TYPE_LABELS[location.accountType],
    ),
    ...selectHoursTexts(state, assignment, location),
    cashLoad: formatCachedCashLoadSummary(assignment.cashLoadLines),
    discrepancyLabel: assignment.discrepancyNote ? 'Discrepancy noted' : null,
    queuedLabel: selectHasQueuedWrite(state, id) ? 'Waiting to sync' : null,
    rejectionWarning: selectRejectionWarning(state, assignment),
  };
  const labelParts = [
    `Stop ${sequence}`,
    location.name,
    STATUS_LABELS[status],
    location.address,
    ...Object.values(texts),
  ];
  return {
    ...texts,
    status,
    sequence,
    location,
    label: labelParts.filter(Boolean).join(', '),
    isCurrent: id === selectCurrentAssignmentId(state),
    isFinished: isFinishedStatus(status),
  };
}
