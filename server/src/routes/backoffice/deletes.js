import { sql } from 'drizzle-orm';
import { matchKey } from '../../db/database.js';
import { assignments, contacts, equipment } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { lockAssignment } from '../assignments/queries.js';

async function deleteAssignment(tx, key) {
  const assignment = await lockAssignment(tx, key);
  if (assignment && assignment.status !== 'pending') {
    throw new ApiError('not_pending', { record: assignment });
  }
  return tx.delete(assignments).where(matchKey(assignments, key));
}

function deleteEquipment(tx, key) {
  return tx.delete(equipment).where(matchKey(equipment, key));
}

function deleteContact(tx, { now, ...key }) {
  return tx
    .update(contacts)
    .set({ deletedAt: sql`coalesce(${contacts.deletedAt}, ${now})` })
    .where(matchKey(contacts, key));
}

export const DELETABLE_COLLECTIONS = [
  {
    name: 'assignments',
    deleteRow: deleteAssignment,
    operationId: 'removeAssignment',
    summary: 'Remove a pending stop',
    errorStatuses: [404, 409],
  },
  {
    name: 'equipment',
    deleteRow: deleteEquipment,
    operationId: 'removeEquipment',
    summary: 'Remove a machine',
    errorStatuses: [404],
  },
  {
    name: 'contacts',
    deleteRow: deleteContact,
    operationId: 'removeContact',
    summary: 'Remove a contact; its id stays deleted',
    errorStatuses: [404],
  },
];
