import { loadConfig } from '../../server/src/config.js';
import { createDatabase } from '../../server/src/db/database.js';
import { migrateDatabase } from '../../server/src/db/migrate.js';
import { createLogger } from '../../server/src/logger.js';
import { createApiKey } from '../../server/src/organizations/apiKeys.js';
import { createOrganization } from '../../server/src/organizations/organizations.js';
import { startServer } from '../../server/src/server.js';
import {
  OIDC_CLIENT,
  startIdentityProvider,
} from '../identityProvider/startIdentityProvider.js';
import {
  PHONE_REDIRECT_URI,
  getPreviewRedirectUri,
} from '../signIn/redirectUris.js';
import { LOOPBACK_ADDRESS, getLocalUrl } from './ports.js';

const ALARM_CODE_KEY = Buffer.alloc(32, 'dev-only').toString('base64');

/**
 * Migrates the database, and starts the real API with the dev identity provider
 * in this process. `env` can hold further settings of the server.
 */
export async function startBackend({ databaseUrl, ports, clock, env }) {
  const apiUrl = getLocalUrl(ports.api);
  const identityProvider = await startIdentityProvider({
    port: ports.identityProvider,
    redirectUri: `${apiUrl}/auth/callback`,
  });
  const config = loadConfig({
    LOG_LEVEL: 'warn',
    ...env,
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK_ADDRESS,
    PORT: String(ports.api),
    PUBLIC_URL: apiUrl,
    ALARM_CODE_KEY,
    OIDC_ISSUER_URL: identityProvider.issuerUrl,
    OIDC_CLIENT_ID: OIDC_CLIENT.id,
    OIDC_CLIENT_SECRET: OIDC_CLIENT.secret,
    APP_REDIRECT_URIS: [
      PHONE_REDIRECT_URI,
      getPreviewRedirectUri(getLocalUrl(ports.preview)),
    ].join(),
  });
  const logger = createLogger(config.logLevel);
  const db = createDatabase(config, logger);
  await migrateDatabase(db);
  const server = await startServer({ config, logger, clock });

  return {
    apiUrl,
    pool: db.$client,

    /** Creates the organization unless it exists, and resolves to a new API key. */
    async provisionOrganization(organization) {
      await createOrganization(db, organization);
      const { apiKey } = await createApiKey(db, {
        orgId: organization.id,
        name: 'Development',
        now: new Date(clock.now()).toISOString(),
      });
      return apiKey;
    },

    async close() {
      await Promise.all([server.close(), identityProvider.close()]);
      await db.$client.end();
    },
  };
}
