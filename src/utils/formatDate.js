import { addDays, getWeekday } from '@dropline/domain';
import { WEEKDAY_LABELS } from './labels';
import { moment, toLocalDateTime } from './time';

/** Returns "Tue, Jan 12" for a `YYYY-MM-DD` date. */
export function formatDate(date) {
  return moment.utc(date).format('ddd, MMM D');
}

/** Returns "Today", "Tomorrow", "Yesterday" or the weekday. */
export function formatRelativeDay(date, today) {
  const names = {
    [addDays(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [addDays(today, 1)]: 'Tomorrow',
  };
  return names[date] ?? WEEKDAY_LABELS[getWeekday(date)];
}

/** Returns `HH:mm` in `timeZone` for an ISO timestamp or epoch milliseconds. */
export function formatTime(timestamp, timeZone) {
  return toLocalDateTime(timestamp, timeZone).slice(-5);
}

/** Returns "10:18", or "10:18 on Mon, Jan 11" when the local date is not `today`. */
export function formatTimestamp(timestamp, timeZone, today) {
  const [date, time] = toLocalDateTime(timestamp, timeZone).split('T');
  return date === today ? time : `${time} on ${formatDate(date)}`;
}
