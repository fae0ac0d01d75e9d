import { useTheme } from './ThemeProvider';
import { createTypography } from './typography';

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;
const hindiTypography = createTypography('hi');

/**
 * Returns `{ fonts, typography }` for the text in `children`. Archivo has no Devanagari, so a name
 * in that script gets the Hindi typography in every language.
 */
export function useTypography(children) {
  const theme = useTheme();
  const hasDevanagari = [children]
    .flat()
    .some(child => typeof child === 'string' && DEVANAGARI_PATTERN.test(child));

  return hasDevanagari ? hindiTypography : theme;
}
