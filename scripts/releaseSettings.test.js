import { findReleaseSettingErrors } from './releaseSettings';

function buildSettings(overrides) {
  return {
    DROPLINE_API_URL: 'https://dropline.example.com',
    DROPLINE_ANDROID_MAPS_KEY: 'android-key',
    DROPLINE_IOS_MAPS_KEY: 'ios-key',
    DROPLINE_KEYSTORE_FILE: '/keys/upload.keystore',
    DROPLINE_KEYSTORE_PASSWORD: 'store-password',
    DROPLINE_KEY_ALIAS: 'upload',
    DROPLINE_KEY_PASSWORD: 'key-password',
    ...overrides,
  };
}

test.each(['android', 'ios'])('accepts complete %s settings', platform => {
  expect(findReleaseSettingErrors(platform, buildSettings())).toEqual([]);
});

test('names every missing or blank setting', () => {
  expect(findReleaseSettingErrors('ios', { DROPLINE_API_URL: ' ' })).toEqual([
    'DROPLINE_API_URL is required for a release build',
    'DROPLINE_IOS_MAPS_KEY is required for a release build',
  ]);
});

test.each([
  'https://dropline.example.com/',
  'https://example.com:8443/dropline',
  ' https://dropline.example.com ',
])('accepts the API URL "%s"', apiUrl => {
  const settings = buildSettings({ DROPLINE_API_URL: apiUrl });

  expect(findReleaseSettingErrors('ios', settings)).toEqual([]);
});

test.each([
  'http://dropline.example.com',
  'dropline.example.com',
  'https:',
  'https://dropline.example.com:port',
  'https://dropline.example.com?tenant=1',
])('rejects the API URL "%s"', apiUrl => {
  const settings = buildSettings({ DROPLINE_API_URL: apiUrl });

  expect(findReleaseSettingErrors('ios', settings)).toEqual([
    expect.stringContaining('DROPLINE_API_URL must be an https:// URL'),
  ]);
});

test('rejects the debug signing key', () => {
  const settings = buildSettings({ DROPLINE_KEY_ALIAS: 'androiddebugkey' });

  expect(findReleaseSettingErrors('android', settings)).toEqual([
    'DROPLINE_KEY_ALIAS must not name the debug key',
  ]);
});
