import { toStorableText } from '@dropline/domain';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import {
  fonts,
  makeStyles,
  radii,
  sizes,
  spacing,
  useColors,
  useIsDark,
} from '../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

/**
 * `error` is the message below the field. `hasError` alone marks a field whose
 * message is shown elsewhere. The remaining props and `ref` go to `TextInput`.
 */
export function TextField({
  label,
  error,
  hasError = Boolean(error),
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const isDark = useIsDark();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onChangeText={text => onChangeText(toStorableText(text))}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
    outlineColor: colors.primary,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
