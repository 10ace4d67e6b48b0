import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ButtonRow, Icon, Sheet, StatusChip, Text } from '../../components';
import { useOpenNavigation } from '../../hooks/useOpenNavigation';
import {
  selectCurrentMinute,
  selectLocation,
  selectMapAssignments,
  selectToday,
  selectUser,
  selectUserById,
} from '../../store/selectors';
import { spacing } from '../../theme';
import { formatCashLoadSummary, joinParts } from '../../utils/formatText';
import { describeHours } from './describeStop';

/** Light enough to leave the selected pin in view. */
const BACKDROP_OPACITY = 0.15;

function selectOtherUserName(state, userId) {
  return userId === selectUser(state)?.id
    ? undefined
    : selectUserById(state, userId)?.name;
}

/** The card of the selected stop. It closes by itself if that stop leaves the map. */
export function PinCard({ assignmentId, onClose }) {
  const navigation = useNavigation();
  const openNavigation = useOpenNavigation();
  const today = useSelector(selectToday);
  const currentMinute = useSelector(selectCurrentMinute);
  const assignment = useSelector(selectMapAssignments).find(
    ({ id }) => id === assignmentId,
  );
  const location = useSelector(state =>
    selectLocation(state, assignment?.locationId),
  );
  const otherCollectorName = useSelector(state =>
    selectOtherUserName(state, assignment?.collectorId),
  );

  const isRemoved = assignmentId !== null && !assignment;
  useEffect(() => {
    if (isRemoved) {
      onClose();
    }
  }, [isRemoved, onClose]);

  if (!assignment) {
    return (
      <Sheet
        isVisible={false}
        onClose={onClose}
        backdropOpacity={BACKDROP_OPACITY}
      />
    );
  }

  function openStopDetail() {
    onClose();
    navigation.navigate('StopDetail', { assignmentId });
  }

  const hours = describeHours(assignment, location, { today, currentMinute });
  return (
    <Sheet
      isVisible
      onClose={onClose}
      backdropOpacity={BACKDROP_OPACITY}
      title={location.name}
      footer={
        <ButtonRow
          secondary={{
            label: 'Navigate',
            icon: 'navigation-variant',
            variant: 'tonal',
            onPress: () => openNavigation(location),
          }}
          primary={{
            label: 'Open',
            trailingIcon: 'arrow-right',
            onPress: openStopDetail,
          }}
        />
      }
    >
      <View style={styles.facts}>
        <View style={styles.statusRow}>
          <StatusChip status={assignment.status} />
          <Text variant="label">
            {joinParts(`Stop ${assignment.sequence}`, otherCollectorName)}
          </Text>
        </View>
        <Fact icon="map-marker-outline" text={location.address} />
        <Fact
          icon="clock-outline"
          text={hours.text}
          color={hours.isClosed ? 'danger' : undefined}
        />
        <Fact
          icon="cash-multiple"
          text={formatCashLoadSummary(assignment.cashLoadLines)}
        />
      </View>
    </Sheet>
  );
}

function Fact({ icon, text, color }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={20} color={color} />
      <Text color={color} style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, paddingBottom: spacing.xs },
  statusRow: {
    marginBottom: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  factText: { flex: 1 },
});
