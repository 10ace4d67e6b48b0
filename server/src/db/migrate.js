import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { wrapClient } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies the pending migrations. Concurrent calls wait for each other. */
export async function migrateDatabase(db) {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(wrapClient(client), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
  } finally {
    // Destroying the connection also releases its lock.
    client.release(true);
  }
}
