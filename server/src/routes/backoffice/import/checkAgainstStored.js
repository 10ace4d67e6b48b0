import { and, sql } from 'drizzle-orm';
import { matchAnyKey, matchAnyValue } from '../../../db/database.js';
import * as tables from '../../../db/schema/index.js';
import { getIds, splitIntoChunks } from './chunks.js';
import {
  createIssue,
  listEntries,
  listLineEntries,
  throwIfAnyIssue,
} from './issues.js';

const REFERENCES = [
  { collection: 'locations', field: 'routeId', parent: 'routes' },
  { collection: 'equipment', field: 'locationId', parent: 'locations' },
  { collection: 'contacts', field: 'locationId', parent: 'locations' },
  { collection: 'assignments', field: 'locationId', parent: 'locations' },
  { collection: 'assignments', field: 'collectorId', parent: 'users' },
  { collection: 'assignments', field: 'routeId', parent: 'routes' },
];

async function findMissingReferences(
  tx,
  orgId,
  batch,
  { collection, field, parent },
) {
  const table = tables[parent];
  const ids = [...new Set(batch[collection].map(record => record[field]))];
  const storedParents = await tx
    .select({ id: table.id })
    .from(table)
    .where(matchAnyKey(table, { orgId, ids }));
  const knownIds = new Set([
    ...getIds(storedParents),
    ...getIds(batch[parent]),
  ]);
  return listEntries(batch, collection)
    .filter(({ record }) => !knownIds.has(record[field]))
    .map(entry =>
      createIssue(
        entry,
        field,
        `matches none of the ${parent}, stored or in this batch`,
      ),
    );
}

async function findTakenLineIds(tx, orgId, entries) {
  const { cashLoadLines } = tables;
  const storedLines = await tx
    .select({ id: cashLoadLines.id, assignmentId: cashLoadLines.assignmentId })
    .from(cashLoadLines)
    .where(
      matchAnyKey(cashLoadLines, {
        orgId,
        ids: entries.map(({ record }) => record.id),
      }),
    );
  const ownerIds = new Map(
    storedLines.map(line => [line.id, line.assignmentId]),
  );
  return entries
    .filter(
      ({ record, assignmentId }) =>
        (ownerIds.get(record.id) ?? assignmentId) !== assignmentId,
    )
    .map(entry =>
      createIssue(
        entry,
        'id',
        `belongs to a line of assignment "${ownerIds.get(entry.record.id)}"`,
      ),
    );
}

async function findTakenSubjects(tx, orgId, batch) {
  const { users } = tables;
  const entries = listEntries(batch, 'users').filter(
    ({ record }) => record.active,
  );
  const subject = sql`lower(${users.ssoSubject})`;
  const otherUsers = await tx
    .select({ subject })
    .from(users)
    .where(
      and(
        users.active,
        matchAnyValue(
          subject,
          entries.map(({ record }) => record.ssoSubject.toLowerCase()),
        ),
        sql`not ${matchAnyKey(users, { orgId, ids: getIds(batch.users) })}`,
      ),
    );
  const takenSubjects = new Set(otherUsers.map(user => user.subject));
  return entries
    .filter(({ record }) => takenSubjects.has(record.ssoSubject.toLowerCase()))
    .map(entry =>
      createIssue(entry, 'ssoSubject', 'belongs to another active user'),
    );
}

/** Throws a 400 for a missing reference, or for a value that another record has. */
export async function checkAgainstStored(tx, orgId, batch) {
  const issueLists = [await findTakenSubjects(tx, orgId, batch)];
  for (const reference of REFERENCES) {
    issueLists.push(await findMissingReferences(tx, orgId, batch, reference));
  }
  for (const entries of splitIntoChunks(listLineEntries(batch))) {
    issueLists.push(await findTakenLineIds(tx, orgId, entries));
  }
  throwIfAnyIssue(issueLists.flat());
}
