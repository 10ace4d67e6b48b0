import isEqual from 'fast-deep-equal';

/**
 * "Records" is one object per collection, each mapping an id to its record. A
 * collection comes after those that it refers to. `days` lists the downloaded
 * dates as `{ id: date, syncedAt }`.
 */
export const COLLECTION_NAMES = [
  'notices',
  'users',
  'routes',
  'locations',
  'equipment',
  'contacts',
  'assignments',
  'rejectedWrites',
  'breaks',
  'days',
];

// `localeCompare` with options would build a collator for each comparison.
const nameCollator = new Intl.Collator('en', { numeric: true });

// `Object.values` takes milliseconds on a supervisor's thousands of records.
const recordListsByCollection = new WeakMap();

/**
 * Creates a collection from records with distinct ids. It has no prototype, because
 * an id can be "constructor" or "__proto__".
 */
export function indexById(recordList) {
  const collection = Object.create(null);
  for (const record of recordList) {
    collection[record.id] = record;
  }
  recordListsByCollection.set(collection, recordList);
  return collection;
}

/** Returns the list that `collection` was created from. Neither may be mutated. */
export function listRecords(collection) {
  const recordList = recordListsByCollection.get(collection);
  if (!recordList) {
    throw new Error('listRecords requires a collection created by indexById');
  }
  return recordList;
}

export function createEmptyRecords() {
  return Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, indexById([])]),
  );
}

export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function compareByName(first, second) {
  return nameCollator.compare(first.name, second.name);
}

/** Replaces the records that have the same id, and appends the others. */
export function putRecords(records, name, recordList) {
  if (recordList.length === 0) {
    return records;
  }
  const nextList = [...listRecords(records[name])];
  const recordsById = new Map(recordList.map(record => [record.id, record]));
  for (const [id, record] of recordsById) {
    const previous = records[name][id];
    if (!previous) {
      nextList.push(record);
    } else if (previous !== record) {
      nextList[nextList.indexOf(previous)] = record;
    }
  }
  return { ...records, [name]: indexById(nextList) };
}

export function filterRecords(records, name, shouldKeep) {
  return {
    ...records,
    [name]: indexById(listRecords(records[name]).filter(shouldKeep)),
  };
}

export function removeRecord(records, name, id) {
  return filterRecords(records, name, record => record.id !== id);
}

function reuseEqualCollection(previous, next) {
  if (previous === next) {
    return previous;
  }
  const nextList = listRecords(next);
  const recordList = nextList.map(record =>
    isEqual(previous[record.id], record) ? previous[record.id] : record,
  );
  const isUnchanged =
    recordList.every(record => record === previous[record.id]) &&
    recordList.length === listRecords(previous).length;
  if (isUnchanged) {
    return previous;
  }
  // Sharing `next` lets the view skip this comparison while the snapshot is unchanged.
  const isNext = recordList.every(
    (record, index) => record === nextList[index],
  );
  return isNext ? next : indexById(recordList);
}

/**
 * Returns `next` with the objects of `previous` wherever they are equal, so that
 * an unchanged record is neither stored nor rendered again.
 */
export function reuseEqualRecords(previous, next) {
  return Object.fromEntries(
    COLLECTION_NAMES.map(name => [
      name,
      reuseEqualCollection(previous[name], next[name]),
    ]),
  );
}
