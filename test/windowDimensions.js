import { Dimensions } from 'react-native';

export const WINDOW_SIZE = { width: 390, height: 844 };

/** Call it before rendering. Each test starts with a font scale of 1. */
export function setFontScale(fontScale) {
  const dimensions = { ...WINDOW_SIZE, scale: 3, fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
}
