import { StyleSheet, View } from 'react-native';
import { Card, Skeleton } from '../../components';
import { spacing } from '../../theme';

const NAME_WIDTHS = ['62%', '48%', '70%', '55%', '66%'];

export function StopListSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading stops"
      style={styles.list}
    >
      {NAME_WIDTHS.map(nameWidth => (
        <Card key={nameWidth} style={styles.card}>
          <Skeleton width={32} height={32} />
          <View style={styles.lines}>
            <Skeleton width={nameWidth} height={16} />
            <Skeleton width="80%" />
            <Skeleton width="45%" />
            <Skeleton width="58%" />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  card: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
