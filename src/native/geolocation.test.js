import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { createGeolocation } from './geolocation';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the check result %s to %s', async (result, expected) => {
  checkMultiple.mockResolvedValue({ location: result });

  expect(await createGeolocation().getPermission()).toBe(expected);
});

test.each([
  ['ios', ['ios.permission.LOCATION_WHEN_IN_USE']],
  [
    'android',
    [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ],
  ],
])('requests the foreground permissions on %s', async (platform, expected) => {
  Platform.OS = platform;
  requestMultiple.mockResolvedValue({});

  await createGeolocation().requestPermission();

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

test('accepts an approximate location', async () => {
  requestMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });

  expect(await createGeolocation().requestPermission()).toBe('granted');
});

describe('after the user denies the request', () => {
  let geolocation;

  beforeEach(async () => {
    requestMultiple.mockResolvedValue({ location: 'denied' });
    geolocation = createGeolocation();
    await geolocation.requestPermission();
  });

  test('reports denied although Android could prompt again', async () => {
    checkMultiple.mockResolvedValue({ location: 'denied' });

    expect(await geolocation.getPermission()).toBe('denied');
  });

  test('reports a later grant in the system settings', async () => {
    checkMultiple.mockResolvedValue({ location: 'granted' });

    expect(await geolocation.getPermission()).toBe('granted');
  });
});

test('returns the current position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 39.8, longitude: -89.6 } }),
  );

  expect(await createGeolocation().getCurrentPosition()).toEqual({
    lat: 39.8,
    lng: -89.6,
  });
});

test('rejects with the code of a position error', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ code: 3, message: 'Timed out' }),
  );

  await expect(createGeolocation().getCurrentPosition()).rejects.toThrow(
    'code 3: Timed out',
  );
});
