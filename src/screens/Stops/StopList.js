import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components';
import { useManualSync } from '../../hooks/useManualSync';
import {
  selectHeadingCollectorId,
  selectListedAssignmentIds,
  selectScope,
  selectStopFilters,
} from '../../store/selectors';
import { searchAndFiltersCleared } from '../../store/stopFiltersSlice';
import { spacing } from '../../theme';
import { CollectorHeading } from './CollectorHeading';
import { ListCell } from './ListCell';
import { StopRow } from './StopRow';
import { useDrawDistance } from './useDrawDistance';
import { useScrollToCurrentStop } from './useScrollToCurrentStop';

/** FlashList also renders the cells of its pool again when the data changes. */
const MAX_POOLED_CELL_COUNT = 1;
const NO_POSITION_MAINTENANCE = { disabled: true };

function getItemKey(assignmentId) {
  return assignmentId;
}

function renderItem({ item }) {
  return <StopListItem assignmentId={item} />;
}

/**
 * A heading is part of its first stop's item. As an item of its own, its small
 * height would make FlashList measure and render several times per keystroke.
 */
function StopListItem({ assignmentId }) {
  const collectorId = useSelector(state =>
    selectHeadingCollectorId(state, assignmentId),
  );
  return (
    <>
      {collectorId && <CollectorHeading collectorId={collectorId} />}
      <StopRow assignmentId={assignmentId} />
    </>
  );
}

function getContentStyle(items, hasHeadings) {
  if (items.length === 0) {
    return styles.empty;
  }
  // A heading brings its own spacing.
  return hasHeadings ? undefined : styles.content;
}

export function StopList() {
  // FlashList mutates its layouts while it renders, and throws if React discards
  // that render. Its data must not come from `useDeferredValue` or a transition.
  const items = useSelector(selectListedAssignmentIds);
  const hasHeadings = useSelector(
    state => selectScope(state).type !== 'collector',
  );
  const { listRef, onLoad } = useScrollToCurrentStop(items);
  const filters = useSelector(selectStopFilters);
  const { drawDistance, onScroll } = useDrawDistance(items, filters);
  const { refreshControl } = useManualSync();
  return (
    <FlashList
      ref={listRef}
      onLoad={onLoad}
      onScroll={onScroll}
      testID="stop-list"
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      drawDistance={drawDistance}
      maxItemsInRecyclePool={MAX_POOLED_CELL_COUNT}
      // The default is an `Animated.ScrollView`, which FlashList wraps in `Animated` again.
      renderScrollComponent={ScrollView}
      CellRendererComponent={ListCell}
      ListEmptyComponent={NoMatchState}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={getContentStyle(items, hasHeadings)}
    />
  );
}

function NoMatchState() {
  const dispatch = useDispatch();
  return (
    <EmptyState
      icon="magnify"
      title="No stops match"
      message="Try another name or fewer filters."
      action={{
        label: 'Clear search and filters',
        onPress: () => dispatch(searchAndFiltersCleared()),
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  empty: { flexGrow: 1 },
});
