import { customType, foreignKey, primaryKey } from 'drizzle-orm/pg-core';
import pg from 'pg';

const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);

/** A timestamp that JavaScript reads and writes in `toISOString()` format. */
export const isoTimestamp = customType({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: value => parseTimestamp(value).toISOString(),
});

/**
 * Ids are unique within an organization. No index of such a table starts with
 * `orgId`: without fresh statistics the planner rates it equal to the exact
 * index, and then scans the whole organization for every lookup.
 */
export function definePrimaryKey(table) {
  return primaryKey({ columns: [table.id, table.orgId] });
}

/** The key of a table that is read by organization and has no other such index. */
export function defineOrgFirstPrimaryKey(table) {
  return primaryKey({ columns: [table.orgId, table.id] });
}

/** A foreign key that includes `orgId`, so it cannot cross organizations. */
export function defineReference(name, table, column, parentTable) {
  return foreignKey({
    name,
    columns: [table.orgId, column],
    foreignColumns: [parentTable.orgId, parentTable.id],
  });
}
