import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/query';
import { EmptyView, NavigationHeader, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../services/api';
import { ClubMatchListItem } from './ClubMatchListItem';

export function ClubMatchesScreen({ route }) {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const query = usePagedQuery(api.endpoints.listClubMatches, { clubId });

  return (
    <Screen>
      <NavigationHeader title={t('clubs.matches.title')} />
      <PagedList
        query={query}
        renderItem={({ item }) => <ClubMatchListItem match={item} clubId={clubId} />}
        emptyView={
          <EmptyView
            title={t('clubs.matches.emptyTitle')}
            message={t('clubs.matches.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
