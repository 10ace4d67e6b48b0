import { addDays } from '@dropline/domain';
import { and, eq, getTableColumns, inArray, isNull, ne, or } from 'drizzle-orm';
import { matchKey } from '../../db/database.js';
import { breaks } from '../../db/schema/index.js';

// A caller holds `lockUserWrites` for the break's user, so no row lock is needed.

const { orgId: orgIdColumn, ...breakColumns } = getTableColumns(breaks);

async function findBreakWhere(tx, condition) {
  const [breakRecord] = await tx
    .select(breakColumns)
    .from(breaks)
    .where(condition);
  return breakRecord;
}

export function findBreak(tx, key) {
  return findBreakWhere(tx, matchKey(breaks, key));
}

export function findOpenBreak(tx, { orgId, userId }) {
  return findBreakWhere(
    tx,
    and(
      eq(orgIdColumn, orgId),
      eq(breaks.userId, userId),
      isNull(breaks.endAt),
    ),
  );
}

/** Returns the user's other breaks that an edit of this one could overlap. */
export function listAdjacentBreaks(tx, orgId, { id, userId, date }) {
  return tx
    .select(breakColumns)
    .from(breaks)
    .where(
      and(
        eq(orgIdColumn, orgId),
        eq(breaks.userId, userId),
        ne(breaks.id, id),
        or(
          isNull(breaks.endAt),
          inArray(breaks.date, [addDays(date, -1), date]),
        ),
      ),
    );
}

export async function saveBreak(tx, orgId, breakRecord) {
  await tx
    .update(breaks)
    .set(breakRecord)
    .where(matchKey(breaks, { orgId, id: breakRecord.id }));
}
