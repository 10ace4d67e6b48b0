import { authorize } from 'react-native-app-auth';

// The scheme is registered in android/app/build.gradle and in Info.plist.
const REDIRECT_URL = 'com.dropline.app:/oauth/callback';

// A cancellation has no error code of its own, only these messages. The iOS
// message is localized around its error domain and number.
const CANCELLATION_PATTERNS = [
  /^User cancelled flow$/,
  /^Data intent is null$/,
  /org\.openid\.appauth\.general\D*-3\b/,
];

function isCancellation(error) {
  return CANCELLATION_PATTERNS.some(pattern => pattern.test(error.message));
}

export function createSignInBrowser(apiBaseUrl) {
  const configuration = {
    // The library requires clientId, scopes and tokenEndpoint, but the server
    // ignores the first two and the app exchanges the code itself.
    clientId: 'dropline-app',
    scopes: ['openid'],
    serviceConfiguration: {
      authorizationEndpoint: `${apiBaseUrl}/auth/authorize`,
      tokenEndpoint: `${apiBaseUrl}/auth/session`,
    },
    redirectUrl: REDIRECT_URL,
    skipCodeExchange: true,
    // Crews share phones, so the provider's cookies must not outlive a sign-in.
    iosPrefersEphemeralSession: true,
    androidPrefersEphemeralSession: true,
    dangerouslyAllowInsecureHttpRequests: __DEV__,
  };

  return {
    async authorize() {
      try {
        const result = await authorize(configuration);
        return {
          code: result.authorizationCode,
          codeVerifier: result.codeVerifier,
        };
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
