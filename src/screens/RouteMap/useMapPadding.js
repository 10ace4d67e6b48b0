import { useMemo, useState } from 'react';
import { radii, sizes, spacing } from '../../theme';

const MIN_FIT_HEIGHT = 120;
const BUTTON_COLUMN_HEIGHT = 2 * (sizes.touchTarget + spacing.md);

/**
 * Returns the map's edges that the header, the notice, the buttons and the
 * collapsed drawer cover. A notice that leaves no room overlaps the route.
 * `layoutKey` changes when the route needs a new fit: a notice that comes and
 * goes with the signal changes it only the first time. The buttons form a
 * row when their column would reach under the notice.
 */
export function useMapPadding({ areaHeight, collapsedHeight }) {
  const [noticeHeight, setNoticeHeight] = useState(0);
  const [maxNoticeHeight, setMaxNoticeHeight] = useState(0);
  const spareHeight = areaHeight - collapsedHeight - MIN_FIT_HEIGHT;
  const top = radii.sheet + Math.max(0, Math.min(noticeHeight, spareHeight));
  const padding = useMemo(
    () => ({ top, right: sizes.touchTarget, bottom: collapsedHeight, left: 0 }),
    [top, collapsedHeight],
  );

  function handleNoticeLayout({ nativeEvent: { layout } }) {
    setNoticeHeight(layout.height);
    setMaxNoticeHeight(height => Math.max(height, layout.height));
  }

  return {
    padding,
    layoutKey: `${collapsedHeight} ${maxNoticeHeight}`,
    hasButtonRow:
      areaHeight - collapsedHeight - noticeHeight < BUTTON_COLUMN_HEIGHT,
    handleNoticeLayout,
  };
}
