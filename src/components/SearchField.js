import { TextInput, View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  fonts,
  makeStyles,
  radii,
  sizes,
  spacing,
  useBackgroundStyles,
  useColors,
  useIsDark,
  useTextColorStyles,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const VARIANT_COLORS = {
  header: { background: 'headerControl', text: 'onHeader', hint: 'onHeader' },
  surface: { background: 'neutralTint', text: 'text', hint: 'textSecondary' },
};

/** `label` is both the placeholder and the accessibility label. */
export function SearchField({
  label,
  value,
  onChangeText,
  variant = 'surface',
  style,
}) {
  const styles = useStyles();
  const colors = useColors();
  const backgrounds = useBackgroundStyles();
  const textColors = useTextColorStyles();
  const isDark = useIsDark();
  const { background, text, hint } = VARIANT_COLORS[variant];
  // React Compiler caches the clear button by this, and not by each new `value`.
  const hasText = value !== '';
  return (
    <View style={[styles.field, backgrounds[background], style]}>
      <Icon name="magnify" size={24} color={hint} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[hint]}
        cursorColor={colors[text]}
        selectionColor={colors.borderStrong}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.input, textColors[text]]}
      />
      {hasText && (
        <IconButton
          label="Clear search"
          icon="close"
          color={hint}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  field: {
    height: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
}));
