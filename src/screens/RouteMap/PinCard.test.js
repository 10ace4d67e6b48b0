import { screen } from '@testing-library/react-native';
import { press } from '../../../test/renderApp';
import { renderMap } from '../../../test/routeMapHelpers';

test('shows the name and status of the pressed pin', async () => {
  await renderMap();

  await press('Pin 2, Location 1, Pending');

  expect(screen.getByRole('heading', { name: 'Location 1' })).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('opens from a row of the drawer too', async () => {
  await renderMap();

  await press(/^Stop 3,/);

  expect(screen.getByRole('heading', { name: 'Location 4' })).toBeOnTheScreen();
});

test('Navigate opens the maps app at the location', async () => {
  const { services } = await renderMap();
  await press(/^Pin 2,/);

  await press('Navigate');

  expect(services.linking.opened).toEqual([
    { lat: expect.closeTo(39.81), lng: -89.65 },
  ]);
});

test('Open shows Stop Detail', async () => {
  await renderMap();
  await press(/^Pin 2,/);

  await press('Open');

  expect(screen.getByRole('button', { name: 'Start Stop' })).toBeOnTheScreen();
});

test('names the collector for a supervisor', async () => {
  await renderMap({ userId: 'sam' });

  await press(/^Pin 2,/);

  expect(screen.getByText('Stop 2 · Dana Reyes')).toBeOnTheScreen();
});

test('closes when a sync removes its stop', async () => {
  const app = await renderMap();
  await press(/^Pin 2,/);

  app.server.deleteAssignment('stop-1');
  await app.sync();

  expect(
    screen.queryByRole('heading', { name: 'Location 1' }),
  ).not.toBeOnTheScreen();
});
