export { AppThemeProvider } from './AppThemeProvider';
export { makeStyles, useColors, useIsDark } from './themeHooks';
export * from './tokens';
