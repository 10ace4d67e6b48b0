import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import * as v from 'valibot';
import {
  createPlaceholders,
  definePreparedQuery,
} from '../db/preparedQueries.js';
import { idempotencyRecords } from '../db/schema/index.js';
import { ApiError } from '../http/errors.js';
import { validateHeaders } from '../middleware/validate.js';
import { defineText } from '../schemas/fields.js';
import { computeHash } from '../utils/tokens.js';

const MAX_KEY_LENGTH = 255;

export const validateIdempotencyKey = validateHeaders(
  v.object({
    'idempotency-key': v.optional(
      v.pipe(
        defineText(MAX_KEY_LENGTH),
        v.nonEmpty('must not be empty'),
        v.description(
          'A repeat with the same key returns the first result and has no second effect.',
        ),
      ),
    ),
  }),
);

/** Returns null for a request without a key. */
export function getIdempotentRequest(c) {
  const key = c.req.valid('header')['idempotency-key'];
  if (key === undefined) {
    return null;
  }
  const { method, path } = c.req;
  const input = [method, path, c.req.valid('query'), c.req.valid('json')];
  return {
    orgId: c.get('orgId'),
    userId: c.get('user').id,
    key,
    requestHash: computeHash(JSON.stringify(input)),
  };
}

const selectRecord = definePreparedQuery('select_idempotency_record', tx =>
  tx
    .select()
    .from(idempotencyRecords)
    .where(
      and(
        eq(idempotencyRecords.orgId, sql.placeholder('orgId')),
        eq(idempotencyRecords.userId, sql.placeholder('userId')),
        eq(idempotencyRecords.key, sql.placeholder('key')),
      ),
    ),
);

const insertRecord = definePreparedQuery('insert_idempotency_record', tx =>
  tx
    .insert(idempotencyRecords)
    .values(
      createPlaceholders(...Object.keys(getTableColumns(idempotencyRecords))),
    ),
);

export async function findStoredResponse(tx, request) {
  const [record] = await selectRecord(tx, request);
  if (record && record.requestHash !== request.requestHash) {
    throw new ApiError('idempotency_key_reused');
  }
  return record && { status: record.responseStatus, body: record.responseBody };
}

export async function storeResponse(tx, request, { status, body, now }) {
  await insertRecord(tx, {
    ...request,
    responseStatus: status,
    responseBody: body,
    createdAt: now,
  });
}
