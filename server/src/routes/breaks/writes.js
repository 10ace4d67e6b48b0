import { applyBreakStart, applyBreakUpdate } from '@dropline/domain';
import { breaks } from '../../db/schema/index.js';
import { closeBreakIfOverdue } from './autoClose.js';
import {
  findBreak,
  findOpenBreak,
  listAdjacentBreaks,
  saveBreak,
} from './queries.js';

export async function startBreak(tx, fields, context) {
  const { orgId, actor } = context;
  const existingBreak = await findBreak(tx, { orgId, id: fields.id });
  if (existingBreak) {
    const isOwnBreak = existingBreak.userId === actor.id;
    return {
      errorCode: 'already_exists',
      record: isOwnBreak ? existingBreak : null,
    };
  }
  const openBreak = await findOpenBreak(tx, { orgId, userId: actor.id });
  const { errorCode, record } = applyBreakStart(fields, {
    ...context,
    otherBreaks: openBreak ? [openBreak] : [],
  });
  if (errorCode) {
    return { errorCode, record: openBreak };
  }

  const events = await closeBreakIfOverdue(tx, openBreak, context);
  const { rowCount } = await tx
    .insert(breaks)
    .values({ ...record, orgId })
    .onConflictDoNothing();
  if (rowCount === 0) {
    // Another user took the same id after the check above.
    return { errorCode: 'already_exists', events };
  }
  return {
    status: 201,
    body: record,
    events: [...events, { type: 'break.started', record }],
  };
}

/** Only an edit carries a note. An end made after 12 hours is an auto-close. */
function getEventType(update, record) {
  if (update.note?.trim()) {
    return 'break.edited';
  }
  return record.isAutoClosed ? 'break.auto_closed' : 'break.ended';
}

export async function updateBreak(tx, { id, ...update }, context) {
  const { orgId } = context;
  const storedBreak = await findBreak(tx, { orgId, id });
  if (!storedBreak) {
    return { errorCode: 'not_found' };
  }
  const otherBreaks = await listAdjacentBreaks(tx, orgId, storedBreak);
  const { errorCode, record } = applyBreakUpdate(storedBreak, update, {
    ...context,
    otherBreaks,
  });
  if (errorCode) {
    return { errorCode, record: storedBreak };
  }

  await saveBreak(tx, orgId, record);
  return {
    status: 200,
    body: record,
    events: [{ type: getEventType(update, record), record }],
  };
}
