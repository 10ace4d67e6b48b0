import {
  COLLECTION_NAMES,
  createEmptyRecords,
  indexById,
  listRecords,
} from '../../store/records';
import { FORMAT_VERSION } from './formatVersion';

const FORMAT_VERSION_KEY = 'formatVersion';

function parseSnapshot(encryptedCache) {
  if (encryptedCache.get(FORMAT_VERSION_KEY) !== String(FORMAT_VERSION)) {
    throw new Error(`The cache does not have formatVersion ${FORMAT_VERSION}`);
  }
  const recordLists = new Map(COLLECTION_NAMES.map(name => [name, []]));
  for (const key of encryptedCache.getKeys()) {
    if (key !== FORMAT_VERSION_KEY) {
      const record = JSON.parse(encryptedCache.get(key));
      recordLists.get(key.slice(0, key.indexOf('/'))).push(record);
    }
  }
  return Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, indexById(recordLists.get(name))]),
  );
}

/** Opens the cache. A new or unreadable one becomes empty, to be downloaded. */
export function readSnapshot(encryptedCache, cacheKey) {
  try {
    encryptedCache.open(cacheKey);
    return parseSnapshot(encryptedCache);
  } catch {
    encryptedCache.reset(cacheKey);
    encryptedCache.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
    return createEmptyRecords();
  }
}

/**
 * Stores the records that differ from `previous`, one entry each. It adds in the
 * order of `COLLECTION_NAMES` and removes in reverse, so that a kill at any
 * point leaves no record without the records that it refers to.
 */
export function writeSnapshot(encryptedCache, previous, next) {
  const changedNames = COLLECTION_NAMES.filter(
    name => previous[name] !== next[name],
  );
  for (const name of changedNames) {
    listRecords(next[name])
      .filter(record => record !== previous[name][record.id])
      .forEach(record =>
        encryptedCache.set(`${name}/${record.id}`, JSON.stringify(record)),
      );
  }
  for (const name of changedNames.reverse()) {
    listRecords(previous[name])
      .filter(({ id }) => !next[name][id])
      .forEach(({ id }) => encryptedCache.remove(`${name}/${id}`));
  }
}
