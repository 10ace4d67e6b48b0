import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createFakeServices } from './fakes/createFakeServices';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { FakeMapView } from './fakes/FakeMapView';
import {
  advanceTime,
  createTestServer,
  flushPromises,
  signInDevice,
} from './testDevice';
import { WINDOW_SIZE } from './windowDimensions';

// Jest has no native view to report these, and nothing renders without them.
export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, ...WINDOW_SIZE },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function createAppServices(server, userId) {
  return {
    ...createFakeServices(server, userId),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
  };
}

/** Runs `action`, then lets storage, sync and rendering finish. No time passes. */
export async function runAndFlush(action) {
  await act(async () => {
    action?.();
    await flushPromises();
  });
  // Effects of that render can start more asynchronous work.
  await act(flushPromises);
}

/** `advanceTime` for a test that has rendered components. */
export function advanceAppTime(durationMs) {
  return act(() => advanceTime(durationMs));
}

/** Presses the control with that accessible name, and waits for the result. */
export function press(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  return runAndFlush(() => fireEvent.press(control));
}

export function enterText(label, text) {
  const field = screen.getByLabelText(label);
  return runAndFlush(() => fireEvent.changeText(field, text));
}

/**
 * Renders the whole app on fakes and, unless `isSignedIn` is false, signs in as
 * `userId`. Pass `records`, or a `server` or `services` prepared beforehand.
 */
export async function renderApp({
  records,
  userId = 'dana',
  server = createTestServer(records),
  services = createAppServices(server, userId),
  isSignedIn = true,
} = {}) {
  async function launchApp() {
    render(
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <App services={services} />
      </SafeAreaProvider>,
    );
    await runAndFlush();
  }

  function setOnline(isOnline) {
    services.connection.isOffline = !isOnline;
    return runAndFlush(() => services.network.emit(isOnline));
  }

  await launchApp();
  if (isSignedIn) {
    await press('Sign in with your organization');
  }
  return {
    server,
    services,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    /** Returning to the foreground uploads and downloads. */
    sync: () =>
      runAndFlush(() => {
        services.appState.emit('background');
        services.appState.emit('active');
      }),
    setAppState: appState =>
      runAndFlush(() => services.appState.emit(appState)),
    restart() {
      screen.unmount();
      return launchApp();
    },
  };
}

/** Renders Dana's app offline, with the writes of `thunks` in its queue. */
export async function renderAppWithQueuedWrites(...thunks) {
  const server = createTestServer();
  const device = await signInDevice(server);
  await device.goOffline();
  for (const thunk of thunks) {
    await device.run(thunk);
  }
  device.stop();
  const services = { ...createAppServices(server), ...device.services };
  return renderApp({ server, services, isSignedIn: false });
}
