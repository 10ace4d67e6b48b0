import { useWindowDimensions } from 'react-native';

const MIN_TABLE_WIDTH = 360;

/** Tells whether the screen, at its font scale, lacks room for three columns. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TABLE_WIDTH;
}
