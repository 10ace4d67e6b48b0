import { isAuthorizedUser } from '@dropline/domain';
import { getFailureCode } from '../api/errors';
import {
  selectIsSignedIn,
  selectQueuedWrites,
  selectSession,
  selectUnsavedWrites,
} from '../store/selectors';
import {
  launchFailed,
  launchStarted,
  sessionOpened,
  signInFinished,
  signInStarted,
  signedOut,
} from '../store/sessionSlice';
import { settingsChanged } from '../store/settingsSlice';
import { syncStateRestored } from '../store/syncSlice';
import { openSyncSession, toStoredSession } from '../sync/openSyncSession';
import { readPreferences } from '../sync/storage/preferenceStorage';
import {
  clearStoredData,
  createStoredSession,
  readStoredSession,
} from '../sync/storage/sessionStorage';
import { requestNotificationPermission } from './notificationController';
import { syncNow } from './syncController';

// `access_denied` means that the identity provider rejected the account.
const UNAUTHORIZED_ACCOUNT_CODES = ['account_not_authorized', 'access_denied'];

function openSession(storedSession, keys) {
  return async (dispatch, getState, dependencies) => {
    const { services, apiClient, storageMutex } = dependencies;
    const store = { dispatch, getState };
    dependencies.syncSession?.close();
    dependencies.syncSession = openSyncSession({
      storedSession,
      keys,
      store,
      services,
      apiClient,
      storageMutex,
    });
    await dependencies.syncSession.repository.load();
    dispatch(sessionOpened());
  };
}

function clearDevice() {
  return async (dispatch, getState, { services, storageMutex }) => {
    try {
      await storageMutex.runExclusive(() => clearStoredData(services));
    } finally {
      // A reminder holds nothing of the user's, so a failure must not block sign-in.
      await services.notifications.cancelAll().catch(() => {});
    }
  };
}

function restoreSession() {
  return async (dispatch, getState, { services }) => {
    const stored = await readStoredSession(services);
    if (!stored) {
      await dispatch(clearDevice());
      dispatch(signedOut());
      return;
    }
    const { settings, syncState } = await readPreferences(services);
    dispatch(settingsChanged(settings));
    if (syncState) {
      dispatch(syncStateRestored(syncState));
    }
    await dispatch(openSession(stored.session, stored.keys));
    dispatch(syncNow());
  };
}

/**
 * Opens the stored session without awaiting the network. A storage error, such
 * as a locked keychain, deletes nothing: the launch fails and can be repeated.
 */
export function launchApp() {
  return async dispatch => {
    dispatch(launchStarted());
    try {
      await dispatch(restoreSession());
    } catch {
      dispatch(launchFailed());
    }
  };
}

/** Returns `{ session }` or `{ errorCode }`. */
async function requestSession({ services, apiClient }) {
  try {
    // The browser would show its own error page, so check the connection first.
    await apiClient.request('GET', '/healthz');
    const body = await services.signInBrowser.authorize();
    if (!body) {
      return { errorCode: 'cancelled' };
    }
    const response = await apiClient.request('POST', '/auth/session', { body });
    return isAuthorizedUser(response.user)
      ? { session: toStoredSession(response) }
      : { errorCode: 'account_not_authorized' };
  } catch (error) {
    return {
      errorCode: UNAUTHORIZED_ACCOUNT_CODES.includes(error.code)
        ? 'account_not_authorized'
        : getFailureCode(error),
    };
  }
}

/** The same user signing in again keeps the queue; anyone else starts empty. */
function startSession(session) {
  return async (
    dispatch,
    getState,
    { services, storageMutex, syncSession },
  ) => {
    const { user } = selectSession(getState());
    if (user?.id === session.user.id && user.orgId === session.user.orgId) {
      await syncSession.saveSession(session);
      return;
    }
    if (user) {
      await dispatch(signOut());
    }
    const keys = await storageMutex.runExclusive(() =>
      createStoredSession(services, session),
    );
    await dispatch(openSession(session, keys));
  };
}

export function signIn() {
  return async (dispatch, getState, dependencies) => {
    if (selectSession(getState()).isSigningIn) {
      return;
    }
    dispatch(signInStarted());
    const { session, errorCode } = await requestSession(dependencies);
    if (errorCode) {
      dispatch(signInFinished(errorCode));
      return;
    }
    try {
      await dispatch(startSession(session));
    } catch {
      // An ended session stays open, because a sign-in from signed out clears its queue.
      const finishSignIn = selectIsSignedIn(getState())
        ? signInFinished
        : signedOut;
      dispatch(finishSignIn('storage_failed'));
      return;
    }
    dispatch(signInFinished());
    dispatch(syncNow());
    dispatch(requestNotificationPermission());
  };
}

/** Tries to upload the queue, and counts what a sign-out would then discard. */
export function prepareSignOut() {
  return async (dispatch, getState, { syncSession }) => {
    if (selectQueuedWrites(getState()).length > 0) {
      await syncSession.requestSync([]);
    }
    const queuedWrites = selectQueuedWrites(getState());
    return {
      queuedWriteCount: queuedWrites.length,
      queuedRevealCount: queuedWrites.filter(
        ({ type }) => type === 'createAccessLog',
      ).length,
      unsavedWriteCount: selectUnsavedWrites(getState()).length,
    };
  };
}

export function signOut() {
  return async (dispatch, getState, dependencies) => {
    const { syncSession } = dependencies;
    if (!syncSession) {
      return {};
    }
    const { endReason } = selectSession(getState());
    syncSession.close();
    dependencies.syncSession = null;
    // Sign-out works offline. The tokens are deleted either way, and expire.
    syncSession.revoke().catch(() => {});
    try {
      await dispatch(clearDevice());
      return {};
    } catch {
      return { errorCode: 'storage_failed' };
    } finally {
      dispatch(signedOut(endReason && 'session_ended'));
    }
  };
}
