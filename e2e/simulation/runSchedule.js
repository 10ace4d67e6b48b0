import { REQUEST_TIMEOUT_MS } from '../../src/api/createApiClient.js';
import { openDate, syncNow } from '../../src/controllers/syncController.js';
import { expectNoLostWork } from './expectations.js';
import { runStep } from './steps.js';
import { DATES } from './world.js';

const STEP_DURATION_MS = 250;

/** Waits for the devices to finish, launching again each one that was killed. */
async function settle({ network, devices }) {
  await network.waitUntilIdle();
  while (devices.some(device => device.isKilled())) {
    devices
      .filter(device => device.isKilled())
      .forEach(device => device.launch());
    await network.waitUntilIdle();
  }
}

async function removeFaultsAndUpload(world) {
  for (const device of world.devices) {
    device.faultNames = [];
    device.checkpointsUntilKill = Infinity;
    device.isOffline = false;
  }
  world.clock.advance(REQUEST_TIMEOUT_MS);
  await settle(world);
  await Promise.all(world.devices.map(device => device.dispatch(syncNow())));
  // The oldest requests arrive last, long after their retries.
  world.network.deliverDelayed();
  await settle(world);
}

async function downloadAllDates(world) {
  for (const device of world.devices) {
    DATES.forEach(date => device.dispatch(openDate(date)));
  }
  await settle(world);
}

export async function runSchedule(world, steps) {
  try {
    for (const step of steps) {
      await runStep(world, step);
      await settle(world);
      world.clock.advance(STEP_DURATION_MS);
      await settle(world);
    }
    await removeFaultsAndUpload(world);
    await downloadAllDates(world);
    await expectNoLostWork(world);
  } finally {
    world.devices.forEach(device => device.kill());
  }
}
