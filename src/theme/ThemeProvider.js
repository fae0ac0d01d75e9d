import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { createContext, useContext, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createTheme } from './createTheme';
import { createPaperTheme } from './libraryThemes';

const ActiveThemeContext = createContext(null);

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
  ),
};

/**
 * Provides the theme to the app and to react-native-paper, whose portal host it also mounts.
 *
 * @param {{ appearance: 'system' | 'light' | 'dark', language: 'en' | 'hi' }} props
 */
export function ThemeProvider({ appearance, language, children }) {
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const theme = useMemo(() => createTheme({ isDark, language }), [isDark, language]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ActiveThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ActiveThemeContext>
  );
}

/** Remaps the color tokens for `children` that are drawn on the striped green surface. */
export function HeroThemeProvider({ children }) {
  const theme = useTheme();

  return (
    <ActiveThemeContext value={theme.isHero ? theme : theme.heroTheme}>
      {children}
    </ActiveThemeContext>
  );
}

export function useTheme() {
  return useContext(ActiveThemeContext);
}
