import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../../theme';

const MAX_SEGMENT_COUNT = 30;

const STATUS_COLORS = {
  completed: 'headerCompleted',
  skipped: 'headerSkipped',
  in_progress: 'badge',
  pending: 'headerTrack',
};

/** One segment per stop, or one per status when there are too many to tell apart. */
function getSegments(statuses) {
  if (statuses.length === 0) {
    return [{ status: 'pending', weight: 1 }];
  }
  if (statuses.length <= MAX_SEGMENT_COUNT) {
    return statuses.map(status => ({ status, weight: 1 }));
  }
  return Object.keys(STATUS_COLORS)
    .map(status => ({
      status,
      weight: statuses.filter(other => other === status).length,
    }))
    .filter(({ weight }) => weight > 0);
}

/** Decorative: the header's subtitle states the same progress in words. */
export function DayProgressBar({ statuses }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {getSegments(statuses).map(({ status, weight }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { flex: weight, backgroundColor: colors[STATUS_COLORS[status]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 6, minWidth: 6, borderRadius: radii.pill },
});
