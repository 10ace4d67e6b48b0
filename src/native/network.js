import NetInfo from '@react-native-community/netinfo';
import { skipRepeats } from './skipRepeats';

/** Both fields are null while unknown, which does not mean offline. */
function isOnline({ isConnected, isInternetReachable }) {
  return isConnected !== false && isInternetReachable !== false;
}

export function createNetwork(apiBaseUrl) {
  // configure() discards existing listeners, so it runs before any subscribe.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/healthz`,
    // Otherwise Android ignores reachabilityUrl.
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      const notify = skipRepeats(listener);
      return NetInfo.addEventListener(state => notify(isOnline(state)));
    },
  };
}
