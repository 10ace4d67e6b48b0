import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { loadConfig } from '../../server/src/config.js';
import { createDatabase } from '../../server/src/db/database.js';
import { createLogger } from '../../server/src/logger.js';
import { createTestDatabase } from '../../server/test/database.js';
import { TEST_ENV } from '../../server/test/environment.js';
import { runSchedule } from './runSchedule.js';
import { scheduleArbitrary } from './steps.js';
import { createEnvironmentFactory } from './environment.js';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const NO_TIMEOUT = { timeout: 0 };

let database;
let db;
let createEnvironment;

beforeAll(async () => {
  database = await createTestDatabase();
  const config = loadConfig({
    ...TEST_ENV,
    DATABASE_URL: database.databaseUrl,
  });
  db = createDatabase(config, createLogger('error'));
  createEnvironment = createEnvironmentFactory({ config, db });
});

afterAll(async () => {
  await db.$client.end();
  await database.drop();
});

function defineProperty(networkOptions) {
  return fc.asyncProperty(scheduleArbitrary, async steps =>
    runSchedule(await createEnvironment(networkOptions), steps),
  );
}

test(
  'loses no work under any schedule of actions and faults',
  NO_TIMEOUT,
  async () => {
    await fc.assert(defineProperty({ shouldDropIdempotencyKey: false }), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
      // Shrinking a failed schedule takes many minutes.
      endOnFailure: true,
    });
  },
);

test(
  'finds a write applied twice or misreported when idempotency is disabled',
  NO_TIMEOUT,
  async () => {
    const { errorInstance } = await fc.check(
      defineProperty({ shouldDropIdempotencyKey: true }),
      {
        numRuns: 200,
        seed: SEED,
        endOnFailure: true,
      },
    );

    expect(errorInstance?.stack).toContain('expectWritesAppliedOnce');
  },
);
