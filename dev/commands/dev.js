import { existsSync } from 'node:fs';
import {
  DEMO_ORGANIZATION,
  createDemoRecords,
  getDemoDate,
} from '../demoData/createDemoRecords.js';
import { recordDemoWork } from '../demoData/recordDemoWork.js';
import { signInWithoutBrowser } from '../signIn/signInWithoutBrowser.js';
import { writeApiKey } from '../stack/apiKeyFile.js';
import { createApiClient } from '../stack/createApiClient.js';
import { getAvailablePort, getLocalUrl } from '../stack/ports.js';
import { startMetro } from '../stack/startMetro.js';
import { startPreview } from '../stack/previewServers.js';
import { printAddresses, runCommand } from './runCommand.js';

function assertServerPackagesInstalled() {
  if (!existsSync(new URL('../../server/node_modules/hono', import.meta.url))) {
    throw new Error(
      'The server\'s packages are missing. Run "npm ci --prefix server" first.',
    );
  }
}

async function loadDemoData({ apiUrl, apiKey }) {
  const backOffice = createApiClient({ apiUrl, token: apiKey });
  const today = getDemoDate(Date.now());
  const records = createDemoRecords(today);
  const { counts } = await backOffice.put('/backoffice/records', records);

  // Only a first run records work, so a later one keeps the user's changes.
  if (counts.assignments.created === records.assignments.length) {
    await recordDemoWork({
      assignments: records.assignments,
      today,
      signIn: login => signInWithoutBrowser({ apiUrl, login }),
    });
  }
}

await runCommand(async () => {
  assertServerPackagesInstalled();
  const ports = {
    api: await getAvailablePort('API_PORT'),
    identityProvider: await getAvailablePort('IDENTITY_PROVIDER_PORT'),
    metro: await getAvailablePort('METRO_PORT'),
    preview: await getAvailablePort('PREVIEW_PORT'),
  };

  // Static imports would fail before the check for the server's packages.
  const { prepareDevDatabase } = await import('../stack/prepareDevDatabase.js');
  const { startBackend } = await import('../stack/startBackend.js');
  const { apiUrl, provisionOrganization } = await startBackend({
    databaseUrl: await prepareDevDatabase(),
    ports,
    clock: { now: Date.now },
    env: process.env,
  });
  const apiKey = await provisionOrganization(DEMO_ORGANIZATION);
  await writeApiKey(ports.api, apiKey);
  console.log('Loading the demo data…');
  await loadDemoData({ apiUrl, apiKey });

  startMetro(ports.metro);
  await startPreview({ port: ports.preview, apiUrl });
  printAddresses({
    'Browser preview': getLocalUrl(ports.preview),
    API: apiUrl,
    'Identity provider': getLocalUrl(ports.identityProvider),
    Metro: getLocalUrl(ports.metro),
  });
});
