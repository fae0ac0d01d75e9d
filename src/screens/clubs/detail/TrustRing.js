import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ThemedText } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { formatTrustScore } from '../../../utils/formatters';

const MAX_TRUST_SCORE = 100;
const DIAMETER = 88;
const STROKE_WIDTH = 8;
const CENTER = DIAMETER / 2;
const RING_RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function TrustRing({ club }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const arcLength = (CIRCUMFERENCE * club.trustScore) / MAX_TRUST_SCORE;

  return (
    <View style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={colors.primaryContainer} />
        {!club.isNew && (
          <Circle
            {...RING_PROPS}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <ThemedText variant={club.isNew ? 'title' : 'headline'} isTabular allowFontScaling={false}>
        {formatTrustScore(club)}
      </ThemedText>
      <ThemedText variant="overline" color="onSurfaceMuted" allowFontScaling={false}>
        {t('clubs.trust.label')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
});
