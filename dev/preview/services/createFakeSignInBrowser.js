import { createAuthorizationRequest } from '../../signIn/createAuthorizationRequest.js';
import { getPreviewRedirectUri } from '../../signIn/redirectUris.js';

/** Shows `url` in a sheet. Resolves to the redirect's query, or null on Cancel. */
function showSignInSheet({ url, redirectUri }) {
  const sheet = document.createElement('div');
  sheet.className = 'sign-in-sheet';
  sheet.innerHTML =
    '<button type="button">Cancel</button><iframe title="Sign-in page"></iframe>';
  const [cancelButton, frame] = sheet.children;
  frame.src = url;
  document.body.append(sheet);

  return new Promise(resolve => {
    cancelButton.addEventListener('click', () => resolve(null));
    frame.addEventListener('load', () => {
      // contentDocument is null while the frame shows another origin.
      const location = frame.contentDocument?.location;
      if (location?.href.startsWith(redirectUri)) {
        resolve(new URLSearchParams(location.search));
      }
    });
  }).finally(() => sheet.remove());
}

export function createFakeSignInBrowser({ apiBaseUrl, controls }) {
  const redirectUri = getPreviewRedirectUri(window.location.origin);

  async function authorize() {
    if (controls.getState().isOffline) {
      throw new Error('The sign-in page failed to load: the device is offline');
    }
    const { url, state, codeVerifier } = await createAuthorizationRequest({
      apiUrl: apiBaseUrl,
      redirectUri,
    });
    const query = await showSignInSheet({ url, redirectUri });
    if (!query) {
      return null;
    }
    if (query.has('error') || query.get('state') !== state) {
      throw new Error(`Authorization failed with the query ${query}`);
    }
    return { code: query.get('code'), codeVerifier };
  }

  return { authorize };
}
