import { useTranslation } from 'react-i18next';

import { MatchListItem } from '../../components/MatchListItem';
import { PagedList } from '../../components/query';
import { EmptyView, NavigationHeader, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../services/api';

const renderRow = ({ item }) => (
  <MatchListItem match={item.match} clubId={item.clubId} isClubNamed />
);

export function PlayerMatchesScreen({ route }) {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listPlayerMatches, { playerId: route.params.playerId });

  return (
    <Screen>
      <NavigationHeader title={t('players.matches.title')} />
      <PagedList
        query={query}
        keyExtractor={item => item.match.id}
        renderItem={renderRow}
        emptyView={
          <EmptyView
            title={t('common.noMatchesPlayed')}
            message={t('players.matches.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
