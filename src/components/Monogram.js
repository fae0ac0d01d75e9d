import { StyleSheet, Text } from 'react-native';

import { latinFonts, useTypography } from '../theme';
import { extractInitials } from '../utils/initials';

// These keep the Latin font in Hindi, so that a logo looks the same in every language.
const LATIN_INITIALS_PATTERN = /^\w+$/;

/** The initials of `name` at a fixed `fontSize`, to fit a logo or an avatar. */
export function Monogram({ name, fontSize, color }) {
  const initials = extractInitials(name);
  const { fonts } = useTypography(initials);
  const { extraBold: fontFamily } = LATIN_INITIALS_PATTERN.test(initials) ? latinFonts : fonts;

  return (
    <Text allowFontScaling={false} style={[styles.initials, { fontFamily, fontSize, color }]}>
      {initials}
    </Text>
  );
}

const styles = StyleSheet.create({
  initials: { includeFontPadding: false },
});
