import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { spacing, useColors } from '../../theme';

const SIZE = 228;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** Fills clockwise from the top by `fraction` (0 to 1), around `children`. */
export function ProgressRing({ fraction, color, children }) {
  const colors = useColors();
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.neutralTint} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  // An SVG circle starts at 3 o'clock.
  drawing: {
    position: 'absolute',
    inset: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
