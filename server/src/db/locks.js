import { sql } from 'drizzle-orm';

// These locks last until the end of the transaction. To rule out deadlocks,
// every transaction takes those that it needs in this order:
//
//   1. lockUserWrites or lockBackOfficeWrites
//   2. row locks: contacts, then assignments, each in order of id
//   3. lockCollector
//   4. lockEventFeedForAppend
//
// A batch holds its row locks for seconds. Other requests lock rows with
// `noWait`, so that those that wait for a batch cannot occupy the whole pool.

function getLockKey(...names) {
  return sql`hashtextextended(${JSON.stringify(names)}, 0)`;
}

function acquireLock(tx, ...names) {
  return tx.execute(sql`select pg_advisory_xact_lock(${getLockKey(...names)})`);
}

/** Serializes one user's writes, which covers their idempotency keys and breaks. */
export function lockUserWrites(tx, { orgId, userId }) {
  return acquireLock(tx, 'user', orgId, userId);
}

export function lockBackOfficeWrites(tx, orgId) {
  return acquireLock(tx, 'backOffice', orgId);
}

/** Serializes the changes that depend on a collector's other assignments. */
export function lockCollector(tx, { orgId, collectorId }) {
  return acquireLock(tx, 'collector', orgId, collectorId);
}

/** A shared lock: writers do not wait for each other. */
export function lockEventFeedForAppend(tx, orgId) {
  return tx.execute(
    sql`select pg_advisory_xact_lock_shared(${getLockKey('events', orgId)})`,
  );
}

/** Waits until every event that already has an id is committed or rolled back. */
export function lockEventFeedForRead(tx, orgId) {
  return acquireLock(tx, 'events', orgId);
}
