import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';

/** `fraction` is of the area below the header; `minHeight` is at font scale 1. */
const COLLAPSED_SIZES = {
  list: { fraction: 0.39, minHeight: 172 },
  preview: { fraction: 0.56, minHeight: 300 },
};
const MIN_MAP_HEIGHT = 132;

/** Holds the drawer's state and its two heights. Each `mode` starts collapsed. */
export function useDrawer(mode) {
  const { fontScale } = useWindowDimensions();
  const [areaHeight, setAreaHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const [previousMode, setPreviousMode] = useState(mode);
  if (mode !== previousMode) {
    setPreviousMode(mode);
    setIsExpanded(false);
  }

  function handleAreaLayout({ nativeEvent: { layout } }) {
    // A hidden tab can report a height of zero.
    if (layout.height > 0) {
      setAreaHeight(layout.height);
    }
  }

  const { fraction, minHeight } = COLLAPSED_SIZES[mode];
  const collapsedHeight = Math.min(
    Math.max(
      areaHeight * fraction,
      minHeight * Math.min(fontScale, COMPACT_MAX_FONT_SCALE),
    ),
    Math.max(areaHeight - MIN_MAP_HEIGHT, 0),
  );
  return {
    areaHeight,
    collapsedHeight: Math.round(collapsedHeight),
    expandedHeight: Math.max(areaHeight - spacing.md, 0),
    isExpanded,
    setIsExpanded,
    handleAreaLayout,
  };
}
