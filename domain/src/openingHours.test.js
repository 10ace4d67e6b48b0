import { getOpeningStatus } from './openingHours.js';

const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const OVERNIGHT_HOURS = {
  4: null,
  5: { open: '11:00', close: '02:00' },
  6: null,
};

test.each([
  [`${FRIDAY}T10:59`, 'closed'],
  [`${FRIDAY}T11:00`, 'open'],
  [`${SATURDAY}T01:30`, 'open'],
  [`${SATURDAY}T02:00`, 'closed'],
])(
  'with Friday 11:00–02:00 and Saturday null, %s is %s',
  (localDateTime, state) => {
    expect(getOpeningStatus(OVERNIGHT_HOURS, localDateTime).state).toBe(state);
  },
);

test('reads weekday 0 as Sunday', () => {
  expect(
    getOpeningStatus(
      { 0: { open: '09:00', close: '17:00' } },
      '2027-01-17T12:00',
    ).state,
  ).toBe('open');
});

test('reads equal times as 24 hours from the open', () => {
  expect(
    getOpeningStatus(
      { 5: { open: '06:00', close: '06:00' }, 6: null },
      `${SATURDAY}T05:59`,
    ),
  ).toEqual({
    state: 'open',
    interval: { opensAt: `${FRIDAY}T06:00`, closesAt: `${SATURDAY}T06:00` },
  });
});

test('never closes a location that is open around the clock', () => {
  const hours = Object.fromEntries(
    [0, 1, 2, 3, 4, 5, 6].map(weekday => [
      weekday,
      { open: '00:00', close: '00:00' },
    ]),
  );

  expect(
    getOpeningStatus(hours, `${FRIDAY}T23:30`).interval.closesAt,
  ).toBeNull();
});

test("returns the date's next interval before it opens", () => {
  expect(getOpeningStatus(OVERNIGHT_HOURS, `${FRIDAY}T08:00`).interval).toEqual(
    {
      opensAt: `${FRIDAY}T11:00`,
      closesAt: `${SATURDAY}T02:00`,
    },
  );
});

test.each([null, {}])('reads hours %j as unknown', hours => {
  expect(getOpeningStatus(hours, `${FRIDAY}T12:00`).state).toBe('unknown');
});
