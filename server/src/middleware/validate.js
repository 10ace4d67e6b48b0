import { bodyLimit } from 'hono/body-limit';
import { describeRoute, validator } from 'hono-openapi';
import * as v from 'valibot';
import { ApiError, createValidationError } from '../http/errors.js';
import {
  describeJsonContent,
  referenceErrorResponses,
} from '../http/openapi.js';

const MAX_BODY_BYTES = 256 * 1024;
const JSON_MEDIA_TYPE = /^application\/json\s*(;|$)/i;

// The decoder also removes a byte-order mark.
const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

/** Converts valibot's issues to the API's `{ path, message }`. */
export function formatIssues(issues) {
  return issues.map(issue => ({
    path: v.getDotPath(issue) ?? '',
    message: issue.message,
  }));
}

function createBodyError(message) {
  return createValidationError([{ path: '', message }]);
}

function readBytes(c, maxSize) {
  // Node enforces Content-Length, and `bodyLimit` builds a costly web stream.
  if (Number(c.req.header('Content-Length')) <= maxSize) {
    return c.req.arrayBuffer();
  }
  const limitBody = bodyLimit({
    maxSize,
    onError() {
      throw new ApiError('payload_too_large', {
        message: `The request body exceeds ${maxSize} bytes.`,
      });
    },
  });
  return limitBody(c, () => c.req.arrayBuffer());
}

async function readJson(c, maxSize) {
  try {
    return JSON.parse(utf8Decoder.decode(await readBytes(c, maxSize)));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createBodyError('must be valid JSON in UTF-8');
  }
}

export async function readJsonObject(c, maxBytes) {
  if (!JSON_MEDIA_TYPE.test(c.req.header('Content-Type'))) {
    throw new ApiError('unsupported_media_type');
  }
  const body = await readJson(c, maxBytes);
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw createBodyError('must be a JSON object');
  }
  return body;
}

export function describeJsonBody(schema) {
  return describeRoute({
    requestBody: { required: true, content: describeJsonContent(schema) },
    responses: referenceErrorResponses([400, 413, 415]),
  });
}

/**
 * Validates and documents the body, for `c.req.valid('json')`. hono-openapi's
 * own validator has no size limit and reads any other content type as `{}`.
 */
export function validateJson(schema) {
  async function validateBody(c, next) {
    const result = v.safeParse(schema, await readJsonObject(c, MAX_BODY_BYTES));
    if (!result.success) {
      throw createValidationError(formatIssues(result.issues));
    }
    c.req.addValidatedData('json', result.output);
    await next();
  }
  // The description is a property of the middleware, where the generator looks.
  return Object.assign(validateBody, describeJsonBody(schema));
}

function throwIfInvalid(result) {
  if (!result.success) {
    throw createValidationError(formatIssues(result.error));
  }
}

export function validateQuery(schema) {
  return validator('query', schema, throwIfInvalid);
}

export function validateParams(schema) {
  return validator('param', schema, throwIfInvalid);
}

export function validateHeaders(schema) {
  return validator('header', schema, throwIfInvalid);
}
