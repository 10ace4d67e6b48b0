import { Hono } from 'hono';
import {
  consumeSignInRequest,
  createSignInCode,
  saveSignInRequest,
} from '../../auth/signIns.js';
import { createValidationError } from '../../http/errors.js';
import { describeOperation } from '../../http/openapi.js';
import { validateQuery } from '../../middleware/validate.js';
import { authorizeQuerySchema, callbackQuerySchema } from './schemas.js';

const authorizeOperation = describeOperation({
  operationId: 'authorize',
  tags: ['Sign-in'],
  summary: 'Start a sign-in in the system browser',
  description: '`redirect_uri` must be one of `APP_REDIRECT_URIS`.',
  response: {
    status: 302,
    description:
      'To the identity provider; or, if it is unreachable, to the app with `error` and `state`.',
  },
  errorStatuses: [400, 429, 500, 503],
});

const callbackOperation = describeOperation({
  operationId: 'handleProviderCallback',
  tags: ['Sign-in'],
  summary: "Receive the identity provider's answer",
  response: {
    status: 302,
    description:
      'To the app with `state`, and either `error` or a single-use `code` that expires in 60 s.',
  },
  errorStatuses: [400, 429, 500, 503],
});

function redirectToApp(c, { appRedirectUri, appState }, parameters) {
  const url = new URL(appRedirectUri);
  for (const [name, value] of Object.entries({
    ...parameters,
    state: appState,
  })) {
    url.searchParams.set(name, value);
  }
  return c.redirect(url.href);
}

/** The two steps of a sign-in that run in the phone's system browser. */
export function createBrowserRoutes({ config, db, identityProvider, logger }) {
  function logProviderError(c, error) {
    logger.warn(
      { requestId: c.get('requestId'), error },
      'Sign-in with the identity provider failed',
    );
  }

  async function handleAuthorize(c) {
    const query = c.req.valid('query');
    if (!config.appRedirectUris.includes(query.redirect_uri)) {
      throw createValidationError([
        { path: 'redirect_uri', message: 'must be one of APP_REDIRECT_URIS' },
      ]);
    }
    const appRequest = {
      appRedirectUri: query.redirect_uri,
      appState: query.state,
      appCodeChallenge: query.code_challenge,
    };

    let providerRequest;
    try {
      providerRequest = await identityProvider.createAuthorizationRequest();
    } catch (error) {
      logProviderError(c, error);
      return redirectToApp(c, appRequest, { error: 'temporarily_unavailable' });
    }
    await saveSignInRequest(db, {
      ...appRequest,
      providerState: providerRequest.state,
      providerNonce: providerRequest.nonce,
      providerCodeVerifier: providerRequest.codeVerifier,
      now: c.get('now'),
    });
    return c.redirect(providerRequest.url);
  }

  async function handleCallback(c) {
    const query = c.req.valid('query');
    const now = c.get('now');
    const signInRequest = await consumeSignInRequest(db, {
      providerState: query.state,
      now,
    });
    if (!signInRequest) {
      throw createValidationError([
        {
          path: 'state',
          message: 'is expired or already used; sign in again from the app',
        },
      ]);
    }

    let ssoSubject;
    try {
      ssoSubject = await identityProvider.fetchSubject(
        new URL(c.req.url).search,
        {
          state: query.state,
          nonce: signInRequest.providerNonce,
          codeVerifier: signInRequest.providerCodeVerifier,
        },
      );
    } catch (error) {
      logProviderError(c, error);
      const isDenied = query.error === 'access_denied';
      return redirectToApp(c, signInRequest, {
        error: isDenied ? 'access_denied' : 'server_error',
      });
    }
    const code = await createSignInCode(db, {
      ssoSubject,
      appCodeChallenge: signInRequest.appCodeChallenge,
      now,
    });
    return redirectToApp(c, signInRequest, { code });
  }

  return new Hono()
    .get(
      '/authorize',
      authorizeOperation,
      validateQuery(authorizeQuerySchema),
      handleAuthorize,
    )
    .get(
      '/callback',
      callbackOperation,
      validateQuery(callbackQuerySchema),
      handleCallback,
    );
}
