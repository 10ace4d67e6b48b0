import { availableParallelism } from 'node:os';
import { addDays } from '@dropline/domain';
import pLimit from 'p-limit';
import { createSession } from '../../src/auth/sessions.js';
import { createDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createLogger } from '../../src/logger.js';
import { createApiKey } from '../../src/organizations/apiKeys.js';
import { createOrganization } from '../../src/organizations/organizations.js';
import { buildUser } from '../factories.js';
import { sendRequestOrThrow } from './httpClient.js';
import { createCollectorBatch, createRange } from './records.js';
import { createBatchRequest } from './requests.js';
import { startServerProcess } from './serverProcess.js';

// Each statement copies the rows of date $1 to the past date $2, as completed work.
const HISTORY_STATEMENTS = [
  `insert into assignments (org_id, id, date, location_id, collector_id, route_id,
     sequence, status, instructions, started_at, completed_at, updated_at,
     updated_by, cash_load_version, exported_sequence, exported_collector_id)
   select org_id, replace(id, $1, $2), $2::date, location_id, collector_id, route_id,
     sequence, 'completed', instructions, $2::date, $2::date, $2::date,
     collector_id, 1, sequence, collector_id
   from assignments where date = $1::date`,
  `insert into cash_load_lines (org_id, id, assignment_id, line_index, kind, position,
     denomination, quantity, unit, value_cents, swap, done, changed_in_version)
   select org_id, replace(id, $1, $2), replace(assignment_id, $1, $2), line_index, kind,
     position, denomination, quantity, unit, value_cents, swap, true, 1
   from cash_load_lines where id between $1 and $1 || '~'`,
  `insert into breaks (org_id, id, user_id, date, start_at, end_at, is_auto_closed, updated_at)
   select org_id, $2 || collector_id, collector_id, $2::date, $2::date + time '12:00',
     $2::date + time '12:30', false, $2::date
   from assignments where date = $1::date and sequence = 1`,
];

async function copyDay(db, sourceDate, targetDate) {
  const client = await db.$client.connect();
  // Skips the foreign key checks, which take most of the time of a bulk insert.
  await client.query('set session_replication_role = replica');
  for (const statement of HISTORY_STATEMENTS) {
    await client.query(statement, [sourceDate, targetDate]);
  }
  await client.query('reset session_replication_role');
  client.release();
}

async function insertHistory(db, today, dayCount) {
  await pLimit(availableParallelism()).map(createRange(dayCount), index =>
    copyDay(db, today, addDays(today, index - dayCount)),
  );
  // Autovacuum would have analyzed only the tables that have rows.
  await db.$client.query(
    'vacuum analyze users, routes, locations, equipment, contacts, assignments, cash_load_lines, breaks',
  );
  await db.$client.query('checkpoint');
}

async function importBatches(databaseUrl, apiKey, batches) {
  const server = await startServerProcess(databaseUrl);
  for (const batch of batches) {
    await sendRequestOrThrow(server, createBatchRequest(apiKey, batch));
  }
  await server.kill();
}

/**
 * Fills an empty database with one organization, whose users are signed in.
 * Today's records go through the back-office API, and the history is copied
 * from them in SQL. Close the result's `db` when done.
 */
export async function seedDatabase(
  databaseUrl,
  { collectorCount, historyDayCount },
) {
  const db = createDatabase({ databaseUrl }, createLogger('silent'));
  const now = new Date().toISOString();
  const today = now.slice(0, 10);
  await migrateDatabase(db);
  const { id: orgId } = await createOrganization(db, {
    name: 'Prairie Gaming',
    timeZone: 'UTC',
  });
  const { apiKey } = await createApiKey(db, { orgId, name: 'Export', now });

  const batches = createRange(collectorCount).map(index =>
    createCollectorBatch(`collector-${index}`, today),
  );
  await importBatches(databaseUrl, apiKey, [
    { users: [buildUser({ id: 'supervisor', role: 'supervisor' })] },
    ...batches,
  ]);
  await insertHistory(db, today, historyDayCount);

  async function signIn(userId) {
    const { accessToken } = await createSession(db, {
      orgId,
      userId,
      now: new Date().toISOString(),
    });
    return { id: userId, token: accessToken };
  }
  const collectors = await Promise.all(
    batches.map(async ({ users: [user], assignments }) => ({
      ...(await signIn(user.id)),
      assignments,
    })),
  );
  const supervisor = await signIn('supervisor');
  return { db, databaseUrl, orgId, apiKey, now, today, collectors, supervisor };
}
