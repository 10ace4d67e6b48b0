import { TEST_NOW, TODAY, TOMORROW, YESTERDAY } from '../../test/factories';
import { formatRelativeDay, formatTime, formatTimestamp } from './formatDate';

test.each([
  [YESTERDAY, 'Yesterday'],
  [TODAY, 'Today'],
  [TOMORROW, 'Tomorrow'],
  ['2027-01-17', 'Sunday'],
])('names %s as %s', (date, expectedName) => {
  expect(formatRelativeDay(date, TODAY)).toBe(expectedName);
});

test('formats a time in the given time zone', () => {
  expect(formatTime(TEST_NOW, 'America/Los_Angeles')).toBe('08:00');
});

test('adds the date to a timestamp from another day', () => {
  expect(formatTimestamp(TEST_NOW, 'America/Chicago', TOMORROW)).toBe(
    '10:00 on Tue, Jan 12',
  );
});
