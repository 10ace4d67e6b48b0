const REQUIRED_SETTINGS = {
  android: [
    'DROPLINE_API_URL',
    'DROPLINE_ANDROID_MAPS_KEY',
    'DROPLINE_KEYSTORE_FILE',
    'DROPLINE_KEYSTORE_PASSWORD',
    'DROPLINE_KEY_ALIAS',
    'DROPLINE_KEY_PASSWORD',
  ],
  ios: ['DROPLINE_API_URL', 'DROPLINE_IOS_MAPS_KEY'],
};

// Route paths are appended to the value, so it can have no query or fragment.
const API_URL_PATTERN = /^https:\/\/[^/\s?#@][^\s?#@]*$/i;
const DEBUG_KEY_ALIAS = 'androiddebugkey';

function isValidApiUrl(apiUrl) {
  return API_URL_PATTERN.test(apiUrl) && URL.canParse(apiUrl);
}

/** Returns one message for each setting that a release build cannot use. */
function findReleaseSettingErrors(platform, settings) {
  const errors = REQUIRED_SETTINGS[platform]
    .filter(name => !settings[name]?.trim())
    .map(name => `${name} is required for a release build`);

  const apiUrl = settings.DROPLINE_API_URL?.trim();
  if (apiUrl && !isValidApiUrl(apiUrl)) {
    errors.push(
      `DROPLINE_API_URL must be an https:// URL without credentials, query or fragment, received "${apiUrl}"`,
    );
  }
  if (settings.DROPLINE_KEY_ALIAS?.toLowerCase() === DEBUG_KEY_ALIAS) {
    errors.push('DROPLINE_KEY_ALIAS must not name the debug key');
  }
  return errors;
}

module.exports = { findReleaseSettingErrors };
