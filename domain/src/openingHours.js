// `hours` maps a weekday (0 is Sunday) to `{ open, close }`. A `null` weekday is
// closed. An absent weekday, or absent `hours`, is unknown.
import { addDays, getWeekday } from './localTime.js';

/** Returns `{ open, close }`, `null` when closed or `undefined` when unknown. */
export function getHoursOnDate(hours, date) {
  return hours?.[getWeekday(date)];
}

export function isOpen24Hours(dayHours) {
  return dayHours.open === dayHours.close;
}

function getIntervalOpeningOn(hours, date) {
  const dayHours = getHoursOnDate(hours, date);
  if (!dayHours) {
    return null;
  }
  const closeDate = dayHours.close <= dayHours.open ? addDays(date, 1) : date;
  return {
    opensAt: `${date}T${dayHours.open}`,
    closesAt: `${closeDate}T${dayHours.close}`,
  };
}

/**
 * Joins the intervals that follow without a gap, so that a location open around
 * the clock does not close at midnight. `closesAt` is `null` when it stays open
 * for the whole week ahead.
 */
function extendInterval(hours, interval) {
  const openDate = interval.opensAt.slice(0, 10);
  let { closesAt } = interval;
  for (let dayOffset = 1; dayOffset <= 7; dayOffset += 1) {
    const next = getIntervalOpeningOn(hours, addDays(openDate, dayOffset));
    if (!next || next.opensAt > closesAt) {
      return { opensAt: interval.opensAt, closesAt };
    }
    closesAt = next.closesAt;
  }
  return { opensAt: interval.opensAt, closesAt: null };
}

/**
 * Returns the location's state at a local date-time in its own time zone.
 * `interval` is the opening interval in force, or else that date's next one, or
 * else `null`. Its bounds are local date-times.
 *
 * @returns {{
 *   state: 'open' | 'closed' | 'unknown',
 *   interval: { opensAt: string, closesAt: string | null } | null,
 * }}
 */
export function getOpeningStatus(hours, localDateTime) {
  const date = localDateTime.slice(0, 10);
  const interval = [addDays(date, -1), date]
    .map(openDate => getIntervalOpeningOn(hours, openDate))
    .find(candidate => candidate && localDateTime < candidate.closesAt);

  if (!interval) {
    const isUnknown = getHoursOnDate(hours, date) === undefined;
    return { state: isUnknown ? 'unknown' : 'closed', interval: null };
  }
  return {
    state: interval.opensAt <= localDateTime ? 'open' : 'closed',
    interval: extendInterval(hours, interval),
  };
}
