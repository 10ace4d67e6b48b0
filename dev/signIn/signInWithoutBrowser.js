import { createApiClient } from '../stack/createApiClient.js';
import { createAuthorizationRequest } from './createAuthorizationRequest.js';
import { PHONE_REDIRECT_URI } from './redirectUris.js';

/** Returns a `fetch` that keeps cookies and does not follow redirects. */
function createCookieFetch() {
  const cookiesByName = new Map();
  return async (url, options) => {
    const response = await fetch(url, {
      ...options,
      redirect: 'manual',
      headers: { Cookie: [...cookiesByName.values()].join('; ') },
    });
    for (const header of response.headers.getSetCookie()) {
      const [cookie] = header.split(';');
      cookiesByName.set(cookie.split('=')[0], cookie);
    }
    await response.arrayBuffer();
    return response;
  };
}

/** Follows the single sign-on redirects, and resolves to `{ code, codeVerifier }`. */
export async function requestSignInCode({ apiUrl, login }) {
  const fetchWithCookies = createCookieFetch();
  const request = await createAuthorizationRequest({
    apiUrl,
    redirectUri: PHONE_REDIRECT_URI,
  });

  let url = new URL(request.url);
  while (!url.href.startsWith(PHONE_REDIRECT_URI)) {
    let response = await fetchWithCookies(url);
    const isLoginPage = response.ok;
    if (isLoginPage) {
      const body = new URLSearchParams({ login });
      response = await fetchWithCookies(url, { method: 'POST', body });
    }
    if (!response.headers.has('Location')) {
      throw new Error(
        `Expected a redirect from ${url}, received ${response.status}`,
      );
    }
    url = new URL(response.headers.get('Location'), url);
  }
  if (url.searchParams.has('error')) {
    throw new Error(`Sign-in failed: ${url.searchParams.get('error')}`);
  }
  return {
    code: url.searchParams.get('code'),
    codeVerifier: request.codeVerifier,
  };
}

export async function requestAccessToken({ apiUrl, login }) {
  const { accessToken } = await createApiClient({ apiUrl }).post(
    '/auth/session',
    await requestSignInCode({ apiUrl, login }),
  );
  return accessToken;
}

/** Resolves to an API client that is signed in as `login`. */
export async function signInWithoutBrowser({ apiUrl, login }) {
  const token = await requestAccessToken({ apiUrl, login });
  return createApiClient({ apiUrl, token });
}
