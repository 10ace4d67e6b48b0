import { getReplenishmentTotalCents } from '@dropline/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { useSelector } from 'react-redux';
import { reassignAssignments } from '../controllers/assignmentController';
import { useRunController } from '../hooks/useRunController';
import {
  selectActiveCollectors,
  selectLocation,
  selectRemainingStopCounts,
} from '../store/selectors';
import { spacing } from '../theme';
import { getErrorMessage } from '../utils/errorMessages';
import { formatCount } from '../utils/formatNumber';
import { createSearchMatcher, toSearchKey } from '../utils/searchText';
import { Amount } from './Amount';
import { Avatar } from './Avatar';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useConfirm, useToast } from './OverlayProvider';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { CompactTextScope } from './Text';

/**
 * Moves `assignments`, the pending stops of one date, to the collector that the
 * supervisor chooses. They keep their order. Keep it mounted, like `Sheet`.
 */
export function ReassignSheet({ assignments, isVisible, onClose }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const runController = useRunController();
  const [query, setQuery] = useState('');
  const subject = useSelector(state => selectSubject(state, assignments));
  const collectors = useSelector(selectActiveCollectors).filter(({ id }) =>
    assignments.some(assignment => assignment.collectorId !== id),
  );

  function closeSheet() {
    setQuery('');
    onClose();
  }

  async function reassignTo({ id, name }) {
    const isConfirmed = await confirm({
      title: `Reassign to ${name}?`,
      message: `${subject} will go to the end of their day.`,
      content: <CashTotal assignments={assignments} />,
      confirmLabel: 'Reassign',
    });
    if (!isConfirmed) {
      return;
    }
    closeSheet();
    const assignmentIds = assignments.map(assignment => assignment.id);
    const { errorCode, reassignedCount } = await runController(
      reassignAssignments(assignmentIds, id),
    );
    if (!errorCode) {
      showToast({ tone: 'success', title: `${subject} reassigned to ${name}` });
    } else if (reassignedCount > 0) {
      showToast({
        tone: 'warning',
        title: `${reassignedCount} of ${subject} reassigned to ${name}`,
        message: getErrorMessage(errorCode),
      });
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title="Reassign to"
      subtitle={subject}
      header={
        <SearchField
          label="Search collectors"
          value={query}
          onChangeText={setQuery}
        />
      }
      isScrollable={false}
    >
      <CollectorList
        collectors={collectors}
        query={query}
        date={assignments[0]?.date}
        onSelect={reassignTo}
      />
    </Sheet>
  );
}

function selectSubject(state, assignments) {
  return assignments.length === 1
    ? selectLocation(state, assignments[0].locationId)?.name
    : formatCount(assignments.length, 'stop');
}

function CashTotal({ assignments }) {
  const lines = assignments.flatMap(assignment => assignment.cashLoadLines);
  return (
    <ListRow overline="Cash to hand over" hasDivider={false}>
      <CompactTextScope>
        <Amount cents={getReplenishmentTotalCents(lines)} variant="total" />
      </CompactTextScope>
    </ListRow>
  );
}

function CollectorList({ collectors, query, date, onSelect }) {
  const stopCounts = useSelector(state =>
    selectRemainingStopCounts(state, date),
  );
  const matchesQuery = createSearchMatcher(query);

  function renderCollector({ item: collector }) {
    const workload = `${formatCount(stopCounts.get(collector.id) ?? 0, 'stop')} left`;
    return (
      <ListRow
        label={`${collector.name}, ${workload}`}
        leading={<Avatar name={collector.name} />}
        title={collector.name}
        titleVariant="rowTitle"
        subtitle={workload}
        trailing={<Icon name="chevron-right" />}
        onPress={() => onSelect(collector)}
        style={styles.row}
      />
    );
  }

  return (
    <FlatList
      data={collectors.filter(({ name }) => matchesQuery(toSearchKey(name)))}
      renderItem={renderCollector}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          icon="account-search-outline"
          title={
            collectors.length > 0
              ? 'No collector matches that name.'
              : 'No other collector is active.'
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  list: { paddingHorizontal: spacing.lg },
});
