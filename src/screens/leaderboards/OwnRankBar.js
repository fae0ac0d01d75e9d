import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroSurface, IconTile, ListItem, useTabBarInset } from '../../components/ui';
import { useStyles } from '../../theme';
import { LeaderboardRow } from './LeaderboardRow';

/** The viewer's own row, pinned above the tab bar. `entry` is null when they are not ranked. */
export function OwnRankBar({ segment, entry }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tabBarInset = useTabBarInset();

  return (
    <HeroSurface style={[styles.bar, { marginBottom: tabBarInset }]}>
      {entry ? (
        <LeaderboardRow
          entry={entry}
          detail={t(`leaderboards.ownLabels.${segment}`)}
          rankColor="highlight"
        />
      ) : (
        <ListItem
          leading={<IconTile icon="podium" />}
          title={t('leaderboards.notRanked')}
          subtitle={t(`leaderboards.notRankedHints.${segment}`)}
        />
      )}
    </HeroSurface>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    bar: { marginHorizontal: spacing.md, paddingHorizontal: spacing.md, borderRadius: radii.card },
  });
