import { runTransaction } from '../../../db/database.js';
import { lockBackOfficeWrites } from '../../../db/locks.js';
import { createValidationError } from '../../../http/errors.js';
import { checkAgainstStored } from './checkAgainstStored.js';
import { importCollection } from './importCollection.js';
import { IMPORTERS } from './importers.js';
import { COLLECTION_NAMES } from './schemas.js';

async function importCollections(tx, batch, context) {
  await lockBackOfficeWrites(tx, context.orgId);
  await checkAgainstStored(tx, context.orgId, batch);

  const result = { counts: {}, conflicts: [] };
  for (const name of COLLECTION_NAMES) {
    const { counts, conflicts } = await importCollection(
      tx,
      IMPORTERS[name],
      batch[name],
      context,
    );
    result.counts[name] = counts;
    result.conflicts = result.conflicts.concat(conflicts);
  }
  return result;
}

/**
 * Stores a parsed batch in one transaction, and returns the response body.
 *
 * @param {{ orgId: string, now: string, alarmCodeCipher: object }} context
 */
export async function importBatch(db, batch, context) {
  try {
    return await runTransaction(db, tx =>
      importCollections(tx, batch, context),
    );
  } catch (error) {
    // Another organization's batch took the subject after the check.
    if (error.cause?.constraint === 'users_active_sso_subject') {
      throw createValidationError([
        {
          path: 'users',
          message: 'has an ssoSubject that belongs to another active user',
        },
      ]);
    }
    throw error;
  }
}
