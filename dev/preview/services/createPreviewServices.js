import { version } from '../../../package.json';
import { systemClock } from '../../../src/utils/systemClock.js';
import { createFakeMapView } from '../map/createFakeMapView.js';
import { FakeDateTimePicker } from '../picker/FakeDateTimePicker.js';
import { createFakeSignInBrowser } from './createFakeSignInBrowser.js';
import { createFetchWithFaults } from './createFetchWithFaults.js';
import {
  createFakeAppState,
  createFakeGeolocation,
  createFakeLinking,
  createFakeNetwork,
  createFakeNotifications,
} from './deviceFakes.js';
import {
  createFakeEncryptedCache,
  createFakeKeyValueStorage,
  createFakeSecureStore,
} from './storageFakes.js';

export function createPreviewServices(controls) {
  const apiBaseUrl = `${window.location.origin}/api`;
  return {
    apiBaseUrl,
    appVersion: version,
    fetch: createFetchWithFaults(controls),
    clock: systemClock,
    secureStore: createFakeSecureStore(controls),
    encryptedCache: createFakeEncryptedCache(),
    keyValueStorage: createFakeKeyValueStorage(controls),
    signInBrowser: createFakeSignInBrowser({ apiBaseUrl, controls }),
    network: createFakeNetwork(controls),
    appState: createFakeAppState(controls),
    geolocation: createFakeGeolocation(controls),
    notifications: createFakeNotifications(controls),
    linking: createFakeLinking(controls),
    MapView: createFakeMapView(controls),
    DateTimePicker: FakeDateTimePicker,
  };
}
