import {
  getLocalDateTimeOnWorkDate,
  PLANNED_DEPARTURE_TIME,
} from '@dropline/domain';
import { Hono } from 'hono';
import { findAccount } from '../../auth/accounts.js';
import { describeOperation } from '../../http/openapi.js';
import { validateJson } from '../../middleware/validate.js';
import { planRoute } from '../../optimizer/planRoute.js';
import { createSolverPool } from '../../optimizer/solverPool.js';
import { createLegFinder } from '../../optimizer/travel/legFinder.js';
import { fromLocalDateTime, getAccountWorkDate } from '../../utils/time.js';
import { loadPendingStops } from './loadPendingStops.js';
import { optimizeRequestSchema, routePlanSchema } from './schemas.js';

// One pool for the process, because its size follows from the processor count.
const { solveRoute } = createSolverPool();

const optimizeOperation = describeOperation({
  operationId: 'optimizeRoute',
  tags: ['App'],
  summary: 'Propose the best order of pending stops',
  description:
    'It stores nothing: `POST /assignments/reorder` applies the order.',
  securityScheme: 'accessToken',
  response: {
    status: 200,
    description: 'The proposed order, never worse than the current one.',
    schema: routePlanSchema,
  },
  errorStatuses: [403, 404],
});

/** The collector's time zone decides, also when a supervisor asks. */
async function getDefaultDepartureTime(
  db,
  { orgId, now },
  { collectorId, date },
) {
  const account = await findAccount(db, { orgId, userId: collectorId });
  if (date === getAccountWorkDate(account, now)) {
    return now;
  }
  const localDateTime = getLocalDateTimeOnWorkDate(
    date,
    PLANNED_DEPARTURE_TIME,
    account.organization.dayStartTime,
  );
  return fromLocalDateTime(localDateTime, account.user.timeZone);
}

export function createOptimizeRoutes({ config, db, logger, requireUser }) {
  const findLegs = createLegFinder({
    graphDirectory: config.routingGraphDirectory,
    logger,
  });

  async function handleOptimize(c) {
    const { assignmentIds, ...request } = c.req.valid('json');
    const stops = await loadPendingStops(db, c.var, assignmentIds);
    const departureTime =
      request.departureTime ??
      (await getDefaultDepartureTime(db, c.var, stops[0]));
    return c.json(
      await planRoute(
        { ...request, stops, departureTime },
        { findLegs, solveRoute },
      ),
    );
  }

  return new Hono().post(
    '/',
    optimizeOperation,
    requireUser,
    validateJson(optimizeRequestSchema),
    handleOptimize,
  );
}
