import { REQUEST_TIMEOUT_MS } from '../../src/api/createApiClient.js';
import { openDate, syncNow } from '../../src/controllers/syncController.js';
import { expectNoLostWork } from './expectations.js';
import { runStep } from './steps.js';
import { DATES } from './environment.js';

const STEP_DURATION_MS = 250;

/** Waits for the devices to finish, launching again each one that was killed. */
async function waitForDevices({ network, devices }) {
  await network.waitUntilIdle();
  while (devices.some(device => device.isKilled())) {
    devices
      .filter(device => device.isKilled())
      .forEach(device => device.launch());
    await network.waitUntilIdle();
  }
}

async function removeFaultsAndUpload(environment) {
  for (const device of environment.devices) {
    device.faultNames = [];
    device.checkpointsUntilKill = Infinity;
    device.isOffline = false;
  }
  environment.clock.advance(REQUEST_TIMEOUT_MS);
  await waitForDevices(environment);
  await Promise.all(
    environment.devices.map(device => device.dispatch(syncNow())),
  );
  // The oldest requests arrive last, long after their retries.
  environment.network.deliverDelayed();
  await waitForDevices(environment);
}

async function downloadAllDates(environment) {
  for (const device of environment.devices) {
    DATES.forEach(date => device.dispatch(openDate(date)));
  }
  await waitForDevices(environment);
}

export async function runSchedule(environment, steps) {
  try {
    for (const step of steps) {
      await runStep(environment, step);
      await waitForDevices(environment);
      environment.clock.advance(STEP_DURATION_MS);
      await waitForDevices(environment);
    }
    await removeFaultsAndUpload(environment);
    await downloadAllDates(environment);
    await expectNoLostWork(environment);
  } finally {
    environment.devices.forEach(device => device.kill());
  }
}
