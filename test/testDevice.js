import { createFakeServer } from '../dev/fakeServer/createFakeServer';
import { createRuntime } from '../src/controllers/createRuntime';
import { signIn } from '../src/controllers/sessionController';
import { systemClock } from '../src/utils/systemClock';
import { buildOrganization, buildRecords } from './factories';
import { createFakeServices } from './fakes/createFakeServices';

export function createTestServer(
  records = buildRecords(),
  organization = buildOrganization(),
) {
  const server = createFakeServer({ organization, clock: systemClock });
  server.putRecords(records);
  return server;
}

/** The fakes use promises only, so one turn of the event loop settles them all. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

/** Launches the app without its screens. Each method waits for the sync it causes. */
export async function launchDevice(services) {
  let runtime;

  async function launchApp() {
    runtime = createRuntime(services);
    await runtime.start();
    await flushPromises();
  }

  async function run(thunk) {
    const result = await runtime.store.dispatch(thunk);
    await flushPromises();
    return result;
  }

  function setOnline(isOnline) {
    services.connection.isOffline = !isOnline;
    services.network.emit(isOnline);
    return flushPromises();
  }

  function setAppState(appState) {
    services.appState.emit(appState);
    return flushPromises();
  }

  function restart() {
    runtime.stop();
    return launchApp();
  }

  await launchApp();
  return {
    services,
    run,
    select: (selector, ...args) => selector(runtime.store.getState(), ...args),
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    setAppState,
    restart,
    stop: () => runtime.stop(),
  };
}

export async function signInDevice(server, userId = 'dana') {
  const device = await launchDevice(createFakeServices(server, userId));
  await device.run(signIn());
  return device;
}

/** Signs `userId` in on a second phone, which uploads after each of `thunks`. */
export async function runOnOtherDevice(server, thunks, userId = 'dana') {
  const device = await signInDevice(server, userId);
  for (const thunk of thunks) {
    await device.run(thunk);
  }
  device.stop();
}
