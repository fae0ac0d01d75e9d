export { avatarColors, ballColors, clubColors, tones } from './colors';
export { createNavigationTheme } from './libraryThemes';
export { animations, avatarSizes, iconSizes } from './metrics';
export { HeroThemeProvider, ThemeProvider, useTheme } from './ThemeProvider';
export { latinFonts, MAX_FONT_SCALE } from './typography';
export { useStyles } from './useStyles';
export { useTypography } from './useTypography';
