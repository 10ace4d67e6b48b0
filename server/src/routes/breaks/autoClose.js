import {
  addMilliseconds,
  autoCloseBreak,
  isOpenBreak,
  MAX_BREAK_DURATION_MS,
} from '@dropline/domain';
import { and, isNull, lt } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { lockUserWrites } from '../../db/locks.js';
import { breaks } from '../../db/schema/index.js';
import { appendEvents } from '../../writes/events.js';
import { findOpenBreak, saveBreak } from './queries.js';

/** Closes `openBreak`, if any, when it is overdue at `now`. Returns the events. */
export async function closeBreakIfOverdue(tx, openBreak, { orgId, now }) {
  const record = openBreak && autoCloseBreak(openBreak, now);
  if (!record || isOpenBreak(record)) {
    return [];
  }
  await saveBreak(tx, orgId, record);
  return [
    {
      type: 'break.auto_closed',
      actorId: null,
      occurredAt: record.endAt,
      record,
    },
  ];
}

/** Closes the overdue breaks of every organization. */
export async function closeOverdueBreaks(db, now) {
  const owners = await db
    .select({ orgId: breaks.orgId, userId: breaks.userId })
    .from(breaks)
    .where(
      and(
        isNull(breaks.endAt),
        lt(breaks.startAt, addMilliseconds(now, -MAX_BREAK_DURATION_MS)),
      ),
    );

  for (const owner of owners) {
    const context = { orgId: owner.orgId, now };
    await runTransaction(db, async tx => {
      await lockUserWrites(tx, owner);
      const openBreak = await findOpenBreak(tx, owner);
      await appendEvents(
        tx,
        context,
        await closeBreakIfOverdue(tx, openBreak, context),
      );
    });
  }
}
