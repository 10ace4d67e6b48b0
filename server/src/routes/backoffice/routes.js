import { Hono } from 'hono';
import * as v from 'valibot';
import { runTransaction } from '../../db/database.js';
import { sendCompressedJson } from '../../http/compression.js';
import { ApiError } from '../../http/errors.js';
import { describeOperation } from '../../http/openapi.js';
import {
  describeJsonBody,
  readJsonObject,
  validateParams,
  validateQuery,
} from '../../middleware/validate.js';
import {
  dateSchema,
  defineInteger,
  idParamSchema,
} from '../../schemas/fields.js';
import {
  assignmentListSchema,
  defineRecord,
  eventSchema,
} from '../../schemas/records.js';
import { readEvents } from '../../writes/events.js';
import { listAssignmentsByDate } from '../assignments/queries.js';
import { DELETABLE_COLLECTIONS } from './deletes.js';
import { importBatch } from './import/importBatch.js';
import { parseBatch } from './import/parseBatch.js';
import { batchResultSchema, batchSchema } from './import/schemas.js';
import { createWriteQueue } from './writeQueue.js';

const MAX_BATCH_BYTES = 20 * 1024 * 1024;
const MAX_EVENT_PAGE_SIZE = 1000;
const DEFAULT_EVENT_PAGE_SIZE = 100;

const eventQuerySchema = v.object({
  cursor: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^\d{0,18}$/, 'must be the nextCursor of an earlier response'),
      v.transform(cursor => cursor || '0'),
    ),
    '',
  ),
  limit: v.optional(
    v.pipe(
      v.string(),
      v.transform(limit => Number(limit || DEFAULT_EVENT_PAGE_SIZE)),
      defineInteger(1, MAX_EVENT_PAGE_SIZE),
    ),
    '',
  ),
});

const eventPageSchema = defineRecord('EventPage', {
  events: v.array(eventSchema),
  nextCursor: v.string(),
});

function describeBackOfficeOperation(operation) {
  return describeOperation({
    ...operation,
    tags: ['Back office'],
    securityScheme: 'apiKey',
  });
}

export function createBackOfficeRoutes({ db, alarmCodeCipher, requireApiKey }) {
  const runWrite = createWriteQueue(db);
  const routes = new Hono().use(requireApiKey);

  routes.put(
    '/records',
    describeBackOfficeOperation({
      operationId: 'importRecords',
      summary: 'Create or update records',
      description:
        'Takes up to 10,000 records and 20 MB, in any order. Invalid input fails the whole batch. Sending the same records again changes nothing.',
      response: {
        status: 200,
        description:
          'The batch is stored, except for the changes in `conflicts`.',
        schema: batchResultSchema,
      },
    }),
    describeJsonBody(batchSchema),
    async c => {
      const { orgId, now } = c.var;
      const batch = await parseBatch(await readJsonObject(c, MAX_BATCH_BYTES));
      const context = { orgId, now, alarmCodeCipher };
      return c.json(
        await runWrite(orgId, tx => importBatch(tx, batch, context)),
      );
    },
  );

  routes.get(
    '/assignments',
    describeBackOfficeOperation({
      operationId: 'listAssignments',
      summary: "Read a date's stops, with their current state and lines",
      response: {
        status: 200,
        description: 'The stops, by collector and sequence.',
        schema: assignmentListSchema,
      },
    }),
    validateQuery(v.object({ date: dateSchema })),
    async c => {
      const day = { orgId: c.get('orgId'), date: c.req.valid('query').date };
      const assignments = await runTransaction(
        db,
        tx => listAssignmentsByDate(tx, day),
        { isolationLevel: 'repeatable read' },
      );
      return sendCompressedJson(c, JSON.stringify({ assignments }));
    },
  );

  routes.get(
    '/events',
    describeBackOfficeOperation({
      operationId: 'listEvents',
      summary: "Read the crews' actions, oldest first",
      description:
        'Omit `cursor` to start at the beginning, then pass each `nextCursor`. `limit` is from 1 to 1000, and defaults to 100.',
      response: {
        status: 200,
        description: 'One page. It is empty when the reader has caught up.',
        schema: eventPageSchema,
      },
    }),
    validateQuery(eventQuerySchema),
    async c =>
      c.json(
        await readEvents(db, {
          orgId: c.get('orgId'),
          ...c.req.valid('query'),
        }),
      ),
  );

  for (const { name, deleteRow, ...operation } of DELETABLE_COLLECTIONS) {
    routes.delete(
      `/${name}/:id`,
      describeBackOfficeOperation({
        ...operation,
        response: { status: 204, description: 'Deleted.' },
      }),
      validateParams(idParamSchema),
      async c => {
        const { orgId, now } = c.var;
        const { id } = c.req.valid('param');
        const { rowCount } = await runWrite(orgId, tx =>
          deleteRow(tx, { orgId, id, now }),
        );
        if (rowCount === 0) {
          throw new ApiError('not_found');
        }
        return c.body(null, 204);
      },
    );
  }

  return routes;
}
