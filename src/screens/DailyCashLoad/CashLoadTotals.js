import { summarizeDailyCashLoad } from '@dropline/domain';
import { Card, EmptyState } from '../../components';
import { formatCount, formatMoney } from '../../utils/formatNumber';
import { AmountRow } from './AmountRow';
import { TotalCard } from './TotalCard';
import { useFormatQuantity } from './useFormatQuantity';

const PROGRESS_LABELS = {
  delivered: 'Delivered',
  toBringBack: 'To bring back',
  toDeliver: 'Still to deliver',
};

export function CashLoadTotals({ assignments }) {
  const summary = summarizeDailyCashLoad(assignments);
  const hasCash = summary.totalCents > 0;
  if (!hasCash && summary.cassetteCount + summary.emptyCanCount === 0) {
    return (
      <EmptyState
        icon="safe"
        title="No cash load for this date"
        message="There is nothing to draw from the vault."
      />
    );
  }
  return (
    <>
      <TotalCard summary={summary} />
      <DenominationCard title="Bills" groups={summary.bills} />
      <DenominationCard title="Coin" groups={summary.coins} />
      {hasCash && (
        <Card isList title="So far">
          {Object.entries(PROGRESS_LABELS).map(([key, label]) => (
            <AmountRow
              key={key}
              label={label}
              detail={formatCount(summary[key].stopCount, 'stop')}
              cents={summary[key].valueCents}
            />
          ))}
        </Card>
      )}
    </>
  );
}

function DenominationCard({ title, groups }) {
  const formatQuantity = useFormatQuantity();
  if (groups.length === 0) {
    return null;
  }
  return (
    <Card isList title={title}>
      {groups.map(({ denomination, unit, quantity, valueCents }) => (
        <AmountRow
          key={`${denomination}:${unit}`}
          label={formatMoney(denomination)}
          detail={formatQuantity(quantity, unit ?? 'bill')}
          cents={valueCents}
        />
      ))}
    </Card>
  );
}
