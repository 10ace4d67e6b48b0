import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';
import { renderLoginPage } from '../signIn/renderLoginPage.js';
import { LOOPBACK_ADDRESS, getLocalUrl } from '../stack/ports.js';
import { createMemoryAdapter } from './createMemoryAdapter.js';

export const OIDC_CLIENT = { id: 'dropline', secret: 'dev-client-secret' };

const LIFETIME_SECONDS = 3600;
const MODEL_NAMES = [
  'AccessToken',
  'Grant',
  'IdToken',
  'Interaction',
  'Session',
];

function createSigningKey() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ format: 'jwk' });
}

/** Grants the requested scopes, so that no consent page shows. */
async function createGrant({ oidc }) {
  const grant = new oidc.provider.Grant({
    clientId: oidc.client.clientId,
    accountId: oidc.session.accountId,
  });
  grant.addOIDCScope(oidc.params.scope);
  await grant.save();
  return grant;
}

function createProvider({ issuerUrl, redirectUri }) {
  return new Provider(issuerUrl, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: OIDC_CLIENT.id,
        client_secret: OIDC_CLIENT.secret,
        redirect_uris: [redirectUri],
      },
    ],
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [createSigningKey()] },
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(MODEL_NAMES.map(name => [name, LIFETIME_SECONDS])),
    findAccount: (_, login) => ({
      accountId: login,
      claims: () => ({ sub: login }),
    }),
    loadExistingGrant: createGrant,
  });
}

function createLoginMiddleware(provider) {
  return async (context, next) => {
    if (!context.path.startsWith('/interaction/')) {
      return next();
    }
    const login = new URLSearchParams(await text(context.req)).get('login');
    if (!login?.trim()) {
      context.body = renderLoginPage();
      return;
    }
    const returnUrl = await provider.interactionResult(
      context.req,
      context.res,
      { login: { accountId: login.trim() } },
    );
    context.status = 303;
    context.redirect(returnUrl);
  };
}

/** Starts an OpenID provider that accepts any login as that `sub`, with no password. */
export async function startIdentityProvider({ port, redirectUri }) {
  const issuerUrl = getLocalUrl(port);
  const provider = createProvider({ issuerUrl, redirectUri });
  provider.use(createLoginMiddleware(provider));
  const server = provider.listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  return {
    issuerUrl,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
