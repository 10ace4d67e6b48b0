import { Linking, Platform } from 'react-native';
import { linking } from './linking';

const DESTINATION = { lat: 39.8017, lng: -89.6437 };

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue();
});

test('opens a URL unchanged', async () => {
  await linking.openUrl('tel:+12175550142,12');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12175550142,12');
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=39.801700,-89.643700'],
  ['android', 'geo:0,0?q=39.801700,-89.643700'],
])('navigates with the maps app on %s', async (platform, expectedUrl) => {
  Platform.OS = platform;

  await linking.openNavigation(DESTINATION);

  expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
});

test('navigates in the browser when there is no maps app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));

  await linking.openNavigation(DESTINATION);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=39.801700,-89.643700',
  );
});

test('rejects when no app can navigate', async () => {
  Linking.openURL.mockRejectedValue(new Error('No handler'));

  await expect(linking.openNavigation(DESTINATION)).rejects.toThrow(
    'No handler',
  );
});

test('opens the system settings of the app', async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
