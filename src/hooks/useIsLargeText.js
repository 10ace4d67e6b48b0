import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.2;

/** True when the font scale leaves no room for two texts side by side. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
