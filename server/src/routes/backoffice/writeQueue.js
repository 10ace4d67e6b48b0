import pLimit from 'p-limit';
import { runTransaction } from '../../db/database.js';
import { lockBackOfficeWrites } from '../../db/locks.js';

/**
 * Returns a function that runs `callback(tx)` as an organization's only
 * back-office write. A process runs one at a time, and the others wait without
 * a connection, so parallel batches cannot take the pool from the crews.
 */
export function createWriteQueue(db) {
  const enqueue = pLimit(1);
  return function runWrite(orgId, callback) {
    return enqueue(() =>
      runTransaction(db, async tx => {
        await lockBackOfficeWrites(tx, orgId);
        return callback(tx);
      }),
    );
  };
}
