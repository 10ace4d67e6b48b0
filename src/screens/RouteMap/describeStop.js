import { getHoursOnDate, getOpeningStatus } from '@dropline/domain';
import { formatTime, formatTimestamp } from '../../utils/formatDate';
import {
  formatDayHours,
  formatOpeningStatus,
  joinParts,
} from '../../utils/formatText';
import { STATUS_LABELS } from '../../utils/labels';
import { toLocalDateTime } from '../../utils/time';

// Each description is `{ text, isClosed? }`; `isClosed` is drawn as a warning.

function getStatusAt(timestamp, { hours, timeZone }) {
  return getOpeningStatus(hours, toLocalDateTime(timestamp, timeZone));
}

/** Describes the opening hours now for a stop today, or else on the stop's date. */
export function describeHours({ date }, location, { today, currentMinute }) {
  if (date !== today) {
    const dayHours = getHoursOnDate(location.hours, date);
    return { text: formatDayHours(dayHours), isClosed: dayHours === null };
  }
  const status = getStatusAt(currentMinute, location);
  const text = formatOpeningStatus(status);
  const isClosed = status.state === 'closed';
  return isClosed && status.interval
    ? { text: joinParts('Closed now', text) }
    : { text, isClosed };
}

/** Describes a pending stop by its hours, and any other by its status. */
export function describeStop(assignment, location, time) {
  const { status, startedAt, completedAt, skipReason, date } = assignment;
  const label = STATUS_LABELS[status];
  switch (status) {
    case 'in_progress':
      return {
        text: `${label} since ${formatTimestamp(startedAt, location.timeZone, time.today)}`,
      };
    case 'completed':
      return {
        text: `${label} at ${formatTimestamp(completedAt, location.timeZone, date)}`,
      };
    case 'skipped':
      return { text: joinParts(label, skipReason) };
    default:
      return describeHours(assignment, location, time);
  }
}

/** Describes the opening hours at an arrival from `POST /optimize`. */
export function describeArrival({ arrivalTime, isClosedOnArrival }, location) {
  const status = getStatusAt(arrivalTime, location);
  const isBeforeOpening = status.state === 'closed' && status.interval;
  const time = formatTime(arrivalTime, location.timeZone);
  if (isClosedOnArrival) {
    const text = isBeforeOpening
      ? `Closed until ${status.interval.opensAt.slice(-5)}`
      : 'Closed on arrival';
    return { time, text, isClosed: true };
  }
  // An arrival at the very minute of closing still counts as on time.
  const isClosing = status.state === 'closed' && !isBeforeOpening;
  return { time, text: isClosing ? 'Closing' : formatOpeningStatus(status) };
}
