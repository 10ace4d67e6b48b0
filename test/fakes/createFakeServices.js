import { systemClock } from '../../src/utils/systemClock';
import { createFakeConnection } from './createFakeConnection';
import {
  createFakeEventSource,
  createFakeGeolocation,
  createFakeLinking,
  createFakeNotifications,
  createFakeSignInBrowser,
} from './deviceFakes';
import {
  createFakeEncryptedCache,
  createFakeKeyValueStorage,
  createFakeSecureStore,
} from './storageFakes';

/**
 * One phone's services, without the components. A test sets `clock.skewMs` to
 * make the phone's clock wrong, and controls requests through `connection`.
 */
export function createFakeServices(server, userId = 'dana') {
  const connection = createFakeConnection(server);
  const clock = {
    ...systemClock,
    skewMs: 0,
    now: () => systemClock.now() + clock.skewMs,
  };
  return {
    apiBaseUrl: 'https://api.dropline.test',
    appVersion: '1.0.0',
    connection,
    fetch: connection.fetch,
    clock,
    secureStore: createFakeSecureStore(),
    encryptedCache: createFakeEncryptedCache(),
    keyValueStorage: createFakeKeyValueStorage(),
    signInBrowser: createFakeSignInBrowser(server, userId),
    network: createFakeEventSource(),
    appState: createFakeEventSource(),
    geolocation: createFakeGeolocation(),
    notifications: createFakeNotifications(),
    linking: createFakeLinking(),
  };
}
