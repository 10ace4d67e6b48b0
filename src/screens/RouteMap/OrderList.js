import { isFinishedStatus, reorderAssignments } from '@dropline/domain';
import { startTransition, useOptimistic } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';
import { Text } from '../../components';
import { reorderVisibleDay } from '../../controllers/routeController';
import { useRunController } from '../../hooks/useRunController';
import { selectVisibleAssignments } from '../../store/selectors';
import { spacing } from '../../theme';
import { LockedRow, MovableRow } from './OrderRow';

// The row draws its own lifted look.
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

/**
 * One collector's day: the stop in progress, the pending stops, then the
 * finished ones. Only the pending stops are list items, so no drag displaces
 * the others.
 */
export function OrderList({ canReorder, onSelect }) {
  const runController = useRunController();
  // A dropped row must stay where it lands while its write is being stored.
  const [assignments, showOrder] = useOptimistic(
    useSelector(selectVisibleAssignments),
    reorderAssignments,
  );
  const pending = assignments.filter(({ status }) => status === 'pending');
  const current = assignments.filter(({ status }) => status === 'in_progress');
  const finished = assignments.filter(({ status }) => isFinishedStatus(status));

  function moveAssignment({ from, to }) {
    // A sync can remove stops during a drag.
    if (!pending[from] || !pending[to]) {
      return;
    }
    const assignmentIds = reorderItems(pending, from, to).map(({ id }) => id);
    startTransition(async () => {
      showOrder(assignmentIds);
      const { errorCode } = await runController(
        reorderVisibleDay(assignmentIds),
      );
      if (!errorCode) {
        AccessibilityInfo.announceForAccessibility(
          `Moved to stop ${pending[to].sequence}`,
        );
      }
    });
  }

  function renderLockedRow(assignment) {
    return (
      <LockedRow
        key={assignment.id}
        assignment={assignment}
        onSelect={onSelect}
      />
    );
  }

  function renderPendingRow({ item, index }) {
    if (!canReorder) {
      return renderLockedRow(item);
    }
    return (
      <MovableRow
        assignment={item}
        index={index}
        rowCount={pending.length}
        onMove={moveAssignment}
        onSelect={onSelect}
      />
    );
  }

  return (
    <ReorderableList
      data={pending}
      keyExtractor={({ id }) => id}
      renderItem={renderPendingRow}
      onReorder={moveAssignment}
      shouldUpdateActiveItem
      cellAnimations={CELL_ANIMATIONS}
      ListHeaderComponent={<>{current.map(renderLockedRow)}</>}
      ListFooterComponent={
        finished.length > 0 ? (
          <>
            <Text role="heading" variant="label" style={styles.sectionTitle}>
              Finished
            </Text>
            {finished.map(renderLockedRow)}
          </>
        ) : null
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  sectionTitle: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
