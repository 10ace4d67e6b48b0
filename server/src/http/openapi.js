import { describeRoute, generateSpecs, resolver } from 'hono-openapi';
import * as v from 'valibot';
import { API_VERSION } from '../middleware/requestContext.js';
import {
  assignmentSchema,
  breakSchema,
  contactSchema,
  defineRecord,
} from '../schemas/records.js';
import { API_ERRORS } from './errors.js';

const errorSchema = defineRecord('Error', {
  code: v.picklist(Object.keys(API_ERRORS)),
  message: v.string(),
  requestId: v.string(),
  issues: v.optional(
    v.array(v.strictObject({ path: v.string(), message: v.string() })),
  ),
  record: v.nullish(v.union([assignmentSchema, contactSchema, breakSchema])),
});

const ERROR_RESPONSES = {
  400: {
    name: 'BadRequest',
    description: 'Invalid input. `issues` names each field.',
  },
  401: {
    name: 'Unauthorized',
    description: 'The credential is missing, expired or revoked.',
  },
  403: { name: 'Forbidden', description: 'Not permitted.' },
  404: {
    name: 'NotFound',
    description: 'Unknown, or in another organization.',
  },
  409: {
    name: 'Conflict',
    description: "The stored state wins. `record` is the server's version.",
  },
  413: { name: 'PayloadTooLarge', description: 'The body exceeds a limit.' },
  415: { name: 'UnsupportedMediaType', description: 'The body is not JSON.' },
  429: {
    name: 'TooManyRequests',
    description: 'The rate limit is exceeded.',
    headers: {
      'Retry-After': {
        description: 'Seconds to wait.',
        schema: { type: 'integer' },
      },
    },
  },
  500: { name: 'InternalError', description: 'An unexpected failure.' },
  503: {
    name: 'ServiceUnavailable',
    description: 'The database is unavailable, or the optimizer is busy.',
  },
};

const AUTHENTICATED_ERROR_STATUSES = [400, 401, 429, 500, 503];

export function describeJsonContent(schema) {
  return { 'application/json': { schema: resolver(schema) } };
}

export function referenceErrorResponses(statuses) {
  return Object.fromEntries(
    statuses.map(status => [
      status,
      { $ref: `#/components/responses/${ERROR_RESPONSES[status].name}` },
    ]),
  );
}

/**
 * Describes a route in openapi.json. The errors that every authenticated route
 * or JSON body can cause are added; `errorStatuses` lists the others.
 *
 * @param {object} operation OpenAPI operation fields, and:
 * @param {'accessToken' | 'apiKey'} [operation.securityScheme]
 * @param {{ status: number, description: string, schema?: object }} operation.response
 * @param {number[]} [operation.errorStatuses]
 */
export function describeOperation({
  securityScheme,
  response,
  errorStatuses = [],
  ...operation
}) {
  const { status, schema, ...responseFields } = response;
  return describeRoute({
    ...operation,
    security: securityScheme ? [{ [securityScheme]: [] }] : [],
    responses: {
      [status]: {
        ...responseFields,
        content: schema && describeJsonContent(schema),
      },
      ...referenceErrorResponses(errorStatuses),
      ...referenceErrorResponses(
        securityScheme ? AUTHENTICATED_ERROR_STATUSES : [],
      ),
    },
  });
}

function describeErrorResponses() {
  return Object.fromEntries(
    Object.values(ERROR_RESPONSES).map(({ name, ...response }) => [
      name,
      { ...response, content: describeJsonContent(errorSchema) },
    ]),
  );
}

export function generateOpenApiDocument(app) {
  return generateSpecs(app, {
    defaultValidationErrorResponse: false,
    documentation: {
      info: {
        title: 'Dropline API',
        version: API_VERSION,
        description:
          'The API of the Dropline phone app and of back-office integrations. Timestamps are ISO 8601 in UTC, money is integer cents, and ids are strings that are unique within an organization.',
      },
      components: {
        responses: describeErrorResponses(),
        securitySchemes: {
          accessToken: {
            type: 'http',
            scheme: 'bearer',
            description: "A user's access token, from `POST /auth/session`.",
          },
          apiKey: {
            type: 'http',
            scheme: 'bearer',
            description: "An organization's API key, from `create-api-key`.",
          },
        },
      },
    },
  });
}
