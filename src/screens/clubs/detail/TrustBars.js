import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProgressBar, ThemedText } from '../../../components/ui';
import { MAX_FONT_SCALE, useStyles } from '../../../theme';
import { formatTrustPoints, TRUST_PARTS } from './trustParts';

const LABEL_MIN_WIDTH = 86;
const POINTS_MIN_WIDTH = 34;

export function TrustBars({ breakdown }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const labelStyle = { minWidth: LABEL_MIN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) };

  return TRUST_PARTS.map(({ name }) => (
    <View key={name} style={styles.row}>
      <ThemedText variant="caption" color="onSurfaceVariant" style={labelStyle}>
        {t(`clubs.trust.parts.${name}`)}
      </ThemedText>
      <ProgressBar
        progress={breakdown[name].points / breakdown[name].maxPoints}
        style={styles.bar}
      />
      <ThemedText variant="caption" weight="bold" align="right" isTabular style={styles.points}>
        {formatTrustPoints(breakdown[name])}
      </ThemedText>
    </View>
  ));
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    bar: { flex: 1 },
    points: { minWidth: POINTS_MIN_WIDTH },
  });
