import { useEffect } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  Pressable,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CompactTextScope, Text } from '../../components';
import {
  ANIMATION_DURATION_MS,
  makeStyles,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../theme';
import { useAndroidBack } from './useAndroidBack';

const TIMING = { duration: ANIMATION_DURATION_MS };
const PAN_ACTIVATION_OFFSET = 8;
/** A released drawer settles where its speed would carry it in this time. */
const PROJECTION_SECONDS = 0.2;

function useDrawerMotion(drawer) {
  const { collapsedHeight, expandedHeight, isExpanded, setIsExpanded } = drawer;
  const restingHeight = isExpanded ? expandedHeight : collapsedHeight;
  const height = useSharedValue(restingHeight);

  useEffect(() => {
    // The height is zero until the first layout, which must not slide the drawer in.
    const isFirstLayout = height.get() === 0;
    height.set(
      isFirstLayout ? restingHeight : withTiming(restingHeight, TIMING),
    );
  }, [height, restingHeight]);

  const panGesture = Gesture.Pan()
    .activeOffsetY([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET])
    .onUpdate(({ translationY }) => {
      height.set(
        clamp(restingHeight - translationY, collapsedHeight, expandedHeight),
      );
    })
    .onEnd(({ translationY, velocityY }) => {
      const projectedHeight =
        restingHeight - translationY - velocityY * PROJECTION_SECONDS;
      const shouldExpand =
        projectedHeight > (collapsedHeight + expandedHeight) / 2;
      height.set(
        withTiming(shouldExpand ? expandedHeight : collapsedHeight, TIMING),
      );
      scheduleOnRN(setIsExpanded, shouldExpand);
    });
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return { panGesture, heightStyle };
}

/**
 * The panel over the bottom of the map, which stays usable. A tap or a swipe on
 * its header expands and collapses it. `drawer` comes from `useDrawer`.
 */
export function Drawer({ drawer, title, subtitle, accessory, children }) {
  const styles = useStyles();
  const { isExpanded, setIsExpanded } = drawer;
  const { panGesture, heightStyle } = useDrawerMotion(drawer);
  useAndroidBack(isExpanded, () => setIsExpanded(false));

  return (
    <Animated.View style={[styles.drawer, heightStyle]}>
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} style={styles.header}>
          {/* Gesture Handler's Pressable yields to the pan, so a swipe is no press. */}
          <Pressable
            role="button"
            aria-label={isExpanded ? 'Collapse list' : 'Expand list'}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            {({ pressed }) => (
              <View style={[styles.handle, pressed && styles.pressedHandle]} />
            )}
          </Pressable>
          <CompactTextScope>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" aria-live="polite">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {accessory}
          </CompactTextScope>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  drawer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    // The outline separates the drawer from the dark map, where no shadow shows.
    boxShadow: `0 -1px 0 ${colors.border}, ${shadows.floating}`,
  },
  header: {
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  toggle: { position: 'absolute', inset: 0, alignItems: 'center' },
  handle: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  pressedHandle: { backgroundColor: colors.primary },
  titles: { flex: 1, pointerEvents: 'none' },
}));
