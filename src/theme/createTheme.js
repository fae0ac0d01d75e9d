import { darkColors, heroColors, lightColors } from './colors';
import { borderRadii, boxShadows, sizes, spacing } from './metrics';
import { createTypography } from './typography';

/** Returns the theme, with `heroTheme` as its variant for the striped green surface. */
export function createTheme({ isDark, language }) {
  const baseTheme = {
    isDark,
    isHero: false,
    colors: isDark ? darkColors : lightColors,
    ...createTypography(language),
    spacing,
    borderRadii,
    sizes,
    boxShadows,
  };
  const heroTheme = { ...baseTheme, isHero: true, colors: { ...baseTheme.colors, ...heroColors } };

  return { ...baseTheme, heroTheme };
}
