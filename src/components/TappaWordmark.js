import { StyleSheet, View } from 'react-native';

import { latinFonts, useStyles } from '../theme';
import { BallGraphic, ThemedText } from './ui';

const WORDMARK_TEXT = 'Tappa';
const BALL_SIZE = 22;
const LETTER_SPACING = -1;

export function TappaWordmark() {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.wordmark}>
      <BallGraphic size={BALL_SIZE} />
      <ThemedText role="heading" variant="tabTitle" allowFontScaling={false} style={styles.name}>
        {WORDMARK_TEXT}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, isHero, spacing }) =>
  StyleSheet.create({
    wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
    name: {
      color: isHero ? colors.onHero : colors.primary,
      fontFamily: latinFonts.extraBold,
      letterSpacing: LETTER_SPACING,
      textTransform: 'lowercase',
    },
  });
