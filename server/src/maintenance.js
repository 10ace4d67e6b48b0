import { addMilliseconds, MS_PER_MINUTE, toTimestamp } from '@dropline/domain';
import { lt } from 'drizzle-orm';
import { REFRESH_TOKEN_LIFETIME_MS } from './auth/sessions.js';
import {
  idempotencyRecords,
  sessions,
  sessionTokens,
  signInCodes,
  signInRequests,
} from './db/schema/index.js';
import { closeOverdueBreaks } from './routes/breaks/autoClose.js';
import { MS_PER_DAY } from './utils/time.js';

const MAINTENANCE_INTERVAL_MS = MS_PER_MINUTE;
// A phone can retry a write after weeks offline, and after signing in again.
const IDEMPOTENCY_RETENTION_MS = 180 * MS_PER_DAY;

const EXPIRY_RULES = [
  { column: signInRequests.expiresAt, retentionMs: 0 },
  { column: signInCodes.expiresAt, retentionMs: 0 },
  { column: sessions.expiresAt, retentionMs: 0 },
  { column: sessionTokens.issuedAt, retentionMs: REFRESH_TOKEN_LIFETIME_MS },
  {
    column: idempotencyRecords.createdAt,
    retentionMs: IDEMPOTENCY_RETENTION_MS,
  },
];

/** Closes overdue breaks and deletes expired rows. Processes may run it at once. */
export async function runMaintenance(db, now) {
  await closeOverdueBreaks(db, now);
  for (const { column, retentionMs } of EXPIRY_RULES) {
    await db
      .delete(column.table)
      .where(lt(column, addMilliseconds(now, -retentionMs)));
  }
}

export function startMaintenance({ db, clock, logger }) {
  let currentRun = null;
  const interval = setInterval(() => {
    currentRun ??= runMaintenance(db, toTimestamp(clock.now()))
      .catch(error => logger.error({ error }, 'Maintenance failed'))
      .finally(() => {
        currentRun = null;
      });
  }, MAINTENANCE_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(interval);
      await currentRun;
    },
  };
}
