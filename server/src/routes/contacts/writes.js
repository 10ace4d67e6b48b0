import {
  applyContactCreate,
  applyContactDelete,
  applyContactUpdate,
} from '@dropline/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { matchKey, hasRow } from '../../db/database.js';
import { assignments, contacts, locations } from '../../db/schema/index.js';

const {
  orgId: orgIdColumn,
  deletedAt,
  exportedHash,
  ...contactColumns
} = getTableColumns(contacts);

async function lockContact(tx, key) {
  const [row] = await tx
    .select({ contact: contactColumns, deletedAt })
    .from(contacts)
    .where(matchKey(contacts, key))
    .for('no key update', { noWait: true });
  return { contact: row?.contact, isDeleted: Boolean(row?.deletedAt) };
}

async function loadContactContext(tx, locationId, context) {
  const hasAssignmentAtLocation = await hasRow(
    tx,
    assignments,
    and(
      eq(assignments.orgId, context.orgId),
      eq(assignments.locationId, locationId),
      eq(assignments.collectorId, context.actor.id),
    ),
  );
  return { ...context, hasAssignmentAtLocation };
}

export async function createContact(tx, fields, context) {
  const { orgId } = context;
  const { id, locationId } = fields;
  if (
    !(await hasRow(
      tx,
      locations,
      matchKey(locations, { orgId, id: locationId }),
    ))
  ) {
    return { errorCode: 'not_found' };
  }
  const { errorCode, record } = applyContactCreate(
    fields,
    await loadContactContext(tx, locationId, context),
  );
  if (errorCode) {
    return { errorCode };
  }

  const { rowCount } = await tx
    .insert(contacts)
    .values({ ...record, orgId })
    .onConflictDoNothing();
  if (rowCount === 0) {
    const { contact, isDeleted } = await lockContact(tx, { orgId, id });
    // The caller's access is known only for the location that they named.
    const isVisible = !isDeleted && contact.locationId === locationId;
    return { errorCode: 'already_exists', record: isVisible ? contact : null };
  }
  return {
    status: 201,
    body: record,
    events: [{ type: 'contact.created', record }],
  };
}

export async function updateContact(tx, { id, ...update }, context) {
  const key = { orgId: context.orgId, id };
  const { contact, isDeleted } = await lockContact(tx, key);
  if (!contact || isDeleted) {
    return { errorCode: 'not_found' };
  }
  const { errorCode, record } = applyContactUpdate(
    contact,
    update,
    await loadContactContext(tx, contact.locationId, context),
  );
  if (errorCode) {
    return { errorCode, record: contact };
  }

  await tx.update(contacts).set(record).where(matchKey(contacts, key));
  return {
    status: 200,
    body: record,
    events: [{ type: 'contact.updated', record }],
  };
}

export async function deleteContact(tx, { id }, context) {
  const key = { orgId: context.orgId, id };
  const { contact, isDeleted } = await lockContact(tx, key);
  if (!contact) {
    return { errorCode: 'not_found' };
  }
  if (isDeleted) {
    return { status: 204, events: [] };
  }
  const { errorCode, record } = applyContactDelete(
    contact,
    await loadContactContext(tx, contact.locationId, context),
  );
  if (errorCode) {
    return { errorCode, record: contact };
  }

  await tx
    .update(contacts)
    .set({ ...record, deletedAt: context.now })
    .where(matchKey(contacts, key));
  return { status: 204, events: [{ type: 'contact.deleted', record }] };
}
