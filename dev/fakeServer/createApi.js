import {
  getWorkDate,
  resolveClientTimestamp,
  toTimestamp,
} from '@dropline/domain';
import { Hono } from 'hono';
import { API_HEADERS } from './apiHeaders.js';
import { saveRecord } from './database.js';
import { ApiError, getOrThrow } from './errors.js';
import { createAccessLog } from './routes/accessLogs.js';
import { reorderDay, updateAssignment } from './routes/assignments.js';
import { startBreak, updateBreak } from './routes/breaks.js';
import {
  createContact,
  deleteContact,
  updateContact,
} from './routes/contacts.js';
import { optimizeRoute } from './routes/optimize.js';
import { getSnapshot } from './routes/sync.js';
import { toLocalDateTime } from './toLocalDateTime.js';

// Method, path, success status and handler of each route that needs a user.
const USER_ROUTES = [
  ['GET', '/sync', 200, getSnapshot],
  ['PATCH', '/assignments/:id', 200, updateAssignment],
  ['POST', '/assignments/reorder', 200, reorderDay],
  ['POST', '/contacts', 201, createContact],
  ['PATCH', '/contacts/:id', 200, updateContact],
  ['DELETE', '/contacts/:id', 204, deleteContact],
  ['POST', '/breaks', 201, startBreak],
  ['PATCH', '/breaks/:id', 200, updateBreak],
  ['POST', '/access-logs', 201, createAccessLog],
  ['POST', '/optimize', 200, optimizeRoute],
];

function getAccessToken(c) {
  return c.req.header('Authorization')?.replace('Bearer ', '');
}

export function createApi(dependencies) {
  const { database, organization, clock, sessions, switches } = dependencies;
  const resultsByIdempotencyKey = new Map();

  async function createHandlerContext(c) {
    const now = toTimestamp(clock.now());
    const user = sessions.authenticate(getAccessToken(c));
    const query = c.req.query();
    const body = JSON.parse((await c.req.text()) || '{}');
    return {
      database,
      organization,
      id: c.req.param('id'),
      query,
      body,
      now,
      actor: saveRecord(database.users, { ...user, lastSeenAt: now }),
      updatedAt: resolveClientTimestamp(body.updatedAt ?? query.updatedAt, now),
      toWorkDate: timestamp =>
        getWorkDate(
          toLocalDateTime(timestamp, user.timeZone),
          organization.dayStartTime,
        ),
    };
  }

  function runHandler(c, { handler, context, status }) {
    try {
      if (switches.isConflicting && context.id) {
        const [, tableName] = c.req.path.split('/');
        const record = getOrThrow(database[tableName], context.id);
        throw new ApiError('stale_write', { record });
      }
      return { status, body: handler(context) };
    } catch (error) {
      if (error instanceof ApiError) {
        return error;
      }
      throw error;
    }
  }

  async function handleUserRoute(c, { handler, status }) {
    const context = await createHandlerContext(c);
    const idempotencyKey = c.req.header('Idempotency-Key');
    const key = `${context.actor.id}:${idempotencyKey}`;
    const result =
      resultsByIdempotencyKey.get(key) ??
      runHandler(c, { handler, context, status });
    if (idempotencyKey) {
      resultsByIdempotencyKey.set(key, result);
    }
    return result.body
      ? c.json(result.body, result.status)
      : c.body(null, result.status);
  }

  const api = new Hono();
  api.use(async (c, next) => {
    const headers = {
      ...API_HEADERS,
      Date: new Date(clock.now()).toUTCString(),
    };
    Object.entries(headers).forEach(([name, value]) => c.header(name, value));
    if (switches.isUnauthorized && c.req.path !== '/healthz') {
      throw new ApiError('unauthorized');
    }
    await next();
  });
  api.onError((error, c) => {
    if (error instanceof ApiError) {
      return c.json(error.body, error.status);
    }
    throw error;
  });
  api.notFound(c => c.json(new ApiError('not_found').body, 404));

  api.get('/healthz', c => c.body(null, 204));
  api.post('/auth/session', async c =>
    c.json(sessions.signIn(await c.req.json())),
  );
  api.post('/auth/refresh', async c =>
    c.json(sessions.refresh(await c.req.json())),
  );
  api.delete('/auth/session', c => {
    sessions.signOut(getAccessToken(c));
    return c.body(null, 204);
  });
  for (const [method, path, status, handler] of USER_ROUTES) {
    api.on(method, path, c => handleUserRoute(c, { handler, status }));
  }
  return api;
}
