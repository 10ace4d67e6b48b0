const STORAGE_KEY = 'previewControls';

export const DEFAULT_POSITION = { lat: 39.8112, lng: -89.6337 };

const DEFAULT_STATE = {
  isOffline: false,
  fault: 'none',
  appState: 'active',
  position: DEFAULT_POSITION,
  locationPermission: 'undetermined',
  notificationPermission: 'undetermined',
  isExactAlarmAllowed: true,
  canOpenUrls: true,
  shouldFailTiles: false,
  isKeychainLocked: false,
  isStorageFull: false,
  fontScale: 1,
  openedUrls: [],
  notifications: [],
};

/**
 * The state of the simulated phone. The fakes read it, and the control panel
 * and Playwright change it. It survives a reload, which simulates a relaunch.
 */
export function createPreviewControls() {
  const listeners = new Set();
  let state = {
    ...DEFAULT_STATE,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
    appState: 'active',
  };

  function getState() {
    return state;
  }

  function setState(changes) {
    const unknownName = Object.keys(changes).find(name => !(name in state));
    if (unknownName) {
      throw new Error(`Unknown preview control: ${unknownName}`);
    }
    state = { ...state, ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    listeners.forEach(listener => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Calls `listener(value)` whenever the control `name` changes. */
  function subscribeToControl(name, listener) {
    let previousValue = state[name];
    return subscribe(() => {
      if (state[name] !== previousValue) {
        previousValue = state[name];
        listener(previousValue);
      }
    });
  }

  return { getState, setState, subscribe, subscribeToControl };
}
