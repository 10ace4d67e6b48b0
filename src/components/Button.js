import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { radii, sizes, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { assertLabel, Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryTint', content: 'primary' },
  neutral: { background: 'neutralTint', content: 'text' },
  danger: { background: 'danger', content: 'onPrimary' },
  dangerTonal: { background: 'dangerTint', content: 'danger' },
  inverse: { background: 'onHeader', content: 'brand' },
  onBrand: { background: 'headerControl', content: 'onHeader' },
  text: { content: 'primary' },
};

/**
 * `label` is the visible text; `accessibilityLabel` replaces it for screen
 * readers. Large text takes the room of the icons.
 */
export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  isCompact = false,
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  assertLabel('Button', label);
  const colors = useColors();
  const hasIcons = !useIsLargeText();
  const isShort = isCompact || variant === 'text';
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isShort && styles.compact,
        variant === 'text' && styles.textOnly,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {hasIcons && icon && !isLoading && (
        <Icon name={icon} size={20} color={content} />
      )}
      <Text
        variant={isShort ? 'bodyStrong' : 'rowTitle'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {hasIcons && trailingIcon && (
        <Icon name={trailingIcon} size={20} color={content} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget },
  textOnly: { paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
