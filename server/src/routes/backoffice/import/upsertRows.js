import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

const KEY_FIELDS = ['orgId', 'id'];

function joinWithCommas(items) {
  return sql.join(items, sql`, `);
}

/**
 * Inserts or updates rows that all have the same fields. They travel as one JSON
 * parameter, because Drizzle's own insert takes milliseconds for every few rows.
 */
export async function upsertRows(tx, table, orgId, rows) {
  if (rows.length === 0) {
    return;
  }
  // Assigning a key column, even its own value, takes the row lock that blocks
  // every foreign key check, which deadlocks with the crews' writes.
  const fields = Object.keys(rows[0]).filter(
    field => !KEY_FIELDS.includes(field),
  );
  const columns = fields.map(field => sql.identifier(toSnakeCase(field)));
  const definitions = fields.map(
    field =>
      sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`,
  );
  const updates = columns.map(column => sql`${column} = excluded.${column}`);

  await tx.execute(sql`
    insert into ${table} (org_id, id, ${joinWithCommas(columns)})
    select ${orgId}, *
    from json_to_recordset(${JSON.stringify(rows)}) as input(id text, ${joinWithCommas(definitions)})
    on conflict (org_id, id) do update set ${joinWithCommas(updates)}`);
}
