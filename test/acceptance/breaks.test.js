import { MS_PER_MINUTE } from '@dropline/domain';
import { screen } from '@testing-library/react-native';
import { openBreakTab } from '../breakHelpers';
import { advanceAppTime, press } from '../renderApp';

test('acceptance check 11: a 2-minute lunch is listed and leaves 28 of 30 minutes', async () => {
  await openBreakTab();

  await press('Start lunch');
  await advanceAppTime(2 * MS_PER_MINUTE);
  await press('End lunch');

  expect(screen.getByText('10:00 – 10:02')).toBeOnTheScreen();
  expect(screen.getByText('2 min')).toBeOnTheScreen();
  expect(screen.getByText('28 min left today')).toBeOnTheScreen();
});
