import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MatchListItem } from '../../../components/MatchListItem';
import { RecentForm } from '../../../components/RecentForm';
import { Button, IconTile, ListItem, SectionHeader } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';

export function MatchHistorySection({ player }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clubs, recentMatches, stats } = player;
  const onlyClubId = clubs.length === 1 ? clubs[0].club.id : null;

  return (
    <View>
      <SectionHeader
        title={t('players.matches.title')}
        trailing={<RecentForm outcomes={stats.recentForm} />}
      />
      {recentMatches.map(({ match, clubId }) => (
        <MatchListItem
          key={match.id}
          match={match}
          clubId={clubId}
          isClubNamed={clubId !== onlyClubId}
        />
      ))}
      {recentMatches.length === 0 && (
        <ListItem
          leading={<IconTile icon="cricket" tone="neutral" />}
          title={t('common.noMatchesPlayed')}
          subtitle={t('players.matches.emptyMessage')}
        />
      )}
      {stats.matchCount > recentMatches.length && (
        <Button
          variant="text"
          size="small"
          label={t('common.seeAllMatches')}
          onPress={() => navigation.navigate(Routes.PLAYER_MATCHES, { playerId: player.id })}
        />
      )}
    </View>
  );
}
