import { StyleSheet, View } from 'react-native';
import { Amount, ListRow, Text } from '../../components';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';

const AMOUNT_COLUMN_WIDTH = 120;

/** Three columns. A narrow screen has `detail` below `label`, and wraps the amount. */
export function AmountRow({ label, detail, cents }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow testID="amount-row" style={styles.listRow}>
      <View style={styles.row}>
        <View style={[styles.texts, !isNarrow && styles.columns]}>
          <Text variant="bodyStrong" isTabular>
            {label}
          </Text>
          <Text color="textSecondary" isTabular>
            {detail}
          </Text>
        </View>
        <Amount cents={cents} align="right" style={styles.amount} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  listRow: { minHeight: 44 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1 },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  amount: { minWidth: AMOUNT_COLUMN_WIDTH },
});
