import { createFakeServices } from '../../test/fakes/createFakeServices.js';
import { startKillableProcess } from './killableProcess.js';

/** The app's real sync code on fake storage, with switches for every fault. */
export function createSimulatedDevice({ userId, clock, network, authorize }) {
  const device = {
    userId,
    isOffline: false,
    clockSkewMs: 0,
    /** One entry for each coming request: a fault's name, or `null`. */
    faultNames: [],
    checkpointsUntilKill: Infinity,
    /** Every write that the app ever showed as saved on the phone, by id. */
    writesById: new Map(),
    getState: () => appProcess.store.getState(),
    dispatch: thunk => appProcess.store.dispatch(thunk),
    isKilled: () => appProcess.isKilled,
    kill: () => appProcess.kill(),
    launch,
    setOffline,
  };

  const services = {
    ...createFakeServices(),
    signInBrowser: { authorize },
    clock: { ...clock, now: () => clock.now() + device.clockSkewMs },
    fetch: request =>
      network.fetch(
        request,
        device.isOffline ? 'lostRequest' : device.faultNames.shift(),
      ),
  };
  let appProcess;

  function shouldKill() {
    device.checkpointsUntilKill -= 1;
    return device.checkpointsUntilKill === 0;
  }

  function launch() {
    appProcess = startKillableProcess(services, shouldKill);
    const { store } = appProcess;
    store.subscribe(() => {
      store
        .getState()
        .records.writes.forEach(write =>
          device.writesById.set(write.id, write),
        );
    });
  }

  function setOffline(isOffline) {
    device.isOffline = isOffline;
    services.network.emit(!isOffline);
  }

  launch();
  return device;
}
