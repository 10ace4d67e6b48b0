import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DialogPicker } from './DialogPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildPicker(props) {
  return (
    <DialogPicker
      mode="date"
      value="2027-01-12"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens the dialog once across renders', () => {
  render(buildPicker());

  screen.rerender(buildPicker({ value: '2027-01-13' }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('reports the selected date to the latest callback', () => {
  const onChange = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker({ onChange }));

  getDialogOptions().onValueChange({}, new Date(2027, 0, 14));

  expect(onChange).toHaveBeenCalledWith('2027-01-14');
});

test.each(['onDismiss', 'onError'])(
  'reports %s as a dismissal',
  callbackName => {
    const onDismiss = jest.fn();
    render(buildPicker({ onDismiss }));

    getDialogOptions()[callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  },
);

test('closes the dialog on unmount', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
