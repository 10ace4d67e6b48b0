import { useSelector } from 'react-redux';
import {
  BackHeader,
  BottomActionBar,
  Button,
  Card,
  EmptyState,
  Screen,
  ScreenScrollView,
} from '../../components';
import { selectContactGroups, selectLocation } from '../../store/selectors';
import { CONTACT_ROLE_LABELS } from '../../utils/labels';
import { ContactRow } from './ContactRow';
import { RemovedLocation } from './RemovedLocation';

export function ContactsScreen({ navigation, route }) {
  const { locationId } = route.params;
  const location = useSelector(state => selectLocation(state, locationId));
  const groups = useSelector(state => selectContactGroups(state, locationId));

  function openForm(contactId) {
    navigation.navigate('ContactForm', { locationId, contactId });
  }

  if (!location) {
    return (
      <Screen>
        <BackHeader title="Contacts" />
        <ScreenScrollView>
          <RemovedLocation />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      <BackHeader title="Contacts" subtitle={location.name} />
      <ScreenScrollView hasActionBar>
        {groups.map(({ role, contacts }) => (
          <Card key={role} isList title={CONTACT_ROLE_LABELS[role]}>
            {contacts.map(contact => (
              <ContactRow
                key={contact.id}
                contact={contact}
                onEdit={() => openForm(contact.id)}
              />
            ))}
          </Card>
        ))}
        {groups.length === 0 && (
          <EmptyState
            icon="account-multiple-outline"
            title="No contacts yet."
            message="Add the manager, the owner or whoever lets you in."
          />
        )}
      </ScreenScrollView>
      <BottomActionBar>
        <Button label="Add contact" icon="plus" onPress={() => openForm()} />
      </BottomActionBar>
    </Screen>
  );
}
