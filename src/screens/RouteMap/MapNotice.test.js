import { screen } from '@testing-library/react-native';
import { advanceAppTime, press } from '../../../test/renderApp';
import {
  fireMapEvent,
  getMapProps,
  getPins,
  getRows,
  renderMap,
} from '../../../test/routeMapHelpers';
import { POSITION_INTERVAL_MS } from './usePositionUpdates';
import { TILE_TIMEOUT_MS } from './useTileState';

const DENIED = { permission: 'denied' };
const NEW_POSITION = { lat: 39.9, lng: -89.7 };
const TILES_FAILED_TITLE = 'The map didn’t load';

describe('the current position', () => {
  test('shows once the undecided permission is granted', async () => {
    const { services } = await renderMap({
      geolocation: { permission: 'undetermined' },
    });

    expect(getMapProps().currentPosition).toEqual(
      services.geolocation.position,
    );
  });

  test('is not asked for again when the prompt closes unanswered', async () => {
    const requestPermission = jest.fn(async () => 'denied');
    const app = await renderMap({
      geolocation: { permission: 'undetermined', requestPermission },
    });

    await app.setAppState('inactive');
    await app.setAppState('active');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('follows the phone', async () => {
    const { services } = await renderMap();

    services.geolocation.position = NEW_POSITION;
    await advanceAppTime(POSITION_INTERVAL_MS);

    expect(getMapProps().currentPosition).toEqual(NEW_POSITION);
  });

  test('is not read while another tab shows', async () => {
    const { services } = await renderMap();
    await press('Stops', 'tab');
    const getCurrentPosition = jest.spyOn(
      services.geolocation,
      'getCurrentPosition',
    );

    await advanceAppTime(POSITION_INTERVAL_MS);

    expect(getCurrentPosition).not.toHaveBeenCalled();
  });

  test('is reported when it is unavailable', async () => {
    await renderMap({ geolocation: { position: null } });

    expect(screen.getByText('Position unavailable')).toBeOnTheScreen();
  });

  test('explains why the map cannot center on it', async () => {
    await renderMap({ geolocation: { position: null } });

    await press('Center on my position');

    expect(screen.getByText('Can’t find your position')).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  test('shows a notice, and the pins without a position', async () => {
    await renderMap({ geolocation: DENIED });

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(getPins()).toHaveLength(4);
    expect(getMapProps().currentPosition).toBeNull();
  });

  test('links to the settings', async () => {
    const { services } = await renderMap({ geolocation: DENIED });

    await press('Open location settings');

    expect(services.linking.opened).toEqual(['settings']);
  });

  test('shows a message when the settings cannot open', async () => {
    const { services } = await renderMap({ geolocation: DENIED });
    jest
      .spyOn(services.linking, 'openSettings')
      .mockRejectedValue(new Error('No activity'));

    await press('Open location settings');

    expect(screen.getByText('Couldn’t open settings')).toBeOnTheScreen();
  });

  test('is checked again on returning to the foreground', async () => {
    const app = await renderMap({ geolocation: DENIED });
    await app.setAppState('background');

    app.services.geolocation.permission = 'granted';
    await app.setAppState('active');

    expect(screen.queryByText('Location is off')).not.toBeOnTheScreen();
    expect(getMapProps().currentPosition).not.toBeNull();
  });

  test('can be dismissed', async () => {
    await renderMap({ geolocation: DENIED });

    await press('Dismiss: Location is off');

    expect(screen.queryByText('Location is off')).not.toBeOnTheScreen();
  });
});

describe('tiles', () => {
  test('count as failed after the timeout, and the pins and list remain', async () => {
    await renderMap();

    await advanceAppTime(TILE_TIMEOUT_MS);

    expect(screen.getByText(TILES_FAILED_TITLE)).toBeOnTheScreen();
    expect(getPins()).toHaveLength(4);
    expect(getRows()).toHaveLength(4);
  });

  test('count as failed at once when offline before they load', async () => {
    const app = await renderMap();

    await app.goOffline();

    expect(screen.getByText(TILES_FAILED_TITLE)).toBeOnTheScreen();
  });

  test('clear the notice when they load late', async () => {
    await renderMap();
    await advanceAppTime(TILE_TIMEOUT_MS);

    await fireMapEvent('tilesLoad');

    expect(screen.queryByText(TILES_FAILED_TITLE)).not.toBeOnTheScreen();
  });

  test('may have gaps when offline after they loaded', async () => {
    const app = await renderMap();
    await fireMapEvent('tilesLoad');

    await app.goOffline();

    expect(
      screen.getByText('Offline – the map may have gaps'),
    ).toBeOnTheScreen();
  });
});
