import { getHoursOnDate, isFinishedStatus } from '@dropline/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  Button,
  Card,
  ListRow,
  ReassignSheet,
  StatusChip,
  Text,
  WrappingRow,
} from '../../components';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import {
  selectIsSupervisor,
  selectLocation,
  selectOpeningStatus,
  selectToday,
  selectUserName,
} from '../../store/selectors';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/formatDate';
import {
  formatDayHours,
  formatOpeningStatus,
  joinParts,
} from '../../utils/formatText';
import { OPENING_STATE_COLORS } from './openingStateColors';

/** Today's stop shows whether the location is open now; another date shows its hours. */
function selectHoursSummary(state, assignment, location) {
  const { date } = assignment;
  if (date !== selectToday(state)) {
    const dayHours = getHoursOnDate(location.hours, date);
    return {
      text: joinParts(formatDate(date), formatDayHours(dayHours)),
      color: 'text',
    };
  }
  const status = selectOpeningStatus(state, location);
  const isBeforeOpening = status.state === 'closed' && status.interval !== null;
  return {
    text: joinParts(
      isBeforeOpening && 'Closed now',
      formatOpeningStatus(status),
    ),
    color: isFinishedStatus(assignment.status)
      ? 'text'
      : OPENING_STATE_COLORS[status.state],
  };
}

export function StatusCard({ assignment }) {
  const isSupervisor = useSelector(selectIsSupervisor);
  const isNarrow = useIsNarrowLayout();
  const location = useSelector(state =>
    selectLocation(state, assignment.locationId),
  );
  const hours = useSelector(
    state => selectHoursSummary(state, assignment, location),
    shallowEqual,
  );
  const address = <Text variant="secondary">{location.address}</Text>;
  return (
    <Card isList>
      <View style={styles.summary}>
        <WrappingRow trailing={<StatusChip status={assignment.status} />}>
          <Text variant="bodyStrong" color={hours.color}>
            {hours.text}
          </Text>
          {!isNarrow && address}
        </WrappingRow>
        {isNarrow && address}
      </View>
      {isSupervisor && <CollectorRow assignment={assignment} />}
    </Card>
  );
}

function CollectorRow({ assignment }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = useSelector(state =>
    selectUserName(state, assignment.collectorId),
  );
  const isPending = assignment.status === 'pending';
  return (
    <View>
      <ListRow style={styles.collectorRow}>
        <WrappingRow
          trailing={
            isPending && (
              <Button
                label="Reassign"
                accessibilityLabel="Reassign stop"
                variant="tonal"
                isCompact
                onPress={() => setIsSheetVisible(true)}
              />
            )
          }
        >
          <Text variant="secondary">Assigned to</Text>
          <Text variant="rowTitle">{name}</Text>
        </WrappingRow>
      </ListRow>
      <ReassignSheet
        assignments={[assignment]}
        isVisible={isSheetVisible && isPending}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  collectorRow: { paddingVertical: spacing.xs },
  summary: { gap: spacing.xs, paddingVertical: spacing.md },
});
