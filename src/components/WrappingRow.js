import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';

const MIN_CONTENT_WIDTH = 108;

/**
 * `children` with `trailing` at their end, or below them when large text leaves
 * no room. `children` wrap their text first, unless `shouldKeepWidth` is true.
 */
export function WrappingRow({
  trailing,
  shouldKeepWidth = false,
  style,
  children,
}) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = shouldKeepWidth ? 'auto' : MIN_CONTENT_WIDTH * fontScale;
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.content, { flexBasis }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  content: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
