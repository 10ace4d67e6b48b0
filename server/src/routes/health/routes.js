import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { organizations } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { describeOperation } from '../../http/openapi.js';

export function createHealthRoutes({ db, logger }) {
  const routes = new Hono();

  routes.get(
    '/healthz',
    describeOperation({
      operationId: 'checkHealth',
      tags: ['Health'],
      summary: 'Check that the process answers (also as HEAD)',
      response: { status: 204, description: 'The process is running.' },
    }),
    c => c.body(null, 204),
  );

  routes.get(
    '/readyz',
    describeOperation({
      operationId: 'checkReadiness',
      tags: ['Health'],
      summary: 'Check that the database answers and has its tables',
      response: { status: 204, description: 'The server can take requests.' },
      errorStatuses: [503],
    }),
    async c => {
      try {
        await db.execute(sql`select from ${organizations} limit 1`);
      } catch (error) {
        logger.warn({ error }, 'Readiness check failed');
        throw new ApiError('database_unavailable');
      }
      return c.body(null, 204);
    },
  );

  return routes;
}
