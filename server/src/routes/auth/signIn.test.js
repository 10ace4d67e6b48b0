import { randomUUID } from 'node:crypto';
import { MS_PER_MINUTE } from '@dropline/domain';
import pLimit from 'p-limit';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/apiClient.js';
import { TODAY } from '../../../test/factories.js';
import {
  APP_REDIRECT_URI,
  createAuthorizeRequest,
  followProviderRedirects,
  signInWithBrowser,
  startIdentityProvider,
} from '../../../test/identityProvider.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();
let provider;
let client;
let login;

function createClient(env) {
  return createApiClient(
    server.createApp({ OIDC_ISSUER_URL: provider.issuerUrl, ...env }),
  );
}

async function signIn(providerLogin, apiClient = client) {
  const { grant } = await signInWithBrowser(apiClient, providerLogin);
  return apiClient.post('/auth/session', grant);
}

beforeAll(async () => {
  provider = await startIdentityProvider();
});

beforeEach(() => {
  client = createClient();
  login = server.users.collector.ssoSubject;
});

afterAll(() => provider.close());

describe('GET /auth/authorize', () => {
  it('asks the provider to prompt for the account', async () => {
    const { headers } = await client.get(createAuthorizeRequest().url);

    expect(new URL(headers.get('Location')).searchParams.get('prompt')).toBe(
      'login',
    );
  });

  it.each([
    ['redirect_uri', `${APP_REDIRECT_URI}/other`],
    ['state', ''],
    ['code_challenge', 'short'],
    ['code_challenge_method', 'plain'],
  ])('rejects the %s "%s"', async (path, value) => {
    const response = await client.get(
      createAuthorizeRequest({ [path]: value }).url,
    );

    expect(response).toMatchObject({
      status: 400,
      body: { issues: [{ path }] },
    });
  });

  it('returns to the app with an error when the provider is unreachable', async () => {
    const { headers } = await server.anonymous.get(
      createAuthorizeRequest().url,
    );

    expect(headers.get('Location')).toBe(
      `${APP_REDIRECT_URI}?error=temporarily_unavailable&state=app-state`,
    );
  });
});

describe('GET /auth/callback', () => {
  it("returns to the app with a code and the app's state", async () => {
    const { appUrl, grant } = await signInWithBrowser(client, login);

    expect(appUrl.href).toBe(
      `${APP_REDIRECT_URI}?code=${grant.code}&state=app-state`,
    );
  });

  it('returns to the app with an error when the provider denies access', async () => {
    const { appUrl } = await signInWithBrowser(client, '');

    expect(appUrl.href).toBe(
      `${APP_REDIRECT_URI}?error=access_denied&state=app-state`,
    );
  });

  it("returns to the app with an error when the provider's code is wrong", async () => {
    const { headers } = await client.get(createAuthorizeRequest().url);
    const callbackUrl = new URL(
      await followProviderRedirects(headers.get('Location'), login),
    );
    callbackUrl.searchParams.set('code', 'wrong');

    const response = await client.get(callbackUrl.href);

    expect(response.headers.get('Location')).toBe(
      `${APP_REDIRECT_URI}?error=server_error&state=app-state`,
    );
  });

  it('rejects a second use of the same callback', async () => {
    const { callbackUrl } = await signInWithBrowser(client, login);

    expect((await client.get(callbackUrl)).status).toBe(400);
  });

  it('finishes a sign-in that another process started', async () => {
    const { headers } = await client.get(createAuthorizeRequest().url);
    const callbackUrl = await followProviderRedirects(
      headers.get('Location'),
      login,
    );

    const response = await createClient().get(callbackUrl);

    expect(response.headers.get('Location')).toContain('code=');
  });
});

describe('POST /auth/session', () => {
  it('returns the user and the organization', async () => {
    expect((await signIn(login)).body).toMatchObject({
      user: {
        id: 'collector',
        role: 'collector',
        breakAllowanceMin: 30,
        timeZone: 'America/Chicago',
      },
      organization: { id: server.orgId, dayStartTime: '00:00' },
    });
  });

  it('returns an access token that the API accepts', async () => {
    const { body } = await signIn(login);

    const response = await createApiClient(server.app, body.accessToken).get(
      `/sync?date=${TODAY}`,
    );

    expect(response.status).toBe(200);
  });

  it.each([
    ['is inactive', { active: false }],
    ['has another role', { role: 'other' }],
    ['has another subject', { ssoSubject: randomUUID() }],
  ])('rejects an account that %s', async (_, changes) => {
    await server.updateUser('collector', changes);

    expect(await signIn(login)).toMatchObject({
      status: 403,
      body: { code: 'account_not_authorized' },
    });
  });

  it('rejects a wrong codeVerifier', async () => {
    const { grant } = await signInWithBrowser(client, login);

    expect(
      (await client.post('/auth/session', { ...grant, codeVerifier: 'wrong' }))
        .status,
    ).toBe(401);
  });

  it('accepts a code once, even in concurrent requests', async () => {
    const { grant } = await signInWithBrowser(client, login);

    const responses = await Promise.all([
      client.post('/auth/session', grant),
      client.post('/auth/session', grant),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 401,
    ]);
  });

  it('rejects a code after 60 seconds', async () => {
    const { grant } = await signInWithBrowser(client, login);
    server.clock.advance(MS_PER_MINUTE);

    expect((await client.post('/auth/session', grant)).status).toBe(401);
  });

  it('signs in a depot of 200 phones from one address', async () => {
    // The provider shares this process, and would time out under all 200 at once.
    const limitConcurrency = pLimit(25);

    const responses = await Promise.all(
      Array.from({ length: 200 }, () => limitConcurrency(signIn, login)),
    );

    expect(new Set(responses.map(response => response.status))).toEqual(
      new Set([200]),
    );
  });
});

describe('OIDC_SUBJECT_CLAIM', () => {
  it('matches sub case-sensitively', async () => {
    expect((await signIn(login.toUpperCase())).status).toBe(403);
  });

  it('matches oid', async () => {
    await server.updateUser('collector', { ssoSubject: `oid-${login}` });

    expect(
      (await signIn(login, createClient({ OIDC_SUBJECT_CLAIM: 'oid' }))).status,
    ).toBe(200);
  });

  it('matches a verified email from userinfo, in any letter case', async () => {
    await server.updateUser('collector', {
      ssoSubject: `${login}@Example.com`,
    });

    expect(
      (await signIn(login, createClient({ OIDC_SUBJECT_CLAIM: 'email' })))
        .status,
    ).toBe(200);
  });

  it('rejects an email that is not verified', async () => {
    await server.updateUser('collector', {
      ssoSubject: 'unverified@example.com',
    });

    expect(
      (
        await signIn(
          'unverified',
          createClient({ OIDC_SUBJECT_CLAIM: 'email' }),
        )
      ).status,
    ).toBe(403);
  });
});
