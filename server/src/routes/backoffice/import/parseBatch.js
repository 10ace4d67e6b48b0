import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import * as v from 'valibot';
import { ApiError, MAX_ISSUE_COUNT } from '../../../http/errors.js';
import { formatIssues } from '../../../middleware/validate.js';
import { splitIntoChunks } from './chunks.js';
import {
  createIssue,
  listEntries,
  listLineEntries,
  throwIfAnyIssue,
} from './issues.js';
import { COLLECTION_NAMES, RECORD_SCHEMAS } from './schemas.js';

const MAX_RECORD_COUNT = 10_000;
// The deepest field is `record.cashLoadLines[0].unit`.
const RECORD_DEPTH = 3;

/** Exports write an empty string for "no value", whatever the field's type. */
function deleteBlankFields(value, depth) {
  if (typeof value !== 'object' || value === null || depth === 0) {
    return;
  }
  for (const key of Object.keys(value)) {
    if (typeof value[key] === 'string' && value[key].trim() === '') {
      delete value[key];
    }
    deleteBlankFields(value[key], depth - 1);
  }
}

/** Unknown fields are ignored, so misnamed collections would store nothing silently. */
function checkCollectionNames(body) {
  const hasCollection = COLLECTION_NAMES.some(name => name in body);
  const hasOtherData = Object.values(body).some(
    value => typeof value === 'object' && value !== null,
  );
  if (hasOtherData && !hasCollection) {
    throwIfAnyIssue([
      {
        path: '',
        message: `must contain one of ${COLLECTION_NAMES.join(', ')}`,
      },
    ]);
  }
}

function getCollections(body) {
  checkCollectionNames(body);
  deleteBlankFields(body, 1);
  const collections = Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, body[name] ?? []]),
  );
  throwIfAnyIssue(
    COLLECTION_NAMES.filter(name => !Array.isArray(collections[name])).map(
      path => ({ path, message: 'must be of type array' }),
    ),
  );
  const recordCount = COLLECTION_NAMES.reduce(
    (count, name) => count + collections[name].length,
    0,
  );
  if (recordCount > MAX_RECORD_COUNT) {
    throw new ApiError('payload_too_large', {
      message: `A batch holds at most ${MAX_RECORD_COUNT} records, received ${recordCount}.`,
    });
  }
  return collections;
}

async function parseEntries(entries, schema) {
  const records = [];
  const issues = [];
  for (const chunk of splitIntoChunks(entries)) {
    for (const entry of chunk) {
      deleteBlankFields(entry.record, RECORD_DEPTH);
      const result = v.safeParse(schema, entry.record);
      records.push(result.output);
      issues.push(
        ...formatIssues(result.issues ?? []).map(({ path, message }) =>
          createIssue(entry, path, message),
        ),
      );
    }
    if (issues.length >= MAX_ISSUE_COUNT) {
      break;
    }
    await yieldToEventLoop();
  }
  return { records, issues };
}

function findDuplicates(entries, field, getKey = record => record[field]) {
  const firstPaths = new Map();
  return entries.flatMap(entry => {
    const key = getKey(entry.record);
    if (firstPaths.has(key)) {
      return createIssue(
        entry,
        field,
        `duplicates ${firstPaths.get(key)}.${field}`,
      );
    }
    firstPaths.set(key, entry.path);
    return [];
  });
}

function findAllDuplicates(batch) {
  const activeUsers = listEntries(batch, 'users').filter(
    ({ record }) => record.active,
  );
  return [
    ...COLLECTION_NAMES.flatMap(name =>
      findDuplicates(listEntries(batch, name), 'id'),
    ),
    ...findDuplicates(listLineEntries(batch), 'id'),
    ...findDuplicates(activeUsers, 'ssoSubject', user =>
      user.ssoSubject.toLowerCase(),
    ),
  ];
}

/**
 * Validates a batch without the database, and returns an array for every
 * collection. It yields between chunks, so other requests are served meanwhile.
 */
export async function parseBatch(body) {
  const collections = getCollections(body);
  const batch = {};
  const issues = [];
  for (const name of COLLECTION_NAMES) {
    const result = await parseEntries(
      listEntries(collections, name),
      RECORD_SCHEMAS[name],
    );
    batch[name] = result.records;
    issues.push(...result.issues);
  }
  throwIfAnyIssue(issues);
  throwIfAnyIssue(findAllDuplicates(batch));
  return batch;
}
