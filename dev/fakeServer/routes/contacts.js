import {
  applyContactCreate,
  applyContactDelete,
  applyContactUpdate,
} from '@dropline/domain';
import { findRecords, saveRecord } from '../database.js';
import { getOrThrow, unwrapResult } from '../errors.js';

function getContactContext(context, locationId) {
  const { database, actor } = context;
  return {
    ...context,
    hasAssignmentAtLocation: findRecords(database.assignments).some(
      assignment =>
        assignment.collectorId === actor.id &&
        assignment.locationId === locationId,
    ),
  };
}

export function createContact(context) {
  const { database, body } = context;
  const location = getOrThrow(database.locations, body.locationId);
  const { record } = unwrapResult(
    applyContactCreate(body, getContactContext(context, location.id)),
  );
  return saveRecord(database.contacts, record);
}

export function updateContact(context) {
  const { database, id, body } = context;
  const contact = getOrThrow(database.contacts, id);
  const contactContext = getContactContext(context, contact.locationId);
  const result = applyContactUpdate(contact, body, contactContext);
  return saveRecord(database.contacts, unwrapResult(result, contact).record);
}

export function deleteContact(context) {
  const { database, id } = context;
  if (database.deletedContactIds.has(id)) {
    return;
  }
  const contact = getOrThrow(database.contacts, id);
  const contactContext = getContactContext(context, contact.locationId);
  unwrapResult(applyContactDelete(contact, contactContext), contact);
  database.contacts.delete(id);
  database.deletedContactIds.add(id);
}
