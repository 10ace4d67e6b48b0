import { createHash, generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';
import { TEST_ENV } from './environment.js';

export const APP_REDIRECT_URI = 'com.dropline.app:/oauth/callback';

const CALLBACK_URL = `${TEST_ENV.PUBLIC_URL}/auth/callback`;
const MODEL_NAMES = [
  'AccessToken',
  'Grant',
  'IdToken',
  'Interaction',
  'Session',
];
const LIFETIME_SECONDS = 600;

/** Keeps the provider's records in a Map; its own default prints a warning. */
function createMemoryAdapter() {
  const records = new Map();
  return {
    upsert: async (id, payload) => records.set(id, payload),
    find: async id => records.get(id),
    findByUid: async uid =>
      [...records.values()].find(record => record.uid === uid),
    consume: async id => Object.assign(records.get(id), { consumed: true }),
    destroy: async id => records.delete(id),
  };
}

/** The login `dana` has the email `dana@example.com`, verified unless it starts with `unverified`. */
function findAccount(_, login) {
  const claims = {
    sub: login,
    oid: `oid-${login}`,
    email: `${login}@example.com`,
    email_verified: !login.startsWith('unverified'),
  };
  return { accountId: login, claims: () => claims };
}

function createProvider(issuerUrl) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuerUrl, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: TEST_ENV.OIDC_CLIENT_ID,
        client_secret: TEST_ENV.OIDC_CLIENT_SECRET,
        redirect_uris: [CALLBACK_URL],
      },
    ],
    // As at Okta, the email claims come only from the userinfo endpoint.
    claims: {
      openid: ['sub', 'oid'],
      email: ['email', 'email_verified'],
      profile: ['name'],
    },
    cookies: { keys: [randomBytes(32).toString('hex')] },
    features: { devInteractions: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: Object.fromEntries(MODEL_NAMES.map(name => [name, LIFETIME_SECONDS])),
    findAccount,
  });
}

/** Signs in the login of the X-Login header. Without one, the result is access_denied. */
async function finishInteraction(provider, request, response) {
  const accountId = request.headers['x-login'];
  if (!accountId) {
    return provider.interactionFinished(request, response, {
      error: 'access_denied',
    });
  }
  const { params } = await provider.interactionDetails(request, response);
  const grant = new provider.Grant({ accountId, clientId: params.client_id });
  grant.addOIDCScope(params.scope);
  return provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** Starts a real OpenID provider on a free loopback port. */
export async function startIdentityProvider() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const issuerUrl = `http://127.0.0.1:${httpServer.address().port}`;
  const provider = createProvider(issuerUrl);
  const handleRequest = provider.callback();
  httpServer.on('request', (request, response) =>
    request.url.startsWith('/interaction/')
      ? finishInteraction(provider, request, response)
      : handleRequest(request, response),
  );
  return {
    issuerUrl,
    close() {
      httpServer.close().closeAllConnections();
    },
  };
}

export function createAuthorizeRequest(parameters) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: APP_REDIRECT_URI,
    state: 'app-state',
    code_challenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
    code_challenge_method: 'S256',
    ...parameters,
  });
  return { url: `/auth/authorize?${query}`, codeVerifier };
}

/** Follows the provider's redirects as a browser does, up to the callback URL. */
export async function followProviderRedirects(startUrl, login) {
  const cookies = new Map();
  let url = new URL(startUrl);
  while (!url.href.startsWith(CALLBACK_URL)) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { Cookie: [...cookies.values()].join('; '), 'X-Login': login },
    });
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    }
    if (!response.headers.has('Location')) {
      throw new Error(
        `expected a redirect from ${url.pathname}, received ${response.status}`,
      );
    }
    url = new URL(response.headers.get('Location'), url);
  }
  return url.href;
}

/** Runs the browser's part of a sign-in, and returns what the app then holds. */
export async function signInWithBrowser(client, login) {
  const { url, codeVerifier } = createAuthorizeRequest();
  const providerUrl = (await client.get(url)).headers.get('Location');
  const callbackUrl = await followProviderRedirects(providerUrl, login);
  const appUrl = new URL(
    (await client.get(callbackUrl)).headers.get('Location'),
  );
  return {
    appUrl,
    callbackUrl,
    grant: { code: appUrl.searchParams.get('code'), codeVerifier },
  };
}
