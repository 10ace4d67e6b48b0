import isEqual from 'fast-deep-equal';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectDateLoadState,
  selectDayProgress,
  selectVisibleAssignments,
} from '../../store/selectors';
import { radii, useColors } from '../../theme';

const MAX_SEGMENT_COUNT = 30;

const STATUS_COLORS = {
  completed: 'headerCompleted',
  skipped: 'headerSkipped',
  in_progress: 'badge',
  pending: 'headerTrack',
};

/** One segment per stop, or one per status when there are too many to tell apart. */
function selectSegments(state) {
  const { countByStatus, stopCount } = selectDayProgress(state);
  if (selectDateLoadState(state) !== 'ready' || stopCount === 0) {
    return [{ status: 'pending', weight: 1 }];
  }
  if (stopCount <= MAX_SEGMENT_COUNT) {
    return selectVisibleAssignments(state).map(({ status }) => ({
      status,
      weight: 1,
    }));
  }
  return Object.keys(STATUS_COLORS)
    .map(status => ({ status, weight: countByStatus[status] }))
    .filter(({ weight }) => weight > 0);
}

/** Decorative: the header's subtitle states the same progress in words. */
export function DayProgressBar() {
  const segments = useSelector(selectSegments, isEqual);
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map((segment, index) => (
        <Segment key={index} {...segment} />
      ))}
    </View>
  );
}

function Segment({ status, weight }) {
  const colors = useColors();
  const backgroundColor = colors[STATUS_COLORS[status]];
  return <View style={[styles.segment, { flex: weight, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 6, minWidth: 6, borderRadius: radii.pill },
});
