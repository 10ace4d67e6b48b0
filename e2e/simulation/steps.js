import { MS_PER_HOUR, MS_PER_MINUTE } from '@dropline/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { syncNow } from '../../src/controllers/syncController.js';
import { FAULT_NAMES } from './faultyNetwork.js';
import { listOtherActions, listStopActions } from './userActions.js';
import { COLLECTOR_IDS, USER_IDS } from './environment.js';

const MIN_STEP_COUNT = 15;
const MAX_STEP_COUNT = 45;
// Past a retry delay, the request timeout, the access token's life, and midnight.
const TIME_STEPS_MS = [2000, 16000, 16 * MS_PER_MINUTE, 100 * MS_PER_MINUTE];
const CLOCK_SKEWS_MS = [-2 * MS_PER_HOUR, 0, 2 * MS_PER_HOUR];

function pickItem(items, choice) {
  return items[choice % items.length];
}

/** An action that reports success must have added exactly one write. */
async function performAction(environment, device, thunk) {
  if (!thunk) {
    return;
  }
  const previousWriteCount = device.writesById.size;
  let result;
  // The promise never settles if the app is killed first.
  device.dispatch(thunk).then(value => {
    result = value;
  });
  await environment.network.waitUntilIdle();
  if (!device.isKilled()) {
    expect(device.writesById.size - previousWriteCount).toBe(
      result.errorCode ? 0 : 1,
    );
  }
}

async function exportAssignment(environment, choice, changeRecord) {
  const record = pickItem(environment.exportedAssignments, choice);
  changeRecord(record);
  await environment.backOffice.putRecords({ assignments: [record] });
}

/** `run(environment, device, choice)` performs a step; `choice` picks among its options. */
const STEPS = {
  changeStop: {
    weight: 30,
    run: (environment, device, choice) =>
      performAction(
        environment,
        device,
        pickItem(listStopActions(device.getState()), choice),
      ),
  },
  changeOtherRecord: {
    weight: 10,
    run: (environment, device, choice) =>
      performAction(
        environment,
        device,
        pickItem(listOtherActions(device.getState()), choice),
      ),
  },
  sync: {
    weight: 3,
    run(environment, device) {
      device.dispatch(syncNow());
    },
  },
  toggleConnection: {
    weight: 8,
    run: (environment, device) => device.setOffline(!device.isOffline),
  },
  injectFault: {
    weight: 12,
    run(environment, device, choice) {
      const healthyRequestCount = Math.floor(choice / FAULT_NAMES.length) % 2;
      device.faultNames.push(
        ...Array(healthyRequestCount).fill(null),
        pickItem(FAULT_NAMES, choice),
      );
    },
  },
  deliverDelayed: {
    weight: 2,
    run: environment => environment.network.deliverDelayed(),
  },
  killNow: { weight: 2, run: (environment, device) => device.kill() },
  killDuringStorage: {
    weight: 6,
    run(environment, device, choice) {
      device.checkpointsUntilKill = 1 + (choice % 16);
    },
  },
  skewClock: {
    weight: 3,
    run(environment, device, choice) {
      device.clockSkewMs = pickItem(CLOCK_SKEWS_MS, choice);
    },
  },
  advanceTime: {
    weight: 5,
    run: (environment, device, choice) =>
      environment.clock.advance(pickItem(TIME_STEPS_MS, choice)),
  },
  backOfficeChangesLoad: {
    weight: 2,
    run: (environment, device, choice) =>
      exportAssignment(environment, choice, record => {
        record.cashLoadLines[0].quantity += 10;
      }),
  },
  backOfficeReassigns: {
    weight: 1,
    run: (environment, device, choice) =>
      exportAssignment(environment, choice, record => {
        record.collectorId = COLLECTOR_IDS.find(
          id => id !== record.collectorId,
        );
        environment.withdrawnAssignmentIds.add(record.id);
      }),
  },
  backOfficeRemoves: {
    weight: 1,
    async run(environment, device, choice) {
      const { id } = pickItem(environment.exportedAssignments, choice);
      const { status } = await environment.backOffice.delete(
        `/backoffice/assignments/${id}`,
      );
      if (status === 204) {
        environment.withdrawnAssignmentIds.add(id);
      }
    },
  },
};

export const scheduleArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      ...Object.entries(STEPS).map(([name, { weight }]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    userId: fc.constantFrom(...USER_IDS),
    choice: fc.noBias(fc.nat(999)),
  }),
  { minLength: MIN_STEP_COUNT, maxLength: MAX_STEP_COUNT, size: 'max' },
);

export function runStep(environment, { name, userId, choice }) {
  const device = environment.devices.find(
    candidate => candidate.userId === userId,
  );
  return STEPS[name].run(environment, device, choice);
}
