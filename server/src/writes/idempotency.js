import { and, eq } from 'drizzle-orm';
import * as v from 'valibot';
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

export async function findStoredResponse(
  tx,
  { orgId, userId, key, requestHash },
) {
  const [record] = await tx
    .select()
    .from(idempotencyRecords)
    .where(
      and(
        eq(idempotencyRecords.orgId, orgId),
        eq(idempotencyRecords.userId, userId),
        eq(idempotencyRecords.key, key),
      ),
    );
  if (record && record.requestHash !== requestHash) {
    throw new ApiError('idempotency_key_reused');
  }
  return record && { status: record.responseStatus, body: record.responseBody };
}

export async function storeResponse(tx, request, { status, body, now }) {
  await tx.insert(idempotencyRecords).values({
    ...request,
    responseStatus: status,
    responseBody: body,
    createdAt: now,
  });
}
