import {
  formatCashLoadSummary,
  formatDayHours,
  formatInitials,
  formatOpeningStatus,
} from './formatText';

test.each([
  ['Dana Reyes', 'DR'],
  [' émile  de la Cruz ', 'ÉC'],
  ['Cher', 'C'],
  ['🎰 Lee', '🎰L'],
])('abbreviates "%s" as %s', (name, expectedInitials) => {
  expect(formatInitials(name)).toBe(expectedInitials);
});

test.each([
  [{ open: '10:00', close: '02:00' }, '10:00–02:00'],
  [{ open: '06:00', close: '06:00' }, 'Open 24 hours'],
  [null, 'Closed'],
  [undefined, 'Hours unknown'],
])('formats the hours %j as %s', (dayHours, expectedText) => {
  expect(formatDayHours(dayHours)).toBe(expectedText);
});

test.each([
  ['Open until 02:00', 'open', { closesAt: '2027-01-13T02:00' }],
  ['Open 24 hours', 'open', { closesAt: null }],
  ['Opens 11:00', 'closed', { opensAt: '2027-01-12T11:00' }],
  ['Closed now', 'closed', null],
])('formats an opening status as %s', (expectedText, state, interval) => {
  expect(formatOpeningStatus({ state, interval })).toBe(expectedText);
});

test('names an empty cash load', () => {
  expect(formatCashLoadSummary([])).toBe('No cash load');
});
