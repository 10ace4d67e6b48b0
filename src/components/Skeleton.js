import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, useColors } from '../theme';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.5;

/** A pulsing block that stands for content that is loading. */
export function Skeleton({ width = '100%', height = 12 }) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  const shape = { width, height, borderRadius: radii.pill };
  return (
    <Animated.View style={[shape, { backgroundColor: colors.border }, pulse]} />
  );
}
