import { describeSaving } from './describeSaving';

function buildTotals(drivingMinutes, finishTime) {
  return {
    drivingDurationSeconds: drivingMinutes * 60,
    finishTime: `2027-01-12T${finishTime}:00.000Z`,
  };
}

test.each([
  ['less driving', 52, '14:00', 'Saves 38 min'],
  ['more driving but less waiting', 95, '13:40', 'Ends 20 min earlier'],
  ['more driving to be on time', 102, '14:12', 'Adds 12 min to fit hours'],
  ['a difference of seconds', 89.8, '14:00', 'Saves under 1 min'],
])('describes %s', (_, drivingMinutes, finishTime, expectedLabel) => {
  const saving = describeSaving({
    totals: buildTotals(drivingMinutes, finishTime),
    currentOrderTotals: buildTotals(90, '14:00'),
  });

  expect(saving.label).toBe(expectedLabel);
});
