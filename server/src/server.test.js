import { expect, it, onTestFinished } from 'vitest';
import { buildRoute } from '../test/factories.js';
import { openTransaction, waitUntilBlocked } from '../test/openTransaction.js';
import { useTestServer } from '../test/testServer.js';
import { lockBackOfficeWrites } from './db/locks.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const server = useTestServer();

function startListening() {
  return startServer({
    config: server.loadConfig({ PORT: '0' }),
    logger: createLogger('silent'),
    clock: server.clock,
  });
}

function putRecords({ port }, body) {
  return fetch(`http://127.0.0.1:${port}/backoffice/records`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${server.backOffice.apiKey}`,
      'Content-Type': 'application/json',
    },
    body,
  });
}

it('finishes a request in flight before it closes', async () => {
  const httpServer = await startListening();
  const lock = await openTransaction(server.db, tx =>
    lockBackOfficeWrites(tx, server.orgId),
  );
  const response = putRecords(
    httpServer,
    JSON.stringify({ routes: [buildRoute()] }),
  );
  await waitUntilBlocked(server.db);

  const closing = httpServer.close();
  await lock.commit();

  expect((await response).status).toBe(200);
  await closing;
});

it('accepts a byte-order mark over HTTP', async () => {
  const httpServer = await startListening();
  onTestFinished(httpServer.close);

  expect((await putRecords(httpServer, '\uFEFF{}')).status).toBe(200);
});
