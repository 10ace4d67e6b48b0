import { FlashList } from '@shopify/flash-list';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components';
import { useManualSync } from '../../hooks/useManualSync';
import { selectStopFilters } from '../../store/selectors';
import { searchAndFiltersCleared } from '../../store/stopFiltersSlice';
import { spacing } from '../../theme';
import { CollectorHeading } from './CollectorHeading';
import { isHeading, selectStopListItems } from './selectStopListItems';
import { StopRow } from './StopRow';
import { useScrollToCurrentStop } from './useScrollToCurrentStop';

const NO_POSITION_MAINTENANCE = { disabled: true };

function getItemKey(item) {
  return isHeading(item) ? `heading/${item}` : item.id;
}

function getItemType(item) {
  return isHeading(item) ? 'heading' : 'stop';
}

function renderItem({ item }) {
  return isHeading(item) ? (
    <CollectorHeading collectorId={item} />
  ) : (
    <StopRow assignment={item} />
  );
}

export function StopList() {
  // A keystroke shows at once, and the rows follow in a render that the next one can interrupt.
  const filters = useDeferredValue(useSelector(selectStopFilters));
  return <MemoizedFilteredList filters={filters} />;
}

const MemoizedFilteredList = memo(FilteredList);

function FilteredList({ filters }) {
  const items = useSelector(
    state => selectStopListItems(state, filters),
    shallowEqual,
  );
  const { refreshControl } = useManualSync();
  const scrollProps = useScrollToCurrentStop(items, filters);
  return (
    <FlashList
      {...scrollProps}
      testID="stop-list"
      data={items}
      getItemType={getItemType}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListEmptyComponent={NoMatchState}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isHeading(items[0]) ? undefined : styles.content}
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
});
