import { StyleSheet, View } from 'react-native';
import { Amount, Card, Text, useAmountVisibility } from '../../components';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import { formatInteger } from '../../utils/formatNumber';
import { useFormatQuantity } from './useFormatQuantity';

const COIN_UNIT_LABELS = { roll: 'Coin rolls', bag: 'Coin bags' };

function sumQuantities(coins, unit) {
  return coins
    .filter(coin => coin.unit === unit)
    .reduce((total, { quantity }) => total + quantity, 0);
}

export function TotalCard({ summary }) {
  const isNarrow = useIsNarrowLayout();
  const { isMasked } = useAmountVisibility();
  const formatQuantity = useFormatQuantity();
  const coinCounts = Object.entries(COIN_UNIT_LABELS)
    .map(([unit, label]) => ({
      label,
      quantity: sumQuantities(summary.coins, unit),
    }))
    .filter(({ quantity }) => quantity > 0);
  return (
    <Card>
      <Text variant="secondary">
        {isMasked ? 'Total to load · tap to show' : 'Total to load'}
      </Text>
      <Amount
        cents={summary.totalCents}
        variant={isNarrow ? 'total' : 'display'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      />
      <View style={styles.counts}>
        <Count label="Cassettes" value={formatInteger(summary.cassetteCount)} />
        <Count
          label="Empty cans"
          value={formatInteger(summary.emptyCanCount)}
        />
        {coinCounts.map(({ label, quantity }) => (
          <Count key={label} label={label} value={formatQuantity(quantity)} />
        ))}
      </View>
    </Card>
  );
}

function Count({ label, value }) {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      role="group"
      style={styles.count}
    >
      <Text
        variant="title"
        isTabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {value}
      </Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    marginTop: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
  count: { flexGrow: 1 },
});
