import { sql } from 'drizzle-orm';

/** Returns `{ name: placeholder }`, to use in place of an object of values. */
export function createPlaceholders(...names) {
  return Object.fromEntries(names.map(name => [name, sql.placeholder(name)]));
}

/**
 * Returns `execute(db, values)` for a query with placeholders. Drizzle builds
 * it and PostgreSQL parses it once for each connection, not for each request.
 */
export function definePreparedQuery(name, buildQuery) {
  const queriesByDatabase = new WeakMap();
  return function executeQuery(db, values) {
    if (!queriesByDatabase.has(db)) {
      queriesByDatabase.set(db, buildQuery(db).prepare(name));
    }
    return queriesByDatabase.get(db).execute(values);
  };
}
