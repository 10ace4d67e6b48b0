import { screen } from '@testing-library/react-native';
import {
  buildAssignment,
  buildLocation,
  buildRecords,
  buildRoute,
} from '../../../test/factories';
import { enterText, press, renderApp } from '../../../test/renderApp';
import { getStopNames } from '../../../test/stopListHelpers';

function renderStops() {
  const records = buildRecords({
    routes: [buildRoute(), buildRoute({ id: 'route-2', name: 'Lakeside' })],
    locations: [
      buildLocation(1, { name: 'O’Malley’s', accountType: 'bar' }),
      buildLocation(2, { name: 'Sunrise Café', frequency: 'daily' }),
      buildLocation(3, {
        name: 'Northside Tap',
        accountType: 'bar',
        frequency: 'daily',
      }),
      buildLocation(4, { name: 'Grand Casino', accountType: 'casino' }),
    ],
    assignments: [
      buildAssignment(1),
      buildAssignment(2),
      buildAssignment(3),
      buildAssignment(4, { routeId: 'route-2' }),
    ],
  });
  return renderApp({ records });
}

async function applyFilters(...labels) {
  await press(/^Filter stops/);
  for (const label of labels) {
    await press(label, 'checkbox');
  }
  await press(/^Show \d+ stops?$/);
}

describe('filters', () => {
  test.each([
    [
      'any value within a group',
      ['Casino', 'Restaurant'],
      ['Sunrise Café', 'Grand Casino'],
    ],
    ['every group', ['Bar', 'Daily'], ['Northside Tap']],
    ['the route', ['Lakeside'], ['Grand Casino']],
    ['the status', ['Completed'], []],
  ])('match %s', async (_, labels, expectedNames) => {
    await renderStops();

    await applyFilters(...labels);

    expect(getStopNames()).toEqual(expectedNames);
  });

  test('count the matches on the button before they apply', async () => {
    await renderStops();
    await press('Filter stops');

    await press('Bar', 'checkbox');

    expect(
      screen.getByRole('button', { name: 'Show 2 stops' }),
    ).toBeOnTheScreen();
  });

  test('do not change the list behind the open sheet', async () => {
    await renderStops();
    await press('Filter stops');

    await press('Bar', 'checkbox');

    expect(
      screen.getAllByTestId('stop-row', { includeHiddenElements: true }),
    ).toHaveLength(4);
  });

  test('apply when the backdrop closes the sheet', async () => {
    await renderStops();
    await press('Filter stops');
    await press('Casino', 'checkbox');

    await press('Close');

    expect(getStopNames()).toEqual(['Grand Casino']);
  });

  test('count each selected value on the badge', async () => {
    await renderStops();

    await applyFilters('Bar', 'Casino', 'Daily');

    expect(
      screen.getByRole('button', { name: 'Filter stops, 3 selected' }),
    ).toBeOnTheScreen();
  });

  test('drop a value that is pressed again', async () => {
    await renderStops();

    await applyFilters('Bar', 'Bar');

    expect(getStopNames()).toHaveLength(4);
  });

  test('are all removed by Clear', async () => {
    await renderStops();
    await applyFilters('Bar', 'Daily');
    await press(/^Filter stops/);

    await press('Clear');

    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  test('restore the list after Clear', async () => {
    await renderStops();
    await applyFilters('Bar');
    await press(/^Filter stops/);

    await press('Clear');
    await press('Show 4 stops');

    expect(getStopNames()).toHaveLength(4);
  });

  test('do not affect the progress', async () => {
    await renderStops();

    await applyFilters('Casino');

    expect(screen.getByText('Tue, Jan 12 · 0 of 4 done')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('matches a name typed without its apostrophes', async () => {
    await renderStops();

    await enterText('Search stops', 'omalleys');

    expect(getStopNames()).toEqual(['O’Malley’s']);
  });

  test('combines with the filters', async () => {
    await renderStops();
    await applyFilters('Daily');

    await enterText('Search stops', 'ca');

    expect(getStopNames()).toEqual(['Sunrise Café']);
  });

  test('restores the list from the no-match state', async () => {
    await renderStops();
    await applyFilters('Bar');
    await enterText('Search stops', 'casino');

    await press('Clear search and filters');

    expect(getStopNames()).toHaveLength(4);
  });
});
