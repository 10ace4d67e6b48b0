import { getLineValueCents } from '@dropline/domain';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import {
  Amount,
  Checkbox,
  Tag,
  Text,
  useAmountVisibility,
  WrappingRow,
} from '../../components';
import { setLineDone } from '../../controllers/assignmentController';
import { useRunController } from '../../hooks/useRunController';
import { LineColumns } from './CashLoadColumns';
import { formatLineName, formatLineQuantity, formatSwap } from './cashLoadText';

// Props are compared by value, because a server response replaces every line object.
export const CashLoadRow = memo(function CashLoadRowContent({
  assignmentId,
  line,
  hasColumns,
  isEditable,
  hasError,
}) {
  const runController = useRunController();
  const { formatAmount } = useAmountVisibility();
  const details =
    line.kind === 'validator_can'
      ? [formatSwap(line)]
      : [formatLineQuantity(line), formatAmount(getLineValueCents(line))];
  return (
    <Checkbox
      label={[formatLineName(line), ...details].join(', ')}
      isChecked={line.done}
      isDisabled={!isEditable}
      hasError={hasError}
      onChange={isDone =>
        runController(setLineDone(assignmentId, line.id, isDone))
      }
    >
      {hasColumns ? <LineColumns line={line} /> : <LineSummary line={line} />}
    </Checkbox>
  );
}, isEqual);

function LineSummary({ line }) {
  const isCan = line.kind === 'validator_can';
  return (
    <WrappingRow
      trailing={
        isCan ? (
          <Tag
            label={formatSwap(line)}
            tone={line.swap ? 'primary' : 'neutral'}
          />
        ) : (
          <Amount cents={getLineValueCents(line)} canReveal={false} />
        )
      }
    >
      <Text variant="bodyStrong">{line.position ?? formatLineName(line)}</Text>
      {!isCan && (
        <Text variant="secondary" isTabular>
          {formatLineQuantity(line)}
        </Text>
      )}
    </WrappingRow>
  );
}
