import { resolveClientTimestamp } from '@dropline/domain';
import { runTransaction } from '../db/database.js';
import { lockUserWrites } from '../db/locks.js';
import { ApiError } from '../http/errors.js';
import { getAccountWorkDate } from '../utils/time.js';
import { appendEvents } from './events.js';
import {
  findStoredResponse,
  getIdempotentRequest,
  storeResponse,
} from './idempotency.js';

/**
 * The result of a write: `status` and `body` if it was accepted, or `errorCode`
 * (and the stored `record`, for a 409) if a rule rejected it. A rejection is a
 * result, not an exception, because it is committed too. Without `events`, it
 * gets a `write.rejected` event.
 *
 * @typedef {object} WriteResult
 * @property {number} [status]
 * @property {object} [body]
 * @property {string} [errorCode]
 * @property {object} [record]
 * @property {{ type: string, record: object }[]} [events]
 */

function getInput(c) {
  return {
    ...c.req.valid('query'),
    ...c.req.valid('json'),
    ...c.req.valid('param'),
  };
}

function createWriteContext(c, clientTimestamp) {
  const { user, organization, orgId, now } = c.var;
  return {
    orgId,
    now,
    actor: user,
    updatedAt: resolveClientTimestamp(clientTimestamp, now),
    toWorkDate: timestamp =>
      getAccountWorkDate({ user, organization }, timestamp),
  };
}

function formatRejection(c, { errorCode, record, events }) {
  const error = new ApiError(errorCode, { record });
  const request = {
    method: c.req.method,
    path: new URL(c.req.url).pathname,
    code: errorCode,
  };
  const isInvalidInput = error.status === 400;
  return {
    status: error.status,
    body: error.toResponseBody(c.get('requestId')),
    events:
      events ??
      (isInvalidInput ? [] : [{ type: 'write.rejected', record: request }]),
  };
}

async function executeWrite(tx, c, applyWrite) {
  const { updatedAt, ...input } = getInput(c);
  const context = createWriteContext(c, updatedAt);
  await lockUserWrites(tx, { orgId: context.orgId, userId: context.actor.id });

  const idempotentRequest = getIdempotentRequest(c);
  const storedResponse =
    idempotentRequest && (await findStoredResponse(tx, idempotentRequest));
  if (storedResponse) {
    return storedResponse;
  }

  const result = await applyWrite(tx, input, context);
  const {
    status,
    body = null,
    events,
  } = result.errorCode ? formatRejection(c, result) : result;
  if (idempotentRequest) {
    await storeResponse(tx, idempotentRequest, {
      status,
      body,
      now: context.now,
    });
  }
  const eventDefaults = {
    actorId: context.actor.id,
    occurredAt: context.updatedAt,
  };
  await appendEvents(
    tx,
    context,
    events.map(event => ({ ...eventDefaults, ...event })),
  );
  return { status, body };
}

/**
 * Creates the handler of a crew's write. The write, its idempotency record and
 * its events commit in one transaction.
 *
 * @param {(tx, input, context) => Promise<WriteResult>} applyWrite `input` merges
 *   the validated path, query and body. `context` is the domain's `WriteContext`
 *   plus `orgId` and `now`.
 */
export function createWriteHandler(db, applyWrite) {
  return async function handleWrite(c) {
    const { status, body } = await runTransaction(db, tx =>
      executeWrite(tx, c, applyWrite),
    );
    c.set('errorCode', body?.code);
    return body === null ? c.body(null, status) : c.json(body, status);
  };
}
