const fixedColors = {
  transparent: 'transparent',
  heroGradientStart: '#0D6231',
  heroGradientEnd: '#052E17',
  onHero: '#FFFFFF',
  onHeroMuted: '#BFD9C8',
  highlight: '#D7F651',
  onHighlight: '#0B2413',
  inverseSurface: '#2B302D',
  inverseOnSurface: '#FFFFFF',
  inverseError: '#FCA5A5',
  onClub: '#FFFFFF',
  shadow: '#000000',
  gold: '#D9A514',
  silver: '#8B95A3',
  bronze: '#C8733A',
  stumps: '#F6EDD2',
  viewerPosition: '#2563EB',
  onViewerPosition: '#FFFFFF',
};

export const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.48)',
  surface: '#FFFFFF',
  surfaceVariant: '#F0F3F1',
  surfaceTinted: '#F2F7F3',
  outline: '#DCE1DE',
  onSurface: '#121715',
  onSurfaceVariant: '#454D49',
  onSurfaceMuted: '#636C67',
  primary: '#0A5227',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E7F1EA',
  onPrimaryContainer: '#0A5227',
  error: '#C62828',
  onError: '#FFFFFF',
  errorContainer: '#FBEAEA',
  warning: '#8A5200',
  warningContainer: '#FDF2DC',
};

export const darkColors = {
  ...fixedColors,
  background: '#000000',
  scrim: 'rgba(0, 0, 0, 0.72)',
  surface: '#111312',
  surfaceVariant: '#1B1E1C',
  surfaceTinted: '#07170F',
  outline: '#2A2E2C',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#B4BAB6',
  onSurfaceMuted: '#8F9692',
  primary: '#34D399',
  onPrimary: '#00210F',
  primaryContainer: '#0C2A1D',
  onPrimaryContainer: '#34D399',
  error: '#F87171',
  onError: '#2B0707',
  errorContainer: '#331414',
  warning: '#FBBF24',
  warningContainer: '#30230A',
};

/** Overrides that apply on the striped green surface, in both color schemes. */
export const heroColors = {
  surface: 'rgba(255, 255, 255, 0.1)',
  surfaceVariant: 'rgba(255, 255, 255, 0.1)',
  outline: 'rgba(255, 255, 255, 0.24)',
  onSurface: fixedColors.onHero,
  // Secondary text on a translucent container, where onSurfaceMuted falls below 4.5:1.
  onSurfaceVariant: '#D6E8DC',
  onSurfaceMuted: fixedColors.onHeroMuted,
  primary: fixedColors.highlight,
  onPrimary: fixedColors.onHighlight,
  primaryContainer: 'rgba(255, 255, 255, 0.14)',
  onPrimaryContainer: fixedColors.onHero,
};

export const clubColors = [
  '#1D4ED8',
  '#B45309',
  '#BE123C',
  '#6D28D9',
  '#0F766E',
  '#334155',
  '#A21CAF',
  '#0369A1',
];

export const avatarColors = [
  { background: '#DBEAFE', foreground: '#1E40AF' },
  { background: '#D1FAE5', foreground: '#065F46' },
  { background: '#EDE9FE', foreground: '#5B21B6' },
  { background: '#FDE8D0', foreground: '#9A3412' },
  { background: '#FFE4E6', foreground: '#9F1239' },
];

export const ballColors = {
  red: { light: '#F0524A', base: '#C62222', dark: '#7A1010', seam: '#FBE3DA' },
  green: { light: '#2FAE63', base: '#11773A', dark: '#053018', seam: fixedColors.highlight },
};

/** Pairs of color token names for badges, banners and icon tiles. */
export const tones = {
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
  highlight: { background: 'highlight', foreground: 'onHighlight' },
  solid: { background: 'primary', foreground: 'onPrimary' },
};
