import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { createDatabase } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { createApiClient } from './apiClient.js';
import { createTestDatabase } from './database.js';
import { TEST_ENV } from './environment.js';
import { getTimestamp } from './factories.js';
import { createTestOrganization } from './testOrganization.js';

function createFakeClock() {
  let epochMs = Date.parse(getTimestamp('10:00'));
  return {
    now: () => epochMs,
    advance(durationMs) {
      epochMs += durationMs;
    },
    set(timestamp) {
      epochMs = Date.parse(timestamp);
    },
  };
}

/**
 * Gives the test file its own database, and each test a new app, clock, log and
 * organization. The result has the members of `createTestOrganization`, and
 * `app`, `db`, `clock`, `logLines`, `anonymous`, `createApp(env)` and
 * `addOrganization(fields)`.
 */
export function useTestServer() {
  const server = { logLines: [] };
  const logger = createLogger('debug', {
    write: line => server.logLines.push(line),
  });

  server.loadConfig = env =>
    loadConfig({
      ...TEST_ENV,
      DATABASE_URL: server.database.databaseUrl,
      ...env,
    });
  server.createApp = env =>
    createApp({
      config: server.loadConfig(env),
      db: server.db,
      clock: server.clock,
      logger,
    });
  server.addOrganization = fields => createTestOrganization(server, fields);

  beforeAll(async () => {
    server.database = await createTestDatabase();
    server.db = createDatabase(server.loadConfig(), logger);
  });

  beforeEach(async () => {
    server.logLines = [];
    server.clock = createFakeClock();
    server.app = server.createApp();
    server.anonymous = createApiClient(server.app);
    Object.assign(server, await server.addOrganization());
  });

  afterAll(async () => {
    await server.db?.$client.end();
    await server.database?.drop();
  });

  return server;
}

/** Returns every table's rows as one string, to search for stored plaintext. */
export async function dumpDatabase(db) {
  const { rows } = await db.$client.query(
    "select schema_to_xml('public', false, false, '') as dump",
  );
  return rows[0].dump;
}
