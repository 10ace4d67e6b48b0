import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  ListRow,
  ScreenScrollView,
  Text,
} from '../../components';
import {
  selectAssignment,
  selectContactsInRoleOrder,
  selectIsAppActive,
  selectLocation,
  selectLocationEquipment,
} from '../../store/selectors';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/formatText';
import { AlarmCodeCard } from './AlarmCodeCard';
import { ContactSummaryRow } from './ContactSummaryRow';
import { OpeningHours } from './OpeningHours';
import { TextCard } from './TextCard';

export function LocationTab({ assignmentId, isSelected, hasActionBar }) {
  const locationId = useSelector(
    state => selectAssignment(state, assignmentId)?.locationId,
  );
  const location = useSelector(state => selectLocation(state, locationId));
  const isAppActive = useSelector(selectIsAppActive);
  const isScreenFocused = useIsFocused();
  return (
    <ScreenScrollView hasActionBar={hasActionBar}>
      <AlarmCodeCard
        location={location}
        isInView={isSelected && isScreenFocused && isAppActive}
      />
      <TextCard title="Access notes" text={location.accessNotes} />
      <Card isList>
        <ListRow
          icon="map-marker-outline"
          overline={location.name}
          hasDivider={false}
        >
          <Text selectable>{location.address}</Text>
        </ListRow>
        <OpeningHours location={location} />
      </Card>
      <ContactsCard locationId={locationId} />
      <EquipmentCard locationId={locationId} />
    </ScreenScrollView>
  );
}

function EmptyRow({ text }) {
  return (
    <ListRow>
      <Text color="textSecondary">{text}</Text>
    </ListRow>
  );
}

function ContactsCard({ locationId }) {
  const navigation = useNavigation();
  const contacts = useSelector(state =>
    selectContactsInRoleOrder(state, locationId),
  );
  return (
    <Card
      isList
      title="Contacts"
      accessory={
        <Button
          label="Manage"
          accessibilityLabel="Manage contacts"
          variant="text"
          style={styles.manageButton}
          onPress={() => navigation.navigate('Contacts', { locationId })}
        />
      }
    >
      {contacts.map(contact => (
        <ContactSummaryRow key={contact.id} contact={contact} />
      ))}
      {contacts.length === 0 && (
        <EmptyRow text="No contacts yet. Add one under Manage." />
      )}
    </Card>
  );
}

function EquipmentCard({ locationId }) {
  const equipment = useSelector(state =>
    selectLocationEquipment(state, locationId),
  );
  return (
    <Card isList title="Equipment">
      {equipment.map(({ id, name, makeModel, serial, assetTag }) => (
        <ListRow key={id} accessible title={name} titleVariant="bodyStrong">
          {makeModel && <Text>{makeModel}</Text>}
          {(serial || assetTag) && (
            <Text variant="secondary">
              {joinParts(
                serial && `Serial ${serial}`,
                assetTag && `Asset tag ${assetTag}`,
              )}
            </Text>
          )}
        </ListRow>
      ))}
      {equipment.length === 0 && <EmptyRow text="No equipment on record." />}
    </Card>
  );
}

const styles = StyleSheet.create({
  manageButton: { marginRight: -spacing.sm },
});
