import { Hono } from 'hono';
import * as v from 'valibot';
import { describeOperation } from '../../http/openapi.js';
import {
  validateJson,
  validateParams,
  validateQuery,
} from '../../middleware/validate.js';
import { contactEntries } from '../../schemas/contactFields.js';
import {
  clientTimestampSchema,
  idParamSchema,
  idSchema,
} from '../../schemas/fields.js';
import { contactSchema } from '../../schemas/records.js';
import { validateIdempotencyKey } from '../../writes/idempotency.js';
import { createWriteHandler } from '../../writes/writeHandler.js';
import { createContact, deleteContact, updateContact } from './writes.js';

const createSchema = v.object({
  id: idSchema,
  locationId: idSchema,
  ...contactEntries,
  updatedAt: clientTimestampSchema,
});
const updateSchema = v.partial(v.omit(createSchema, ['id', 'locationId']));
const deleteQuerySchema = v.pick(createSchema, ['updatedAt']);

const sharedOperationFields = {
  tags: ['App'],
  description:
    'A collector may change contacts only at locations where they have a stop on some date.',
  securityScheme: 'accessToken',
  errorStatuses: [403, 404, 409],
};

export function createContactRoutes({ db, requireUser }) {
  const routes = new Hono().use(requireUser, validateIdempotencyKey);

  routes.post(
    '/',
    describeOperation({
      ...sharedOperationFields,
      operationId: 'createContact',
      summary: 'Add a contact, under an id that the client generates',
      response: {
        status: 201,
        description: 'The stored contact.',
        schema: contactSchema,
      },
    }),
    validateJson(createSchema),
    createWriteHandler(db, createContact),
  );

  routes.patch(
    '/:id',
    describeOperation({
      ...sharedOperationFields,
      operationId: 'updateContact',
      summary: 'Edit a contact',
      response: {
        status: 200,
        description: 'The stored contact.',
        schema: contactSchema,
      },
    }),
    validateParams(idParamSchema),
    validateJson(updateSchema),
    createWriteHandler(db, updateContact),
  );

  routes.delete(
    '/:id',
    describeOperation({
      ...sharedOperationFields,
      operationId: 'deleteContact',
      summary: 'Delete a contact',
      response: { status: 204, description: 'Deleted, now or earlier.' },
    }),
    validateParams(idParamSchema),
    validateQuery(deleteQuerySchema),
    createWriteHandler(db, deleteContact),
  );

  return routes;
}
