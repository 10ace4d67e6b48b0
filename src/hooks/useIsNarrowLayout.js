import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 375;

/** True on a small phone or with large text, where columns have to stack. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_WIDE_LAYOUT_WIDTH;
}
