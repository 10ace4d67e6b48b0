import * as oidc from 'openid-client';

const REQUEST_TIMEOUT_SECONDS = 10;

function discoverProvider(config) {
  const issuerUrl = new URL(config.oidcIssuerUrl);
  return oidc.discovery(
    issuerUrl,
    config.oidcClientId,
    undefined,
    oidc.ClientSecretPost(config.oidcClientSecret),
    {
      timeout: REQUEST_TIMEOUT_SECONDS,
      // The configuration accepts http only for a loopback host.
      execute:
        issuerUrl.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
    },
  );
}

/** Returns null if the claim is absent, or is an email that is not verified. */
function readSubject(claims, claimName) {
  const isTrusted = claimName !== 'email' || claims.email_verified === true;
  const subject = claims[claimName];
  return isTrusted && typeof subject === 'string' ? subject : null;
}

/** Creates the OpenID Connect client of the organization's identity provider. */
export function createIdentityProvider(config) {
  let discovery;

  // Discovery waits for the first sign-in, so the server starts, and signed-in
  // users keep working, while the provider is down.
  function getProvider() {
    discovery ??= discoverProvider(config).catch(error => {
      discovery = undefined;
      throw error;
    });
    return discovery;
  }

  function getCallbackUrl() {
    return new URL(`${config.publicUrl}/auth/callback`);
  }

  async function createAuthorizationRequest() {
    const state = oidc.randomState();
    const nonce = oidc.randomNonce();
    const codeVerifier = oidc.randomPKCECodeVerifier();
    const url = oidc.buildAuthorizationUrl(await getProvider(), {
      redirect_uri: getCallbackUrl().href,
      scope: config.oidcScope,
      prompt: config.oidcPrompt,
      state,
      nonce,
      code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    return { url: url.href, state, nonce, codeVerifier };
  }

  /** Validates the callback's query string and returns the user's subject. */
  async function fetchSubject(queryString, { state, nonce, codeVerifier }) {
    const provider = await getProvider();
    const tokens = await oidc.authorizationCodeGrant(
      provider,
      new URL(queryString, getCallbackUrl()),
      {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      },
    );
    const claims = tokens.claims();
    const subject = readSubject(claims, config.oidcSubjectClaim);
    if (subject !== null || !provider.serverMetadata().userinfo_endpoint) {
      return subject;
    }
    // Okta, among others, sends `email_verified` only from this endpoint.
    const userInfo = await oidc.fetchUserInfo(
      provider,
      tokens.access_token,
      claims.sub,
    );
    return readSubject(userInfo, config.oidcSubjectClaim);
  }

  return { createAuthorizationRequest, fetchSubject };
}
