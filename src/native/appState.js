import { AppState, Platform } from 'react-native';
import { skipRepeats } from './skipRepeats';

/**
 * Android has no 'inactive' state, so losing window focus represents it. Focus
 * events also follow a move to the background, and must not override that.
 */
function subscribeToWindowFocus(notify) {
  function notifyInForeground(state) {
    if (AppState.currentState === 'active') {
      notify(state);
    }
  }
  return [
    AppState.addEventListener('blur', () => notifyInForeground('inactive')),
    AppState.addEventListener('focus', () => notifyInForeground('active')),
  ];
}

export const appState = {
  subscribe(listener) {
    const notify = skipRepeats(listener);
    const subscriptions = [
      AppState.addEventListener('change', notify),
      ...(Platform.OS === 'android' ? subscribeToWindowFocus(notify) : []),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
