import { makeStyles as makeThemedStyles, useTheme } from '@rneui/themed';

/**
 * Returns a `useStyles` hook. @rneui calls `buildStyles` once per component
 * instance; this cache reduces that to once per theme.
 */
export function makeStyles(buildStyles) {
  const stylesByMode = {};
  return makeThemedStyles(theme => {
    stylesByMode[theme.mode] ??= buildStyles(theme);
    return stylesByMode[theme.mode];
  });
}

export function useColors() {
  return useTheme().theme.colors;
}

export function useIsDark() {
  return useTheme().theme.mode === 'dark';
}
