import { and, eq, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pRetry from 'p-retry';
import pg from 'pg';
import { isRowLockedError } from './errors.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// The retries end before the app's request timeout of 15 s.
const ROW_LOCK_RETRY_OPTIONS = {
  shouldRetry: ({ error }) => isRowLockedError(error),
  retries: Infinity,
  minTimeout: 10,
  maxTimeout: 1000,
  maxRetryTime: 12_000,
  randomize: true,
};

// Column names and prepared queries are cached by Drizzle instance, so each
// connection keeps its own.
const databasesByClient = new WeakMap();

export function wrapClient(client) {
  if (!databasesByClient.has(client)) {
    databasesByClient.set(client, drizzle({ client, casing: 'snake_case' }));
  }
  return databasesByClient.get(client);
}

/** Creates a Drizzle database on a pool. Close it with `db.$client.end()`. */
export function createDatabase({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    application_name: 'dropline',
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a large day's sync query takes longer than running it.
    options: '-c jit=off',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

  // An `error` event without a listener ends the process. A client emits it
  // whether idle or checked out, and the pool repeats it for an idle client.
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({ error }, 'Database connection lost'),
    ),
  );
  pool.on('error', () => {});

  return wrapClient(pool);
}

async function attemptTransaction(db, callback, options) {
  const client = await db.$client.connect();
  const tx = wrapClient(client);
  try {
    return await tx.transaction(() => callback(tx), options);
  } finally {
    client.release();
  }
}

/**
 * Runs `callback(tx)` in a transaction. Use it in place of `db.transaction`,
 * which never releases its connection when BEGIN fails. If a `noWait` lock
 * fails, it rolls back, waits without a connection and runs `callback` again.
 */
export function runTransaction(db, callback, options) {
  return pRetry(
    () => attemptTransaction(db, callback, options),
    ROW_LOCK_RETRY_OPTIONS,
  );
}

/** Like Drizzle's `inArray`, with one parameter however many values there are. */
export function matchAnyValue(column, values) {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The condition for one row of a table whose key is `(orgId, id)`. */
export function matchKey(table, { orgId, id }) {
  return and(eq(table.orgId, orgId), eq(table.id, id));
}

/** The condition for several rows of a table whose key is `(orgId, id)`. */
export function matchAnyKey(table, { orgId, ids }) {
  return and(eq(table.orgId, orgId), matchAnyValue(table.id, ids));
}

export async function hasRow(db, table, condition) {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(condition)
    .limit(1);
  return rows.length > 0;
}
