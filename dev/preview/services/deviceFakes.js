/** Grants an undetermined permission, as if the user had accepted the prompt. */
function acceptPermissionPrompt(controls, permissionName) {
  if (controls.getState()[permissionName] === 'undetermined') {
    controls.setState({ [permissionName]: 'granted' });
  }
}

function recordOpenedUrl(controls, url) {
  const { canOpenUrls, openedUrls } = controls.getState();
  if (!canOpenUrls) {
    throw new Error(`No app handles the URL ${url}`);
  }
  controls.setState({ openedUrls: [...openedUrls, url] });
}

export function createFakeNetwork(controls) {
  return {
    subscribe(listener) {
      // NetInfo also reports the current state to each new subscriber.
      listener(!controls.getState().isOffline);
      return controls.subscribeToControl('isOffline', isOffline =>
        listener(!isOffline),
      );
    },
  };
}

export function createFakeAppState(controls) {
  return {
    subscribe: listener => controls.subscribeToControl('appState', listener),
  };
}

export function createFakeGeolocation(controls) {
  async function getPermission() {
    return controls.getState().locationPermission;
  }

  return {
    getPermission,
    requestPermission() {
      acceptPermissionPrompt(controls, 'locationPermission');
      return getPermission();
    },
    async getCurrentPosition() {
      const { locationPermission, position } = controls.getState();
      if (locationPermission !== 'granted' || !position) {
        throw new Error('The position is unavailable');
      }
      return position;
    },
  };
}

export function createFakeNotifications(controls) {
  async function getPermission() {
    const { notificationPermission, isExactAlarmAllowed } = controls.getState();
    return {
      isGranted: notificationPermission === 'granted',
      isExact: isExactAlarmAllowed,
    };
  }

  function getNotificationsExcept(id) {
    const { notifications } = controls.getState();
    return notifications.filter(notification => notification.id !== id);
  }

  return {
    getPermission,
    requestPermission() {
      acceptPermissionPrompt(controls, 'notificationPermission');
      return getPermission();
    },
    schedule: async notification =>
      controls.setState({
        notifications: [
          ...getNotificationsExcept(notification.id),
          notification,
        ],
      }),
    cancel: async id =>
      controls.setState({ notifications: getNotificationsExcept(id) }),
    cancelAll: async () => controls.setState({ notifications: [] }),
    openAlarmSettings: async () => recordOpenedUrl(controls, 'alarm-settings:'),
  };
}

export function createFakeLinking(controls) {
  return {
    openUrl: async url => recordOpenedUrl(controls, url),
    openNavigation: async ({ lat, lng }) =>
      recordOpenedUrl(controls, `geo:0,0?q=${lat},${lng}`),
    openSettings: async () => recordOpenedUrl(controls, 'app-settings:'),
  };
}
