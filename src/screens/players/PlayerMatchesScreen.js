import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchListItem } from '../../components/MatchListItem';
import { MatchMonthHeader } from '../../components/MatchMonthHeader';
import { PagedList } from '../../components/query';
import { EmptyView, NavigationHeader, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../services/api';

const MemoizedMatchListItem = memo(MatchListItem);

export function PlayerMatchesScreen({ route }) {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listPlayerMatches, { playerId: route.params.playerId });
  const { items } = query;
  const hasSeveralClubs = items.some(({ clubId }) => clubId !== items[0].clubId);

  return (
    <Screen>
      <NavigationHeader title={t('players.matches.title')} />
      <PagedList
        query={query}
        keyExtractor={item => item.match.id}
        renderItem={({ item: { match, clubId }, index }) => (
          <>
            <MatchMonthHeader match={match} previousMatch={items[index - 1]?.match} />
            <MemoizedMatchListItem match={match} clubId={clubId} isClubNamed={hasSeveralClubs} />
          </>
        )}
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
