import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';

/** A choice in a `PickerSheet`. Its avatar shows `icon`, or the initials of `name`. */
export function PickerRow({
  label,
  name,
  icon,
  isSelected,
  onPress,
  children,
}) {
  return (
    <ListRow
      role="radio"
      label={label}
      aria-checked={isSelected}
      leading={
        isSelected ? (
          <Avatar icon="check" variant="primary" />
        ) : (
          <Avatar name={name} icon={icon} />
        )
      }
      onPress={onPress}
      style={styles.row}
    >
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
