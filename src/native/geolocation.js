import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const LOCATION_PERMISSIONS = {
  android: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

const POSITION_TIMEOUT_MS = 10_000;
const MAXIMUM_POSITION_AGE_MS = 30_000;
const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  timeout: POSITION_TIMEOUT_MS,
  maximumAge: MAXIMUM_POSITION_AGE_MS,
  // Android's "turn on location" dialog would reappear at every foreground.
  showLocationDialog: false,
  // Still try when the device's settings allow only a lower accuracy.
  forceRequestLocation: true,
};

function hasResult(resultsByPermission, result) {
  return Object.values(resultsByPermission).includes(result);
}

function getCurrentPosition() {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) =>
        reject(
          new Error(`getCurrentPosition failed with code ${code}: ${message}`),
        ),
      POSITION_OPTIONS,
    );
  });
}

export function createGeolocation() {
  const permissions = LOCATION_PERMISSIONS[Platform.OS];
  // On Android, a check cannot distinguish "denied" from "never requested".
  let hasUserDenied = false;

  async function getPermission() {
    const results = await checkMultiple(permissions);
    if (hasResult(results, RESULTS.GRANTED)) {
      return 'granted';
    }
    // The library's DENIED means that the permission can still be requested.
    const canRequest = hasResult(results, RESULTS.DENIED) && !hasUserDenied;
    return canRequest ? 'undetermined' : 'denied';
  }

  async function requestPermission() {
    const results = await requestMultiple(permissions);
    hasUserDenied = !hasResult(results, RESULTS.GRANTED);
    return hasUserDenied ? 'denied' : 'granted';
  }

  return { getPermission, requestPermission, getCurrentPosition };
}
