function encodeBase64Url(bytes) {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function createRandomString() {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

/** The S256 challenge of RFC 7636. */
async function createCodeChallenge(codeVerifier) {
  const verifierBytes = new TextEncoder().encode(codeVerifier);
  const digest = await crypto.subtle.digest('SHA-256', verifierBytes);
  return encodeBase64Url(new Uint8Array(digest));
}

/** Builds the PKCE request that react-native-app-auth sends on a phone. */
export async function createAuthorizationRequest({ apiUrl, redirectUri }) {
  const state = createRandomString();
  const codeVerifier = createRandomString();
  const query = new URLSearchParams({
    response_type: 'code',
    redirect_uri: redirectUri,
    state,
    code_challenge: await createCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  return { url: `${apiUrl}/auth/authorize?${query}`, state, codeVerifier };
}
