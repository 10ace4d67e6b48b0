import { getWorkDate, MS_PER_HOUR } from '@dropline/domain';
import moment from 'moment-timezone';

export const MS_PER_DAY = 24 * MS_PER_HOUR;

const TIME_ZONE_NAMES = new Map(
  moment.tz.names().map(name => [name.toLowerCase(), name]),
);

/** Returns the name as the IANA database spells it, or null if it is unknown. */
export function findTimeZoneName(name) {
  return TIME_ZONE_NAMES.get(name.toLowerCase()) ?? null;
}

/** Returns `YYYY-MM-DDTHH:mm` on the wall clock of `timeZone`. */
export function toLocalDateTime(timestamp, timeZone) {
  return moment.tz(Date.parse(timestamp), timeZone).format('YYYY-MM-DDTHH:mm');
}

export function fromLocalDateTime(localDateTime, timeZone) {
  return moment.tz(localDateTime, timeZone).toISOString();
}

/** Returns the working date of `timestamp` for an account. */
export function getAccountWorkDate({ user, organization }, timestamp) {
  const localDateTime = toLocalDateTime(timestamp, user.timeZone);
  return getWorkDate(localDateTime, organization.dayStartTime);
}
