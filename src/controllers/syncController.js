import { dateSelected } from '../store/selectionSlice';
import {
  selectIsSignedIn,
  selectQueuedWrites,
  selectSelectedDate,
  selectSyncDates,
  selectToday,
} from '../store/selectors';

/** Uploads the queue and downloads, whatever the reported network state. */
export function syncNow() {
  return async (dispatch, getState, { syncSession }) => {
    if (!syncSession || !selectIsSignedIn(getState())) {
      return {};
    }
    return syncSession.requestSync(selectSyncDates(getState()));
  };
}

export function openDate(date) {
  return (dispatch, getState, { syncSession }) => {
    dispatch(dateSelected(date === selectToday(getState()) ? null : date));
    syncSession.requestSync([date]);
  };
}

/** Runs `operation(syncSession)` and reports its failure as an error code. */
export function runStorageOperation(operation) {
  return async (dispatch, getState, { syncSession }) => {
    try {
      return (await operation(syncSession)) ?? {};
    } catch {
      return { errorCode: 'storage_failed' };
    }
  };
}

/**
 * Queues writes and starts their upload, which it does not await. See `addWrites`
 * in `sync/createRepository.js` for `createDrafts`, which here also receives the
 * device time.
 *
 * @returns {Promise<{ errorCodes: string[] }>} once dispatched.
 */
export function submitWrites(createDrafts) {
  return async (dispatch, getState, { syncSession, services }) => {
    const { errorCode, errorCodes } = await dispatch(
      runStorageOperation(({ repository }) =>
        repository.addWrites(state =>
          createDrafts(state, services.clock.now()),
        ),
      ),
    );
    if (errorCode) {
      return { errorCodes: [errorCode] };
    }
    if (
      selectQueuedWrites(getState()).length > 0 &&
      !syncSession.isAwaitingRetry()
    ) {
      syncSession.requestSync([selectSelectedDate(getState())]);
    }
    return { errorCodes };
  };
}

/** Like `submitWrites` for one draft. It resolves to `{ errorCode }`. */
export function submitWrite(createDraft) {
  return async dispatch => {
    const { errorCodes } = await dispatch(
      submitWrites((state, deviceTimeMs) => [createDraft(state, deviceTimeMs)]),
    );
    return { errorCode: errorCodes[0] };
  };
}

/** Dismisses rejected writes, or discards queued ones, and then syncs. */
export function removeWrites(writes) {
  return async dispatch => {
    const result = await dispatch(
      runStorageOperation(async ({ repository }) => {
        for (const write of writes) {
          await repository.deleteWrite(write);
        }
      }),
    );
    dispatch(syncNow());
    return result;
  };
}

export function dismissChangeNotices(noticeIds) {
  return runStorageOperation(({ repository }) =>
    repository.removeNotices(noticeIds),
  );
}
