import { Hono } from 'hono';
import * as v from 'valibot';
import { describeOperation } from '../../http/openapi.js';
import { validateJson, validateParams } from '../../middleware/validate.js';
import {
  clientTimestampSchema,
  idParamSchema,
  idSchema,
  noteSchema,
  timestampSchema,
} from '../../schemas/fields.js';
import { breakSchema } from '../../schemas/records.js';
import { validateIdempotencyKey } from '../../writes/idempotency.js';
import { createWriteHandler } from '../../writes/writeHandler.js';
import { startBreak, updateBreak } from './writes.js';

const startSchema = v.object({
  id: idSchema,
  startAt: timestampSchema,
  updatedAt: clientTimestampSchema,
});

const updateSchema = v.object({
  startAt: v.optional(timestampSchema),
  endAt: v.optional(timestampSchema),
  note: v.nullish(noteSchema),
  updatedAt: clientTimestampSchema,
});

export function createBreakRoutes({ db, requireUser }) {
  const routes = new Hono().use(requireUser, validateIdempotencyKey);

  routes.post(
    '/',
    describeOperation({
      operationId: 'startBreak',
      tags: ['App'],
      summary: 'Start a break, under an id that the client generates',
      securityScheme: 'accessToken',
      response: {
        status: 201,
        description: 'The open break.',
        schema: breakSchema,
      },
      errorStatuses: [409],
    }),
    validateJson(startSchema),
    createWriteHandler(db, startBreak),
  );

  routes.patch(
    '/:id',
    describeOperation({
      operationId: 'updateBreak',
      tags: ['App'],
      summary: "End or edit one of the caller's breaks",
      description:
        "`endAt` alone ends an open break. Anything else is an edit, which needs `note` and must be made on the break's date.",
      securityScheme: 'accessToken',
      response: {
        status: 200,
        description: 'The stored break.',
        schema: breakSchema,
      },
      errorStatuses: [403, 404, 409],
    }),
    validateParams(idParamSchema),
    validateJson(updateSchema),
    createWriteHandler(db, updateBreak),
  );

  return routes;
}
