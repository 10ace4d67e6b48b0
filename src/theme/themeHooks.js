import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { lightColors } from './colors';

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

/** Returns a hook with one shared style per color name, for components that a list repeats. */
function makeColorStyles(property) {
  return makeStyles(({ colors }) =>
    Object.fromEntries(
      Object.keys(lightColors).map(name => [
        name,
        { [property]: colors[name] },
      ]),
    ),
  );
}

export const useTextColorStyles = makeColorStyles('color');
export const useBackgroundStyles = makeColorStyles('backgroundColor');

export function useColors() {
  return useTheme().theme.colors;
}

export function useIsDark() {
  return useTheme().theme.mode === 'dark';
}
