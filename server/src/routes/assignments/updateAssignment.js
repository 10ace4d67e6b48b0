import { randomUUID } from 'node:crypto';
import { applyAssignmentUpdate, isFinishedStatus } from '@dropline/domain';
import { findAccount } from '../../auth/accounts.js';
import { lockCollector } from '../../db/locks.js';
import { rejectedWrites } from '../../db/schema/index.js';
import {
  getNextSequence,
  hasOtherStopInProgress,
  lockAssignment,
  saveAssignment,
} from './queries.js';

/** Loads what the rules need to know about records other than `assignment`. */
async function loadRelatedState(
  tx,
  orgId,
  assignment,
  { status, collectorId },
) {
  if (collectorId !== undefined) {
    await lockCollector(tx, { orgId, collectorId });
    const account = await findAccount(tx, { orgId, userId: collectorId });
    return {
      newCollector: account?.user,
      nextSequence: await getNextSequence(tx, {
        orgId,
        collectorId,
        date: assignment.date,
      }),
    };
  }
  if (status === 'in_progress') {
    await lockCollector(tx, { orgId, collectorId: assignment.collectorId });
    return {
      hasOtherStopInProgress: await hasOtherStopInProgress(
        tx,
        orgId,
        assignment,
      ),
    };
  }
  return {};
}

/** Stores a rejected completion or skip, because its cash may have moved. */
async function recordRejectedWrite(tx, { id, update, errorCode }, context) {
  const rejectedWrite = {
    id: randomUUID(),
    assignmentId: id,
    userId: context.actor.id,
    status: update.status,
    code: errorCode,
    skipReason: update.skipReason?.trim() || null,
    discrepancyNote: update.discrepancyNote?.trim() || null,
    updatedAt: context.updatedAt,
    receivedAt: context.now,
  };
  await tx
    .insert(rejectedWrites)
    .values({ ...rejectedWrite, orgId: context.orgId });
  return {
    type: 'assignment.write_rejected',
    record: { ...rejectedWrite, doneLineIds: update.doneLineIds ?? null },
  };
}

async function decideUpdate(tx, assignment, update, context) {
  if (!assignment) {
    return { errorCode: 'not_found' };
  }
  const relatedState = await loadRelatedState(
    tx,
    context.orgId,
    assignment,
    update,
  );
  return applyAssignmentUpdate(assignment, update, {
    ...context,
    ...relatedState,
  });
}

function getEventType({ status, collectorId }) {
  if (collectorId !== undefined) {
    return 'assignment.reassigned';
  }
  return status === undefined
    ? 'assignment.updated'
    : 'assignment.status_changed';
}

export async function updateAssignment(tx, { id, ...update }, context) {
  const assignment = await lockAssignment(tx, { orgId: context.orgId, id });
  const { errorCode, record } = await decideUpdate(
    tx,
    assignment,
    update,
    context,
  );
  if (!errorCode) {
    await saveAssignment(tx, context.orgId, record);
    return {
      status: 200,
      body: record,
      events: [{ type: getEventType(update), record }],
    };
  }

  // The app never sends an invalid reason, so that is bad input and not lost work.
  if (!isFinishedStatus(update.status) || errorCode === 'skip_reason_invalid') {
    return { errorCode, record: assignment };
  }
  const event = await recordRejectedWrite(
    tx,
    { id, update, errorCode },
    context,
  );
  return { errorCode, record: assignment, events: [event] };
}
