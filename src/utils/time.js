import { getWorkDate } from '@dropline/domain';
// This build holds the zone rules for five years either side of the package's
// release, at 44 KB instead of 736 KB.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export { moment };

/** Converts a timestamp to `YYYY-MM-DDTHH:mm` on the wall clock of `timeZone`. */
export function toLocalDateTime(timestamp, timeZone) {
  return moment.tz(timestamp, timeZone).format('YYYY-MM-DDTHH:mm');
}

export function fromLocalDateTime(localDateTime, timeZone) {
  return moment.tz(localDateTime, timeZone).toISOString();
}

/** Returns the user's working date at `timestamp`, whatever the device's zone. */
export function toWorkDate(timestamp, { user, organization }) {
  return getWorkDate(
    toLocalDateTime(timestamp, user.timeZone),
    organization.dayStartTime,
  );
}
