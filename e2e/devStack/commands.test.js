import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { createApiClient } from '../../dev/stack/createApiClient.js';
import { probePort } from '../../dev/stack/ports.js';
import { test } from '../support/serverTest.js';

const PORT_NAMES = [
  'API_PORT',
  'IDENTITY_PROVIDER_PORT',
  'METRO_PORT',
  'PREVIEW_PORT',
];

/** Runs a script of dev/commands/ on free ports, and resolves to its output. */
async function runDevCommand(fileName, { args = [], env }) {
  const scriptUrl = new URL(`../../dev/commands/${fileName}`, import.meta.url);
  const portEntries = await Promise.all(
    PORT_NAMES.map(async name => [name, await probePort(0)]),
  );
  return promisify(execFile)(
    process.execPath,
    [fileURLToPath(scriptUrl), ...args],
    {
      env: { ...process.env, ...Object.fromEntries(portEntries), ...env },
    },
  );
}

test('dev names the setting of a busy port', async ({ backend }) => {
  const env = { PREVIEW_PORT: backend.ports.api };

  await expect(runDevCommand('dev.js', { env })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('set PREVIEW_PORT to another port'),
  });
});

test('dev names the address of an unreachable database', async () => {
  const address = `127.0.0.1:${await probePort(0)}`;
  const env = { DATABASE_URL: `postgres://user@${address}/dropline` };

  await expect(runDevCommand('dev.js', { env })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`PostgreSQL at ${address}`),
  });
});

test('dev:token prints a token that the API accepts', async ({
  backend,
  organization,
}) => {
  const { stdout } = await runDevCommand('devToken.js', {
    args: [organization.collector.ssoSubject],
    env: { API_PORT: backend.ports.api },
  });

  const api = createApiClient({ apiUrl: backend.apiUrl, token: stdout.trim() });
  const response = await api.send('GET', `/sync?date=${organization.today}`);
  expect(response.status).toBe(200);
});
