import { TEST_NOW, TODAY, TOMORROW } from '../../../test/factories';
import { describeArrival, describeStop } from './describeStop';

const TIME = { today: TODAY, currentMinute: TEST_NOW };
const MORNING = { open: '06:00', close: '09:00' };
const DAYTIME = { open: '08:00', close: '17:00' };
const EVENING = { open: '16:00', close: '23:00' };

/** A location with `dayHours` today and tomorrow. */
function buildLocation(dayHours, timeZone = 'America/Chicago') {
  return { timeZone, hours: { 2: dayHours, 3: dayHours } };
}

describe('describeStop', () => {
  test.each([
    [TODAY, DAYTIME, 'Open until 17:00'],
    [TODAY, EVENING, 'Closed now · Opens 16:00'],
    [TODAY, MORNING, 'Closed now'],
    [TOMORROW, EVENING, '16:00–23:00'],
    [TOMORROW, null, 'Closed'],
  ])(
    'describes a pending stop on %s with hours %j',
    (date, dayHours, expectedText) => {
      const assignment = { status: 'pending', date };

      expect(describeStop(assignment, buildLocation(dayHours), TIME).text).toBe(
        expectedText,
      );
    },
  );

  test.each([
    [{ status: 'in_progress', startedAt: TEST_NOW }, 'In progress since 10:00'],
    [{ status: 'completed', completedAt: TEST_NOW }, 'Completed at 10:00'],
    [{ status: 'skipped', skipReason: 'No access' }, 'Skipped · No access'],
  ])('describes %j by its status', (fields, expectedText) => {
    const assignment = { date: TODAY, ...fields };

    expect(describeStop(assignment, buildLocation(DAYTIME), TIME).text).toBe(
      expectedText,
    );
  });
});

describe('describeArrival', () => {
  test.each([
    [DAYTIME, false, 'Open until 17:00'],
    [EVENING, false, 'Opens 16:00'],
    [EVENING, true, 'Closed until 16:00'],
    [MORNING, true, 'Closed on arrival'],
    [{ open: '06:00', close: '10:00' }, false, 'Closing'],
  ])(
    'describes hours %j when isClosedOnArrival is %s',
    (dayHours, isClosedOnArrival, expectedText) => {
      const arrival = { arrivalTime: TEST_NOW, isClosedOnArrival };

      expect(describeArrival(arrival, buildLocation(dayHours)).text).toBe(
        expectedText,
      );
    },
  );

  test('gives the time in the time zone of the location', () => {
    const location = buildLocation(DAYTIME, 'America/New_York');

    expect(describeArrival({ arrivalTime: TEST_NOW }, location).time).toBe(
      '11:00',
    );
  });
});
