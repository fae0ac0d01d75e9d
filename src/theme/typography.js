// Each weight is its own family, named as its file: Android resolves a font by file name and
// iOS by PostScript name.
export const latinFonts = {
  regular: 'Archivo-Regular',
  semiBold: 'Archivo-SemiBold',
  bold: 'Archivo-Bold',
  extraBold: 'Archivo-ExtraBold',
};

const devanagariFonts = {
  regular: 'NotoSansDevanagari-Regular',
  semiBold: 'NotoSansDevanagari-SemiBold',
  bold: 'NotoSansDevanagari-Bold',
  extraBold: 'NotoSansDevanagari-ExtraBold',
};

export const MAX_FONT_SCALE = 1.6;

const DEVANAGARI_MIN_FONT_SIZE = 12;
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

const TEXT_VARIANTS = {
  display: { fontSize: 44, lineHeight: 48, weight: 'extraBold', letterSpacing: -1.2 },
  score: { fontSize: 36, lineHeight: 42, weight: 'extraBold', letterSpacing: -1 },
  tabTitle: { fontSize: 28, lineHeight: 34, weight: 'extraBold', letterSpacing: -0.5 },
  headline: { fontSize: 24, lineHeight: 30, weight: 'extraBold', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, weight: 'extraBold', letterSpacing: -0.3 },
  sectionTitle: { fontSize: 18, lineHeight: 24, weight: 'extraBold', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  rowTitle: { fontSize: 15, lineHeight: 20, weight: 'semiBold' },
  bodySmall: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  subtitle: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  label: { fontSize: 13, lineHeight: 18, weight: 'bold' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    weight: 'bold',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tabLabel: { fontSize: 11, lineHeight: 14, weight: 'semiBold', letterSpacing: -0.15 },
};

// Vowel signs need taller lines, and letter spacing breaks the stroke that joins a word.
function adaptToDevanagari(textStyle) {
  const fontSize = Math.max(textStyle.fontSize, DEVANAGARI_MIN_FONT_SIZE);
  return {
    ...textStyle,
    fontSize,
    lineHeight: Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
    letterSpacing: 0,
  };
}

/** Returns the font family of each weight and the text style of each variant for `language`. */
export function createTypography(language) {
  const isDevanagari = language === 'hi';
  const fonts = isDevanagari ? devanagariFonts : latinFonts;
  const entries = Object.entries(TEXT_VARIANTS).map(([variant, { weight, ...metrics }]) => {
    const textStyle = { ...metrics, fontFamily: fonts[weight] };
    return [variant, isDevanagari ? adaptToDevanagari(textStyle) : textStyle];
  });

  return { fonts, typography: Object.fromEntries(entries) };
}
