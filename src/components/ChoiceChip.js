import { View } from 'react-native';
import { makeStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is `checkbox` in a multi-select group and `radio` in a single-select one. */
export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  isOnBackground = false,
}) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isOnBackground && styles.onBackground,
          isSelected && styles.selected,
        ]}
      >
        {isSelected && <Icon name="check" size={16} color="onPrimary" />}
        <Text
          variant="control"
          color={isSelected ? 'onPrimary' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ label, role = 'group', children }) {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label}>
      <Text variant="label" style={styles.groupLabel}>
        {label}
      </Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.neutralTint,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  onBackground: { backgroundColor: colors.card },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  groupLabel: { marginBottom: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
