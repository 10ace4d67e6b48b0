import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../theme';
import { Button } from './Button';

/**
 * A main button that fills the row, after an optional neutral one. `primary` and
 * `secondary` hold `Button` props. Large text drops the main icon,
 * and stacks the buttons if they still do not fit.
 */
export function ButtonRow({ primary, secondary }) {
  const { fontScale } = useWindowDimensions();
  const icon = fontScale > COMPACT_MAX_FONT_SCALE ? undefined : primary.icon;
  return (
    <View style={styles.row}>
      {secondary && (
        <Button variant="neutral" style={styles.secondary} {...secondary} />
      )}
      <Button style={styles.primary} {...primary} icon={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 100, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
