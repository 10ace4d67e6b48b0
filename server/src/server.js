import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { createApp } from './app.js';
import { createDatabase } from './db/database.js';
import { startMaintenance } from './maintenance.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Longer than the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Stops accepting connections and waits for the requests in flight. */
async function closeHttpServer(httpServer) {
  const idleCheck = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Listens on `config.host` and `config.port`, and runs the periodic jobs. */
export async function startServer({ config, logger, clock }) {
  const db = createDatabase(config, logger);
  const httpServer = serve({
    fetch: createApp({ config, db, clock, logger }).fetch,
    hostname: config.host,
    port: config.port,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
  });
  await once(httpServer, 'listening');
  const maintenance = startMaintenance({ db, clock, logger });

  return {
    port: httpServer.address().port,
    async close() {
      await Promise.all([closeHttpServer(httpServer), maintenance.stop()]);
      await db.$client.end();
    },
  };
}
