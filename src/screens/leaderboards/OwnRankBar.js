import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroSurface, IconTile, ListItem, useTabBarInset } from '../../components/ui';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { DiscoverSegment, Routes } from '../../navigation/routes';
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
        <LeaderboardRow isPinned entry={entry} detail={t(`leaderboards.ownLabels.${segment}`)} />
      ) : (
        <NotRankedRow />
      )}
    </HeroSurface>
  );
}

function NotRankedRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasClub = useSignedInUser().clubs.length > 0;
  const openNearbyClubs = () =>
    navigation.navigate(Routes.DISCOVER, { segment: DiscoverSegment.CLUBS });

  return (
    <ListItem
      leading={<IconTile icon="podium" />}
      title={t('leaderboards.notRanked')}
      subtitle={hasClub ? t('leaderboards.noMatchHint') : t('leaderboards.noClubHint')}
      onPress={hasClub ? undefined : openNearbyClubs}
    />
  );
}

const createStyles = ({ borderRadii, spacing }) =>
  StyleSheet.create({
    bar: {
      marginHorizontal: spacing.md,
      paddingHorizontal: spacing.md,
      borderRadius: borderRadii.card,
    },
  });
