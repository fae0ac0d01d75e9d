import { DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

function createPaperColors(colors) {
  return {
    ...colors,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.onPrimaryContainer,
    onBackground: colors.onSurface,
    onErrorContainer: colors.error,
    outlineVariant: colors.outline,
    inversePrimary: colors.highlight,
    surfaceDisabled: colors.surfaceVariant,
    onSurfaceDisabled: colors.onSurfaceMuted,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  };
}

export function createPaperTheme({ isDark, colors, fonts, typography }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;

  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...createPaperColors(colors) },
    fonts: {
      ...baseTheme.fonts,
      default: { fontFamily: fonts.regular },
      headlineSmall: typography.title,
      bodyLarge: typography.body,
      bodyMedium: typography.bodySmall,
      labelLarge: typography.label,
    },
  };
}

export function createNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outline,
      notification: colors.error,
    },
  };
}
