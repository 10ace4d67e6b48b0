import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, makeStyles, radii, useColors } from '../theme';

/** `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ label, fraction, color = 'primary', style }) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(100 * Math.min(Math.max(fraction || 0, 0), 1));
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[color] }, fillWidth]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralTint,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
