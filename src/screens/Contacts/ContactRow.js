import { StyleSheet, View } from 'react-native';
import {
  ContactButtons,
  Icon,
  ListRow,
  Text,
  Touchable,
  WrappingRow,
} from '../../components';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { sizes, spacing } from '../../theme';

export function ContactRow({ contact, onEdit }) {
  const isNarrow = useIsNarrowLayout();
  const { name, phone, email, notes } = contact;
  const details = [phone, email, notes].filter(Boolean);
  return (
    <ListRow style={styles.row}>
      <WrappingRow
        shouldKeepWidth={isNarrow}
        trailing={<ContactButtons contact={contact} />}
      >
        <Touchable
          label={[`Edit ${name}`, ...details].join(', ')}
          onPress={onEdit}
          style={styles.details}
        >
          <View style={styles.nameRow}>
            <Text variant="rowTitle" style={styles.name}>
              {name}
            </Text>
            <Icon name="pencil-outline" size={18} color="primary" />
          </View>
          {details.map((detail, index) => (
            <Text key={index} variant="secondary">
              {detail}
            </Text>
          ))}
        </Touchable>
      </WrappingRow>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  details: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1, minWidth: 0 },
});
