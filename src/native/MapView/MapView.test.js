import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DARK_MAP_STYLE } from './mapStyles';
import { MapView } from './MapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMap',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const NORTH = { lat: 39.9, lng: -89.6 };
const SOUTH = { lat: 39.7, lng: -89.7 };
const NORTH_LAT_LNG = { latitude: 39.9, longitude: -89.6 };
const SOUTH_LAT_LNG = { latitude: 39.7, longitude: -89.7 };
const PIN_LABEL = 'Stop 3, The Copper Kettle';
const PIN = {
  ...NORTH,
  id: 'a-3',
  label: '3',
  color: '#085CA7',
  textColor: '#FFFFFF',
  accessibilityLabel: PIN_LABEL,
};

function buildMap(props) {
  return (
    <MapView pins={[PIN]} polylines={[]} currentPosition={null} {...props} />
  );
}

function renderMap(props) {
  const ref = createRef();
  const nativeMap = {
    fitToCoordinates: jest.fn(),
    setCamera: jest.fn(),
    animateCamera: jest.fn(),
  };
  render(buildMap({ ref, ...props }), { createNodeMock: () => nativeMap });
  return { camera: ref.current, nativeMap };
}

function fireLayout(element) {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
}

function renderReadyMap() {
  const map = renderMap();
  fireLayout(screen.root);
  fireEvent(screen.root, 'mapReady');
  return map;
}

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
});

test('uses the Google provider', () => {
  renderMap();

  expect(screen.root).toHaveProp('provider', 'google');
});

test('applies the dark style', () => {
  renderMap({ isDark: true });

  expect(screen.root).toHaveProp('customMapStyle', DARK_MAP_STYLE);
});

test('draws a polyline', () => {
  renderMap({
    polylines: [
      { id: 'route', coordinates: [NORTH, SOUTH], color: '#085CA7', width: 4 },
    ],
  });

  expect(screen.root.findByType('Polyline').props).toEqual({
    coordinates: [NORTH_LAT_LNG, SOUTH_LAT_LNG],
    strokeColor: '#085CA7',
    strokeWidth: 4,
  });
});

test('marks the current position', () => {
  renderMap({ currentPosition: SOUTH });

  expect(screen.getByLabelText('Your position')).toHaveProp(
    'coordinate',
    SOUTH_LAT_LNG,
  );
});

test('reports that the tiles have loaded', () => {
  const onTilesLoad = jest.fn();
  renderMap({ onTilesLoad });

  fireEvent(screen.root, 'mapLoaded');

  expect(onTilesLoad).toHaveBeenCalled();
});

test.each([
  ['press', 1],
  ['marker-press', 0],
])('on the action %s, calls onMapPress %i times', (action, expectedCount) => {
  const onMapPress = jest.fn();
  renderMap({ onMapPress });

  fireEvent.press(screen.root, { nativeEvent: { action } });

  expect(onMapPress).toHaveBeenCalledTimes(expectedCount);
});

describe('a pin', () => {
  test('reports its id when pressed', () => {
    const onPinPress = jest.fn();
    renderMap({ onPinPress });

    fireEvent.press(screen.getByLabelText(PIN_LABEL));

    expect(onPinPress).toHaveBeenCalledWith('a-3');
  });

  test('stops tracking view changes after layout', () => {
    renderMap();

    fireLayout(screen.getByText('3'));

    expect(screen.getByLabelText(PIN_LABEL)).toHaveProp(
      'tracksViewChanges',
      false,
    );
  });

  test('is drawn again when its number changes', () => {
    renderMap();
    fireLayout(screen.getByText('3'));

    screen.rerender(buildMap({ pins: [{ ...PIN, label: '4' }] }));

    expect(screen.getByLabelText(PIN_LABEL)).toHaveProp(
      'tracksViewChanges',
      true,
    );
  });
});

describe('the camera', () => {
  test('does not move before layout', () => {
    const { camera, nativeMap } = renderMap();
    fireEvent(screen.root, 'mapReady');

    act(() => camera.fitToCoordinates([NORTH, SOUTH]));

    expect(nativeMap.fitToCoordinates).not.toHaveBeenCalled();
  });

  test('applies an early request once the map is ready', () => {
    const { camera, nativeMap } = renderMap();
    act(() => camera.fitToCoordinates([NORTH, SOUTH]));

    fireLayout(screen.root);
    fireEvent(screen.root, 'mapReady');

    expect(nativeMap.fitToCoordinates.mock.calls).toEqual([
      [
        [NORTH_LAT_LNG, SOUTH_LAT_LNG],
        expect.objectContaining({ animated: false }),
      ],
    ]);
  });

  test('ignores an empty list', () => {
    const { camera, nativeMap } = renderReadyMap();

    act(() => camera.fitToCoordinates([]));

    expect(nativeMap.fitToCoordinates).not.toHaveBeenCalled();
    expect(nativeMap.setCamera).not.toHaveBeenCalled();
  });

  test('shows identical coordinates at street zoom', () => {
    const { camera, nativeMap } = renderReadyMap();

    act(() => camera.fitToCoordinates([NORTH, { ...NORTH }]));

    expect(nativeMap.setCamera).toHaveBeenCalledWith({
      center: NORTH_LAT_LNG,
      zoom: 15,
    });
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'with Reduce Motion %s, animates %i of two moves',
    (shouldReduceMotion, expectedCount) => {
      useReducedMotion.mockReturnValue(shouldReduceMotion);
      const { camera, nativeMap } = renderReadyMap();

      act(() => camera.centerOn(NORTH));
      act(() => camera.centerOn(SOUTH));

      expect(nativeMap.animateCamera).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
