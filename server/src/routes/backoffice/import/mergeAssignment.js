import { DOMAIN_ERRORS } from '@dropline/domain';
import { hasSameFields } from './importCollection.js';

function createLine(line, assignmentId, changedInVersion) {
  return { ...line, assignmentId, done: false, changedInVersion };
}

function createConflict(assignmentId, field, code) {
  return { assignmentId, field, code, message: DOMAIN_ERRORS[code].message };
}

function createAssignment(record, now) {
  return {
    ...record,
    status: 'pending',
    updatedAt: now,
    cashLoadVersion: 1,
    exportedSequence: record.sequence,
    exportedCollectorId: record.collectorId,
    cashLoadLines: (record.cashLoadLines ?? []).map(line =>
      createLine(line, record.id, 1),
    ),
  };
}

/** Merges who goes where, when and in which order. */
function mergeSchedule(record, stored, now) {
  const { date, locationId } = record;
  const hasNewCollector = record.collectorId !== stored.exportedCollectorId;
  const collectorId = hasNewCollector ? record.collectorId : stored.collectorId;
  const changedFields = Object.entries({ collectorId, date, locationId })
    .filter(([field, value]) => value !== stored[field])
    .map(([field]) => field);

  if (changedFields.length > 0 && stored.status !== 'pending') {
    return {
      fields: {},
      conflicts: changedFields.map(field =>
        createConflict(stored.id, field, 'not_pending'),
      ),
    };
  }

  // A crew's order has no meaning in another collector's day or on another date.
  const isReassigned = collectorId !== stored.collectorId;
  const shouldApplySequence =
    isReassigned ||
    date !== stored.date ||
    record.sequence !== stored.exportedSequence;
  return {
    fields: {
      collectorId,
      date,
      locationId,
      sequence: shouldApplySequence ? record.sequence : stored.sequence,
      updatedAt: isReassigned ? now : stored.updatedAt,
      exportedSequence: record.sequence,
      exportedCollectorId: record.collectorId,
    },
    conflicts: [],
  };
}

/** A record without `cashLoadLines` keeps the stored load. */
function mergeCashLoad(record, stored) {
  if (record.cashLoadLines === null) {
    return { fields: {}, conflicts: [] };
  }
  const nextVersion = stored.cashLoadVersion + 1;
  const storedLines = new Map(
    stored.cashLoadLines.map(line => [line.id, line]),
  );
  const cashLoadLines = record.cashLoadLines.map(line => {
    const storedLine = storedLines.get(line.id);
    return storedLine && hasSameFields(line, storedLine)
      ? storedLine
      : createLine(line, stored.id, nextVersion);
  });
  const hasChanged =
    cashLoadLines.length !== storedLines.size ||
    cashLoadLines.some(line => line.changedInVersion === nextVersion);

  if (hasChanged && stored.status === 'completed') {
    return {
      fields: {},
      conflicts: [
        createConflict(stored.id, 'cashLoadLines', 'already_completed'),
      ],
    };
  }
  return {
    fields: {
      cashLoadLines,
      cashLoadVersion: hasChanged ? nextVersion : stored.cashLoadVersion,
    },
    conflicts: [],
  };
}

/** Merges an exported assignment. It never changes a status or a crew's note. */
export function mergeAssignment(record, stored, { now }) {
  if (!stored) {
    return { row: createAssignment(record, now) };
  }
  const { routeId, instructions, specialNotes } = record;
  const schedule = mergeSchedule(record, stored, now);
  const cashLoad = mergeCashLoad(record, stored);
  return {
    row: {
      ...stored,
      routeId,
      instructions,
      specialNotes,
      ...schedule.fields,
      ...cashLoad.fields,
    },
    conflicts: [...schedule.conflicts, ...cashLoad.conflicts],
  };
}
