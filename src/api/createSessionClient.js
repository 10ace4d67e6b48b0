import { addAccessToken } from './createApiClient';
import { ApiError, SessionEndedError } from './errors';

const END_REASONS_BY_STATUS = { 401: 'expired', 403: 'deactivated' };

/** A failed refresh must never look like the answer to the original request. */
function toRefreshError(error) {
  if (!(error instanceof ApiError)) {
    return error;
  }
  const endReason = END_REASONS_BY_STATUS[error.status];
  return endReason
    ? new SessionEndedError(endReason)
    : new Error(`POST /auth/refresh failed with status ${error.status}`);
}

/**
 * Creates the client for authenticated requests. A 401 triggers one refresh at
 * a time, and `saveSession` persists the new tokens before they are used.
 */
export function createSessionClient({ apiClient, getSession, saveSession }) {
  let refreshPromise = null;

  async function refreshSession() {
    const body = { refreshToken: getSession().refreshToken };
    const session = await apiClient
      .request('POST', '/auth/refresh', { body })
      .catch(error => {
        throw toRefreshError(error);
      });
    await saveSession(session);
  }

  async function request(method, path, options) {
    const sendRequest = accessToken =>
      apiClient.request(method, path, addAccessToken(options, accessToken));
    const { accessToken } = getSession();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
    }
    if (getSession().accessToken === accessToken) {
      refreshPromise ??= refreshSession().finally(() => {
        refreshPromise = null;
      });
      await refreshPromise;
    }
    return sendRequest(getSession().accessToken);
  }

  return { request };
}
