import { toTimestamp } from '@dropline/domain';
import { createApp } from '../../server/src/app.js';
import { createSignInCode } from '../../server/src/auth/signIns.js';
import { createLogger } from '../../server/src/logger.js';
import { computeHash } from '../../server/src/utils/tokens.js';
import {
  TODAY,
  TOMORROW,
  buildAssignment,
  buildCassetteLine,
  buildContact,
  getTimestamp,
} from '../../server/test/factories.js';
import { createTestOrganization } from '../../server/test/testOrganization.js';
import { signIn } from '../../src/controllers/sessionController.js';
import { createFaultyNetwork } from './faultyNetwork.js';
import { createSimulatedDevice } from './simulatedDevice.js';
import { createVirtualClock } from './virtualClock.js';

export const DATES = [TODAY, TOMORROW];
export const COLLECTOR_IDS = ['collector', 'otherCollector'];
export const USER_IDS = [...COLLECTOR_IDS, 'supervisor'];

// Close enough to midnight for a schedule, or a skewed clock, to cross it.
const START_TIMESTAMP = getTimestamp('22:30');
const STOPS_PER_DAY = 2;
const CODE_VERIFIER = 'v'.repeat(43);

function createExportedAssignments() {
  return DATES.flatMap(date =>
    COLLECTOR_IDS.flatMap(collectorId =>
      Array.from({ length: STOPS_PER_DAY }, (_, index) => {
        const id = `${date}-${collectorId}-${index + 1}`;
        const cashLoadLines = [
          buildCassetteLine({ id: `${id}-a` }),
          buildCassetteLine({ id: `${id}-b` }),
        ];
        return buildAssignment({
          id,
          date,
          collectorId,
          sequence: index + 1,
          cashLoadLines,
        });
      }),
    ),
  );
}

/** Returns the function that creates each schedule's environment on the real server. */
export function createEnvironmentFactory({ config, db }) {
  let clock;
  const app = createApp({
    config,
    db,
    clock: { now: () => clock.now() },
    logger: createLogger('error'),
  });

  async function authorize({ ssoSubject }) {
    const now = toTimestamp(clock.now());
    const code = await createSignInCode(db, {
      ssoSubject,
      appCodeChallenge: computeHash(CODE_VERIFIER),
      now,
    });
    return { code, codeVerifier: CODE_VERIFIER };
  }

  /** A new organization with its back office and three signed-in devices. */
  return async function createEnvironment(networkOptions) {
    clock = createVirtualClock(START_TIMESTAMP);
    const organization = await createTestOrganization({ app, db, clock });
    const exportedAssignments = createExportedAssignments();
    await organization.backOffice.putRecords({
      assignments: exportedAssignments,
      contacts: [buildContact()],
    });

    const network = createFaultyNetwork({ app, clock, ...networkOptions });
    const devices = USER_IDS.map(userId =>
      createSimulatedDevice({
        userId,
        clock,
        network,
        authorize: () => authorize(organization.users[userId]),
      }),
    );
    await network.waitUntilIdle();
    await Promise.all(devices.map(device => device.dispatch(signIn())));
    await network.waitUntilIdle();

    return {
      ...organization,
      clock,
      network,
      devices,
      exportedAssignments,
      /** The stops that the back office removed or gave to another collector. */
      withdrawnAssignmentIds: new Set(),
    };
  };
}
