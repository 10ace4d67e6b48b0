import { screen } from '@testing-library/react-native';
import { press } from '../../../test/renderApp';
import { openSettings } from '../../../test/settingsHelpers';
import { darkColors } from '../../theme/colors';

test.each([
  ['dana', 'Dana Reyes', 'Collector · Prairie State Gaming'],
  ['sam', 'Sam Vega', 'Supervisor · Prairie State Gaming'],
])(
  'shows the name, role and organization of %s',
  async (userId, name, details) => {
    await openSettings({ userId });

    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.getByText(details)).toBeOnTheScreen();
  },
);

test('shows the app version', async () => {
  await openSettings();

  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

test('applies the chosen appearance at once', async () => {
  await openSettings();

  await press('Appearance: System');
  await press('Dark', 'radio');

  expect(screen.getByText('Dana Reyes')).toHaveStyle({
    color: darkColors.text,
  });
});

test('keeps the appearance after a restart', async () => {
  const app = await openSettings();
  await press('Appearance: System');
  await press('Dark', 'radio');

  await app.restart();
  await press('Settings');

  expect(
    screen.getByRole('button', { name: 'Appearance: Dark' }),
  ).toBeOnTheScreen();
});

test('keeps Hide cash amounts after a restart', async () => {
  const app = await openSettings();
  await press('Hide cash amounts', 'switch');

  await app.restart();
  await press('Settings');

  expect(
    screen.getByRole('switch', { name: 'Hide cash amounts' }),
  ).toBeChecked();
});
