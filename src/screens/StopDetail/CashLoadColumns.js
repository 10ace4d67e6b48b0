import { getLineValueCents } from '@dropline/domain';
import { StyleSheet, View } from 'react-native';
import { Amount, Text } from '../../components';
import { spacing } from '../../theme';
import { formatInteger, formatMoney } from '../../utils/formatNumber';

// The largest contents that the column widths below can hold.
const MAX_POSITION_LENGTH = 7;
const MAX_QUANTITY = 9999;
const MAX_VALUE_CENTS = 9_999_999;

const CHECKBOX_WIDTH = 24;
const QUANTITY_HEADINGS = { roll: 'Rolls', bag: 'Bags' };

/** Coin does not fit without a position, or with mixed units under one heading. */
export function canFitColumns(lines) {
  return lines.every(
    line =>
      line.position !== null &&
      line.position.length <= MAX_POSITION_LENGTH &&
      line.quantity <= MAX_QUANTITY &&
      getLineValueCents(line) <= MAX_VALUE_CENTS &&
      line.unit === lines[0].unit,
  );
}

/** Hidden from screen readers, which get a complete label on each row. */
export function ColumnHeadings({ kind, unit }) {
  const isCoin = kind === 'coin';
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      <Text variant="secondary" style={styles.position}>
        Position
      </Text>
      <Text variant="secondary" align="right" style={styles.denomination}>
        {isCoin ? 'Coin' : 'Bill'}
      </Text>
      <Text variant="secondary" align="right" style={styles.quantity}>
        {isCoin ? QUANTITY_HEADINGS[unit] : 'Count'}
      </Text>
      <Text variant="secondary" align="right" style={styles.value}>
        Value
      </Text>
    </View>
  );
}

export function LineColumns({ line }) {
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" style={styles.position}>
        {line.position}
      </Text>
      <Text isTabular align="right" style={styles.denomination}>
        {formatMoney(line.denomination)}
      </Text>
      <Text isTabular align="right" style={styles.quantity}>
        {formatInteger(line.quantity)}
      </Text>
      <Amount
        cents={getLineValueCents(line)}
        canReveal={false}
        align="right"
        style={styles.value}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  headings: {
    marginTop: -spacing.xs,
    paddingLeft: CHECKBOX_WIDTH + spacing.md,
    paddingBottom: spacing.xs,
  },
  position: { flex: 1 },
  denomination: { width: 64 },
  quantity: { width: 56 },
  value: { width: 100 },
});
