import { Hono } from 'hono';
import { describeOperation } from '../../http/openapi.js';
import { validateJson, validateParams } from '../../middleware/validate.js';
import { idParamSchema } from '../../schemas/fields.js';
import {
  assignmentListSchema,
  assignmentSchema,
} from '../../schemas/records.js';
import { validateIdempotencyKey } from '../../writes/idempotency.js';
import { createWriteHandler } from '../../writes/writeHandler.js';
import { reorderAssignments } from './reorderAssignments.js';
import { assignmentUpdateSchema, reorderSchema } from './schemas.js';
import { updateAssignment } from './updateAssignment.js';

export function createAssignmentRoutes({ db, requireUser }) {
  const routes = new Hono().use(requireUser, validateIdempotencyKey);

  routes.patch(
    '/:id',
    describeOperation({
      operationId: 'updateAssignment',
      tags: ['App'],
      summary: "Change a stop's status, done lines or note, or reassign it",
      description:
        'A rejected completion or skip is recorded, and appears in `GET /sync` and in the event feed.',
      securityScheme: 'accessToken',
      response: {
        status: 200,
        description: 'The stored assignment.',
        schema: assignmentSchema,
      },
      errorStatuses: [403, 404, 409],
    }),
    validateParams(idParamSchema),
    validateJson(assignmentUpdateSchema),
    createWriteHandler(db, updateAssignment),
  );

  routes.post(
    '/reorder',
    describeOperation({
      operationId: 'reorderAssignments',
      tags: ['App'],
      summary: "Reorder the pending stops of one collector's day",
      description:
        'Ids that are not pending are ignored. Pending stops that are missing follow in their existing order.',
      securityScheme: 'accessToken',
      response: {
        status: 200,
        description: "The collector's whole day, numbered from 1.",
        schema: assignmentListSchema,
      },
      errorStatuses: [403, 404],
    }),
    validateJson(reorderSchema),
    createWriteHandler(db, reorderAssignments),
  );

  return routes;
}
