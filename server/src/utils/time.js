import {
  addMilliseconds,
  getWorkDate,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '@dropline/domain';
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
  // Every request calls this, and building a moment costs many times more.
  const minutesBehindUtc = moment.tz
    .zone(timeZone)
    .utcOffset(Date.parse(timestamp));
  const localTime = addMilliseconds(
    timestamp,
    -minutesBehindUtc * MS_PER_MINUTE,
  );
  return localTime.slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

export function fromLocalDateTime(localDateTime, timeZone) {
  return moment.tz(localDateTime, timeZone).toISOString();
}

/** Returns the working date of `timestamp` for an account. */
export function getAccountWorkDate({ user, organization }, timestamp) {
  const localDateTime = toLocalDateTime(timestamp, user.timeZone);
  return getWorkDate(localDateTime, organization.dayStartTime);
}
