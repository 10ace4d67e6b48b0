import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { makeStyles, radii, sizes, spacing } from '../../theme';

/** Shows a time in the shape of a text field. A press opens its picker. */
export function TimeField({ label, value, isExpanded, hasError, onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Touchable
        label={`${label}: ${value}`}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={[
          styles.box,
          isExpanded && styles.expanded,
          hasError && styles.invalid,
        ]}
      >
        <Text
          variant="rowTitle"
          color={isExpanded ? 'primary' : 'text'}
          isTabular
        >
          {value}
        </Text>
        <Icon
          name="clock-outline"
          color={isExpanded ? 'primary' : 'textSecondary'}
        />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { flexGrow: 1, gap: spacing.sm },
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  expanded: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  invalid: { borderColor: colors.danger },
}));
