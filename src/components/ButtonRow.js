import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';

/**
 * A main button that fills the row, after an optional neutral one. `primary` and
 * `secondary` hold `Button` props. The buttons stack if they do not fit.
 */
export function ButtonRow({ primary, secondary }) {
  return (
    <View style={styles.row}>
      {secondary && (
        <Button variant="neutral" style={styles.secondary} {...secondary} />
      )}
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 100, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
