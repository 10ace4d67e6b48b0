import { getDurationMs, getOpeningStatus } from '@dropline/domain';
import { fromLocalDateTime, toLocalDateTime } from '../utils/time.js';

function getStatusAt({ hours, timeZone }, timestamp) {
  return getOpeningStatus(hours, toLocalDateTime(timestamp, timeZone));
}

export function isClosedAt(stop, timestamp) {
  return getStatusAt(stop, timestamp).state === 'closed';
}

/**
 * Returns the first and the last second after `departureTime` at which service
 * can start: the opening interval in force, or else that day's next one. A stop
 * with no such interval is unconstrained, and `isClosed` unless its hours are
 * unknown.
 */
export function getOpeningWindow(stop, departureTime) {
  const { state, interval } = getStatusAt(stop, departureTime);
  if (!interval) {
    return { earliest: 0, latest: Infinity, isClosed: state === 'closed' };
  }

  function getSecondsUntil(localDateTime) {
    const timestamp = fromLocalDateTime(localDateTime, stop.timeZone);
    return Math.ceil(getDurationMs(departureTime, timestamp) / 1000);
  }

  return {
    earliest: Math.max(0, getSecondsUntil(interval.opensAt)),
    // A location is already closed at its closing time.
    latest: interval.closesAt
      ? getSecondsUntil(interval.closesAt) - 1
      : Infinity,
    isClosed: false,
  };
}
