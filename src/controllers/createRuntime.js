import { Mutex } from 'async-mutex';
import { createApiClient } from '../api/createApiClient';
import { createStore } from '../store/createStore';
import { serverDateReceived } from '../store/deviceSlice';
import { launchApp } from './sessionController';
import { watchDevice } from './watchDevice';
import { watchReminders } from './watchReminders';

/**
 * Builds the whole app except its screens. It keeps no module-level state, so
 * several simulated devices can run in one process.
 */
export function createRuntime(services) {
  const dependencies = {
    services,
    apiClient: createApiClient({
      baseUrl: services.apiBaseUrl,
      fetch: services.fetch,
      clock: services.clock,
      onServerDate: timing => store.dispatch(serverDateReceived(timing)),
    }),
    storageMutex: new Mutex(),
    /** Set from sign-in or launch until sign-out. */
    syncSession: null,
  };
  const store = createStore(dependencies);
  let stopFunctions = [];

  /** Resolves once the first screen can show. */
  function start() {
    stopFunctions = [
      watchReminders(store, services),
      watchDevice(store, services),
    ];
    return store.dispatch(launchApp());
  }

  function stop() {
    stopFunctions.forEach(stopWatching => stopWatching());
    dependencies.syncSession?.close();
  }

  return { store, start, stop };
}
