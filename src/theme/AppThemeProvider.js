import { createTheme, ThemeProvider } from '@rneui/themed';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const THEMES = {
  light: createTheme({ mode: 'light', lightColors, darkColors }),
  dark: createTheme({ mode: 'dark', lightColors, darkColors }),
};

/** @param {{ appearance?: 'system' | 'light' | 'dark' }} props */
export function AppThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const mode = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeProvider theme={mode === 'dark' ? THEMES.dark : THEMES.light}>
      {children}
    </ThemeProvider>
  );
}
