import { screen } from '@testing-library/react-native';
import { enterText, press } from './renderApp';

export function getStopRow(sequence) {
  return screen.getByRole('button', { name: new RegExp(`^Stop ${sequence},`) });
}

/** The location names of the rows on Stops, in sequence order. */
export function getStopNames() {
  return screen
    .queryAllByRole('button', { name: /^Stop \d+,/ })
    .map(row => row.props.accessibilityLabel.split(', '))
    .sort(([first], [second]) =>
      first.localeCompare(second, 'en', { numeric: true }),
    )
    .map(([, name]) => name);
}

export async function pickStopsDate(date) {
  await press(/^Change date/);
  await enterText('Date picker', date);
}
