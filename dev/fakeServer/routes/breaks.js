import {
  applyBreakStart,
  applyBreakUpdate,
  autoCloseBreak,
  isOpenBreak,
} from '@dropline/domain';
import { findRecords, saveRecord } from '../database.js';
import { getOrThrow, unwrapResult } from '../errors.js';

function findOtherBreaks({ database, actor, id }) {
  return findRecords(
    database.breaks,
    record => record.userId === actor.id && record.id !== id,
  );
}

export function startBreak(context) {
  const { database, body, updatedAt } = context;
  const otherBreaks = findOtherBreaks(context).map(record =>
    saveRecord(database.breaks, autoCloseBreak(record, updatedAt)),
  );
  const result = applyBreakStart(body, { ...context, otherBreaks });
  const { record } = unwrapResult(result, otherBreaks.find(isOpenBreak));
  return saveRecord(database.breaks, record);
}

export function updateBreak(context) {
  const { database, id, body } = context;
  const stored = getOrThrow(database.breaks, id);
  const otherBreaks = findOtherBreaks(context);
  const result = applyBreakUpdate(stored, body, { ...context, otherBreaks });
  return saveRecord(database.breaks, unwrapResult(result, stored).record);
}
