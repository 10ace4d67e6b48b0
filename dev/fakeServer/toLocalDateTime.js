import moment from 'moment-timezone';

export function toLocalDateTime(instant, timeZone) {
  return moment.tz(instant, timeZone).format('YYYY-MM-DDTHH:mm');
}
