import { isDateInRange } from '@dropline/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  filterRecords,
  groupBy,
  listRecords,
  putRecords,
} from '../store/records';

function nestCashLoadLines({ assignments, cashLoadLines }) {
  const linesByAssignmentId = groupBy(cashLoadLines, line => line.assignmentId);
  return assignments.map(assignment => ({
    ...assignment,
    cashLoadLines: linesByAssignmentId.get(assignment.id) ?? [],
  }));
}

function collectValues(recordList, field) {
  return new Set(recordList.map(record => record[field]));
}

/**
 * Replaces the records of `date` with the body of `GET /sync`, and drops dates
 * that have left the range around `today` with the locations that only they used.
 */
export function mergeDownload(snapshot, download, { date, today, syncedAt }) {
  let records = snapshot;
  const replaceRecords = (name, downloadedRecords, shouldKeep) => {
    records = putRecords(
      filterRecords(records, name, shouldKeep),
      name,
      downloadedRecords,
    );
  };
  // Thousands of records share a few dates.
  const isOtherRetainedDate = weakMapMemoize(
    recordDate => recordDate !== date && isDateInRange(recordDate, today),
  );

  replaceRecords('days', [{ id: date, syncedAt }], day =>
    isOtherRetainedDate(day.id),
  );
  replaceRecords('breaks', download.breaks, record =>
    isOtherRetainedDate(record.date),
  );
  replaceRecords('assignments', nestCashLoadLines(download), record =>
    isOtherRetainedDate(record.date),
  );

  const downloadedAssignmentIds = collectValues(download.assignments, 'id');
  replaceRecords(
    'rejectedWrites',
    download.rejectedWrites,
    ({ assignmentId }) =>
      records.assignments[assignmentId] &&
      !downloadedAssignmentIds.has(assignmentId),
  );

  const usedLocationIds = collectValues(
    listRecords(records.assignments),
    'locationId',
  );
  const downloadedLocationIds = collectValues(download.locations, 'id');
  const isOtherUsedLocation = locationId =>
    usedLocationIds.has(locationId) && !downloadedLocationIds.has(locationId);
  replaceRecords('locations', download.locations, ({ id }) =>
    isOtherUsedLocation(id),
  );
  replaceRecords('equipment', download.equipment, ({ locationId }) =>
    isOtherUsedLocation(locationId),
  );
  replaceRecords('contacts', download.contacts, ({ locationId }) =>
    isOtherUsedLocation(locationId),
  );

  records = filterRecords(records, 'notices', notice =>
    isDateInRange(notice.date, today),
  );
  records = putRecords(records, 'routes', download.routes);
  return putRecords(records, 'users', download.users);
}
