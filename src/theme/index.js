export { AppThemeProvider } from './AppThemeProvider';
export {
  makeStyles,
  useBackgroundStyles,
  useColors,
  useTextColorStyles,
  useIsDark,
} from './themeHooks';
export * from './tokens';
