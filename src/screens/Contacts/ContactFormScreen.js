import { useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import {
  BackHeader,
  Banner,
  BottomActionBar,
  Button,
  Screen,
  ScreenScrollView,
  useConfirm,
} from '../../components';
import {
  addContact,
  deleteContact,
  editContact,
} from '../../controllers/contactController';
import { useRunController } from '../../hooks/useRunController';
import { selectContact, selectLocation } from '../../store/selectors';
import { ContactFields } from './ContactFields';
import { findContactErrors } from './contactSchema';
import { useDiscardGuard } from './useDiscardGuard';

function toFormFields(contact) {
  return {
    name: contact?.name ?? '',
    role: contact?.role ?? 'key_personnel',
    phone: contact?.phone ?? '',
    email: contact?.email ?? '',
    notes: contact?.notes ?? '',
  };
}

/** Adds a contact, or edits the one that `contactId` names. */
export function ContactFormScreen({ route }) {
  const { locationId, contactId } = route.params;
  const confirm = useConfirm();
  const runController = useRunController();
  const location = useSelector(state => selectLocation(state, locationId));
  const contact = useSelector(state => selectContact(state, contactId));
  const fieldsRef = useRef(null);
  const [initialFields] = useState(() => toFormFields(contact));
  const [fields, setFields] = useState(initialFields);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const hasEdits = !shallowEqual(fields, initialFields);
  const closeScreen = useDiscardGuard(hasEdits);
  const errors = findContactErrors(fields);
  const isDeletedElsewhere = Boolean(contactId) && !contact && !isDeleting;

  async function runAndClose(thunk) {
    const { errorCode } = await runController(thunk);
    if (!errorCode) {
      closeScreen();
    }
    return !errorCode;
  }

  async function saveContact() {
    setIsSubmitted(true);
    if (errors) {
      fieldsRef.current.focusFirstError(errors);
    } else if (!contact) {
      await runAndClose(addContact(locationId, fields));
    } else if (hasEdits) {
      await runAndClose(editContact(contactId, fields));
    } else {
      closeScreen();
    }
  }

  async function confirmAndDelete({ name }) {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'This removes the contact for everyone who visits the location.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsDeleting(true);
      setIsDeleting(await runAndClose(deleteContact(contactId)));
    }
  }

  return (
    <Screen>
      <BackHeader
        title={contactId ? 'Edit contact' : 'New contact'}
        subtitle={location?.name}
      />
      <ScreenScrollView hasActionBar>
        {!location && (
          <Banner
            tone="danger"
            icon="map-marker-remove-outline"
            title="This location is no longer on your list."
            message="Its contacts can’t be changed from this phone."
          />
        )}
        {location && isDeletedElsewhere && (
          <Banner
            tone="danger"
            icon="account-remove-outline"
            title="Someone else deleted this contact."
            message="Save to add it again as a new contact."
          />
        )}
        <ContactFields
          ref={fieldsRef}
          fields={fields}
          errors={isSubmitted && errors ? errors : {}}
          onChange={change => setFields(latest => ({ ...latest, ...change }))}
        />
        {contact && (
          <Button
            label="Delete contact"
            variant="dangerTonal"
            icon="trash-can-outline"
            onPress={() => confirmAndDelete(contact)}
          />
        )}
      </ScreenScrollView>
      <BottomActionBar>
        <Button
          label={isDeletedElsewhere ? 'Save as new contact' : 'Save contact'}
          isDisabled={!location}
          onPress={saveContact}
        />
      </BottomActionBar>
    </Screen>
  );
}
