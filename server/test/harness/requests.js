import { randomUUID } from 'node:crypto';

export function createSyncRequest({ token }, date, headers) {
  return { path: `/sync?date=${date}`, token, headers };
}

export function createBatchRequest(apiKey, body) {
  return { method: 'PUT', path: '/backoffice/records', token: apiKey, body };
}

export function createAssignmentWrite({ token }, assignment, body) {
  return {
    method: 'PATCH',
    path: `/assignments/${assignment.id}`,
    token,
    headers: { 'Idempotency-Key': randomUUID() },
    body,
  };
}

/** Returns the writes of one stop: a start, one for each line, and a completion. */
export function createStopWrites(collector, assignment, updatedAt) {
  const lineIds = assignment.cashLoadLines.map(line => line.id);
  return [
    { status: 'in_progress' },
    ...lineIds.map((_, index) => ({
      doneLineIds: lineIds.slice(0, index + 1),
    })),
    { status: 'completed', startedAt: updatedAt, doneLineIds: lineIds },
  ].map(update =>
    createAssignmentWrite(collector, assignment, {
      ...update,
      cashLoadVersion: 1,
      updatedAt,
    }),
  );
}
