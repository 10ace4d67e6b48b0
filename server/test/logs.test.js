import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from './apiClient.js';
import { TODAY } from './factories.js';
import {
  signInWithBrowser,
  startIdentityProvider,
} from './identityProvider.js';
import { operations } from './openApi.js';
import {
  createSampleRequest,
  getAuthorizedClient,
  SAMPLE_SECRETS,
  sendRequest,
  storeSampleRecords,
} from './sampleRequests.js';
import { useTestServer } from './testServer.js';
import { TEST_ENV } from './environment.js';

const server = useTestServer();

function findLoggedValues(values) {
  const log = server.logLines.join('');
  return values.filter(value => log.includes(value));
}

function getSecrets() {
  const { collector, backOffice } = server;
  return [
    ...Object.values(SAMPLE_SECRETS),
    collector.accessToken,
    collector.refreshToken,
    backOffice.apiKey,
  ];
}

function getLastLogEntry() {
  return JSON.parse(server.logLines.at(-1));
}

function sendSample(operation, changes) {
  return sendRequest(getAuthorizedClient(server, operation), operation, {
    ...createSampleRequest(operation),
    ...changes,
  });
}

/** PostgreSQL's error then quotes the row, and Drizzle's quotes the parameters. */
async function makeWritesFail(tableName) {
  const table = sql.identifier(tableName);
  await server.db.execute(
    sql`alter table ${table} add constraint always_fails check (false) not valid`,
  );
  onTestFinished(() =>
    server.db.execute(sql`alter table ${table} drop constraint always_fails`),
  );
}

it('logs a request with its id, route, status and user', async () => {
  const { headers } = await server.collector.get(`/sync?date=${TODAY}`);

  expect(getLastLogEntry()).toMatchObject({
    requestId: headers.get('X-Request-Id'),
    method: 'GET',
    route: '/sync',
    status: 200,
    orgId: server.orgId,
    userId: 'collector',
  });
});

it.each(operations)('logs no secret for $method $path', async operation => {
  await storeSampleRecords(server);

  await sendSample(operation);

  expect(findLoggedValues(getSecrets())).toEqual([]);
});

it('logs no secret from a body that is not valid JSON', async () => {
  await server.collector.send('POST', '/contacts', {
    rawBody: SAMPLE_SECRETS.email,
  });

  expect(findLoggedValues(getSecrets())).toEqual([]);
});

it.each([
  ['createContact', 'contacts'],
  ['updateContact', 'events'],
])(
  'logs the cause but no secret when %s fails on %s',
  async (operationId, tableName) => {
    await storeSampleRecords(server);
    await makeWritesFail(tableName);

    await sendSample(
      operations.find(operation => operation.operationId === operationId),
    );

    expect(getLastLogEntry()).toMatchObject({
      status: 500,
      error: { cause: { constraint: 'always_fails' } },
    });
    expect(findLoggedValues(getSecrets())).toEqual([]);
  },
);

it('logs no code or token of a sign-in', async () => {
  const provider = await startIdentityProvider();
  onTestFinished(provider.close);
  const client = createApiClient(
    server.createApp({ OIDC_ISSUER_URL: provider.issuerUrl }),
  );

  const { grant, callbackUrl } = await signInWithBrowser(
    client,
    server.users.collector.ssoSubject,
  );
  const { accessToken, refreshToken } = (
    await client.post('/auth/session', grant)
  ).body;
  await client.post('/auth/refresh', { refreshToken });

  const providerCode = new URL(callbackUrl).searchParams.get('code');
  expect(
    findLoggedValues([
      providerCode,
      grant.code,
      grant.codeVerifier,
      accessToken,
      refreshToken,
      TEST_ENV.OIDC_CLIENT_SECRET,
    ]),
  ).toEqual([]);
});
