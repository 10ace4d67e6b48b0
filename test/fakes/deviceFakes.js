/** The fake for `network` and `appState`; a test calls `emit(value)`. */
export function createFakeEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

/** A test sets `permission`, and reads `scheduled`, a Map by notification id. */
export function createFakeNotifications() {
  const notifications = {
    permission: { isGranted: true, isExact: true },
    scheduled: new Map(),
    getPermission: async () => notifications.permission,
    requestPermission: async () => notifications.permission,
    schedule: async notification => {
      notifications.scheduled.set(notification.id, notification);
    },
    cancel: async id => {
      notifications.scheduled.delete(id);
    },
    cancelAll: async () => notifications.scheduled.clear(),
    openAlarmSettings: async () => {},
  };
  return notifications;
}

/** A test sets `permission`, and `position`, which is `null` when unavailable. */
export function createFakeGeolocation() {
  const geolocation = {
    permission: 'granted',
    position: { lat: 39.8, lng: -89.65 },
    getPermission: async () => geolocation.permission,
    requestPermission: async () => {
      geolocation.permission =
        geolocation.permission === 'denied' ? 'denied' : 'granted';
      return geolocation.permission;
    },
    getCurrentPosition: async () => {
      if (!geolocation.position) {
        throw new Error('The position is unavailable');
      }
      return geolocation.position;
    },
  };
  return geolocation;
}

/** `opened` lists each URL, `{ lat, lng }` or `'settings'`. */
export function createFakeLinking() {
  const opened = [];
  const open = async target => {
    opened.push(target);
  };
  return {
    opened,
    openUrl: open,
    openNavigation: open,
    openSettings: () => open('settings'),
  };
}

/** Signs in as `userId`, which a test can change; `null` cancels. */
export function createFakeSignInBrowser(server, userId) {
  const signInBrowser = {
    userId,
    authorize: async () =>
      signInBrowser.userId && server.createSignInCode(signInBrowser.userId),
  };
  return signInBrowser;
}
