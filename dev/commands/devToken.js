import { requestAccessToken } from '../signIn/signInWithoutBrowser.js';
import { TEST_LOGINS } from '../signIn/testLogins.js';
import { readApiKey } from '../stack/apiKeyFile.js';
import { getLocalUrl, getPort } from '../stack/ports.js';
import { runCommand } from './runCommand.js';

const BACK_OFFICE_LOGIN = 'backoffice';

function getLoginArgument() {
  const login = process.argv[2]?.trim();
  if (!login) {
    const logins = [...TEST_LOGINS.map(user => user.login), BACK_OFFICE_LOGIN];
    throw new Error(
      `Usage: npm run -s dev:token -- LOGIN\nLOGIN is a user's ssoSubject, or one of: ${logins.join(', ')}`,
    );
  }
  return login;
}

async function assertApiIsRunning(apiUrl) {
  try {
    await fetch(`${apiUrl}/healthz`);
  } catch {
    throw new Error(
      `No API answers at ${apiUrl}. Start it with "npm run dev".`,
    );
  }
}

await runCommand(async () => {
  const login = getLoginArgument();
  const apiPort = getPort('API_PORT');
  const apiUrl = getLocalUrl(apiPort);
  await assertApiIsRunning(apiUrl);
  console.log(
    login === BACK_OFFICE_LOGIN
      ? await readApiKey(apiPort)
      : await requestAccessToken({ apiUrl, login }),
  );
});
