import { getDoneLineIds, getReplenishmentTotalCents } from '@dropline/domain';
import { useSelector } from 'react-redux';
import { Amount, Card, Tag, Text, WrappingRow } from '../../components';
import { selectIsAssignmentReadOnly } from '../../store/selectors';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';

function getProgressTone(status, isAllDone) {
  if (isAllDone) {
    return 'success';
  }
  return status === 'pending' ? 'neutral' : 'warning';
}

export function CashLoadTotalCard({ assignment }) {
  const { status, cashLoadLines: lines } = assignment;
  const isReadOnly = useSelector(state =>
    selectIsAssignmentReadOnly(state, assignment),
  );
  const doneCount = getDoneLineIds(lines).length;
  return (
    <Card>
      <WrappingRow
        shouldKeepWidth
        trailing={
          <Tag
            label={`${doneCount} of ${lines.length} done`}
            tone={getProgressTone(status, doneCount === lines.length)}
          />
        }
      >
        <Text variant="secondary">Replenishment total</Text>
        <Amount
          cents={getReplenishmentTotalCents(lines)}
          variant="total"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        />
      </WrappingRow>
      {status === 'pending' && !isReadOnly && (
        <Text variant="secondary">Start the stop to tick its lines.</Text>
      )}
    </Card>
  );
}
