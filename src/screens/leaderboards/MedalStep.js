import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon, ThemedText } from '../../components/ui';
import { useStyles, useTheme } from '../../theme';

const MEDALS_BY_RANK = {
  1: { medal: 'gold', paddingBottom: 40 },
  2: { medal: 'silver', paddingBottom: 20 },
  3: { medal: 'bronze', paddingBottom: 8 },
};

/** The block below a top entry, with its score and its medal. */
export function MedalStep({ entry }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { medal, paddingBottom } = MEDALS_BY_RANK[entry.rank];

  return (
    <View style={[styles.step, { paddingBottom }]}>
      <GradientFill color={medal} />
      <View style={styles.score}>
        <ThemedText variant="headline" isTabular>
          {entry.score}
        </ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {entry.scoreUnit}
        </ThemedText>
      </View>
      <View style={styles.medal}>
        <Icon name="medal" size="sm" color={medal} />
        <ThemedText variant="overline" color="onSurfaceVariant" style={styles.medalLabel}>
          {entry.isTied ? t(`leaderboards.tiedMedals.${medal}`) : t(`leaderboards.medals.${medal}`)}
        </ThemedText>
      </View>
    </View>
  );
}

function GradientFill({ color }) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const createStyles = ({ borderRadii, spacing }) =>
  StyleSheet.create({
    step: {
      overflow: 'hidden',
      paddingTop: spacing.sm,
      borderTopLeftRadius: borderRadii.card,
      borderTopRightRadius: borderRadii.card,
    },
    score: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'center',
      columnGap: spacing.xs,
    },
    medal: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
    },
    medalLabel: { flexShrink: 1 },
  });
