// A date is `YYYY-MM-DD`, a time is `HH:mm`, and a local date-time is
// `YYYY-MM-DDTHH:mm` on the wall clock of some time zone. Callers convert
// between timestamps and local date-times.
import { DATE_RANGE_DAYS } from './constants.js';
import { MS_PER_HOUR } from './timestamps.js';

export function addDays(date, dayCount) {
  const epochMs = Date.parse(date) + dayCount * 24 * MS_PER_HOUR;
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** Returns the working date, which begins at `dayStartTime`. */
export function getWorkDate(localDateTime, dayStartTime) {
  const [date, time] = localDateTime.split('T');
  return time < dayStartTime ? addDays(date, -1) : date;
}

/** Returns the local date-time at which `time` occurs within a working date. */
export function getLocalDateTimeOnWorkDate(workDate, time, dayStartTime) {
  const date = time < dayStartTime ? addDays(workDate, 1) : workDate;
  return `${date}T${time}`;
}

export function getDateRange(today) {
  return {
    firstDate: addDays(today, -DATE_RANGE_DAYS),
    lastDate: addDays(today, DATE_RANGE_DAYS),
  };
}

export function isDateInRange(date, today) {
  const { firstDate, lastDate } = getDateRange(today);
  return firstDate <= date && date <= lastDate;
}
