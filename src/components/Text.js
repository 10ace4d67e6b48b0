import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  typography,
  useTextColorStyles,
} from '../theme';

const MAX_FONT_SCALE = 2;
const SECONDARY_VARIANTS = ['secondary', 'label'];

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Caps the font scale of each `Text` within, for a bar that cannot scroll. */
export function CompactTextScope({ children }) {
  return (
    <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}

/** Ends a `CompactTextScope`, for a sheet that is mounted inside one. */
export function RegularTextScope({ children }) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
  );
}

export function useIsInCompactTextScope() {
  return useContext(MaxFontScaleContext) === COMPACT_MAX_FONT_SCALE;
}

/**
 * `variant` is a key of `typography` and `color` is a theme color name.
 * `isTabular` aligns the digits of amounts and times.
 */
export function Text({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text',
  align,
  isTabular = false,
  'aria-live': liveRegion,
  style,
  ...props
}) {
  const colorStyles = useTextColorStyles();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      // React Native maps `aria-live` on `View`, but not on `Text`.
      accessibilityLiveRegion={liveRegion}
      {...props}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && { textAlign: align },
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
