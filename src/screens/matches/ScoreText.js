import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/ui';

const VARIANTS_BY_SIZE = {
  large: { runs: 'score', wickets: 'sectionTitle' },
  small: { runs: 'headline', wickets: 'rowTitle' },
};

/** "158/8", muted for the loser. The enclosing element supplies the accessibility label. */
export function ScoreText({ runs, wickets, outcome, size }) {
  const variants = VARIANTS_BY_SIZE[size];
  const isMuted = outcome === 'loss';
  const textProps = { weight: 'extraBold', allowFontScaling: false, isTabular: true };

  return (
    <View aria-hidden style={styles.score}>
      <ThemedText
        variant={variants.runs}
        color={isMuted ? 'onSurfaceMuted' : 'onSurface'}
        {...textProps}
      >
        {runs}
      </ThemedText>
      <ThemedText
        variant={variants.wickets}
        color={isMuted ? 'onSurfaceVariant' : 'primary'}
        {...textProps}
      >
        {`/${wickets}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'baseline' },
});
