import { formatPickerValue, toPickerOptions } from './pickerValues';

test('converts a date to local midnight', () => {
  const { value } = toPickerOptions({ mode: 'date', value: '2027-01-12' });

  expect(value).toEqual(new Date(2027, 0, 12));
});

test('includes the whole first and last day in the range', () => {
  const options = toPickerOptions({
    mode: 'date',
    value: '2027-01-12',
    minimumDate: '2027-01-05',
    maximumDate: '2027-01-19',
  });

  expect(options).toMatchObject({
    minimumDate: new Date(2027, 0, 5),
    maximumDate: new Date(2027, 0, 19, 23, 59, 59, 999),
  });
});

test('ignores a date range in time mode', () => {
  const options = toPickerOptions({
    mode: 'time',
    value: '12:30',
    minimumDate: '2027-01-05',
  });

  expect(options.minimumDate).toBeUndefined();
});

test('formats a late evening as its local date', () => {
  expect(formatPickerValue('date', new Date(2027, 0, 12, 23, 30))).toBe(
    '2027-01-12',
  );
});

test.each(['00:00', '02:30', '23:59'])('preserves the time %s', time => {
  const { value } = toPickerOptions({ mode: 'time', value: time });

  expect(formatPickerValue('time', value)).toBe(time);
});
