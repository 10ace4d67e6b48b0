import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';

/**
 * Returns a `useStyles` hook that builds its styles once per theme. @rneui's
 * `makeStyles` would build them for each component instance.
 */
export function makeStyles(buildStyles) {
  const stylesByMode = {};
  return function useStyles() {
    const { theme } = useTheme();
    stylesByMode[theme.mode] ??= StyleSheet.create(buildStyles(theme));
    return stylesByMode[theme.mode];
  };
}

export function useColors() {
  return useTheme().theme.colors;
}

export function useIsDark() {
  return useTheme().theme.mode === 'dark';
}
