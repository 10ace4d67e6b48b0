import { expect, it } from 'vitest';
import { toLocalDateTime } from './time.js';

it.each([
  ['2027-03-14T07:59:59.999Z', 'America/Chicago', '2027-03-14T01:59'],
  ['2027-03-14T08:00:00.000Z', 'America/Chicago', '2027-03-14T03:00'],
  ['2027-11-07T07:00:00.000Z', 'America/Chicago', '2027-11-07T01:00'],
  ['2027-01-12T18:15:00.000Z', 'Asia/Kathmandu', '2027-01-13T00:00'],
  ['2027-01-12T00:00:00.000Z', 'UTC', '2027-01-12T00:00'],
])('converts %s in %s to %s', (timestamp, timeZone, expectedDateTime) => {
  expect(toLocalDateTime(timestamp, timeZone)).toBe(expectedDateTime);
});
