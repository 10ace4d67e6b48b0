import { Platform } from 'react-native';
import { systemClock } from '../utils/systemClock';
import { resolveApiBaseUrl } from './apiBaseUrl';
import { appState } from './appState';
import { DialogPicker } from './DateTimePicker/DialogPicker';
import { InlinePicker } from './DateTimePicker/InlinePicker';
import { createEncryptedCache } from './encryptedCache';
import { createGeolocation } from './geolocation';
import { keyValueStorage } from './keyValueStorage';
import { linking } from './linking';
import { MapView } from './MapView/MapView';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { secureStore } from './secureStore';
import { createSignInBrowser } from './signInBrowser';

/** Builds the `services` prop of App from the phone's libraries. */
export function createNativeServices({ apiUrl, appVersion }) {
  const apiBaseUrl = resolveApiBaseUrl(apiUrl);

  return {
    apiBaseUrl,
    appVersion,
    fetch: request => fetch(request),
    clock: systemClock,
    secureStore,
    encryptedCache: createEncryptedCache(),
    keyValueStorage,
    signInBrowser: createSignInBrowser(apiBaseUrl),
    network: createNetwork(apiBaseUrl),
    appState,
    geolocation: createGeolocation(),
    notifications: createNotifications(),
    linking,
    MapView,
    DateTimePicker: Platform.OS === 'ios' ? InlinePicker : DialogPicker,
  };
}
