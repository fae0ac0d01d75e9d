import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchListItem } from '../../components/MatchListItem';
import { PagedList } from '../../components/query';
import { EmptyView, NavigationHeader, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../services/api';

export function ClubMatchesScreen({ route }) {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const query = usePagedQuery(api.endpoints.listClubMatches, { clubId });
  const renderRow = useCallback(
    ({ item }) => <MatchListItem match={item} clubId={clubId} variant="logo" />,
    [clubId],
  );

  return (
    <Screen>
      <NavigationHeader title={t('clubs.matches.title')} />
      <PagedList
        query={query}
        renderItem={renderRow}
        emptyView={
          <EmptyView
            title={t('common.noMatchesPlayed')}
            message={t('clubs.matches.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
