import { fireEvent, screen } from '@testing-library/react-native';
import { buildRecords, TOMORROW } from '../../../test/factories';
import { press, runAndFlush } from '../../../test/renderApp';
import {
  buildRouteRecords,
  dragRow,
  getMapProps,
  getPins,
  renderMap,
  selectDate,
} from '../../../test/routeMapHelpers';
import {
  completeAssignment,
  skipAssignment,
  startAssignment,
} from '../../controllers/assignmentController';
import { lightColors } from '../../theme/colors';

const UNCACHED_DATE = '2027-01-15';

describe('the route', () => {
  test('numbers the pins by sequence', async () => {
    await renderMap();

    expect(getPins()).toEqual(['1 stop-3', '2 stop-1', '3 stop-4', '4 stop-2']);
  });

  test('colors the pins by status', async () => {
    await renderMap({
      records: buildRecords({ stopCount: 4 }),
      actions: [
        startAssignment('stop-1'),
        completeAssignment('stop-1', 'Short'),
        skipAssignment('stop-2', 'Closed'),
        startAssignment('stop-3'),
      ],
    });

    const { success, neutral, warning, primary } = lightColors;
    expect(getMapProps().pins.map(({ color }) => color)).toEqual([
      success,
      neutral,
      warning,
      primary,
    ]);
  });

  test('draws the travelled part in grey and the rest in the primary color', async () => {
    await renderMap({
      records: buildRecords(),
      actions: [skipAssignment('stop-1', 'Closed'), startAssignment('stop-2')],
    });

    expect(getMapProps().polylines).toMatchObject([
      { id: 'travelled', color: lightColors.borderStrong },
      { id: 'remaining', color: lightColors.primary },
    ]);
  });

  test('counts the pending stops in the header', async () => {
    await renderMap({ actions: [startAssignment('stop-3')] });

    expect(screen.getByText('Today · 3 stops pending')).toBeOnTheScreen();
  });

  test('follows the date selected on Stops', async () => {
    const records = buildRouteRecords([1, 2], { date: TOMORROW });
    await renderMap({ records, date: TOMORROW });

    expect(screen.getByText('Wed, Jan 13 · 2 stops pending')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('fits every stop when the map opens', async () => {
    await renderMap();

    expect(getMapProps().camera.coordinates).toHaveLength(4);
  });

  test('centers on the current position', async () => {
    const { services } = await renderMap();

    await press('Center on my position');

    expect(getMapProps().camera).toEqual({
      center: services.geolocation.position,
    });
  });

  test('returns to the whole route', async () => {
    await renderMap();
    await press('Center on my position');

    await press('Show whole route');

    expect(getMapProps().camera.coordinates).toHaveLength(4);
  });

  test('stays where it is when only the order changes', async () => {
    await renderMap();
    await press('Center on my position');

    await dragRow(0, 2);

    expect(getMapProps().camera).toHaveProperty('center');
  });

  test('stays where it is when a notice comes and goes', async () => {
    const app = await renderMap();
    await app.goOffline();
    const notice = screen.getByText('The map didn’t load');
    const setNoticeHeight = height =>
      runAndFlush(() =>
        fireEvent(notice, 'layout', { nativeEvent: { layout: { height } } }),
      );
    await setNoticeHeight(72);
    await press('Center on my position');

    await setNoticeHeight(0);
    await setNoticeHeight(72);

    expect(getMapProps().camera).toHaveProperty('center');
  });

  test('fits again when a stop is removed', async () => {
    const app = await renderMap();

    app.server.deleteAssignment('stop-4');
    await app.sync();

    expect(getMapProps().camera.coordinates).toHaveLength(3);
  });
});

describe('without stops to draw', () => {
  test('says that the day is empty', async () => {
    await renderMap({ records: buildRecords({ stopCount: 0 }) });

    expect(
      screen.getByText('No stops assigned for this date.'),
    ).toBeOnTheScreen();
  });

  test('says that an uncached date is not downloaded when offline', async () => {
    const app = await renderMap();
    await app.goOffline();

    await selectDate(UNCACHED_DATE);
    await press('Map', 'tab');

    expect(screen.getByText('This date isn’t downloaded')).toBeOnTheScreen();
  });

  test('shows progress until the date has downloaded', async () => {
    const { services } = await renderMap();
    const deliverResponse = services.connection.delayNextResponse(/sync/);

    await selectDate(UNCACHED_DATE);
    await press('Map', 'tab');
    expect(screen.getByLabelText('Loading stops')).toBeOnTheScreen();

    await runAndFlush(deliverResponse);
    expect(screen.queryByLabelText('Loading stops')).not.toBeOnTheScreen();
  });
});
