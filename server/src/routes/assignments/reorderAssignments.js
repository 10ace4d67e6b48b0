import { applyReorder } from '@dropline/domain';
import { findAccount } from '../../auth/accounts.js';
import { lockCollectorDay, saveSequences } from './queries.js';

export async function reorderAssignments(tx, request, context) {
  const { orgId } = context;
  const { date, collectorId } = request;
  if (!(await findAccount(tx, { orgId, userId: collectorId }))) {
    return { errorCode: 'not_found' };
  }
  const assignments = await lockCollectorDay(tx, { orgId, collectorId, date });
  const { errorCode, records } = applyReorder(assignments, request, context);
  if (errorCode) {
    return { errorCode };
  }

  const assignmentIds = records.map(record => record.id);
  await saveSequences(tx, { orgId, ids: assignmentIds });
  return {
    status: 200,
    body: { assignments: records },
    events: [
      {
        type: 'assignments.reordered',
        record: { date, collectorId, assignmentIds },
      },
    ],
  };
}
