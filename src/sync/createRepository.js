import { v4 as generateUuid } from 'uuid';
import {
  createEmptyRecords,
  putRecords,
  removeRecord,
  reuseEqualRecords,
} from '../store/records';
import { recordsChanged } from '../store/recordsSlice';
import { selectToday } from '../store/selectors';
import { writeRejected } from '../store/syncSlice';
import { findChangeNotices } from './changeNotices';
import { mergeDownload } from './mergeDownload';
import { createQueueStorage } from './storage/queueStorage';
import { readSnapshot, writeSnapshot } from './storage/snapshotStorage';
import {
  applyQueuedWrites,
  applyWrite,
  mergeAffectedRecords,
  pickAffectedRecords,
  storeWriteConflict,
  storeWriteResult,
} from './writes';

function isReassignment(write) {
  return write.payload.update?.collectorId !== undefined;
}

/** Tells whether `notice` only repeats what the user did with `write`. */
function isOwnChange(notice, write) {
  return notice.type === 'order_changed' || isReassignment(write);
}

/**
 * Owns the snapshot and the write queue. Each operation persists first and then
 * updates the store, and `runExclusive` runs one operation at a time.
 */
export function createRepository({
  services,
  keys,
  dispatch,
  getState,
  runExclusive,
}) {
  const { encryptedCache, keyValueStorage } = services;
  const queueStorage = createQueueStorage(keyValueStorage, keys.queueKey);
  const getSnapshot = () => getState().records.snapshot;
  const getWrites = () => getState().records.writes;
  const getWritesWithout = write =>
    getWrites().filter(({ id }) => id !== write.id);

  function publishRecords({ snapshot = getSnapshot(), writes = getWrites() }) {
    const { records, session } = getState();
    const view = reuseEqualRecords(
      records.view,
      applyQueuedWrites(snapshot, writes, session),
    );
    dispatch(recordsChanged({ snapshot, writes, view }));
  }

  function saveSnapshot(nextSnapshot) {
    const snapshot = reuseEqualRecords(getSnapshot(), nextSnapshot);
    writeSnapshot(encryptedCache, getSnapshot(), snapshot);
    publishRecords({ snapshot });
  }

  function findNotices(nextSnapshot) {
    return findChangeNotices(getSnapshot(), nextSnapshot, {
      userId: getState().session.user.id,
      today: selectToday(getState()),
      writes: getWrites(),
    });
  }

  /** A write's response can be the first to show a change by the back office. */
  function saveWriteResponse(nextSnapshot, write) {
    const notices = findNotices(nextSnapshot).filter(
      notice => !isOwnChange(notice, write),
    );
    saveSnapshot(putRecords(nextSnapshot, 'notices', notices));
  }

  /**
   * The user can discard a write while its request is in flight. A newer write
   * may then hold its `index`, and with it its storage entry.
   */
  function isStored(write) {
    return getWrites().some(({ id }) => id === write.id);
  }

  async function deleteWrite(write) {
    if (!isStored(write)) {
      return;
    }
    await queueStorage.removeWrite(write);
    publishRecords({ writes: getWritesWithout(write) });
  }

  async function replaceWrite(write) {
    if (!isStored(write)) {
      return;
    }
    await queueStorage.putWrite(write);
    publishRecords({
      writes: getWrites().map(other => (other.id === write.id ? write : other)),
    });
  }

  async function load() {
    const writes = await queueStorage.readWrites();
    publishRecords({
      snapshot: readSnapshot(encryptedCache, keys.cacheKey),
      writes,
    });
  }

  /** Checks a draft against the rules and stores it. Returns `{ writes, affectedRecords }` or `{ errorCode }`. */
  async function storeDraft(draft, { writes, affectedRecords }) {
    if (!draft || draft.errorCode) {
      return draft ?? { writes, affectedRecords };
    }
    const { session } = getState();
    const write = {
      id: generateUuid(),
      index: (writes[writes.length - 1]?.index ?? 0) + 1,
      userId: session.user.id,
      subject: null,
      serverErrorCount: 0,
      rejectionCode: null,
      ...draft,
    };
    const { errorCode, records } = applyWrite(affectedRecords, write, session);
    if (errorCode) {
      return { errorCode };
    }
    return queueStorage.putWrite(write).then(
      () => ({ writes: [...writes, write], affectedRecords: records }),
      () => ({ errorCode: 'storage_failed' }),
    );
  }

  /**
   * Queues writes in order and updates the screen once. `createDrafts(state)` runs
   * after every earlier write is stored. Each draft is `{ type, payload, subject,
   * updatedAt }`, `{ errorCode }` to reject it, or `null` when nothing changes.
   * Resolves to the `errorCodes` of the drafts that were not queued.
   */
  async function addWrites(createDrafts) {
    const errorCodes = [];
    const state = getState();
    const drafts = createDrafts(state);
    let { writes } = state.records;
    let affectedRecords = pickAffectedRecords(
      state.records.view,
      drafts.filter(draft => draft?.payload),
    );
    for (const draft of drafts) {
      const result = await storeDraft(draft, { writes, affectedRecords });
      if (result.errorCode) {
        errorCodes.push(result.errorCode);
      } else {
        ({ writes, affectedRecords } = result);
      }
    }
    const view = mergeAffectedRecords(state.records.view, affectedRecords);
    dispatch(recordsChanged({ writes, view }));
    return { errorCodes };
  }

  function acknowledgeWrite(write, result) {
    saveWriteResponse(storeWriteResult(getSnapshot(), write, result), write);
    return deleteWrite(write);
  }

  async function rejectWrite(write, { code, record }) {
    if (record) {
      saveWriteResponse(
        storeWriteConflict(getSnapshot(), write, record),
        write,
      );
    }
    const rejectedWrite = { ...write, rejectionCode: code };
    await replaceWrite(rejectedWrite);
    dispatch(writeRejected(rejectedWrite));
  }

  function countServerError(write) {
    return replaceWrite({
      ...write,
      serverErrorCount: write.serverErrorCount + 1,
    });
  }

  function storeDownload(download, { date, syncedAt }) {
    const today = selectToday(getState());
    const nextSnapshot = mergeDownload(getSnapshot(), download, {
      date,
      today,
      syncedAt,
    });
    saveSnapshot(
      putRecords(nextSnapshot, 'notices', findNotices(nextSnapshot)),
    );
  }

  function removeNotices(noticeIds) {
    saveSnapshot(
      noticeIds.reduce(
        (records, id) => removeRecord(records, 'notices', id),
        getSnapshot(),
      ),
    );
  }

  function clearSnapshot() {
    saveSnapshot(createEmptyRecords());
  }

  const toExclusive =
    operation =>
    (...args) =>
      runExclusive(() => operation(...args));

  return {
    load: toExclusive(load),
    addWrites: toExclusive(addWrites),
    acknowledgeWrite: toExclusive(acknowledgeWrite),
    rejectWrite: toExclusive(rejectWrite),
    countServerError: toExclusive(countServerError),
    deleteWrite: toExclusive(deleteWrite),
    storeDownload: toExclusive(storeDownload),
    removeNotices: toExclusive(removeNotices),
    clearSnapshot: toExclusive(clearSnapshot),
  };
}
