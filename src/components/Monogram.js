import { StyleSheet, Text } from 'react-native';

import { useTypography } from '../theme';
import { extractInitials } from '../utils/initials';

/** The initials of `name` at a fixed `fontSize`, to fit a logo or an avatar. */
export function Monogram({ name, fontSize, color }) {
  const initials = extractInitials(name);
  const { fonts } = useTypography(initials);

  return (
    <Text
      allowFontScaling={false}
      style={[styles.initials, { fontFamily: fonts.extraBold, fontSize, color }]}
    >
      {initials}
    </Text>
  );
}

const styles = StyleSheet.create({
  initials: { includeFontPadding: false },
});
