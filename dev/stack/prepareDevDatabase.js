import pg from 'pg';
import { getAdminUrl } from '../../server/test/database.js';

const DEFAULT_DATABASE_NAME = 'dropline_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const MISSING_DATABASE_SQLSTATE = '3D000';

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseUrl() {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) {
    return replaceDatabaseName(getAdminUrl(), DEFAULT_DATABASE_NAME);
  }
  if (
    !/^postgres(ql)?:\/\//.test(DATABASE_URL) ||
    !URL.canParse(DATABASE_URL)
  ) {
    throw new Error(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
  return DATABASE_URL;
}

async function runStatement(connectionString, statement) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl, databaseName) {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (error.code !== MISSING_DATABASE_SQLSTATE) {
      throw error;
    }
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${pg.escapeIdentifier(databaseName)}`,
    );
  }
}

/** Creates the dev database if it is missing, and resolves to its URL. */
export async function prepareDevDatabase() {
  const databaseUrl = getDatabaseUrl();
  const { host, port, database } = new pg.Client(databaseUrl);
  try {
    await createDatabaseIfMissing(databaseUrl, database);
  } catch (error) {
    throw new Error(
      `Cannot use the database ${database} on PostgreSQL at ${host}:${port} (${error.message || error.code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE. "npm run dev:fake" needs no database.',
    );
  }
  return databaseUrl;
}
