import {
  applyContactCreate,
  applyContactDelete,
  applyContactUpdate,
} from '@dropline/domain';
import { putRecords, removeRecord } from '../../store/records';

// A phone holds only the locations of stops that its user can see.
const LOCATION_CONTEXT = { hasAssignmentAtLocation: true };

function putContact(records, contact) {
  return putRecords(records, 'contacts', [contact]);
}

export const createContact = {
  applyRule: (records, payload, context) =>
    applyContactCreate(payload, { ...context, ...LOCATION_CONTEXT }),
  createRequest: (payload, updatedAt) => ({
    method: 'POST',
    path: '/contacts',
    body: { ...payload, updatedAt },
  }),
  storeResult: putContact,
};

export const updateContact = {
  applyRule(records, { contactId, update }, context) {
    const contact = records.contacts[contactId];
    return contact
      ? applyContactUpdate(contact, update, { ...context, ...LOCATION_CONTEXT })
      : { errorCode: 'not_found' };
  },
  createRequest: ({ contactId, update }, updatedAt) => ({
    method: 'PATCH',
    path: '/contacts/{id}',
    params: { path: { id: contactId } },
    body: { ...update, updatedAt },
  }),
  storeResult: putContact,
};

export const deleteContact = {
  applyRule(records, { contactId }, context) {
    const contact = records.contacts[contactId];
    return contact
      ? applyContactDelete(contact, { ...context, ...LOCATION_CONTEXT })
      : { errorCode: 'not_found' };
  },
  createRequest: ({ contactId }, updatedAt) => ({
    method: 'DELETE',
    path: '/contacts/{id}',
    params: { path: { id: contactId }, query: { updatedAt } },
  }),
  storeResult: (records, result, { contactId }) =>
    removeRecord(records, 'contacts', contactId),
  storeConflict: putContact,
};
