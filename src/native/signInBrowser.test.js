import { authorize } from 'react-native-app-auth';
import { createSignInBrowser } from './signInBrowser';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const signInBrowser = createSignInBrowser('https://dropline.example.com');

beforeEach(() => {
  authorize.mockReset().mockResolvedValue({
    authorizationCode: 'code-1',
    codeVerifier: 'verifier-1',
  });
});

test('returns the authorization code and its verifier', async () => {
  expect(await signInBrowser.authorize()).toEqual({
    code: 'code-1',
    codeVerifier: 'verifier-1',
  });
});

test('requests a code from the server without exchanging it', async () => {
  await signInBrowser.authorize();

  expect(authorize.mock.lastCall[0]).toMatchObject({
    serviceConfiguration: {
      authorizationEndpoint: 'https://dropline.example.com/auth/authorize',
    },
    redirectUrl: 'com.dropline.app:/oauth/callback',
    skipCodeExchange: true,
  });
});

test('uses an ephemeral browser session', async () => {
  await signInBrowser.authorize();

  expect(authorize.mock.lastCall[0]).toMatchObject({
    iosPrefersEphemeralSession: true,
    androidPrefersEphemeralSession: true,
  });
});

test.each([
  'User cancelled flow',
  'Data intent is null',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
])('returns null for the cancellation "%s"', async message => {
  authorize.mockRejectedValue(new Error(message));

  expect(await signInBrowser.authorize()).toBeNull();
});

test.each([
  'access_denied',
  'The operation couldn’t be completed. (org.openid.appauth.general error -5.)',
])('rejects with the failure "%s"', async message => {
  authorize.mockRejectedValue(new Error(message));

  await expect(signInBrowser.authorize()).rejects.toThrow(message);
});
