import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { runTransaction } from '../src/db/database.js';

/** Runs `callback(tx)` and keeps its transaction open until `commit()`. */
export function openTransaction(db, callback) {
  return new Promise((resolve, reject) => {
    const transaction = runTransaction(db, async tx => {
      await callback(tx);
      await new Promise(finish => {
        resolve({
          commit() {
            finish();
            return transaction;
          },
        });
      });
    });
    transaction.catch(reject);
  });
}

/** Waits until a query of this database is waiting for a lock. */
export async function waitUntilBlocked(db) {
  async function countBlockedQueries() {
    const { rowCount } = await db.execute(sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rowCount;
  }
  await expect
    .poll(countBlockedQueries, { timeout: 30_000 })
    .toBeGreaterThan(0);
}
