import { StyleSheet, Text } from 'react-native';

import { latinFonts } from '../theme';
import { extractInitials } from '../utils/initials';

/** The initials of `name` at a fixed `fontSize`, to fit a logo or an avatar. */
export function Monogram({ name, fontSize, color }) {
  return (
    <Text allowFontScaling={false} style={[styles.initials, { fontSize, color }]}>
      {extractInitials(name)}
    </Text>
  );
}

const styles = StyleSheet.create({
  initials: { fontFamily: latinFonts.extraBold, includeFontPadding: false },
});
