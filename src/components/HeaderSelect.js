import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import {
  COMPACT_MAX_FONT_SCALE,
  makeStyles,
  radii,
  sizes,
  spacing,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill in the header that shows the chosen `value` and opens its choices. */
export function HeaderSelect({ label, icon, value, onPress }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.pill}
    >
      {!isNarrow && <Icon name={icon} color="onHeader" />}
      <Text
        variant={isNarrow ? 'controlStrong' : 'bodyStrong'}
        color="onHeader"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
      <Icon name="chevron-down" color="onHeader" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.headerControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: { flex: 1 },
}));
