import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { createMMKV } from 'react-native-mmkv';
import './index';

// jest.config.js runs this file once per platform. Only the device libraries
// are mocked: the adapters and the app are the real ones.

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({ resetGenericPassword: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ clearAll: jest.fn(), encrypt: jest.fn() })),
}));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: { registerComponent: jest.fn() },
}));

const [registeredName, getRootComponent] =
  AppRegistry.registerComponent.mock.lastCall;

/** Renders the root as the native side does, and returns the sign-in button. */
function launchApp() {
  const Root = getRootComponent();
  render(<Root apiUrl="https://dropline.example.com/" appVersion="1.0.0" />);
  return screen.findByRole('button', {
    name: 'Sign in with your organization',
  });
}

describe(`on ${Platform.OS}`, () => {
  test('registers the name that the native projects start', () => {
    expect(registeredName).toBe('Dropline');
  });

  test('shows the sign-in screen at the first launch', async () => {
    expect(await launchApp()).toBeOnTheScreen();
  });

  test('generates a cache key that the adapter accepts', async () => {
    await launchApp();

    expect(createMMKV.mock.lastCall[0].encryptionKey).toHaveLength(32);
  });

  test('signs in against the API address of the build', async () => {
    jest.spyOn(global, 'fetch').mockResolvedValue(
      new Response(null, {
        status: 204,
        headers: { 'Dropline-Api-Version': '1' },
      }),
    );
    authorize.mockRejectedValue(new Error('User cancelled flow'));

    fireEvent.press(await launchApp());

    await waitFor(() =>
      expect(
        authorize.mock.lastCall[0].serviceConfiguration.authorizationEndpoint,
      ).toBe('https://dropline.example.com/auth/authorize'),
    );
  });
});
