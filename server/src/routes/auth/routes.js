import { Hono } from 'hono';
import { createAddressRateLimit } from '../../middleware/rateLimit.js';
import { createBrowserRoutes } from './browserRoutes.js';
import { createSessionRoutes } from './sessionRoutes.js';

export function createAuthRoutes(dependencies) {
  const routes = new Hono();
  routes.use(createAddressRateLimit(dependencies.config));
  routes.route('/', createBrowserRoutes(dependencies));
  routes.route('/', createSessionRoutes(dependencies));
  return routes;
}
