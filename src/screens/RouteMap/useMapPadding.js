import { useMemo, useState } from 'react';
import { radii, sizes } from '../../theme';

const MIN_FIT_HEIGHT = 120;

/**
 * Returns the map's edges that the header, the notice, the buttons and the
 * collapsed drawer cover. A notice that leaves no room overlaps the route.
 */
export function useMapPadding({ areaHeight, collapsedHeight }) {
  const [noticeHeight, setNoticeHeight] = useState(0);
  const spareHeight = areaHeight - collapsedHeight - MIN_FIT_HEIGHT;
  const top = radii.sheet + Math.max(0, Math.min(noticeHeight, spareHeight));
  const padding = useMemo(
    () => ({ top, right: sizes.touchTarget, bottom: collapsedHeight, left: 0 }),
    [top, collapsedHeight],
  );
  return {
    padding,
    handleNoticeLayout: ({ nativeEvent }) =>
      setNoticeHeight(nativeEvent.layout.height),
  };
}
