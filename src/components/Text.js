import { Text as NativeText, StyleSheet } from 'react-native';
import { typography, useColors } from '../theme';

const MAX_FONT_SCALE = 2;
const SECONDARY_VARIANTS = ['secondary', 'label'];

/**
 * `variant` is a key of `typography` and `color` is a theme color name.
 * `isTabular` aligns the digits of amounts and times.
 */
export function Text({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text',
  align,
  isTabular = false,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
