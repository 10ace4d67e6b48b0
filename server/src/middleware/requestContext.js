import { randomUUID } from 'node:crypto';
import { routePath } from 'hono/route';

export const API_VERSION = '1';

/** Sets `now` and `requestId`, and the headers that every response has. */
export function createRequestContext(clock) {
  return async function setRequestContext(c, next) {
    const now = new Date(clock.now());
    const requestId = randomUUID();
    c.set('now', now.toISOString());
    c.set('requestId', requestId);
    c.header('Cache-Control', 'no-store');
    c.header('Date', now.toUTCString());
    c.header('Dropline-Api-Version', API_VERSION);
    c.header('X-Content-Type-Options', 'nosniff');
    c.header('X-Request-Id', requestId);
    await next();
  };
}

/** Logs the route's pattern, never its URL, headers or body: they hold secrets. */
export function createRequestLogger(logger) {
  return async function logRequest(c, next) {
    const startTimeMs = performance.now();
    await next();
    const { status } = c.res;
    const hasFailed = status >= 500;
    logger[hasFailed ? 'error' : 'info'](
      {
        requestId: c.get('requestId'),
        method: c.req.method,
        route: routePath(c),
        status,
        durationMs: Math.round(performance.now() - startTimeMs),
        orgId: c.get('orgId'),
        userId: c.get('user')?.id,
        errorCode: c.get('errorCode'),
        error: hasFailed ? c.error : undefined,
      },
      'Request handled',
    );
  };
}
