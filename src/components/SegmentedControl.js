import { useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  ANIMATION_DURATION_MS,
  COMPACT_MAX_FONT_SCALE,
  makeStyles,
  radii,
  sizes,
  spacing,
  useColors,
} from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Three labels fill a window of this width at font scale 1. */
const MIN_WINDOW_WIDTH = 320;

const VARIANT_COLORS = {
  header: {
    track: 'headerControl',
    indicator: 'onHeader',
    text: 'onHeader',
    selectedText: 'brand',
  },
  surface: {
    track: 'neutralTint',
    indicator: 'primary',
    text: 'text',
    selectedText: 'onPrimary',
  },
};

/** @param {{ options: { value: string, label: string }[], variant?: 'header' | 'surface' }} props */
export function SegmentedControl({
  options,
  value,
  onChange,
  variant = 'surface',
}) {
  const styles = useStyles();
  const colors = useColors();
  const { track, indicator, text, selectedText } = VARIANT_COLORS[variant];
  const maxFontScale = clamp(
    useWindowDimensions().width / MIN_WINDOW_WIDTH,
    1,
    COMPACT_MAX_FONT_SCALE,
  );
  const widthPercent = 100 / options.length;
  const leftPercent =
    widthPercent * options.findIndex(option => option.value === value);
  const indicatorPosition = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%`, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View style={[styles.track, { backgroundColor: colors[track] }]}>
      <View role="tablist" style={styles.segments}>
        <Animated.View
          style={[
            styles.indicator,
            { width: `${widthPercent}%`, backgroundColor: colors[indicator] },
            indicatorPosition,
          ]}
        />
        {options.map(option => (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text
              variant="controlStrong"
              color={option.value === value ? selectedText : text}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  track: { paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  segments: { flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radii.pill,
  },
  segment: {
    flex: 1,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
