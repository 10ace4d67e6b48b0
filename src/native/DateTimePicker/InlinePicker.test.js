import { fireEvent, render, screen } from '@testing-library/react-native';
import { InlinePicker } from './InlinePicker';

jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');

test('shows a calendar in the theme of the app', () => {
  render(
    <InlinePicker
      mode="date"
      value="2027-01-12"
      isDark
      accentColor="#7DB9F5"
    />,
  );

  expect(screen.root.props).toMatchObject({
    display: 'inline',
    themeVariant: 'dark',
    accentColor: '#7DB9F5',
  });
});

test('reports the selected time as HH:mm', () => {
  const onChange = jest.fn();
  render(<InlinePicker mode="time" value="12:00" onChange={onChange} />);

  fireEvent(screen.root, 'valueChange', {}, new Date(2020, 0, 15, 13, 5));

  expect(onChange).toHaveBeenCalledWith('13:05');
});
