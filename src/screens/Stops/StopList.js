import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components';
import { useManualSync } from '../../hooks/useManualSync';
import { selectFilteredAssignments } from '../../store/selectors';
import { searchAndFiltersCleared } from '../../store/stopFiltersSlice';
import { spacing } from '../../theme';
import { StopRow } from './StopRow';
import { useScrollToCurrentStop } from './useScrollToCurrentStop';

const NO_POSITION_MAINTENANCE = { disabled: true };

function getItemKey(item) {
  return item.id;
}

function renderItem({ item }) {
  return <StopRow assignment={item} />;
}

export function StopList() {
  const assignments = useSelector(selectFilteredAssignments);
  const { refreshControl } = useManualSync();
  const scrollProps = useScrollToCurrentStop(assignments);
  return (
    <FlashList
      {...scrollProps}
      testID="stop-list"
      data={assignments}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListEmptyComponent={NoMatchState}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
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
