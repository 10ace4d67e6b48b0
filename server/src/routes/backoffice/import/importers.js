import {
  isStaleWrite,
  normalizeContactFields,
  resolveClientTimestamp,
} from '@dropline/domain';
import { and, eq, sql } from 'drizzle-orm';
import { revokeUserSessions } from '../../../auth/sessions.js';
import { matchAnyValue } from '../../../db/database.js';
import {
  assignments,
  cashLoadLines,
  contacts,
  equipment,
  locations,
  routes,
  users,
} from '../../../db/schema/index.js';
import { computeHash } from '../../../utils/tokens.js';
import { attachCashLoadLines } from '../../assignments/queries.js';
import { getIds } from './chunks.js';
import { hasSameFields } from './importCollection.js';
import { mergeAssignment } from './mergeAssignment.js';
import { upsertRows } from './upsertRows.js';

function replaceRecord(record) {
  return { row: record };
}

/**
 * PostgreSQL checks uniqueness row by row, so a subject that moves between two
 * users of the batch is released first. Its former holder is saved afterwards.
 */
async function releaseSubjects(tx, orgId, rows) {
  const subjects = rows
    .filter(row => row.active)
    .map(row => row.ssoSubject.toLowerCase());
  await tx
    .update(users)
    .set({ active: false })
    .where(
      and(
        eq(users.orgId, orgId),
        users.active,
        matchAnyValue(sql`lower(${users.ssoSubject})`, subjects),
      ),
    );
}

/** A changed subject means another person, who must not inherit a session. */
function hasNewSubject({ row, stored }) {
  return (
    stored && row.ssoSubject.toLowerCase() !== stored.ssoSubject.toLowerCase()
  );
}

/** Deactivation also locks out a lost phone, which must stay locked out. */
function isReactivated({ row, stored }) {
  return stored?.active === false && row.active;
}

async function saveUsers(tx, changes, { orgId }) {
  const rows = changes.map(({ row }) => row);
  const userIds = changes
    .filter(change => hasNewSubject(change) || isReactivated(change))
    .map(({ row }) => row.id);
  await revokeUserSessions(tx, { orgId, userIds });
  await releaseSubjects(tx, orgId, rows);
  await upsertRows(tx, users, orgId, rows);
}

function mergeLocation(
  { alarmCode, ...fields },
  stored,
  { orgId, now, alarmCodeCipher },
) {
  const locationKey = { orgId, locationId: fields.id };
  const isUnchanged =
    stored &&
    hasSameFields(fields, stored) &&
    alarmCodeCipher.decrypt(stored.encryptedAlarmCode, locationKey) ===
      alarmCode;
  if (isUnchanged) {
    return { row: stored };
  }
  const encryptedAlarmCode = alarmCodeCipher.encrypt(alarmCode, locationKey);
  return { row: { ...fields, encryptedAlarmCode, updatedAt: now } };
}

/**
 * The latest `updatedAt` wins. A record that the back office sends again
 * unchanged is ignored, so one without `updatedAt` does not undo a crew's edit.
 */
function mergeContact(record, stored, { now }) {
  const fields = {
    id: record.id,
    locationId: record.locationId,
    ...normalizeContactFields(record),
  };
  const exportedHash = computeHash(JSON.stringify([fields, record.updatedAt]));
  const updatedAt = resolveClientTimestamp(record.updatedAt, now);
  const isIgnored =
    stored &&
    (stored.deletedAt !== null ||
      stored.exportedHash === exportedHash ||
      isStaleWrite(stored, updatedAt));
  if (isIgnored) {
    return { row: stored };
  }
  // A copy of a crew's own edit is not a new edit, and must not defeat their next one.
  const isCopy =
    stored && record.updatedAt === null && hasSameFields(fields, stored);
  return {
    row: {
      ...fields,
      updatedAt: isCopy ? stored.updatedAt : updatedAt,
      updatedBy: isCopy ? stored.updatedBy : null,
      exportedHash,
    },
  };
}

async function saveAssignments(tx, changes, { orgId }) {
  await upsertRows(
    tx,
    assignments,
    orgId,
    changes.map(({ row: { cashLoadLines: lines, ...columns } }) => columns),
  );

  const rowsWithNewLines = changes
    .filter(
      ({ row, stored }) =>
        !stored || !hasSameFields({ cashLoadLines: row.cashLoadLines }, stored),
    )
    .map(({ row }) => row);
  await tx
    .delete(cashLoadLines)
    .where(
      and(
        eq(cashLoadLines.orgId, orgId),
        matchAnyValue(cashLoadLines.assignmentId, getIds(rowsWithNewLines)),
      ),
    );
  const lineRows = rowsWithNewLines.flatMap(row =>
    row.cashLoadLines.map((line, lineIndex) => ({ ...line, lineIndex })),
  );
  await upsertRows(tx, cashLoadLines, orgId, lineRows);
}

/** @type {Record<string, import('./importCollection.js').Importer>} */
export const IMPORTERS = {
  users: { table: users, merge: replaceRecord, save: saveUsers },
  routes: { table: routes, merge: replaceRecord },
  locations: { table: locations, merge: mergeLocation },
  equipment: { table: equipment, merge: replaceRecord },
  contacts: { table: contacts, merge: mergeContact },
  assignments: {
    table: assignments,
    merge: mergeAssignment,
    expandRows: (tx, rows, { orgId }) => attachCashLoadLines(tx, orgId, rows),
    save: saveAssignments,
  },
};
