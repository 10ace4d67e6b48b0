import { Card } from '../../components';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { canFitColumns, ColumnHeadings } from './CashLoadColumns';
import { CashLoadRow } from './CashLoadRow';

const SECTION_TITLES = {
  cassette: 'Cassettes',
  validator_can: 'Bill validator cans',
  coin: 'Coin',
};

/** The lines of one kind: a table where its columns fit, and otherwise a list. */
export function CashLoadSection({
  assignmentId,
  kind,
  lines,
  isEditable,
  isBlocked,
}) {
  const isNarrow = useIsNarrowLayout();
  if (lines.length === 0) {
    return null;
  }
  const hasColumns =
    kind !== 'validator_can' && !isNarrow && canFitColumns(lines);
  return (
    <Card isList title={SECTION_TITLES[kind]}>
      {hasColumns && <ColumnHeadings kind={kind} unit={lines[0].unit} />}
      {lines.map(line => (
        <CashLoadRow
          key={line.id}
          assignmentId={assignmentId}
          line={line}
          hasColumns={hasColumns}
          isEditable={isEditable}
          hasError={isBlocked && !line.done}
        />
      ))}
    </Card>
  );
}
