import {
  formatCount,
  formatMiles,
  formatMinutes,
  formatMoney,
} from './formatNumber';

test.each([
  [0, '$0.00'],
  [25, '$0.25'],
  [205000, '$2,050.00'],
])('formats %d cents as %s', (cents, expectedText) => {
  expect(formatMoney(cents)).toBe(expectedText);
});

test.each([
  [1, '1 stop'],
  [5000, '5,000 stops'],
])('formats a count of %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'stop')).toBe(expectedText);
});

test('formats meters as miles with one decimal', () => {
  expect(formatMiles(39590)).toBe('24.6 mi');
});

test.each([
  [52, '52 min'],
  [59.7, '1 h'],
  [65, '1 h 5 min'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText);
});
