import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors, useIsDark } from '../theme';

/** Colors the surfaces that React Navigation draws behind and between screens. */
export function useNavigationTheme() {
  const colors = useColors();
  const isDark = useIsDark();
  return useMemo(() => {
    const { primary, background, card, text, border, badge } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary, background, card, text, border, notification: badge },
    };
  }, [colors, isDark]);
}
