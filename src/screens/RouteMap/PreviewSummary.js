import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CompactTextScope, Tag, Text } from '../../components';
import { selectAssignment, selectLocation } from '../../store/selectors';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/formatDate';
import {
  formatCount,
  formatMiles,
  formatMinutes,
} from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';

const START_DESCRIPTIONS = {
  position: 'From your position',
  current_stop: 'From the current stop',
  first_stop: 'From the next stop',
};

export function formatTotals({ distanceMeters, drivingDurationSeconds }) {
  return {
    distance: formatMiles(distanceMeters),
    duration: formatMinutes(drivingDurationSeconds / 60),
  };
}

/** The finish is on the clock of the last stop, like that stop's arrival. */
function selectFinishTime(state, { stops, totals }) {
  const { locationId } = selectAssignment(
    state,
    stops[stops.length - 1].assignmentId,
  );
  return formatTime(
    totals.finishTime,
    selectLocation(state, locationId).timeZone,
  );
}

export function PreviewSummary({ preview }) {
  const { stops, totals, startType, isEstimate } = preview;
  const { distance, duration } = formatTotals(totals);
  const finishTime = useSelector(state => selectFinishTime(state, preview));
  const closedCount = stops.filter(stop => stop.isClosedOnArrival).length;

  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <CompactTextScope>
          <Figure label="Distance" value={distance} />
          <Figure label="Driving" value={duration} />
          <Figure label="Finish" value={finishTime} />
        </CompactTextScope>
      </View>
      <View style={styles.notes}>
        <Text variant="secondary" style={styles.basis}>
          {joinParts(isEstimate && 'Estimated', START_DESCRIPTIONS[startType])}
        </Text>
        {closedCount > 0 && (
          <Tag
            tone="danger"
            icon="clock-alert-outline"
            label={`${formatCount(closedCount, 'stop')} closed`}
          />
        )}
      </View>
    </View>
  );
}

function Figure({ label, value }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="heading" isTabular>
        {value}
      </Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  figure: { flexGrow: 1 },
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  basis: { flexShrink: 1 },
});
