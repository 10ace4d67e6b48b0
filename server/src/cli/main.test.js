import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../test/apiClient.js';
import { createEmptyDatabase } from '../../test/database.js';
import { useTestServer } from '../../test/testServer.js';

const CLI_PATH = fileURLToPath(new URL('main.js', import.meta.url));

const server = useTestServer();

async function runCli(commandLine, { databaseUrl } = server.database) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [CLI_PATH, ...commandLine.split(' ')],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
  return JSON.parse(stdout);
}

async function getFeedStatus(apiKey) {
  return (await createApiClient(server.app, apiKey).get('/backoffice/events'))
    .status;
}

it('migrates an empty database', async () => {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);

  await runCli('migrate', database);

  expect(await runCli('list-organizations', database)).toEqual([]);
});

it('creates an organization', async () => {
  expect(
    await runCli(
      'create-organization --id new --name Prairie --time-zone America/Chicago',
    ),
  ).toEqual({
    id: 'new',
    name: 'Prairie',
    timeZone: 'America/Chicago',
    dayStartTime: '00:00',
  });
});

it('updates only the given fields of an organization', async () => {
  expect(
    await runCli(
      `update-organization --id ${server.orgId} --day-start-time 4:00`,
    ),
  ).toMatchObject({
    timeZone: 'America/Chicago',
    dayStartTime: '04:00',
  });
});

it('creates an API key that the API accepts', async () => {
  const { apiKey } = await runCli(
    `create-api-key --organization ${server.orgId} --name Export`,
  );

  expect(await getFeedStatus(apiKey)).toBe(200);
});

it('revokes a listed API key', async () => {
  const [{ id }] = await runCli(`list-api-keys --organization ${server.orgId}`);

  await runCli(`revoke-api-key --id ${id}`);

  expect(await getFeedStatus(server.backOffice.apiKey)).toBe(401);
});

it.each([
  [
    'create-organization --name Prairie --time-zone Central',
    'must be an IANA time zone',
  ],
  [
    'create-api-key --organization unknown --name Export',
    'no organization has id "unknown"',
  ],
])('explains why "%s" fails', async (commandLine, expectedMessage) => {
  await expect(runCli(commandLine)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
