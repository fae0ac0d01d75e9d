import { processColor } from 'react-native';

import { avatarColors, clubColors, darkColors, heroColors, lightColors, tones } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function parseColor(color) {
  const bytes = Buffer.alloc(4);
  bytes.writeInt32BE(processColor(color));
  const [alpha, ...channels] = [...bytes].map(byte => byte / 255);
  return { alpha, channels };
}

/** Returns the RGB channels of `layers` painted in order. */
function compositeLayers(layers) {
  return layers
    .map(parseColor)
    .reduce(
      (baseChannels, { alpha, channels }) =>
        channels.map((channel, index) => channel * alpha + baseChannels[index] * (1 - alpha)),
      [0, 0, 0],
    );
}

// Relative luminance and contrast ratio as defined by WCAG 2.2.
function calculateLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, ...backgroundLayers) {
  const luminances = [calculateLuminance([foreground]), calculateLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({ foreground, background })),
  );
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_, colors) => {
  it.each([
    ...createPairs(
      ['onSurface', 'onSurfaceVariant', 'onSurfaceMuted', 'primary', 'error', 'warning'],
      ['background', 'surface', 'surfaceVariant', 'surfaceTinted', 'primaryContainer'],
    ),
    ...Object.values(tones),
    { foreground: 'onError', background: 'error' },
    { foreground: 'inverseOnSurface', background: 'inverseSurface' },
  ])('$foreground on $background meets the minimum contrast', ({ foreground, background }) => {
    const contrast = calculateContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe('hero colors over the lightest end of the gradient', () => {
  const colors = { ...lightColors, ...heroColors };

  it.each([
    ...createPairs(['onSurface', 'onSurfaceVariant', 'primary'], ['transparent', 'surfaceVariant']),
    { foreground: 'onSurfaceMuted', background: 'transparent' },
    tones.primary,
    tones.solid,
  ])('$foreground on $background meets the minimum contrast', ({ foreground, background }) => {
    const contrast = calculateContrast(
      colors[foreground],
      colors.heroGradientStart,
      colors[background],
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe('initials', () => {
  it.each(clubColors)('meet the minimum contrast on club color %s', clubColor => {
    expect(calculateContrast(lightColors.onClub, clubColor)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(avatarColors)(
    'meet the minimum contrast on avatar color $background',
    ({ foreground, background }) => {
      expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
