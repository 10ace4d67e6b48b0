import { DEFAULT_POSITION } from '../previewControls.js';

const PERMISSION_OPTIONS = {
  'Not asked yet': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
};

/** A control with `options` (label to value) is a select; any other is a checkbox. */
export const CONTROL_GROUPS = {
  Network: [
    { name: 'isOffline', label: 'Airplane mode' },
    {
      name: 'fault',
      label: 'Fault',
      options: {
        None: 'none',
        'Slow (3 s)': 'slow',
        Timeout: 'timeout',
        'Lost response': 'lostResponse',
        'Server error (500)': 'serverError',
        'Unauthorized (401)': 'unauthorized',
        'Captive portal': 'captivePortal',
      },
    },
    { name: 'shouldFailTiles', label: 'Map tiles fail' },
  ],
  Permissions: [
    {
      name: 'locationPermission',
      label: 'Location',
      options: PERMISSION_OPTIONS,
    },
    {
      name: 'notificationPermission',
      label: 'Notifications',
      options: PERMISSION_OPTIONS,
    },
    { name: 'isExactAlarmAllowed', label: 'Exact alarms' },
  ],
  Device: [
    {
      name: 'position',
      label: 'Position',
      options: {
        Springfield: DEFAULT_POSITION,
        Sherman: { lat: 39.8937, lng: -89.6048 },
        Chatham: { lat: 39.6762, lng: -89.7045 },
        Unavailable: null,
      },
    },
    {
      name: 'appState',
      label: 'App state',
      options: {
        Active: 'active',
        Inactive: 'inactive',
        Background: 'background',
      },
    },
    {
      name: 'fontScale',
      label: 'Font scale',
      options: { '100%': 1, '130%': 1.3, '200%': 2 },
    },
    { name: 'canOpenUrls', label: 'Phone, mail and maps apps' },
    { name: 'isKeychainLocked', label: 'Keychain locked' },
    { name: 'isStorageFull', label: 'Storage full' },
  ],
};
