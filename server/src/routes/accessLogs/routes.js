import { resolveClientTimestamp } from '@dropline/domain';
import { Hono } from 'hono';
import * as v from 'valibot';
import { matchKey, hasRow } from '../../db/database.js';
import { accessLogs, locations } from '../../db/schema/index.js';
import { describeOperation } from '../../http/openapi.js';
import { validateJson } from '../../middleware/validate.js';
import {
  clientTimestampSchema,
  idSchema,
  timestampSchema,
} from '../../schemas/fields.js';
import { accessLogSchema } from '../../schemas/records.js';
import { validateIdempotencyKey } from '../../writes/idempotency.js';
import { createWriteHandler } from '../../writes/writeHandler.js';

const createSchema = v.object({
  id: idSchema,
  locationId: idSchema,
  at: timestampSchema,
  updatedAt: clientTimestampSchema,
});

async function createAccessLog(
  tx,
  { id, locationId, at },
  { orgId, actor, now },
) {
  if (
    !(await hasRow(
      tx,
      locations,
      matchKey(locations, { orgId, id: locationId }),
    ))
  ) {
    return { errorCode: 'not_found' };
  }
  const record = {
    id,
    userId: actor.id,
    locationId,
    at: resolveClientTimestamp(at, now),
  };
  const { rowCount } = await tx
    .insert(accessLogs)
    .values({ ...record, orgId })
    .onConflictDoNothing();
  if (rowCount === 0) {
    return { errorCode: 'already_exists' };
  }
  return {
    status: 201,
    body: record,
    events: [{ type: 'alarm_code.revealed', occurredAt: record.at, record }],
  };
}

export function createAccessLogRoutes({ db, requireUser }) {
  return new Hono().use(requireUser, validateIdempotencyKey).post(
    '/',
    describeOperation({
      operationId: 'createAccessLog',
      tags: ['App'],
      summary: 'Record that an alarm code was revealed',
      description:
        'Accepted for any location of the organization, since the stop may have been reassigned after the reveal.',
      securityScheme: 'accessToken',
      response: {
        status: 201,
        description: 'The stored entry.',
        schema: accessLogSchema,
      },
      errorStatuses: [404, 409],
    }),
    validateJson(createSchema),
    createWriteHandler(db, createAccessLog),
  );
}
