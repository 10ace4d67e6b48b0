import { rejectOnAbort, waitForDelay } from './abortable.js';
import { createRecordWriter } from './backOffice.js';
import { createApi } from './createApi.js';
import { createDatabase } from './database.js';
import { createSessions } from './sessions.js';

/**
 * The app's routes in memory, for one organization. It applies the rules of
 * `@dropline/domain` and trusts the shape of each request.
 *
 * `switches` can change at any time: `isUnauthorized` answers 401, also to a
 * refresh, and `isConflicting` answers 409 to each change of a stored record.
 */
export function createFakeServer({ organization, clock }) {
  const database = createDatabase();
  const switches = {
    delayMs: 0,
    isOffline: false,
    isUnauthorized: false,
    isConflicting: false,
  };
  const dependencies = {
    database,
    organization: { dayStartTime: '00:00', ...organization },
    clock,
  };
  const sessions = createSessions(dependencies);
  const api = createApi({ ...dependencies, sessions, switches });

  async function sendRequest(request) {
    request.signal.throwIfAborted();
    if (switches.isOffline) {
      throw new TypeError('Network request failed');
    }
    if (switches.delayMs > 0) {
      await waitForDelay(switches.delayMs, request.signal);
    }
    return api.fetch(request);
  }

  return {
    fetch: request => rejectOnAbort(sendRequest(request), request.signal),
    putRecords: createRecordWriter(dependencies),
    deleteAssignment: id => database.assignments.delete(id),
    createSignInCode: sessions.createSignInCode,
    expireAccessTokens: sessions.expireAccessTokens,
    revokeSessions: sessions.revokeSessions,
    switches,
    database,
  };
}
