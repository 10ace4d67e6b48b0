import {
  addDays,
  getLocalDateTimeOnWorkDate,
  getWorkDate,
  isDateInRange,
} from './localTime.js';

test('adds days across the end of a leap February', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['2027-01-13T03:59', '2027-01-12'],
  ['2027-01-13T04:00', '2027-01-13'],
])(
  'with dayStartTime 04:00, the work date at %s is %s',
  (localDateTime, expectedDate) => {
    expect(getWorkDate(localDateTime, '04:00')).toBe(expectedDate);
  },
);

test('puts a time before dayStartTime on the next calendar date', () => {
  expect(getLocalDateTimeOnWorkDate('2027-01-12', '01:30', '04:00')).toBe(
    '2027-01-13T01:30',
  );
});

test.each([
  ['2027-01-04', false],
  ['2027-01-05', true],
  ['2027-01-19', true],
  ['2027-01-20', false],
])('on 2027-01-12, isDateInRange for %s is %s', (date, expected) => {
  expect(isDateInRange(date, '2027-01-12')).toBe(expected);
});
