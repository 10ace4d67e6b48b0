import { screen } from '@testing-library/react-native';
import { press } from '../renderApp';
import { getRows, getStoredOrder, renderMap } from '../routeMapHelpers';

test('acceptance check 9: Optimize and Apply renumber 4 stops and show the distance and time', async () => {
  const { server } = await renderMap();

  await press('Optimize');
  expect(screen.getByText('2.8 mi')).toBeOnTheScreen();
  expect(screen.getByText('7 min')).toBeOnTheScreen();
  await press('Apply');

  expect(getRows()).toEqual([
    '1 Location 1',
    '2 Location 2',
    '3 Location 3',
    '4 Location 4',
  ]);
  expect(getStoredOrder(server)).toEqual([
    'stop-1',
    'stop-2',
    'stop-3',
    'stop-4',
  ]);
  expect(screen.getByText('2.8 mi · 7 min driving')).toBeOnTheScreen();
});

test('acceptance check 10: Optimize offline shows an error and leaves the order unchanged', async () => {
  const app = await renderMap();
  await app.goOffline();

  await press('Optimize');

  expect(screen.getByText("Couldn't optimize – try again.")).toBeOnTheScreen();
  expect(getRows()).toEqual([
    '1 Location 3',
    '2 Location 1',
    '3 Location 4',
    '4 Location 2',
  ]);
});
