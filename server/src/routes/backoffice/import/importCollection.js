import { isDeepStrictEqual } from 'node:util';
import { matchAnyKey } from '../../../db/database.js';
import { getIds, splitIntoChunks } from './chunks.js';
import { upsertRows } from './upsertRows.js';

/**
 * How one collection is imported.
 *
 * @typedef {object} Importer
 * @property {object} table
 * @property {(record, stored, context) => { row: object, conflicts?: object[] }} merge
 *   Returns the row to store. `stored` is undefined for a new record.
 * @property {(tx, rows, context) => Promise<object[]>} [expandRows] Adds related
 *   data to the stored rows before they are merged.
 * @property {(tx, changes, context) => Promise<void>} [save] Replaces the plain
 *   upsert. Each change is `{ row, stored }`.
 */

/** `===` equates -0, which some exports write, with the 0 that is stored for it. */
export function hasSameFields(fields, stored) {
  return Object.entries(fields).every(
    ([name, value]) =>
      value === stored[name] || isDeepStrictEqual(value, stored[name]),
  );
}

async function planChanges(tx, importer, records, context) {
  const { table, merge, expandRows } = importer;
  const rows = await tx
    .select()
    .from(table)
    .where(matchAnyKey(table, { orgId: context.orgId, ids: getIds(records) }));
  const storedRows = expandRows ? await expandRows(tx, rows, context) : rows;
  const storedById = new Map(storedRows.map(row => [row.id, row]));

  return records.map(record => {
    const stored = storedById.get(record.id);
    const { row, conflicts = [] } = merge(record, stored, context);
    return { record, stored, row, conflicts, outcome: getOutcome(row, stored) };
  });
}

function getOutcome(row, stored) {
  if (!stored) {
    return 'created';
  }
  return hasSameFields(row, stored) ? 'unchanged' : 'updated';
}

async function saveChanges(tx, { table, save }, plans, context) {
  const changes = plans.filter(plan => plan.outcome !== 'unchanged');
  if (changes.length === 0) {
    return;
  }
  await (save
    ? save(tx, changes, context)
    : upsertRows(
        tx,
        table,
        context.orgId,
        changes.map(change => change.row),
      ));
}

async function lockRows(tx, table, keys) {
  await tx
    .select({ id: table.id })
    .from(table)
    .where(matchAnyKey(table, keys))
    .orderBy(table.id)
    .for('no key update');
}

/**
 * Stores what differs, and returns `{ counts, conflicts }`. The first pass takes
 * no row lock, so an export that repeats most records delays no crew. The
 * second pass locks only the rows to update, and merges them again.
 *
 * @param {Importer} importer
 */
export async function importCollection(tx, importer, records, context) {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const conflicts = [];
  const recordsToUpdate = [];

  async function applyPlans(plans) {
    await saveChanges(tx, importer, plans, context);
    for (const plan of plans) {
      counts[plan.outcome] += 1;
      conflicts.push(...plan.conflicts);
    }
  }

  for (const chunk of splitIntoChunks(records)) {
    const plans = await planChanges(tx, importer, chunk, context);
    recordsToUpdate.push(
      ...plans
        .filter(plan => plan.outcome === 'updated')
        .map(plan => plan.record),
    );
    await applyPlans(plans.filter(plan => plan.outcome !== 'updated'));
  }

  await lockRows(tx, importer.table, {
    orgId: context.orgId,
    ids: getIds(recordsToUpdate),
  });
  for (const chunk of splitIntoChunks(recordsToUpdate)) {
    await applyPlans(await planChanges(tx, importer, chunk, context));
  }
  return { counts, conflicts };
}
