/**
 * Normalizes the DROPLINE_API_URL build setting. Only a debug build can lack
 * it, because Gradle and Xcode validate it before a release build.
 */
export function resolveApiBaseUrl(apiUrl) {
  const apiBaseUrl = apiUrl.trim().replace(/\/+$/, '');
  if (__DEV__ && !apiBaseUrl) {
    return 'http://localhost:4000';
  }
  return apiBaseUrl;
}
