import { dateSelected } from '../store/selectionSlice';
import {
  selectIsSignedIn,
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
 * Queues a write and starts its upload, which it does not await. See
 * `addWrite` in `sync/createRepository.js` for `createDraft`, which here also
 * receives the device time.
 *
 * @returns {Promise<{ errorCode?: string }>} once dispatched.
 */
export function submitWrite(createDraft) {
  return async (dispatch, getState, { syncSession, services }) => {
    const result = await dispatch(
      runStorageOperation(({ repository }) =>
        repository.addWrite(state => createDraft(state, services.clock.now())),
      ),
    );
    if (!result.errorCode && !syncSession.isAwaitingRetry()) {
      syncSession.requestSync([selectSelectedDate(getState())]);
    }
    return result;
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
