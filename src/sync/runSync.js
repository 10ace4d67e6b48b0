import { getFailureCode, isRejection } from '../api/errors';
import { selectClientTimestamp, selectQueuedWrites } from '../store/selectors';
import { dateDownloaded, syncFinished, syncStarted } from '../store/syncSlice';
import { createWriteRequest } from './writes';

async function uploadWrite(write, { request, repository }) {
  const { method, path, ...options } = createWriteRequest(write);
  let result;
  try {
    result = await request(method, path, options);
  } catch (error) {
    if (isRejection(error)) {
      await repository.rejectWrite(write, error);
      return;
    }
    if (error.status === 500) {
      await repository.countServerError(write);
    }
    throw error;
  }
  await repository.acknowledgeWrite(write, result);
}

/** Sends the queue in order, one request at a time, until a write must wait. */
async function uploadQueue(context) {
  const getNextWrite = () => selectQueuedWrites(context.getState())[0];
  for (let write = getNextWrite(); write; write = getNextWrite()) {
    await uploadWrite(write, context);
  }
}

async function downloadDates(dates, context) {
  const {
    request,
    repository,
    saveProfile,
    saveSyncState,
    dispatch,
    getState,
    clock,
  } = context;
  for (const date of dates) {
    const download = await request('GET', '/sync', {
      params: { query: { date } },
    });
    const syncedAt = selectClientTimestamp(getState(), clock.now());
    await saveProfile(download);
    await repository.storeDownload(download, { date, syncedAt });
    dispatch(dateDownloaded(syncedAt));
    await saveSyncState();
  }
}

/**
 * Uploads the queue and then downloads `dates`, also when a write must wait.
 * It never rejects: a failure is returned as `{ errorCode, retryAfterMs }`.
 */
export async function runSync(dates, context) {
  context.dispatch(syncStarted());
  const uploadError = await uploadQueue(context).catch(error => error);
  const downloadError = await downloadDates(dates, context).catch(
    error => error,
  );
  // The later request tells more about the connection.
  const error = downloadError ?? uploadError;
  const errorCode = error && getFailureCode(error);
  context.dispatch(
    syncFinished({ errorCode, hasDownloadFailed: Boolean(downloadError) }),
  );
  return { errorCode, retryAfterMs: error?.retryAfterMs };
}
