import { normalizeContactFields } from '@dropline/domain';
import { v4 as generateUuid } from 'uuid';
import { selectClientTimestamp, selectContact } from '../store/selectors';
import { submitWrite } from './syncController';

export function addContact(locationId, fields) {
  const contactFields = normalizeContactFields(fields);
  return submitWrite((state, deviceTimeMs) => ({
    type: 'createContact',
    payload: { id: generateUuid(), locationId, ...contactFields },
    subject: contactFields.name,
    updatedAt: selectClientTimestamp(state, deviceTimeMs),
  }));
}

export function editContact(contactId, fields) {
  const update = normalizeContactFields(fields);
  return submitWrite((state, deviceTimeMs) => ({
    type: 'updateContact',
    payload: { contactId, update },
    subject: update.name,
    updatedAt: selectClientTimestamp(
      state,
      deviceTimeMs,
      selectContact(state, contactId),
    ),
  }));
}

export function deleteContact(contactId) {
  return submitWrite((state, deviceTimeMs) => {
    const contact = selectContact(state, contactId);
    return (
      contact && {
        type: 'deleteContact',
        payload: { contactId },
        subject: contact.name,
        updatedAt: selectClientTimestamp(state, deviceTimeMs, contact),
      }
    );
  });
}
