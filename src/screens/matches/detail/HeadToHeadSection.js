import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, SectionHeader, ThemedText } from '../../../components/ui';
import { useStyles, useTheme } from '../../../theme';
import { getClubColor } from '../../../utils/identityColors';

const SAME_COLOR_OPACITY = 0.5;

/** Renders nothing until the two clubs have completed a match against each other. */
export function HeadToHeadSection({ match: { homeClub, awayClub, headToHead } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { homeWins, awayWins, draws } = headToHead;
  const homeColor = getClubColor(homeClub.id);
  const awayColor = getClubColor(awayClub.id);
  const awayOpacity = awayColor === homeColor && homeWins > 0 ? SAME_COLOR_OPACITY : 1;
  const segments = [
    { key: 'home', flex: homeWins, backgroundColor: homeColor },
    { key: 'draws', flex: draws, backgroundColor: colors.outline },
    { key: 'away', flex: awayWins, backgroundColor: awayColor, opacity: awayOpacity },
  ].filter(({ flex }) => flex > 0);

  if (segments.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={t('matches.headToHead.title')} />
      <Card style={styles.card}>
        <View style={styles.sides}>
          <WinCount club={homeClub} count={homeWins} />
          <ThemedText aria-hidden color="onSurfaceMuted">
            –
          </ThemedText>
          <WinCount club={awayClub} count={awayWins} isMirrored />
        </View>
        <View style={styles.bar}>
          {segments.map(({ key, ...segmentStyle }) => (
            <View key={key} style={[styles.segment, segmentStyle]} />
          ))}
        </View>
        {draws > 0 && (
          <ThemedText variant="subtitle" color="onSurfaceMuted" align="center">
            {t('matches.headToHead.drawCount', { count: draws })}
          </ThemedText>
        )}
      </Card>
    </View>
  );
}

function WinCount({ club, count, isMirrored = false }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View
      accessible
      aria-label={t('matches.headToHead.winCount', { club: club.name, count })}
      style={[styles.side, isMirrored && styles.mirrored]}
    >
      <ThemedText
        variant="rowTitle"
        align={isMirrored ? 'right' : 'left'}
        numberOfLines={2}
        style={styles.name}
      >
        {club.name}
      </ThemedText>
      <ThemedText variant="title" isTabular>
        {count}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ borderRadii, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    sides: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    mirrored: { flexDirection: 'row-reverse' },
    name: { flex: 1 },
    bar: { flexDirection: 'row', gap: spacing.xs },
    segment: { height: spacing.sm, borderRadius: borderRadii.full },
  });
