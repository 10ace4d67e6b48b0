import * as v from 'valibot';
import { createValidationError } from '../../../http/errors.js';
import { idSchema } from '../../../schemas/fields.js';

/**
 * Locates a record in the request: `{ path: 'locations.3', record }`.
 * The functions of this directory call that pair an entry.
 */
export function listEntries(batch, collectionName) {
  return batch[collectionName].map((record, index) => ({
    path: `${collectionName}.${index}`,
    record,
  }));
}

export function listLineEntries(batch) {
  return listEntries(batch, 'assignments').flatMap(({ path, record }) =>
    (record.cashLoadLines ?? []).map((line, index) => ({
      path: `${path}.cashLoadLines.${index}`,
      record: line,
      assignmentId: record.id,
    })),
  );
}

/** Names the field by its path, and the record by its id if that is valid. */
export function createIssue({ path, record }, field, message) {
  return {
    path: field ? `${path}.${field}` : path,
    message: v.is(idSchema, record?.id)
      ? `${message} (record "${record.id}")`
      : message,
  };
}

export function throwIfAnyIssue(issues) {
  if (issues.length > 0) {
    throw createValidationError(issues);
  }
}
