import {
  DEMO_ORGANIZATION,
  createDemoRecords,
  getDemoDate,
} from '../demoData/createDemoRecords.js';
import { recordDemoWork } from '../demoData/recordDemoWork.js';
import { createFakeServer } from '../fakeServer/createFakeServer.js';
import { signInToFakeServer } from '../signIn/signInToFakeServer.js';
import { getAvailablePort, getLocalUrl } from '../stack/ports.js';
import { serveFakeServer } from '../stack/serveFakeServer.js';
import { startPreview } from '../stack/previewServers.js';
import { printAddresses, runCommand } from './runCommand.js';

async function createDemoServer() {
  const fakeServer = createFakeServer({
    organization: DEMO_ORGANIZATION,
    clock: { now: Date.now },
  });
  const today = getDemoDate(Date.now());
  const records = createDemoRecords(today);
  fakeServer.putRecords(records);
  await recordDemoWork({
    assignments: records.assignments,
    today,
    signIn: login => signInToFakeServer(fakeServer, login),
  });
  return fakeServer;
}

await runCommand(async () => {
  const apiPort = await getAvailablePort('API_PORT');
  const previewPort = await getAvailablePort('PREVIEW_PORT');
  const apiUrl = getLocalUrl(apiPort);

  await serveFakeServer({
    fakeServer: await createDemoServer(),
    port: apiPort,
  });
  await startPreview({ port: previewPort, apiUrl });
  printAddresses({
    'Browser preview': getLocalUrl(previewPort),
    'Fake API': apiUrl,
  });
});
