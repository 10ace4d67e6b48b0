import { createRuntime } from '../../src/controllers/createRuntime.js';

const PENDING_PROMISE = new Promise(() => {});

/**
 * Runs the app on `services` until it is killed. A killed process stores and
 * sends nothing more. `shouldKill()` is asked before and after each storage
 * operation.
 */
export function startKillableProcess(services, shouldKill) {
  const appProcess = { isKilled: false, kill };

  function kill() {
    appProcess.isKilled = true;
    runtime.stop();
  }

  function isAliveAtCheckpoint() {
    if (!appProcess.isKilled && shouldKill()) {
      kill();
    }
    return !appProcess.isKilled;
  }

  /** A killed process gets `killedResult` in place of an operation's result. */
  function guardStorage(storage, killedResult) {
    const guardOperation =
      operation =>
      (...args) => {
        if (!isAliveAtCheckpoint()) {
          return killedResult;
        }
        const result = operation(...args);
        return isAliveAtCheckpoint() ? result : killedResult;
      };
    return Object.fromEntries(
      Object.entries(storage)
        .filter(([, member]) => typeof member === 'function')
        .map(([name, operation]) => [name, guardOperation(operation)]),
    );
  }

  const runtime = createRuntime({
    ...services,
    fetch: request =>
      appProcess.isKilled ? PENDING_PROMISE : services.fetch(request),
    secureStore: guardStorage(services.secureStore, PENDING_PROMISE),
    keyValueStorage: guardStorage(services.keyValueStorage, PENDING_PROMISE),
    encryptedCache: guardStorage(services.encryptedCache, undefined),
  });
  appProcess.store = runtime.store;
  runtime.start();
  return appProcess;
}
