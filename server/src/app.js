import { Hono } from 'hono';
import { createIdentityProvider } from './auth/identityProvider.js';
import { handleError, handleNotFound } from './http/errorHandler.js';
import {
  createRequireApiKey,
  createRequireUser,
} from './middleware/authenticate.js';
import {
  createRequestContext,
  createRequestLogger,
} from './middleware/requestContext.js';
import { createAccessLogRoutes } from './routes/accessLogs/routes.js';
import { createAssignmentRoutes } from './routes/assignments/routes.js';
import { createAuthRoutes } from './routes/auth/routes.js';
import { createBackOfficeRoutes } from './routes/backoffice/routes.js';
import { createBreakRoutes } from './routes/breaks/routes.js';
import { createContactRoutes } from './routes/contacts/routes.js';
import { createDocsRoutes } from './routes/docs/routes.js';
import { createHealthRoutes } from './routes/health/routes.js';
import { createOptimizeRoutes } from './routes/optimize/routes.js';
import { createSyncRoutes } from './routes/sync/routes.js';
import { createAlarmCodeCipher } from './utils/alarmCodeCipher.js';

/**
 * Composes the API. It opens no connection until a request needs one.
 * `clock.now()` returns epoch milliseconds and is the server's only time source.
 */
export function createApp({ config, db, clock, logger }) {
  const dependencies = {
    config,
    db,
    logger,
    alarmCodeCipher: createAlarmCodeCipher(config.alarmCodeKey),
    identityProvider: createIdentityProvider(config),
    requireApiKey: createRequireApiKey({ db, config }),
    requireUser: createRequireUser({ db, config }),
  };

  const app = new Hono();
  app.use(createRequestContext(clock), createRequestLogger(logger));
  app.route('/', createHealthRoutes(dependencies));
  app.route('/auth', createAuthRoutes(dependencies));
  app.route('/sync', createSyncRoutes(dependencies));
  app.route('/assignments', createAssignmentRoutes(dependencies));
  app.route('/optimize', createOptimizeRoutes(dependencies));
  app.route('/contacts', createContactRoutes(dependencies));
  app.route('/breaks', createBreakRoutes(dependencies));
  app.route('/access-logs', createAccessLogRoutes(dependencies));
  app.route('/backoffice', createBackOfficeRoutes(dependencies));
  app.route('/', createDocsRoutes(app));
  app.notFound(handleNotFound);
  app.onError(handleError);
  return app;
}
