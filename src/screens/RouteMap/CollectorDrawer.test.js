import { screen } from '@testing-library/react-native';
import { buildAssignment, buildRecords } from '../../../test/factories';
import { press } from '../../../test/renderApp';
import {
  getMapProps,
  getPins,
  getRows,
  renderMap,
} from '../../../test/routeMapHelpers';
import { MAX_PIN_COUNT } from './mapOverlays';

/** Dana has the odd stops and Marcus the even ones. */
function renderEveryone(stopCount = 4) {
  const assignments = Array.from({ length: stopCount }, (_, index) =>
    buildAssignment(index + 1, {
      collectorId: index % 2 === 0 ? 'dana' : 'marcus',
      sequence: Math.floor(index / 2) + 1,
    }),
  );
  const records = buildRecords({ stopCount, assignments });
  return renderMap({ records, userId: 'sam' });
}

test('draws one polyline per collector', async () => {
  await renderEveryone();

  expect(getMapProps().polylines.map(({ id }) => id)).toEqual([
    'dana',
    'marcus',
  ]);
});

test('replaces dragging and Optimize with a prompt to choose a collector', async () => {
  await renderEveryone();

  expect(screen.getByText('Choose a collector')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('drag-handle')).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Optimize' })).toBeNull();
});

test('shows the day of the chosen collector', async () => {
  await renderEveryone();

  await press('Marcus Bell, 2 stops · 2 pending');

  expect(getRows()).toEqual(['1 Location 2', '2 Location 4']);
  expect(screen.getByRole('button', { name: 'Optimize' })).toBeOnTheScreen();
});

test('limits the pins and shows a notice', async () => {
  await renderEveryone(MAX_PIN_COUNT + 10);

  expect(getPins()).toHaveLength(MAX_PIN_COUNT);
  expect(screen.getByText('Showing 150 of 160 pins')).toBeOnTheScreen();
});
