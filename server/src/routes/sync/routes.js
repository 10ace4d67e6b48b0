import { DATE_RANGE_DAYS, isDateInRange } from '@dropline/domain';
import { Hono } from 'hono';
import * as v from 'valibot';
import { sendCompressedJson } from '../../http/compression.js';
import { createValidationError } from '../../http/errors.js';
import { describeOperation } from '../../http/openapi.js';
import { validateQuery } from '../../middleware/validate.js';
import { dateSchema } from '../../schemas/fields.js';
import * as records from '../../schemas/records.js';
import { getAccountWorkDate } from '../../utils/time.js';
import { loadSnapshot } from './loadSnapshot.js';

const snapshotSchema = records.defineRecord('Snapshot', {
  organization: records.organizationSchema,
  assignments: v.array(records.assignmentWithoutLinesSchema),
  cashLoadLines: v.array(records.cashLoadLineSchema),
  locations: v.array(records.locationSchema),
  equipment: v.array(records.equipmentSchema),
  contacts: v.array(records.contactSchema),
  routes: v.array(records.routeSchema),
  breaks: v.array(records.breakSchema),
  users: v.array(records.userSchema),
  rejectedWrites: v.array(records.rejectedWriteSchema),
});

const syncOperation = describeOperation({
  operationId: 'getSnapshot',
  tags: ['App'],
  summary: 'Download one day',
  description:
    "A collector gets their own stops, and a supervisor the organization's. The caller's in-progress stop and open break are included whatever their date. `date` must be within 7 days of today.",
  securityScheme: 'accessToken',
  response: {
    status: 200,
    description: 'One consistent snapshot.',
    schema: snapshotSchema,
  },
});

export function createSyncRoutes(dependencies) {
  async function handleSync(c) {
    const { user, organization, now } = c.var;
    const { date } = c.req.valid('query');
    if (!isDateInRange(date, getAccountWorkDate({ user, organization }, now))) {
      throw createValidationError([
        {
          path: 'date',
          message: `must be within ${DATE_RANGE_DAYS} days of today`,
        },
      ]);
    }
    const json = await loadSnapshot(dependencies, {
      user,
      organization,
      date,
      now,
    });
    return sendCompressedJson(c, json);
  }

  return new Hono().get(
    '/',
    syncOperation,
    dependencies.requireUser,
    validateQuery(v.object({ date: dateSchema })),
    handleSync,
  );
}
