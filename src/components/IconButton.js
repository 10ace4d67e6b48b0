import { View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  makeStyles,
  radii,
  shadows,
  sizes,
  spacing,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { assertLabel, Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'primary',
  tonal: 'primary',
  floating: 'primary',
  header: 'onHeader',
};

export function IconButton({
  label,
  icon,
  variant = 'plain',
  color = ICON_COLORS[variant],
  badgeCount = 0,
  isDisabled = false,
  onPress,
  style,
}) {
  assertLabel('IconButton', label);
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="chip"
            color="onBadge"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tonal: { backgroundColor: colors.primaryTint },
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.floating,
    boxShadow: shadows.floating,
  },
  header: { backgroundColor: colors.headerControl, borderRadius: radii.card },
  disabled: { opacity: 0.45 },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
