import { createSelector } from '@reduxjs/toolkit';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar, Icon, ListRow } from '../../components';
import { compareByName } from '../../store/records';
import { scopeSelected } from '../../store/selectionSlice';
import { selectUsersById, selectVisibleDays } from '../../store/selectors';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';
import { Drawer } from './Drawer';

function summarizeStops(assignments) {
  const pending = assignments.filter(({ status }) => status === 'pending');
  return joinParts(
    formatCount(assignments.length, 'stop'),
    `${pending.length} pending`,
  );
}

const selectCollectorRows = createSelector(
  [selectVisibleDays, selectUsersById],
  (days, users) =>
    days
      .map(({ collectorId, assignments }) => ({
        id: collectorId,
        name: users[collectorId].name,
        summary: summarizeStops(assignments),
      }))
      .sort(compareByName),
);

/** Replaces the stop order while the visible stops are not one collector's whole day. */
export function CollectorDrawer({ drawer }) {
  const dispatch = useDispatch();
  const collectors = useSelector(selectCollectorRows);

  function chooseCollector(id) {
    drawer.setIsExpanded(false);
    dispatch(scopeSelected({ type: 'collector', id }));
  }

  function renderCollector({ item: { id, name, summary } }) {
    return (
      <ListRow
        label={`${name}, ${summary}`}
        leading={<Avatar name={name} size={32} />}
        title={name}
        titleVariant="bodyStrong"
        subtitle={summary}
        trailing={<Icon name="chevron-right" />}
        onPress={() => chooseCollector(id)}
      />
    );
  }

  return (
    <Drawer
      drawer={drawer}
      title="Choose a collector"
      subtitle="Reorder or optimize one day at a time"
    >
      <FlatList
        data={collectors}
        renderItem={renderCollector}
        contentContainerStyle={styles.content}
      />
    </Drawer>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
