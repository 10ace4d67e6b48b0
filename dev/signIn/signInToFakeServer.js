import { createApiClient } from '../stack/createApiClient.js';

/** Resolves to an in-process API client that is signed in as `userId`. */
export async function signInToFakeServer(fakeServer, userId) {
  const connection = { apiUrl: 'http://localhost', fetch: fakeServer.fetch };
  const { accessToken } = await createApiClient(connection).post(
    '/auth/session',
    fakeServer.createSignInCode(userId),
  );
  return createApiClient({ ...connection, token: accessToken });
}
