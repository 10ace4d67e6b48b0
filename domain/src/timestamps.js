// A timestamp is a `Date.prototype.toISOString()` string. All have one length
// and one zone, so `<` and `>` order them.

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;

export function toTimestamp(epochMs) {
  return new Date(epochMs).toISOString();
}

export function addMilliseconds(timestamp, durationMs) {
  return toTimestamp(Date.parse(timestamp) + durationMs);
}

export function getDurationMs(startAt, endAt) {
  return Date.parse(endAt) - Date.parse(startAt);
}

export function getEarlierTimestamp(first, second) {
  return first < second ? first : second;
}

export function getLaterTimestamp(first, second) {
  return first > second ? first : second;
}

/** A client timestamp defaults to the server's time and is capped at it. */
export function resolveClientTimestamp(clientTimestamp, serverTimestamp) {
  return getEarlierTimestamp(
    clientTimestamp ?? serverTimestamp,
    serverTimestamp,
  );
}

/** The latest `updatedAt` wins, and a tie accepts the write. */
export function isStaleWrite(record, updatedAt) {
  return updatedAt < record.updatedAt;
}
