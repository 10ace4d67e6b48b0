import { isAuthorizedUser } from '@dropline/domain';
import isEqual from 'fast-deep-equal';
import { addAccessToken } from '../api/createApiClient';
import { createSessionClient } from '../api/createSessionClient';
import {
  SessionEndedError,
  StorageError,
  UnreachableError,
} from '../api/errors';
import { selectSyncDates } from '../store/selectors';
import { sessionChanged } from '../store/sessionSlice';
import { connectionChanged } from '../store/syncSlice';
import { createRepository } from './createRepository';
import { createSyncScheduler } from './createSyncScheduler';
import { runSync } from './runSync';
import { writeSettings, writeSyncState } from './storage/preferenceStorage';
import { writeSession } from './storage/sessionStorage';

/** Drops `lastSeenAt`, which would rewrite the keychain at every sync. */
function toProfile({ user, organization }) {
  const { id, name, role, active, orgId, breakAllowanceMin, timeZone } = user;
  return {
    user: { id, name, role, active, orgId, breakAllowanceMin, timeZone },
    organization,
  };
}

/** Converts the body of `POST /auth/session` or `POST /auth/refresh`. */
export function toStoredSession(response) {
  const { accessToken, refreshToken } = response;
  return { ...toProfile(response), accessToken, refreshToken, endReason: null };
}

/**
 * Connects the signed-in user's storage, requests and sync schedule. After
 * `close`, nothing of this session reaches storage or the store, so a response
 * that arrives after sign-out is discarded.
 */
export function openSyncSession({
  storedSession,
  keys,
  store,
  services,
  apiClient,
  storageMutex,
}) {
  const { getState } = store;
  const { clock } = services;
  let session = storedSession;
  let isClosed = false;

  function assertOpen() {
    if (isClosed) {
      throw new Error('The sync session is closed');
    }
  }

  function dispatch(action) {
    if (!isClosed) {
      store.dispatch(action);
    }
  }

  function runExclusive(operation) {
    return storageMutex.runExclusive(async () => {
      assertOpen();
      try {
        return await operation();
      } catch (cause) {
        throw new StorageError('A storage operation failed', { cause });
      }
    });
  }

  function publishSession() {
    const { user, organization, endReason } = session;
    dispatch(sessionChanged({ user, organization, endReason }));
  }

  const repository = createRepository({
    services,
    keys,
    dispatch,
    getState,
    runExclusive,
  });

  async function saveSession(changes) {
    // The cache holds what the previous role was allowed to see.
    if (changes.user && changes.user.role !== session.user.role) {
      await repository.clearSnapshot();
    }
    await runExclusive(async () => {
      const nextSession = { ...session, ...changes };
      if (!isEqual(nextSession, session)) {
        await writeSession(services, nextSession);
        session = nextSession;
        publishSession();
      }
    });
  }

  const sessionClient = createSessionClient({
    apiClient,
    getSession: () => session,
    saveSession: response => {
      if (!isAuthorizedUser(response.user)) {
        throw new SessionEndedError('deactivated');
      }
      return saveSession(toStoredSession(response));
    },
  });

  async function request(method, path, options) {
    assertOpen();
    if (session.endReason) {
      throw new SessionEndedError(session.endReason);
    }
    try {
      const result = await sessionClient.request(method, path, options);
      dispatch(connectionChanged({ isOffline: false }));
      return result;
    } catch (error) {
      dispatch(
        connectionChanged({ isOffline: error instanceof UnreachableError }),
      );
      if (error instanceof SessionEndedError) {
        await saveSession({ endReason: error.reason });
      }
      throw error;
    }
  }

  function saveProfile({ users, organization }) {
    const user = users.find(({ id }) => id === session.user.id);
    return saveSession(toProfile({ user, organization }));
  }

  function saveSyncState() {
    const { sync, device } = getState();
    const syncState = {
      lastSyncAt: sync.lastSyncAt,
      clockOffsetMs: device.clockOffsetMs,
    };
    return runExclusive(() => writeSyncState(services, syncState));
  }

  const scheduler = createSyncScheduler({
    clock,
    runSync: dates =>
      runSync(dates, {
        request,
        repository,
        saveProfile,
        saveSyncState,
        dispatch,
        getState,
        clock,
      }),
    getRetryDates: () => selectSyncDates(getState()),
  });

  function revoke() {
    return apiClient.request(
      'DELETE',
      '/auth/session',
      addAccessToken({}, session.accessToken),
    );
  }

  function close() {
    isClosed = true;
    scheduler.stop();
  }

  publishSession();
  return {
    repository,
    request,
    requestSync: scheduler.requestSync,
    isAwaitingRetry: scheduler.isAwaitingRetry,
    saveSession,
    saveSettings: settings =>
      runExclusive(() => writeSettings(services, settings)),
    revoke,
    close,
  };
}
