import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { createDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Debian authenticates local users on its socket; Homebrew trusts localhost. */
export function getAdminUrl() {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const url = new URL('postgres://localhost/postgres');
  url.username = userInfo().username;
  if (existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)) {
    url.searchParams.set('host', DEBIAN_SOCKET_DIRECTORY);
  }
  return url.href;
}

export async function runAdminStatement(statement) {
  const client = new pg.Client(getAdminUrl());
  await client.connect().catch(error => {
    throw new Error('Cannot reach PostgreSQL. Start it, or set DATABASE_URL.', {
      cause: error,
    });
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createEmptyDatabase() {
  const name = `dropline_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`create database ${name}`);
  const url = new URL(getAdminUrl());
  url.pathname = name;
  return {
    name,
    databaseUrl: url.href,
    drop: () => runAdminStatement(`drop database ${name} with (force)`),
  };
}

/** Creates a migrated database with a random name. Call `drop()` when done. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  const db = createDatabase(database, createLogger('silent'));
  await migrateDatabase(db);
  await db.$client.end();
  return database;
}
