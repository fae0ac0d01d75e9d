import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileAvatar } from '../../../components/ProfileAvatar';
import { StatStrip, StatusBadge, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { formatPercentage } from '../../../utils/formatters';

export function PlayerHero({ player }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { cityRank, stats } = player;

  return (
    <>
      <View style={styles.identity}>
        <ProfileAvatar player={player} size="hero" imageUrl={player.photoUrl} />
        <View style={styles.text}>
          <ThemedText role="heading" variant="headline">
            {player.displayName}
          </ThemedText>
          <ThemedText variant="subtitle" color="onSurfaceMuted">
            {player.homeLocality}
          </ThemedText>
          <View style={styles.badges}>
            <StatusBadge tone="highlight" label={t(`cricket.roles.${player.role}`)} />
            {cityRank && (
              <StatusBadge label={t('players.detail.cityRank', { replace: cityRank })} />
            )}
          </View>
        </View>
      </View>
      <StatStrip
        stats={[
          { value: stats.matchCount, label: t('players.stats.matches') },
          { value: stats.wins, label: t('players.stats.wins') },
          { value: formatPercentage(stats.winRate), label: t('players.stats.winRate') },
          { value: formatPercentage(stats.attendanceRate), label: t('players.stats.attendance') },
        ]}
      />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.iconGap },
  });
