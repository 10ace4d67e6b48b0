import { MS_PER_MINUTE, toTimestamp } from '@dropline/domain';
import moment from 'moment-timezone';
import { DEMO_ORGANIZATION } from './createDemoRecords.js';

const SHIFT_START_TIME = '08:00';
const STOP_INTERVAL_MS = 35 * MS_PER_MINUTE;
const STOP_DURATION_MS = 18 * MS_PER_MINUTE;

// Today's finished stops by collector. The test login `collector` starts afresh.
const FINISHED_TODAY_COUNTS = { marcus: 7, priya: 8, tom: 3 };
const MAX_FINISHED_TODAY_COUNT = Math.max(
  ...Object.values(FINISHED_TODAY_COUNTS),
);

function getStartMs({ date, sequence }, nowMs) {
  const shiftStart = moment.tz(
    `${date}T${SHIFT_START_TIME}`,
    DEMO_ORGANIZATION.timeZone,
  );
  // Early in the day, the shift starts sooner, so that no work is in the future.
  const latestStartMs = nowMs - MAX_FINISHED_TODAY_COUNT * STOP_INTERVAL_MS;
  return (
    Math.min(shiftStart, latestStartMs) + (sequence - 1) * STOP_INTERVAL_MS
  );
}

function createOutcome(assignment, nowMs) {
  const startMs = getStartMs(assignment, nowMs);
  const updatedAt = toTimestamp(startMs + STOP_DURATION_MS);
  const lineIds = assignment.cashLoadLines.map(line => line.id);
  const completion = {
    status: 'completed',
    startedAt: toTimestamp(startMs),
    doneLineIds: lineIds,
    updatedAt,
  };
  switch (assignment.locationId) {
    case 'north-loop-9':
    case 'lakeside-6':
      return { status: 'skipped', skipReason: 'Closed', updatedAt };
    case 'i-55-south-4':
      return {
        ...completion,
        doneLineIds: lineIds.slice(1),
        discrepancyNote: 'Cassette A would not latch. Brought it back sealed.',
      };
    default:
      return completion;
  }
}

function isDue({ date, collectorId, sequence }, today) {
  const finishedCount = FINISHED_TODAY_COUNTS[collectorId] ?? 0;
  return date < today || (date === today && sequence <= finishedCount);
}

/**
 * Finishes the stops of past dates and some of today's, as their collectors
 * would. `signIn(login)` resolves to an API client.
 */
export async function recordDemoWork({
  assignments,
  today,
  signIn,
  nowMs = Date.now(),
}) {
  const clientsByLogin = new Map();
  for (const assignment of assignments.filter(item => isDue(item, today))) {
    const { id, collectorId } = assignment;
    if (!clientsByLogin.has(collectorId)) {
      clientsByLogin.set(collectorId, await signIn(collectorId));
    }
    await clientsByLogin
      .get(collectorId)
      .patch(`/assignments/${id}`, createOutcome(assignment, nowMs));
  }
}
