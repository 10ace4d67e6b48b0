import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { runTransaction } from '../db/database.js';
import { lockEventFeedForAppend, lockEventFeedForRead } from '../db/locks.js';
import {
  createPlaceholders,
  definePreparedQuery,
} from '../db/preparedQueries.js';
import { events } from '../db/schema/index.js';

// Transactions take event ids in one order and may commit in another. Writers
// share a lock from taking an id until they commit, and a reader takes that lock
// exclusively. No event can then appear later behind the reader's cursor.

const { orgId: orgIdColumn, ...eventColumns } = getTableColumns(events);

const insertEvent = definePreparedQuery('insert_event', tx =>
  tx
    .insert(events)
    .values(
      createPlaceholders(
        'orgId',
        'type',
        'actorId',
        'occurredAt',
        'receivedAt',
        'record',
      ),
    ),
);

/** Call this last in a transaction, because readers wait for its commit. */
export async function appendEvents(tx, { orgId, now }, newEvents) {
  if (newEvents.length === 0) {
    return;
  }
  await lockEventFeedForAppend(tx, orgId);
  for (const event of newEvents) {
    await insertEvent(tx, { actorId: null, ...event, orgId, receivedAt: now });
  }
}

/** Returns the events after `cursor`, which is the id of an event or "0". */
export async function readEvents(db, { orgId, cursor, limit }) {
  const page = await runTransaction(db, async tx => {
    await lockEventFeedForRead(tx, orgId);
    return tx
      .select({ ...eventColumns, id: sql`${events.id}`.mapWith(String) })
      .from(events)
      .where(and(eq(orgIdColumn, orgId), gt(events.id, BigInt(cursor))))
      .orderBy(events.id)
      .limit(limit);
  });
  return { events: page, nextCursor: page.at(-1)?.id ?? cursor };
}
